import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsKeyboardShown } from '@/hooks/ui/useIsKeyboardShown';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';
import { hideToast, useToastStore } from '@/stores/toastStore';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 8000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 84;

/** On iOS, a presented screen or sheet covers the app's root view. */
function Overlay({ children }: { children: ReactElement }): ReactElement {
  if (Platform.OS !== 'ios') return children;
  // By default the overlay is modal, and VoiceOver could reach nothing else while a toast is shown.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useIsKeyboardShown() ? (Keyboard.metrics()?.height ?? 0) : 0;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Overlay>
      <View
        role="status"
        style={[
          styles.toast,
          { bottom: insets.bottom + keyboardHeight + BOTTOM_OFFSET },
          !action && styles.passiveToast,
        ]}
      >
        <Text variant="callout" color="textOnMedia" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="callout" weight="semibold" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.banner,
  },
  passiveToast: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
}));

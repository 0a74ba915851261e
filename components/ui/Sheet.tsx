import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { RADII, SPACING } from '@/lib/theme/metrics';

const ENTRY_OFFSET = 160;
const CLOSE_DRAG_DISTANCE = 80;
const TIMING = { duration: 200 };

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet is gone. Before that, iOS cannot present a picker, a screen or another sheet. */
  onClosed?: () => void;
  title?: string;
  /** Takes most of the screen's height, for a list. */
  isTall?: boolean;
  /** For a state in which `onClose` leaves the sheet open. */
  isDragDisabled?: boolean;
  children: ReactNode;
}

function SheetPanel({
  onClose,
  title,
  isTall,
  isDragDisabled,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const drag = Gesture.Pan()
    .enabled(!isDragDisabled)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0, TIMING));
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        style={[
          styles.panel,
          isTall && styles.tallPanel,
          { paddingBottom: insets.bottom + SPACING.lg },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {title !== undefined && (
              <Text role="heading" variant="heading" isCentered>
                {title}
              </Text>
            )}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ isOpen, onClosed, ...panelProps }: SheetProps): ReactElement {
  const styles = useStyles();
  // Android's Modal has no onDismiss.
  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (isOpen && Platform.OS === 'android') return () => reportClosed();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title ?? 'Options'}
      onRequestClose={panelProps.onClose}
      onDismiss={onClosed}
    >
      <GestureHandlerRootView style={styles.root}>
        <SheetPanel {...panelProps} />
        {/* An Android Modal is a window of its own, above the app's toasts. */}
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1 },
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    gap: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    // In the dark theme the scrim alone does not set the panel apart.
    boxShadow: `0 -1px 0 ${colors.border}`,
    backgroundColor: colors.background,
  },
  tallPanel: { height: '88%' },
  header: { alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs, gap: SPACING.md },
  handle: { width: 36, height: 4, borderRadius: RADII.pill, backgroundColor: colors.borderStrong },
}));

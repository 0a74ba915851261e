import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

interface ScreenProps {
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
  /** Leaves the top inset to the content. */
  isUnderStatusBar?: boolean;
  children: ReactNode;
}

/** The frame of a screen. It keeps its content inside the safe area and above the keyboard. */
export function Screen({ isTab, isUnderStatusBar, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: isUnderStatusBar ? 0 : insets.top, paddingBottom: isTab ? 0 : insets.bottom },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The scrolling, padded body of a form or a page of options. */
export function ScreenBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      // A hardware keyboard can then scroll a page that has no control.
      tabIndex={0}
      contentContainerStyle={useStyles().body}
    >
      {children}
    </ScrollView>
  );
}

/** Holds the screen's main action below its body. */
export function ScreenFooter({
  hasDivider = true,
  children,
}: {
  hasDivider?: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.footer, hasDivider && styles.dividedFooter]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, padding: SPACING.lg, gap: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.border },
}));

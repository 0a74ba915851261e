import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DarkSurface } from './DarkSurface';
import { createThemedStyles } from '@/hooks/ui/useTheme';

/** The frame of a screen that is black in both themes. It keeps its content above the keyboard. */
export function MediaScreenFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <DarkSurface>
      <View style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.frame}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </DarkSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.mediaBackground },
}));

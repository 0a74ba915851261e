import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ColorSchemeContext } from '@/hooks/ui/useTheme';

/** Wraps a screen that is dark in both themes. */
export function DarkSurface({ children }: { children: ReactNode }): ReactElement {
  return (
    <ColorSchemeContext value="dark">
      {useIsFocused() && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}

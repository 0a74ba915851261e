import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from '@/hooks/ui/useTheme';
import { COLORS } from '@/lib/theme/colors';

export function useNavigationTheme(): Theme {
  const colorScheme = useColorScheme();
  return useMemo(() => {
    const { accent, background, text, border, live } = COLORS[colorScheme];
    return {
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { primary: accent, background, card: background, text, border, notification: live },
    };
  }, [colorScheme]);
}

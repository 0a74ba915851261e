import { createContext, use } from 'react';
import { StyleSheet, useColorScheme as useSystemColorScheme } from 'react-native';
import { COLORS, type Colors, type ColorScheme } from '@/lib/theme/colors';
import { usePreferencesStore } from '@/stores/preferencesStore';

/** Fixes the scheme for a subtree: `<ColorSchemeContext value="dark">`. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

export function usePreferredColorScheme(): ColorScheme {
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = usePreferencesStore((preferences) => preferences.theme);
  return theme === 'system' ? systemScheme : theme;
}

export function useColorScheme(): ColorScheme {
  return use(ColorSchemeContext) ?? 'light';
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

/** Returns a hook for the style sheet of the current scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorScheme()];
  };
}

const sharedColors = {
  accent: '#f39c12',
  textOnAccent: '#111111',
  live: '#d92d20',
  /** The ground of the viewer, capture, editor and live screens. */
  mediaBackground: '#000000',
  /** Badges and buttons on top of a picture. */
  mediaOverlay: 'rgba(0, 0, 0, 0.6)',
  textOnMedia: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.5)',
  transparent: 'rgba(0, 0, 0, 0)',
};

const lightColors = {
  ...sharedColors,
  background: '#ffffff',
  surface: '#f5f5f5',
  border: '#eeeeee',
  /** Tracks, handles and dividers on a surface. */
  borderStrong: '#dcdcdc',
  text: '#111111',
  textSecondary: '#666666',
  accentText: '#9a5b00',
  accentSurface: '#fff6e5',
  danger: '#c0271d',
  dangerSurface: '#fdf0ef',
  /** Banners and toasts, with `textOnMedia`. */
  banner: '#222222',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  ...sharedColors,
  background: '#121212',
  surface: '#242424',
  border: '#2a2a2a',
  borderStrong: '#3d3d3d',
  text: '#ffffff',
  textSecondary: '#b0b0b0',
  accentText: '#f5b041',
  accentSurface: '#33260f',
  danger: '#ff6b61',
  dangerSurface: '#331715',
  banner: '#333333',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

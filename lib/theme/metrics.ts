export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADII = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 50,
  compactControl: 36,
  header: 52,
  /** The gap between pictures in a row. */
  mediaGap: 2,
} as const;

export const ICON_SIZES = { xs: 12, sm: 14, md: 20, lg: 24, xl: 40 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

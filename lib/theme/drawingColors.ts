/** Colours that become part of a picture, so they are the same in both themes. */
export const DRAWING_COLORS = {
  White: '#ffffff',
  Black: '#000000',
  Amber: '#f39c12',
  Red: '#e5383b',
  Pink: '#f7a8c4',
  Green: '#2a9d6a',
  Blue: '#2f6fed',
} as const;

/** The dark colours of the palette take white lettering, and the others black. */
export function getContrastingColor(color: string): string {
  const { White, Black, Red, Blue } = DRAWING_COLORS;
  return color === Black || color === Red || color === Blue ? White : Black;
}

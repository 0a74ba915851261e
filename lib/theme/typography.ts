import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

export const FONT_ASSETS = { Fraunces_600SemiBold, Inter_400Regular, Inter_500Medium, Inter_600SemiBold };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'Fraunces_600SemiBold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TYPOGRAPHY = {
  hero: { fontFamily: FONT_FAMILIES.serif, fontSize: 42, lineHeight: 52 },
  display: { fontFamily: FONT_FAMILIES.serif, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.serif, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILIES.serif, fontSize: 19, lineHeight: 25 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  lead: { fontFamily: FONT_FAMILIES.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  callout: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
export type TextWeight = 'medium' | 'semibold';

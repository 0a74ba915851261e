import { Anton_400Regular } from '@expo-google-fonts/anton/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoEmoji_600SemiBold } from '@expo-google-fonts/noto-emoji/600SemiBold';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansHebrew_600SemiBold } from '@expo-google-fonts/noto-sans-hebrew/600SemiBold';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';

/** The fonts of text that is drawn into a picture, in fallback order. Only memes start with the first. */
export const DRAWING_FONT_ASSETS = {
  Anton_400Regular,
  Inter_600SemiBold,
  NotoSansArabic_600SemiBold,
  NotoSansHebrew_600SemiBold,
  NotoSansJP_600SemiBold,
  NotoEmoji_600SemiBold,
};

export const MEME_FONT_FAMILIES = Object.keys(DRAWING_FONT_ASSETS);
export const TEXT_FONT_FAMILIES = MEME_FONT_FAMILIES.slice(1);

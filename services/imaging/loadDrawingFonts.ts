import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { DRAWING_FONT_ASSETS } from '@/lib/drawing/drawingFonts';

let loadedFonts: SkTypefaceFontProvider | undefined;

/** Reads the bundled fonts on first use. */
export async function loadDrawingFonts(): Promise<SkTypefaceFontProvider> {
  if (loadedFonts) return loadedFonts;
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const [family, assetModule] of Object.entries(DRAWING_FONT_ASSETS)) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
      await Skia.Data.fromURI(asset.localUri ?? asset.uri),
    );
    if (!typeface) throw new Error(`the font file of family ${family} is unreadable`);
    fonts.registerFont(typeface, family);
  }
  loadedFonts = fonts;
  return fonts;
}

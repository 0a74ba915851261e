import sharp from 'sharp';
import { getWatermarkLayout, WATERMARK_OPACITY } from '@/domain/media/watermark';

/** In fallback order. The Cloud Functions image has no fonts to rely on. */
const FONT_PATHS = {
  Inter: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  'Noto Sans Arabic':
    require.resolve('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'),
  'Noto Sans Hebrew':
    require.resolve('@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf'),
  'Noto Sans JP': require.resolve('@expo-google-fonts/noto-sans-jp/600SemiBold/NotoSansJP_600SemiBold.ttf'),
  'Noto Emoji': require.resolve('@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf'),
};

/** Smaller text is drawn at this size and scaled down. */
const MIN_FONT_SIZE = 16;
/** Multiplies the blurred text, which turns a soft shadow into an outline. */
const OUTLINE_GAIN = 4;

export interface Watermark {
  /** A PNG that lies inside the frame at `left` and `top`. */
  image: Buffer;
  left: number;
  top: number;
  width: number;
  height: number;
}

let fontRegistration: Promise<void> | undefined;

/** sharp takes one `fontfile` for each call, and keeps it registered for the life of the process. */
async function registerFonts(): Promise<void> {
  for (const [font, fontfile] of Object.entries(FONT_PATHS))
    await sharp({ text: { text: '0', font, fontfile } }).toBuffer();
}

function escapeMarkup(text: string): string {
  return text.replace(/[&<>'"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a PNG of white text with a black outline, so that it is legible on any background. */
async function drawOutlinedText(text: string, fontSize: number): Promise<Buffer> {
  await (fontRegistration ??= registerFonts());
  const font = `${Object.keys(FONT_PATHS).join(',')}, Semi-Bold ${Math.round(fontSize)}px`;
  const padding = Math.ceil(fontSize / 8);
  const mask = await sharp({ text: { text: escapeMarkup(text), font } })
    .extend({ top: padding, right: padding, bottom: padding, left: padding, background: 'black' })
    .png()
    .toBuffer();
  const { data: fill, info } = await sharp(mask)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const blurredFill = await sharp(mask)
    .blur(fontSize / 24)
    .extractChannel(0)
    .raw()
    .toBuffer();

  const pixels = Buffer.alloc(4 * fill.length);
  fill.forEach((coverage, index) => {
    const alpha = Math.max(coverage, Math.min(OUTLINE_GAIN * blurredFill.readUInt8(index), 255));
    pixels.fill(coverage, 4 * index, 4 * index + 3);
    pixels[4 * index + 3] = Math.round(WATERMARK_OPACITY * alpha);
  });
  return sharp(pixels, { raw: { width: info.width, height: info.height, channels: 4 } })
    .png()
    .toBuffer();
}

/** Lays `text` out at the lower right of a frame. Text that is too wide is scaled down to fit. */
export async function createWatermark(
  text: string,
  frame: { width: number; height: number },
): Promise<Watermark> {
  const layout = getWatermarkLayout(frame.width, frame.height);
  const margin = Math.floor(layout.margin);
  const drawnFontSize = Math.max(layout.fontSize, MIN_FONT_SIZE);
  const textImage = sharp(await drawOutlinedText(text, drawnFontSize));
  const scaledWidth = Math.ceil(((await textImage.metadata()).width * layout.fontSize) / drawnFontSize);
  const { data, info } = await textImage
    .resize(Math.min(scaledWidth, frame.width - 2 * margin), frame.height - 2 * margin, { fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return {
    image: data,
    left: frame.width - margin - width,
    top: frame.height - margin - height,
    width,
    height,
  };
}

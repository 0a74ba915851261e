// A test file that imports this module first, under Skia's Jest environment, draws real pixels with CanvasKit.
import '@shopify/react-native-skia/jestSetup.js';
import { readFileSync } from 'node:fs';
import { ColorType, AlphaType, Skia } from '@shopify/react-native-skia';
import { DRAWING_FONT_ASSETS } from '@/lib/drawing/drawingFonts';
import { encodeDrawing } from '@/lib/drawing/drawings';

export function loadFonts() {
  const fonts = Skia.TypefaceFontProvider.Make();
  for (const name of Object.keys(DRAWING_FONT_ASSETS)) {
    const [family, style] = name.split('_');
    const packageName = family.replace(/([a-z])([A-Z])/g, '$1-$2').toLowerCase();
    const file = readFileSync(`node_modules/@expo-google-fonts/${packageName}/${style}/${name}.ttf`);
    fonts.registerFont(
      Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(new Uint8Array(file))),
      name,
    );
  }
  return fonts;
}

function decodeImage(bytes) {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

/** An image of equal vertical bands. */
export function createBandedImage(colors, width = 400, height = 200) {
  const drawBands = (canvas) =>
    colors.forEach((color, index) => {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(color));
      canvas.drawRect(
        { x: (index * width) / colors.length, y: 0, width: width / colors.length, height },
        paint,
      );
    });
  return decodeImage(encodeDrawing({ width, height, draw: drawBands }, 'png'));
}

/** Exports a drawing and decodes the file. Positions and bounds are fractions of its size. */
export function exportPixels(drawing) {
  const image = decodeImage(encodeDrawing(drawing, 'png'));
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  const readRgb = (index) => [pixels[4 * index], pixels[4 * index + 1], pixels[4 * index + 2]];

  function findBounds(rgb) {
    const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
    for (let index = 0; index < width * height; index += 1) {
      if (
        pixels[4 * index] !== rgb[0] ||
        pixels[4 * index + 1] !== rgb[1] ||
        pixels[4 * index + 2] !== rgb[2]
      )
        continue;
      const [x, y] = [index % width, Math.floor(index / width)];
      bounds.left = Math.min(bounds.left, x / width);
      bounds.top = Math.min(bounds.top, y / height);
      bounds.right = Math.max(bounds.right, (x + 1) / width);
      bounds.bottom = Math.max(bounds.bottom, (y + 1) / height);
    }
    return bounds.right === 0
      ? null
      : { ...bounds, width: bounds.right - bounds.left, height: bounds.bottom - bounds.top };
  }

  return {
    width,
    height,
    findBounds,
    readColor: (x, y) => readRgb(Math.floor(y * height) * width + Math.floor(x * width)),
  };
}

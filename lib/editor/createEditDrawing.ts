import { Skia, type SkCanvas, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { getColorMatrix } from './colorMatrices';
import {
  getEditGeometry,
  getTurnAngleRad,
  toOutputPoint,
  toOutputRect,
  type EditGeometry,
} from './editGeometry';
import { scaleRect } from './rects';
import {
  findOperation,
  isLayer,
  type EditOperation,
  type Layer,
  type OperationOfType,
} from '@/domain/editor/editOperations';
import { MEME_FONT_FAMILIES } from '@/lib/drawing/drawingFonts';
import { drawImagePart, type Drawing } from '@/lib/drawing/drawings';
import { drawTextAt, fitText, layOutText, type TextBlock } from '@/lib/drawing/textBlocks';
import type { Dimensions } from '@/lib/layout/dimensions';
import { DRAWING_COLORS } from '@/lib/theme/drawingColors';

export interface EditSource {
  /** The photo at any resolution. */
  image: SkImage;
  /** The photo's full size, which decides the output's. */
  size: Dimensions;
  fonts: SkTypefaceFontProvider;
}

function drawPhoto(
  canvas: SkCanvas,
  image: SkImage,
  geometry: EditGeometry,
  operations: EditOperation[],
): void {
  const { crop, quarterTurnCount, outputSize } = geometry;
  const [width, height] =
    quarterTurnCount % 2 === 0
      ? [outputSize.width, outputSize.height]
      : [outputSize.height, outputSize.width];
  const paint = Skia.Paint();
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(getColorMatrix(operations)));
  canvas.save();
  canvas.translate(outputSize.width / 2, outputSize.height / 2);
  canvas.rotate(90 * quarterTurnCount, 0, 0);
  drawImagePart(canvas, image, crop, { x: -width / 2, y: -height / 2, width, height }, paint);
  canvas.restore();
}

/** The result is measured in output pixels. */
export function layOutTextLayer(
  { size, fonts }: EditSource,
  geometry: EditGeometry,
  layer: OperationOfType<'text'>,
): TextBlock {
  const fontSize = layer.fontSize * Math.min(size.width, size.height) * geometry.scale;
  return layOutText(fonts, layer.text, { fontSize, color: layer.color });
}

function drawLayer(canvas: SkCanvas, source: EditSource, geometry: EditGeometry, layer: Layer): void {
  const { outputSize } = geometry;
  if (layer.type === 'box') {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color(layer.color));
    return canvas.drawRect(scaleRect(toOutputRect(geometry, layer.rect), outputSize), paint);
  }
  const { x, y } = toOutputPoint(geometry, layer.center);
  const rotationRad = layer.rotationRad + getTurnAngleRad(geometry);
  drawTextAt(
    canvas,
    layOutTextLayer(source, geometry, layer),
    x * outputSize.width,
    y * outputSize.height,
    rotationRad,
  );
}

function drawMeme(
  canvas: SkCanvas,
  fonts: SkTypefaceFontProvider,
  { width, height }: Dimensions,
  meme: OperationOfType<'meme'>,
): void {
  const margin = 0.025 * Math.min(width, height);
  const layOutMemeText = (text: string): TextBlock =>
    fitText(fonts, text.trim(), {
      fontSize: 0.12 * Math.min(width, height),
      fontFamilies: MEME_FONT_FAMILIES,
      color: DRAWING_COLORS.White,
      outlineColor: DRAWING_COLORS.Black,
      maxWidth: width - 4 * margin,
      maxHeight: height / 3,
    });
  const [top, bottom] = [layOutMemeText(meme.topText), layOutMemeText(meme.bottomText)];
  drawTextAt(canvas, top, width / 2, margin + top.height / 2);
  drawTextAt(canvas, bottom, width / 2, height - margin - bottom.height / 2);
}

/** The one renderer of edits, for the preview, the thumbnails and the export. */
export function createEditDrawing(source: EditSource, operations: EditOperation[]): Drawing {
  const geometry = getEditGeometry(source.size, operations);
  const meme = findOperation(operations, 'meme');
  return {
    ...geometry.outputSize,
    draw: (canvas) => {
      drawPhoto(canvas, source.image, geometry, operations);
      for (const layer of operations.filter(isLayer)) drawLayer(canvas, source, geometry, layer);
      if (meme) drawMeme(canvas, source.fonts, geometry.outputSize, meme);
    },
  };
}

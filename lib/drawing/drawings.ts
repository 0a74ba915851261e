import {
  FilterMode,
  ImageFormat,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { scaleRect, type Rect } from '@/lib/editor/rects';
import type { Dimensions } from '@/lib/layout/dimensions';

const JPEG_QUALITY = 95;

/** A picture of `width` by `height` pixels. The preview and the export run the same `draw`. */
export interface Drawing extends Dimensions {
  draw: (canvas: SkCanvas) => void;
}

export type ImageFileFormat = 'jpg' | 'png';

export function getImageSize(image: SkImage): Dimensions {
  return { width: image.width(), height: image.height() };
}

/** `part` is in fractions of the image. */
export function drawImagePart(
  canvas: SkCanvas,
  image: SkImage,
  part: Rect,
  destination: Rect,
  paint = Skia.Paint(),
): void {
  const source = scaleRect(part, getImageSize(image));
  // Without antialiasing, an edge between two pixels leaves no translucent line.
  paint.setAntiAlias(false);
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear, paint);
}

/** Renders in main memory, since a full-size photo can exceed the largest texture of a phone's GPU. */
export function encodeDrawing({ width, height, draw }: Drawing, format: ImageFileFormat): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`no surface could be allocated for width ${width} and height ${height}`);
  try {
    draw(surface.getCanvas());
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}

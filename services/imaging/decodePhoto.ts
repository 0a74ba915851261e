import { Skia, type SkImage } from '@shopify/react-native-skia';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { MAX_EDITED_EDGE } from '@/domain/limits';
import type { ImageFileFormat } from '@/lib/drawing/drawings';
import type { Dimensions } from '@/lib/layout/dimensions';

interface DecodedPhoto {
  image: SkImage;
  /** The upright size, reduced to MAX_EDITED_EDGE. */
  size: Dimensions;
}

function limitSize({ width, height }: Dimensions, maxEdge: number): Dimensions {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns an upright image within `maxEdge`. Skia reads no HEIC, so the system decodes and converts the file. */
export async function decodePhoto(
  uri: string,
  maxEdge: number,
  format: ImageFileFormat,
): Promise<DecodedPhoto> {
  // expo-image reduces while it decodes. The manipulator alone would hold all of a 200 MP photo in memory.
  const decoded = await Image.loadAsync(uri, { maxWidth: MAX_EDITED_EDGE, maxHeight: MAX_EDITED_EDGE });
  const context = ImageManipulator.manipulate(decoded);
  const references: { release: () => void }[] = [decoded, context];
  try {
    const upright = await context.renderAsync();
    references.push(upright);
    const resized = await context.resize(limitSize(upright, maxEdge)).renderAsync();
    references.push(resized);
    const file = await resized.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: 1,
    });
    const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(file.uri));
    if (!image) throw new Error(`Skia cannot decode the ${format} copy of uri ${uri}`);
    return { image, size: limitSize(upright, MAX_EDITED_EDGE) };
  } finally {
    references.forEach((reference) => reference.release());
  }
}

import { filetypeextension as detectExtensions } from 'magic-bytes.js';
import sharp, { type Metadata } from 'sharp';
import { MediaRejectedError } from './MediaRejectedError';
import { extractRawPreview } from './extractRawPreview';
import { hasTiffSignature } from './readTiffDirectories';
import { MAX_PHOTO_PIXELS } from '@/domain/limits';
import { getByteCountRejection } from '@/domain/media/mediaFailures';

// Renditions have no gain map. The plain JPEG loader gives the same pixels of an Ultra HDR photo, in 10% less time.
sharp.block({ operation: ['VipsForeignLoadUhdr'] });

const PHOTO_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'gif'];
export const SIGNATURE_BYTE_COUNT = 64;

export interface PhotoInspection {
  /** The usual file extension of the detected format. */
  format: string;
  /** The file, or the preview inside a RAW file. */
  image: Buffer;
  metadata: Metadata;
  isAnimated: boolean;
}

/** HEIC and AVIF files start with an "ftyp" box, whose brand varies by camera. */
export function hasPhotoSignature(file: Buffer): boolean {
  return (
    hasTiffSignature(file) ||
    /^ftyp(hei[cx]|hev[cx]|mif1|msf1|avi[fs])$/.test(file.toString('latin1', 4, 12)) ||
    detectExtensions(file.subarray(0, SIGNATURE_BYTE_COUNT)).some((extension) =>
      PHOTO_EXTENSIONS.includes(extension),
    )
  );
}

function getFormat({ format, compression }: Metadata): string {
  if (format === 'heif') return compression === 'av1' ? 'avif' : 'heic';
  return format === 'jpeg' ? 'jpg' : format;
}

/** Identifies a photo from its content and checks its limits, without decoding its pixels. */
export async function inspectPhoto(file: Buffer): Promise<PhotoInspection> {
  const rejection = getByteCountRejection(file.length, 'photo');
  if (rejection)
    throw new MediaRejectedError(rejection, `byteCount ${file.length} is outside 1..MAX_PHOTO_BYTES`);
  // sharp also opens SVG and its own formats, which must not reach a decoder.
  if (!hasPhotoSignature(file))
    throw new MediaRejectedError('unsupportedFormat', 'the file has no photo signature');

  const rawPreview = await extractRawPreview(file);
  const image = rawPreview?.image ?? file;
  const metadata = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch((cause: unknown) => {
      throw new MediaRejectedError('corruptFile', 'the image header is unreadable', { cause });
    });
  const frameCount = metadata.format === 'gif' || metadata.format === 'webp' ? (metadata.pages ?? 1) : 1;
  const pixelCount = metadata.width * metadata.height * frameCount;
  if (pixelCount > MAX_PHOTO_PIXELS) {
    throw new MediaRejectedError(
      'tooManyPixels',
      `pixelCount ${pixelCount} exceeds MAX_PHOTO_PIXELS (${MAX_PHOTO_PIXELS})`,
    );
  }
  return { format: rawPreview?.format ?? getFormat(metadata), image, metadata, isAnimated: frameCount > 1 };
}

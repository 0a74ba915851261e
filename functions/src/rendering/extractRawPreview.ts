import sharp from 'sharp';
import { MediaRejectedError } from './MediaRejectedError';
import { hasTiffSignature, readTiffDirectories, type TiffDirectory } from './readTiffDirectories';
import { MAX_PHOTO_PIXELS } from '@/domain/limits';

const TAGS = {
  photometricInterpretation: 262,
  make: 271,
  stripOffsets: 273,
  orientation: 274,
  stripByteCounts: 279,
  jpegOffset: 513,
  jpegByteCount: 514,
  dngVersion: 50706,
  cr2SensorData: 50648,
};

/** The photometric interpretations "colour filter array" and "linear raw". */
const SENSOR_INTERPRETATIONS = [32803, 34892];

interface RawPreview {
  format: string;
  /** A JPEG with the RAW file's orientation. */
  image: Buffer;
}

function hasSensorData(directory: TiffDirectory): boolean {
  const [interpretation = 0] = directory.get(TAGS.photometricInterpretation) ?? [];
  return SENSOR_INTERPRETATIONS.includes(interpretation) || directory.has(TAGS.cr2SensorData);
}

function getRawFormat(file: Buffer, firstDirectory: TiffDirectory): string {
  if (firstDirectory.has(TAGS.dngVersion)) return 'dng';
  if (file.toString('latin1', 8, 10) === 'CR') return 'cr2';
  const make = String.fromCharCode(...(firstDirectory.get(TAGS.make) ?? []));
  if (/^nikon/i.test(make)) return 'nef';
  if (/^sony/i.test(make)) return 'arw';
  throw new MediaRejectedError('unsupportedFormat', `the RAW format of make "${make}" is not supported`);
}

function readEmbeddedImage(file: Buffer, directory: TiffDirectory): Buffer {
  const [offset = 0] = directory.get(TAGS.jpegOffset) ?? directory.get(TAGS.stripOffsets) ?? [];
  const [byteCount = 0] = directory.get(TAGS.jpegByteCount) ?? directory.get(TAGS.stripByteCounts) ?? [];
  return file.subarray(offset, offset + byteCount);
}

/** Previews are stored as the sensor saw them, and most carry no orientation of their own. */
async function assignOrientation(image: Buffer, orientation: number): Promise<Buffer> {
  const preview = sharp(image, { failOn: 'error', limitInputPixels: MAX_PHOTO_PIXELS });
  if (orientation < 2 || orientation > 8 || (await preview.metadata()).orientation === orientation)
    return image;
  return preview.withMetadata({ orientation }).jpeg({ quality: 98 }).toBuffer();
}

/** Returns the largest JPEG preview of a DNG, NEF, CR2 or ARW file, and null for a file that is not RAW. */
export async function extractRawPreview(file: Buffer): Promise<RawPreview | null> {
  const directories = hasTiffSignature(file) ? readTiffDirectories(file) : [];
  const [firstDirectory] = directories;
  if (!firstDirectory || !directories.some(hasSensorData)) return null;

  const format = getRawFormat(file, firstDirectory);
  const [largestImage] = directories
    .filter((directory) => !hasSensorData(directory))
    .map((directory) => readEmbeddedImage(file, directory))
    .filter((image) => image.toString('hex', 0, 3) === 'ffd8ff')
    .sort((first, second) => second.length - first.length);
  if (!largestImage)
    throw new MediaRejectedError('missingRawPreview', `the ${format} file has no JPEG preview`);

  const [orientation = 1] = firstDirectory.get(TAGS.orientation) ?? [];
  const image = await assignOrientation(largestImage, orientation).catch((cause: unknown) => {
    throw new MediaRejectedError('corruptFile', `the preview of the ${format} file is unreadable`, { cause });
  });
  return { format, image };
}

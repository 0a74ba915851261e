import exifr from 'exifr';
import { z } from 'zod';
import { hasTiffSignature } from './readTiffDirectories';
import type { PhotoDetails } from '@/domain/media/photoDetails';

const MAX_NAME_LENGTH = 80;
const EXIF_HEADER = 'Exif\0\0';

// A malformed tag costs its own value and no other.
const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH).nullable().catch(null);
const quantitySchema = z.number().positive().nullable().catch(null);
const tagsSchema = z.object({
  Make: nameSchema,
  Model: nameSchema,
  LensModel: nameSchema,
  FocalLength: quantitySchema,
  FNumber: quantitySchema,
  ExposureTime: quantitySchema,
  ISO: quantitySchema,
  DateTimeOriginal: nameSchema,
});

export interface CaptureMetadata {
  photoDetails: PhotoDetails | null;
  /** The camera's local time as "YYYY-MM-DDTHH:mm:ss". */
  capturedAt: string | null;
}

/** Most models repeat the make: "NIKON CORPORATION" makes the "NIKON D70". */
function getCameraName(make: string | null, model: string | null): string | null {
  const [brand = ''] = (make ?? '').split(' ');
  if (!model) return make;
  return model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function parseExifDate(text: string | null): string | null {
  const dateTime = text?.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  return z.iso.datetime({ local: true }).safeParse(dateTime).data ?? null;
}

/** `exif` is the block that sharp found. A TIFF or RAW file is such a block itself. */
export async function readPhotoDetails(file: Buffer, exif: Buffer | undefined): Promise<CaptureMetadata> {
  const hasHeader = exif?.toString('latin1', 0, EXIF_HEADER.length) === EXIF_HEADER;
  const block = hasTiffSignature(file) ? file : exif?.subarray(hasHeader ? EXIF_HEADER.length : 0);
  // A photo with an unreadable block is posted without details.
  const rawTags: unknown =
    block && (await exifr.parse(block, { gps: false, reviveValues: false }).catch(() => undefined));
  const tags = tagsSchema.parse(rawTags ?? {});

  const details: PhotoDetails = {
    camera: getCameraName(tags.Make, tags.Model),
    lens: tags.LensModel,
    focalLengthMm: tags.FocalLength,
    fNumber: tags.FNumber,
    exposureTimeSec: tags.ExposureTime,
    iso: tags.ISO,
  };
  return {
    photoDetails: Object.values(details).some(Boolean) ? details : null,
    capturedAt: parseExifDate(tags.DateTimeOriginal),
  };
}

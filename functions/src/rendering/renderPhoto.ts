import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { MediaRejectedError } from './MediaRejectedError';
import { convertHeicToPng } from './convertHeicToPng';
import { inspectPhoto, type PhotoInspection } from './inspectPhoto';
import { MAX_PHOTO_PIXELS } from '@/domain/limits';
import type { RenditionName } from '@/domain/media/mediaViews';

const RENDITION_SETTINGS: Record<RenditionName, { width: number; height: number; quality: number }> = {
  display: { width: 2560, height: 2560, quality: 85 },
  timeline: { width: 1080, height: 1440, quality: 82 },
  thumbnail: { width: 480, height: 480, quality: 80 },
};

/** A ThumbHash keeps 7 frequencies per axis, so a larger input only costs time. */
const THUMB_HASH_INPUT_SIZE = 32;

export interface RenderedImage {
  data: Buffer;
  format: 'jpeg' | 'webp';
  width: number;
  height: number;
}

export interface RenderedPhoto {
  originalFormat: string;
  width: number;
  height: number;
  thumbHash: string;
  renditions: Record<RenditionName, RenderedImage>;
}

async function renderImage(
  input: Buffer,
  name: RenditionName,
  { metadata, isAnimated }: PhotoInspection,
): Promise<RenderedImage> {
  const { width, height, quality } = RENDITION_SETTINGS[name];
  const image = sharp(input, {
    autoOrient: true,
    animated: isAnimated && name !== 'thumbnail',
    // Phones write JPEGs that raise harmless warnings. Truncation is still an error.
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  }).resize(width, height, { fit: 'inside', withoutEnlargement: true });

  // Keeping an RGB profile preserves wide colour. Other colour spaces are converted to sRGB.
  if (metadata.icc && metadata.space === 'srgb') image.keepIccProfile();

  // JPEG encodes several times faster than WebP, but has no transparency or animation.
  const format = metadata.hasAlpha || isAnimated ? 'webp' : 'jpeg';
  const { data, info } = await image.toFormat(format, { quality }).toBuffer({ resolveWithObject: true });
  return { data, format, width: info.width, height: info.pageHeight ?? info.height };
}

async function createThumbHash(thumbnail: Buffer): Promise<string> {
  const { data, info } = await sharp(thumbnail)
    .resize(THUMB_HASH_INPUT_SIZE, THUMB_HASH_INPUT_SIZE, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

async function renderDisplayImage(file: Buffer, inspection: PhotoInspection): Promise<RenderedImage> {
  try {
    const input = inspection.format === 'heic' ? await convertHeicToPng(file, inspection.metadata) : file;
    return await renderImage(input, 'display', inspection);
  } catch (cause) {
    throw new MediaRejectedError('corruptFile', `the ${inspection.format} image data is unreadable`, {
      cause,
    });
  }
}

/** Decodes the original once and renders each smaller size from the previous one. */
export async function renderPhoto(file: Buffer): Promise<RenderedPhoto> {
  const inspection = await inspectPhoto(file);
  const display = await renderDisplayImage(file, inspection);
  const timeline = await renderImage(display.data, 'timeline', inspection);
  const thumbnail = await renderImage(timeline.data, 'thumbnail', inspection);
  return {
    originalFormat: inspection.format,
    ...inspection.metadata.autoOrient,
    thumbHash: await createThumbHash(thumbnail.data),
    renditions: { display, timeline, thumbnail },
  };
}

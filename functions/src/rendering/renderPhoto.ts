import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { MediaRejectedError } from './MediaRejectedError';
import { applyWatermark } from './applyWatermark';
import { convertHeicToPng } from './convertHeicToPng';
import { inspectPhoto, type PhotoInspection } from './inspectPhoto';
import { MAX_PHOTO_PIXELS } from '@/domain/limits';
import type { RenditionName } from '@/domain/media/mediaViews';

type ImageName = RenditionName | 'download';

/** The longest edge that each encoder accepts. */
const MAX_EDGES = { jpeg: 65_500, webp: 16_383 };

const RENDITION_SETTINGS: Record<ImageName, { width: number; height: number; quality: number }> = {
  download: { width: Infinity, height: Infinity, quality: 95 },
  display: { width: 2560, height: 2560, quality: 85 },
  timeline: { width: 1080, height: 1440, quality: 82 },
  thumbnail: { width: 480, height: 480, quality: 80 },
};

/** A ThumbHash keeps 7 frequencies per axis, so a larger input only costs time. */
const THUMB_HASH_INPUT_SIZE = 32;

interface Size {
  width: number;
  height: number;
}

export interface RenderedImage {
  data: Buffer;
  format: 'jpeg' | 'webp';
  width: number;
  height: number;
}

interface RenderedPhoto {
  originalFormat: string;
  width: number;
  height: number;
  thumbHash: string;
  renditions: Record<RenditionName, RenderedImage>;
}

function fitInside(size: Size, bounds: Size): Size {
  const scale = Math.min(1, bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

async function renderImage(
  input: Buffer,
  name: ImageName,
  { metadata, isAnimated }: PhotoInspection,
  watermarkText?: string | null,
): Promise<RenderedImage> {
  // JPEG encodes several times faster than WebP, but has no transparency or animation.
  const format = metadata.hasAlpha || isAnimated ? 'webp' : 'jpeg';
  const { quality, ...bounds } = RENDITION_SETTINGS[name];
  const width = Math.min(bounds.width, MAX_EDGES[format]);
  const height = Math.min(bounds.height, MAX_EDGES[format]);
  const image = sharp(input, {
    autoOrient: true,
    animated: isAnimated && name !== 'thumbnail',
    // Phones write JPEGs that raise harmless warnings. Truncation is still an error.
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  if (watermarkText) {
    // The watermark's position depends on the exact size, so sharp is not left to round it.
    const frame = fitInside(metadata.autoOrient, { width, height });
    await applyWatermark(image.resize({ ...frame, fit: 'fill' }), watermarkText, frame, isAnimated);
  } else {
    image.resize(width, height, { fit: 'inside', withoutEnlargement: true });
  }

  // Keeping an RGB profile preserves wide colour. Other colour spaces are converted to sRGB.
  if (metadata.icc && metadata.space === 'srgb') image.keepIccProfile();

  // Optimised Huffman tables save 1 to 4% of the bytes, for a fifth of the encoding's CPU time.
  const { data, info } = await image
    .toFormat(format, { quality, optimiseCoding: false })
    .toBuffer({ resolveWithObject: true });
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

async function renderSourceImage(
  inspection: PhotoInspection,
  name: ImageName,
  watermarkText?: string | null,
): Promise<RenderedImage> {
  const { format, image, metadata } = inspection;
  try {
    const input = format === 'heic' ? await convertHeicToPng(image, metadata) : image;
    return await renderImage(input, name, inspection, watermarkText);
  } catch (cause) {
    throw new MediaRejectedError('corruptFile', `the ${format} image data is unreadable`, {
      cause,
    });
  }
}

/** Encodes the photo again at its own resolution, without metadata. */
export async function renderFullSizePhoto(
  file: Buffer,
  watermarkText: string | null,
): Promise<RenderedImage> {
  return renderSourceImage(await inspectPhoto(file), 'download', watermarkText);
}

/** Decodes the original once and renders each smaller size from the previous one, watermark included. */
export async function renderPhoto(file: Buffer, watermarkText?: string | null): Promise<RenderedPhoto> {
  const inspection = await inspectPhoto(file);
  const display = await renderSourceImage(inspection, 'display', watermarkText);
  const timeline = await renderImage(display.data, 'timeline', inspection);
  const thumbnail = await renderImage(timeline.data, 'thumbnail', inspection);
  return {
    originalFormat: inspection.format,
    ...inspection.metadata.autoOrient,
    thumbHash: await createThumbHash(thumbnail.data),
    renditions: { display, timeline, thumbnail },
  };
}

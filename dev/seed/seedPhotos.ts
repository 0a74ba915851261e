import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** Photographs under the Unsplash License. */
const PHOTO_DIRECTORY = 'node_modules/@solid-design-system/placeholders/src/images';

const CROP_SIZES: Record<string, [width: number, height: number]> = {
  portrait: [880, 1320],
  square: [1200, 1200],
  wide: [2000, 900],
};

export function getSeedPhotoPath(name: string): string {
  return path.join(PHOTO_DIRECTORY, `${name}.jpg`);
}

/** `reference` is a photo's name, optionally with a crop: "skyline" or "skyline:portrait". */
export function readSeedPhoto(reference: string): Promise<Buffer> {
  const [name = '', cropName = ''] = reference.split(':');
  const filePath = getSeedPhotoPath(name);
  const cropSize = CROP_SIZES[cropName];
  return cropSize
    ? sharp(filePath)
        .resize(...cropSize)
        .jpeg({ quality: 88 })
        .toBuffer()
    : readFile(filePath);
}

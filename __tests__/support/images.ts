import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** Returns a JPEG of one colour. Different values of `seed` give different bytes. */
export function createJpeg({ width = 64, height = 48, seed = 0 } = {}) {
  const background = { r: (40 + seed * 37) % 256, g: (120 + seed * 59) % 256, b: (200 + seed * 83) % 256 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export function createJpegs(count, size = {}) {
  return Promise.all(Array.from({ length: count }, (_, seed) => createJpeg({ ...size, seed })));
}

export function computeSha256(data) {
  return createHash('sha256').update(data).digest('hex');
}

/** Returns the sRGB value of one pixel as [r, g, b]. */
export async function readPixel(image, left, top) {
  return [
    ...(await sharp(image)
      .extract({ left, top, width: 1, height: 1 })
      .removeAlpha()
      .toColourspace('srgb')
      .raw()
      .toBuffer()),
  ];
}

/** Playwright passes at most 50 MB of buffers to a file chooser, and any number of paths. */
export async function writeFixtureFiles(directory, files) {
  await mkdir(directory, { recursive: true });
  const filePaths = files.map((_, index) => path.join(directory, `IMG_${index}.jpg`));
  for (const [index, file] of files.entries()) await writeFile(filePaths[index], file);
  return filePaths;
}

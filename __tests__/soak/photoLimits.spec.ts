import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { createJpeg, writeFixtureFiles } from '@/__tests__/support/images';
import { processWithMemoryLimit } from '@/__tests__/support/processWithMemoryLimit';

/** The memory of photoQueue. */
const MEMORY_LIMIT_BYTES = 4 * 1024 ** 3;

function createLargeImage(edge, format, options = {}) {
  return sharp({
    create: { width: edge, height: edge, channels: 3, background: '#468' },
    limitInputPixels: false,
  })
    .toFormat(format, options)
    .toBuffer();
}

async function createPaddedJpeg(byteCount) {
  const jpeg = await createJpeg({ width: 6000, height: 4000 });
  return Buffer.concat([jpeg, Buffer.alloc(byteCount - jpeg.length)]);
}

const CASES = [
  ['a JPEG of 50 MB', () => createPaddedJpeg(50_000_000), /display\.jpeg 2560x1707/],
  ['a JPEG of 50 MB and one byte', () => createPaddedJpeg(50_000_001), /larger than 50 MB/],
  [
    'a progressive JPEG just under 250 MP',
    () => createLargeImage(15_811, 'jpeg', { progressive: true }),
    /display\.jpeg 2560x2560/,
  ],
  [
    'an interlaced PNG just under 250 MP',
    () => createLargeImage(15_811, 'png', { progressive: true }),
    /display\.jpeg 2560x2560/,
  ],
  ['a JPEG just over 250 MP', () => createLargeImage(15_812, 'jpeg'), /more than 250 megapixels/],
];

for (const [name, createFile, expectedOutput] of CASES) {
  test(`${name}, under the task’s memory limit`, async ({}, testInfo) => {
    const [filePath] = await writeFixtureFiles(testInfo.outputPath(), [await createFile()]);

    const output = processWithMemoryLimit(filePath, testInfo.outputPath('renditions'), MEMORY_LIMIT_BYTES);

    expect(output).toMatch(expectedOutput);
  });
}

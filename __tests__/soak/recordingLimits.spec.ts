import { truncate } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { writeFixtureFiles } from '@/__tests__/support/images';
import { processWithMemoryLimit } from '@/__tests__/support/processWithMemoryLimit';
import { createAudio, createVideo } from '@/__tests__/support/recordings';

/** The 16 GiB of recordingQueue also hold the original and its copy, so the process is given a quarter. */
const MEMORY_LIMIT_BYTES = 4 * 1024 ** 3;

const createSilentVideo = (size, durationSec) =>
  createVideo({ picture: `color=s=${size}:r=1`, durationSec, hasAudio: false });

const CASES = [
  ['a video of 601 s', () => createSilentVideo('64x64', 601), /display\.mp4 601 s/],
  ['a video of 602 s', () => createSilentVideo('64x64', 602), /longer than 10 minutes/],
  ['audio of 600 s', () => createAudio({ durationSec: 600 }), /display\.m4a 600/],
  ['audio of 602 s', () => createAudio({ durationSec: 602 }), /longer than 10 minutes/],
  ['a video of 4096×2304', () => createSilentVideo('4096x2304', 30), /display\.mp4 30 s/],
  ['a video of 4098×2304', () => createSilentVideo('4098x2304', 1), /higher than 4K/],
  ['a video padded to 2 GB', createVideo, /display\.mp4 1/, 2_000_000_000],
  ['a video padded to 2 GB and one byte', createVideo, /larger than 2 GB/, 2_000_000_001],
];

for (const [name, createFile, expectedOutput, paddedByteCount] of CASES) {
  test(`${name}, under a memory limit`, async ({}, testInfo) => {
    const [filePath] = await writeFixtureFiles(testInfo.outputPath(), [await createFile()]);
    if (paddedByteCount) await truncate(filePath, paddedByteCount);

    const output = processWithMemoryLimit(filePath, testInfo.outputPath('renditions'), MEMORY_LIMIT_BYTES);

    expect(output).toMatch(expectedOutput);
  });
}

import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import {
  createPlainImage,
  hasLowerRightMark,
  measureMark,
  readGreyPixels,
} from '@/__tests__/support/pixelRegions';
import { generateRecording } from '@/dev/media/generateRecording';
import { createWatermark } from '@/functions/src/rendering/createWatermark';
import { renderPhoto } from '@/functions/src/rendering/renderPhoto';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';

const FRAME = { width: 2400, height: 1600 };

async function renderMarked(background, text = '@ridgeline', width = 1200, height = 800) {
  return (await renderPhoto(await createPlainImage(background, width, height), text)).renditions;
}

/** The most frequent value among the pixels of the mark, which JPEG's ringing does not move. */
async function readDominantMarkValue(image, background) {
  const counts = new Array(256).fill(0);
  for (const value of (await readGreyPixels(image)).pixels)
    if (Math.abs(value - background) > 100) counts[value] += 1;
  return counts.indexOf(Math.max(...counts));
}

test.each(['display', 'timeline', 'thumbnail'])('marks the lower right of the %s rendition', async (name) => {
  expect(await hasLowerRightMark((await renderMarked('black'))[name].data)).toBe(true);
});

test('is white at 60% opacity on black', async () => {
  const { display } = await renderMarked('black', '@ridgeline', 2400, 1600);

  expect(Math.abs((await readDominantMarkValue(display.data, 0)) - 153)).toBeLessThanOrEqual(3);
});

test('has a black outline at 60% opacity on white', async () => {
  const { display } = await renderMarked('white', '@ridgeline', 2400, 1600);

  expect(Math.abs((await readDominantMarkValue(display.data, 255)) - 102)).toBeLessThanOrEqual(4);
});

test('covers the same fraction of a small and a large photo', async () => {
  const small = await measureMark((await renderMarked('black', '@ridgeline', 600, 400)).display.data, 0);
  const large = await measureMark((await renderMarked('black', '@ridgeline', 2400, 1600)).display.data, 0);

  expect(small.left).toBeCloseTo(large.left, 1);
});

test.each([
  [1, 1],
  [3000, 12],
  [12, 3000],
])('fits the longest text into a %d×%d photo', async (width, height) => {
  const { display } = await renderMarked('black', 'W'.repeat(60), width, height);

  expect(Math.max(display.width, display.height)).toBe(Math.min(Math.max(width, height), 2560));
});

test('marks the lower right of a photo after its orientation is applied', async () => {
  const file = await sharp(await createPlainImage('black'))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  expect(await hasLowerRightMark((await renderPhoto(file, '@ana')).renditions.display.data)).toBe(true);
});

test('marks the last frame of an animation', async () => {
  const file = await generateRecording(
    "-f lavfi -i color=black:s=300x200:r=3:d=1,geq=lum='N*12':cb=128:cr=128",
    'gif',
  );

  const { display } = (await renderPhoto(file, '@ana')).renditions;

  const { pages } = await sharp(display.data).metadata();
  expect([pages > 1, await hasLowerRightMark(display.data, 12, { page: pages - 1 })]).toEqual([true, true]);
});

test('draws markup as text', async () => {
  const [markup, plain] = await Promise.all(['<b>ab</b>', 'ab'].map((text) => createWatermark(text, FRAME)));

  expect(markup.width).toBeGreaterThan(3 * plain.width);
});

test('draws each of <b>&\'":% wider than the text before it', async () => {
  const text = '<b>&\'":%';
  const widths = [];
  for (let length = 1; length <= text.length; length += 1)
    widths.push((await createWatermark(text.slice(0, length), FRAME)).width);

  expect(widths.filter((width, index) => width <= (widths[index - 1] ?? 0))).toEqual([]);
});

test('joins Arabic letters', async () => {
  const [joined, separate] = await Promise.all(
    ['ببب', 'ب\u200cب\u200cب'].map((text) => createWatermark(text, FRAME)),
  );

  expect(joined.width).toBeLessThan(0.8 * separate.width);
});

test('draws accents, Arabic, Hebrew and Japanese the same without any system font', async () => {
  const text = 'Zoë مرحبا שלום 写真';
  const input = await createPlainImage('black');

  const display = await withTemporaryDirectory(async (directory) => {
    const [inputPath, configPath] = [path.join(directory, 'input.png'), path.join(directory, 'fonts.conf')];
    await writeFile(inputPath, input);
    await writeFile(configPath, `<fontconfig><cachedir>${directory}</cachedir></fontconfig>`);
    const args = [
      '--import',
      'tsx',
      'functions/scripts/processMediaFile.ts',
      inputPath,
      directory,
      '--watermark',
      text,
    ];
    await promisify(execFile)(process.execPath, args, {
      env: { ...process.env, FONTCONFIG_FILE: configPath },
    });
    return readFile(path.join(directory, 'display.jpeg'));
  });

  const expected = await measureMark((await renderPhoto(input, text)).renditions.display.data, 0);
  const actual = await measureMark(display, 0);
  expect([actual.left / expected.left, actual.pixelCount / expected.pixelCount]).toEqual([
    expect.closeTo(1, 1),
    expect.closeTo(1, 1),
  ]);
});

test.each([
  ['Hebrew', 'ו', 'ש'],
  ['Arabic', 'ا', 'س'],
  ['Japanese', 'ト', '真'],
])(
  'draws %s with glyphs, whose widths differ as placeholder boxes do not',
  async (_, narrowText, wideText) => {
    const [narrow, wide] = await Promise.all(
      [narrowText, wideText].map((text) => createWatermark(text, FRAME)),
    );

    expect(narrow.width).toBeLessThan(0.85 * wide.width);
  },
);

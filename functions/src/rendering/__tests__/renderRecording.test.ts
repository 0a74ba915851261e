import { randomUUID } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readPixel } from '@/__tests__/support/images';
import { hasLowerRightMark, measureMark } from '@/__tests__/support/pixelRegions';
import { createAudio, createVideo } from '@/__tests__/support/recordings';
import { generateRecording, H264_OPTIONS, HEVC_OPTIONS, HLG_OPTIONS } from '@/dev/media/generateRecording';
import { probeRecording } from '@/functions/src/rendering/probeRecording';
import { renderRecording } from '@/functions/src/rendering/renderRecording';
import { runFfmpeg } from '@/functions/src/rendering/runFfmpeg';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'dayroll-test-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

function writeInput(file) {
  const inputPath = path.join(rootDirectory, randomUUID());
  writeFileSync(inputPath, file);
  return inputPath;
}

function renderPath(inputPath, options = {}) {
  const outputDirectory = path.join(rootDirectory, randomUUID());
  mkdirSync(outputDirectory);
  return renderRecording(inputPath, { outputDirectory, ...options });
}

function renderFile(file, options = {}) {
  return renderPath(writeInput(file), options);
}

async function hashPackets(filePath, streamType) {
  return (
    await runFfmpeg('ffmpeg', ['-i', filePath, '-map', `0:${streamType}`, ...'-c copy -f hash -'.split(' ')])
  ).toString();
}

function extractFrame(filePath, timeSec) {
  return runFfmpeg('ffmpeg', [
    '-ss',
    String(timeSec),
    '-i',
    filePath,
    ...'-frames:v 1 -c:v png -f image2pipe -'.split(' '),
  ]);
}

test.each(['v', 'a'])(
  'keeps the "%s" packets of a compatible, unwatermarked video unchanged',
  async (streamType) => {
    const inputPath = writeInput(await createVideo({ picture: 'testsrc2=s=320x180:r=10', extension: 'mov' }));

    const { display } = await renderPath(inputPath);

    expect(await hashPackets(display.path, streamType)).toBe(await hashPackets(inputPath, streamType));
  },
);

test('puts the index before the media data, so playback starts before the download ends', async () => {
  const file = readFileSync((await renderFile(await createVideo())).display.path);

  expect(file.indexOf('moov')).toBeLessThan(file.indexOf('mdat'));
});

test('removes the location and the title', async () => {
  const file = await createVideo({
    options: `${H264_OPTIONS} -metadata location=+38.7-009.1/ -metadata title=private-title`,
  });

  const { display } = await renderFile(file);

  expect(
    (await runFfmpeg('ffprobe', ['-show_format', '-show_streams', display.path])).toString(),
  ).not.toMatch(/38\.7|private-title/);
});

test('converts HEVC with PCM audio to H.264 with AAC', async () => {
  const { display } = await renderFile(
    await createVideo({ options: `${HEVC_OPTIONS} -c:a pcm_s16le`, extension: 'mov' }),
  );

  expect(await probeRecording(display.path)).toMatchObject({
    video: { codec: 'h264' },
    audio: { codec: 'aac' },
  });
});

test('maps the reference white of HDR to a bright, neutral SDR', async () => {
  // 75% of the HLG signal is reference white.
  const { display, posters } = await renderFile(
    await createVideo({ picture: 'color=0xbfbfbf:s=320x180:r=10', options: HLG_OPTIONS }),
  );

  const pixel = await readPixel(posters.timeline.data, 100, 100);
  expect((await probeRecording(display.path)).video).toMatchObject({
    hdrTransfer: null,
    pixelFormat: 'yuv420p',
  });
  expect([Math.min(...pixel) > 195, Math.max(...pixel) - Math.min(...pixel) < 6]).toEqual([true, true]);
});

test('reduces a video above 1080p', async () => {
  const { display } = await renderFile(await createVideo({ picture: 'color=black:s=2560x1440:r=2' }));

  expect([display.width, display.height]).toEqual([1920, 1080]);
});

test.each([null, '@ana'])('shows a rotated video upright, with watermarkText %p', async (watermarkText) => {
  const inputPath = writeInput(await createVideo());
  const file = readFileSync(inputPath);
  // The track header's matrix, as a phone writes it for a portrait video.
  const matrixOffset = file.indexOf('tkhd') + 44;
  [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => file.writeInt32BE(value, matrixOffset + 4 * index));

  const { display, posters } = await renderFile(file, { watermarkText });

  expect([display.width, display.height, posters.thumbnail.width]).toEqual([180, 320, 180]);
});

test('accepts a silent video', async () => {
  expect(await renderFile(await createVideo({ hasAudio: false }))).toMatchObject({
    kind: 'video',
    durationSec: 1,
  });
});

test('accepts a stream whose header states no duration', async () => {
  const file = await createVideo({ hasAudio: false, options: `${H264_OPTIONS} -live 1`, extension: 'mkv' });

  expect((await renderFile(file)).durationSec).toBeCloseTo(1, 0);
});

test('marks the last frame and both posters at the lower right', async () => {
  const { display, posters } = await renderFile(
    await createVideo({ picture: 'color=black:s=640x360:r=10' }),
    { watermarkText: '@ridgeline' },
  );

  const images = [await extractFrame(display.path, 0.85), posters.timeline.data, posters.thumbnail.data];
  expect(await Promise.all(images.map((image) => hasLowerRightMark(image)))).toEqual([true, true, true]);
});

test('marks a video at 60% opacity', async () => {
  const { display } = await renderFile(await createVideo({ picture: 'color=black:s=1920x1080:r=2' }), {
    watermarkText: '@ridgeline',
  });

  const { brightest } = await measureMark(await extractFrame(display.path, 0), 0);
  expect([brightest >= 145, brightest <= 185]).toEqual([true, true]);
});

test('stores the peaks of an audio file', async () => {
  const { kind, waveformPeaks } = await renderFile(await createAudio());

  expect([kind, waveformPeaks.length, waveformPeaks[10], waveformPeaks[50] > 0.5]).toEqual([
    'audio',
    64,
    0,
    true,
  ]);
});

test('converts lossless audio to AAC', async () => {
  const { display } = await renderFile(await createAudio({ options: '-c:a alac' }));

  expect((await probeRecording(display.path)).audio.codec).toBe('aac');
});

test('accepts a video of 4096×2304', async () => {
  const file = await createVideo({ picture: 'color=s=4096x2304:r=1', hasAudio: false });

  expect(await renderFile(file)).toMatchObject({ width: 4096, height: 2304 });
});

test('accepts a video of 601 seconds', async () => {
  const file = await createVideo({ picture: 'color=s=16x16:r=1', durationSec: 601, hasAudio: false });

  expect((await renderFile(file)).durationSec).toBe(601);
});

test.each([
  [
    '602 seconds',
    () => createVideo({ picture: 'color=s=16x16:r=1', durationSec: 602, hasAudio: false }),
    'recordingTooLong',
  ],
  [
    '700 seconds without a stated duration',
    () =>
      createVideo({
        picture: 'color=s=16x16:r=1',
        durationSec: 700,
        hasAudio: false,
        options: `${H264_OPTIONS} -live 1`,
        extension: 'mkv',
      }),
    'recordingTooLong',
  ],
  [
    'more than 4K',
    () => createVideo({ picture: 'color=s=4098x2304:r=1', hasAudio: false }),
    'videoResolutionTooHigh',
  ],
  ['another format', () => generateRecording('-f lavfi -i sine=d=1', 'wav'), 'unsupportedRecording'],
  [
    'a playlist that names another file',
    async () => `ffconcat version 1.0\nfile ${path.basename(writeInput(await createVideo()))}\n`,
    'unsupportedRecording',
  ],
  ['text', () => 'plain text', 'corruptFile'],
  [
    'a video that was cut off',
    async () => {
      const file = await createVideo({
        picture: 'testsrc2=s=320x180:r=10',
        durationSec: 10,
        options: `${H264_OPTIONS} -movflags +faststart`,
      });
      return file.subarray(0, file.length / 3);
    },
    'corruptFile',
  ],
])('rejects %s', async (_, createFile, reason) => {
  await expect(renderFile(await createFile())).rejects.toMatchObject({ reason });
});

test('rejects a file over 2 GB', async () => {
  const inputPath = writeInput('');
  truncateSync(inputPath, 2_000_000_001);

  await expect(renderPath(inputPath)).rejects.toMatchObject({ reason: 'recordingTooLarge' });
});

test('kills ffmpeg at its timeout, without blaming the file', async () => {
  const endlessRun = runFfmpeg('ffmpeg', '-re -f lavfi -i sine -f null -'.split(' '), 0.1);

  await expect(endlessRun).rejects.toMatchObject({ signal: 'SIGKILL' });
});

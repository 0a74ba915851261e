import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { downloadFile, publishAlbumItem } from '@/__tests__/support/downloadFixtures';
import { hasLowerRightMark } from '@/__tests__/support/pixelRegions';
import { createVideo } from '@/__tests__/support/recordings';
import { backend, objectStore, readMediaDocument } from '@/__tests__/support/testBackend';
import { H264_OPTIONS } from '@/dev/media/generateRecording';
import { runFfmpeg } from '@/functions/src/rendering/runFfmpeg';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';

const WATERMARK = { watermarkText: '@studio' };

/** The video is wider than 1080p, so that its display rendition is smaller than the original. */
async function publishVideo({ frameRate = '5', watermarkText = null, ...options } = {}) {
  const file = await createVideo({ picture: `color=black:s=2000x64:r=${frameRate}`, ...options });
  return { file, ...(await publishAlbumItem({ kind: 'video', files: [file], watermarkText })) };
}

function runOnVideo(data, program, options) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'video');
    await writeFile(filePath, data);
    return runFfmpeg(program, ['-i', filePath, ...options.split(' ')]);
  });
}

async function listStreams(data) {
  const { streams } = JSON.parse(await runOnVideo(data, 'ffprobe', '-of json -show_streams'));
  return streams.map(({ codec_name, width }) => (width ? `${codec_name} ${width}` : codec_name));
}

async function listFrameTimes(data) {
  const { packets } = JSON.parse(
    await runOnVideo(data, 'ffprobe', '-of json -select_streams v -show_packets'),
  );
  return packets.map(({ pts_time }) => Number(pts_time).toFixed(2)).sort((first, second) => first - second);
}

const readFrame = (data, timeSec) =>
  runOnVideo(data, 'ffmpeg', `-ss ${timeSec} -frames:v 1 -c:v png -f image2pipe pipe:1`);

test.each([
  ['H.264', {}],
  ['watermarked', WATERMARK],
  ['MPEG-4', { options: '-c:v mpeg4' }],
])('a %s video keeps its resolution and its sound', async (_, options) => {
  const { data } = await downloadFile(await publishVideo(options));

  expect(await listStreams(data)).toEqual(['h264 2000', 'aac']);
});

test.each([
  ['copied', {}],
  ['encoded', WATERMARK],
])('a %s video loses its metadata', async (_, options) => {
  const item = await publishVideo({ ...options, options: `${H264_OPTIONS} -metadata title=PrivateTitle` });

  const { data } = await downloadFile(item);

  expect([item.file.includes('PrivateTitle'), data.includes('PrivateTitle')]).toEqual([true, false]);
});

describe('a watermarked video of three segments', () => {
  let item;
  let data;

  beforeAll(async () => {
    // At this rate no frame starts exactly on a segment boundary.
    item = await publishVideo({
      ...WATERMARK,
      picture: 'color=black:s=2000x400:r=10/7',
      durationSec: 170,
      hasAudio: false,
    });
    ({ data } = await downloadFile(item));
  });

  test('has each frame once, at its original time', async () => {
    expect(await listFrameTimes(data)).toEqual(await listFrameTimes(item.file));
  });

  test.each([1, 90, 160])('has the watermark at %i s', async (timeSec) => {
    expect(await hasLowerRightMark(await readFrame(data, timeSec))).toBe(true);
  });

  test('leaves no segment in the store', async () => {
    const { key } = (await readMediaDocument(item.mediaId)).output.renditions.display;

    expect(await objectStore.getByteCount(`${key}-segments/0`)).toBeNull();
  });
});

test('a still picture that spans a whole segment keeps the times of the later frames', async () => {
  const item = await publishVideo({
    ...WATERMARK,
    picture: 'color=black:s=2000x64:r=1,select=not(between(t\\,50\\,130))',
    durationSec: 170,
    options: `${H264_OPTIONS} -vsync vfr`,
  });

  expect(await listFrameTimes((await downloadFile(item)).data)).toEqual(await listFrameTimes(item.file));
});

test('segments of an unmarked rendering are discarded when a watermark is added', async () => {
  const item = await publishVideo({ picture: 'color=black:s=2000x400:r=5', options: '-c:v mpeg4' });
  await item.prepareDownload();
  const writeStream = objectStore.writeStream.bind(objectStore);
  let segmentKey;
  jest.spyOn(objectStore, 'writeStream').mockImplementationOnce(async (key, ...rest) => {
    segmentKey = key;
    await item.owner.api.renditions.setWatermark({ mediaId: item.mediaId, ...WATERMARK });
    await backend.runDueTasks();
    await writeStream(key, ...rest);
  });

  // The join fails, since the display rendition that it takes the sound from has been replaced.
  await expect(backend.runDueTasks()).rejects.toThrow();

  expect(await objectStore.getByteCount(segmentKey)).toBeNull();
  expect(await hasLowerRightMark(await readFrame((await downloadFile(item)).data, 0))).toBe(true);
});

import sharp from 'sharp';
import { createJpeg, readPixel } from '@/__tests__/support/images';
import { renderPhoto } from '@/functions/src/rendering/renderPhoto';

function createImage(width, height, background = '#c83214', channels = 3) {
  return sharp({ create: { width, height, channels, background } });
}

function createNoiseImage() {
  return sharp({
    create: {
      width: 600,
      height: 400,
      channels: 3,
      background: '#000',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
}

function listSizes({ renditions }) {
  return [renditions.display, renditions.timeline, renditions.thumbnail].map(
    ({ width, height }) => `${width}x${height}`,
  );
}

function expectColor(actual, expected) {
  actual.forEach((value, index) => expect(Math.abs(value - expected[index])).toBeLessThanOrEqual(6));
}

test.each([
  [4000, 3000, ['2560x1920', '1080x810', '480x360']],
  [1080, 1920, ['1080x1920', '810x1440', '270x480']],
  [300, 300, ['300x300', '300x300', '300x300']],
  [8000, 2, ['2560x1', '1080x1', '480x1']],
])('fits a %d×%d photo without cropping or enlarging', async (width, height, expectedSizes) => {
  expect(listSizes(await renderPhoto(await createJpeg({ width, height })))).toEqual(expectedSizes);
});

test.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'])('detects and renders %s', async (format) => {
  const photo = await renderPhoto(await createImage(64, 48).toFormat(format).toBuffer());

  expect(photo.originalFormat).toBe(format === 'jpeg' ? 'jpg' : format);
  expectColor(await readPixel(photo.renditions.thumbnail.data, 30, 20), [200, 50, 20]);
});

test('applies the EXIF orientation to the pixels', async () => {
  const whiteLeftHalf = { input: await createImage(40, 40, '#fff').png().toBuffer(), left: 0, top: 0 };
  const file = await sharp(await createImage(80, 40, '#000').composite([whiteLeftHalf]).png().toBuffer())
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { width, height, renditions } = await renderPhoto(file);

  expect([width, height]).toEqual([40, 80]);
  expectColor(await readPixel(renditions.display.data, 20, 10), [255, 255, 255]);
});

test('removes EXIF and XMP from every rendition', async () => {
  const file = await createImage(64, 48)
    .withExif({ IFD0: { Artist: 'Ana' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Ana</x:xmpmeta>')
    .jpeg()
    .toBuffer();

  for (const { data } of Object.values((await renderPhoto(file)).renditions)) {
    const { exif, xmp } = await sharp(data).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  }
});

test.each([
  ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['a 16-bit Display P3 PNG', (image) => image.toColourspace('rgb16').withIccProfile('p3').png()],
])('keeps the colour of %s', async (_, encodeImage) => {
  const { renditions } = await renderPhoto(await encodeImage(createImage(64, 48)).toBuffer());

  expectColor(await readPixel(renditions.thumbnail.data, 30, 20), [200, 50, 20]);
});

test('keeps transparency', async () => {
  const { renditions } = await renderPhoto(await createImage(64, 48, '#ff000000', 4).png().toBuffer());

  expect((await sharp(renditions.thumbnail.data).stats()).isOpaque).toBe(false);
});

test('keeps the frames of an animated GIF', async () => {
  const frames = await Promise.all(
    ['#f00', '#0f0', '#00f'].map((color) => createImage(40, 30, color).png().toBuffer()),
  );

  const photo = await renderPhoto(
    await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer(),
  );

  expect((await sharp(photo.renditions.display.data).metadata()).pages).toBe(3);
  expect(listSizes(photo)).toEqual(['40x30', '40x30', '40x30']);
});

test.each(['jpeg', 'png', 'webp', 'tiff'])('rejects a truncated %s as corruptFile', async (format) => {
  const file = await createNoiseImage().toFormat(format).toBuffer();

  await expect(renderPhoto(file.subarray(0, file.length / 2))).rejects.toMatchObject({
    reason: 'corruptFile',
  });
});

test.each([
  ['an empty file', Buffer.alloc(0), 'emptyFile'],
  ['text', Buffer.from('plain text'), 'unsupportedFormat'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'unsupportedFormat',
  ],
  ['a file of 50 MB and one byte', Buffer.alloc(50_000_001), 'photoTooLarge'],
])('rejects %s', async (_, file, reason) => {
  await expect(renderPhoto(file)).rejects.toMatchObject({ reason });
});

test('rejects a header that declares more than 250 megapixels', async () => {
  const file = await createJpeg();
  const frameHeaderIndex = file.indexOf(Buffer.from([0xff, 0xc0]));
  file.writeUInt16BE(15_812, frameHeaderIndex + 5);
  file.writeUInt16BE(15_812, frameHeaderIndex + 7);

  await expect(renderPhoto(file)).rejects.toMatchObject({ reason: 'tooManyPixels' });
});

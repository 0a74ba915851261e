import fc from 'fast-check';
import { createJpeg } from '@/__tests__/support/images';
import { readTiffDirectories } from '@/functions/src/rendering/readTiffDirectories';
import { renderPhoto } from '@/functions/src/rendering/renderPhoto';

const DIRECTORY_BYTE_COUNT = 128;
const DATA_OFFSET = 512;

/** A little-endian TIFF with a chain of directories. A field's value is a number or up to 8 characters. */
function createTiff(directories, data, signature = '') {
  const header = Buffer.alloc(DATA_OFFSET);
  header.write(`II*\0\x10\0\0\0${signature}`, 'latin1');
  directories.forEach((fields, directoryIndex) => {
    const start = 16 + directoryIndex * DIRECTORY_BYTE_COUNT;
    let offset = header.writeUInt16LE(Object.keys(fields).length, start);
    for (const [tag, value] of Object.entries(fields)) {
      const isText = typeof value === 'string';
      if (isText) header.write(value, DATA_OFFSET - 8);
      offset = header.writeUInt16LE(Number(tag), offset);
      offset = header.writeUInt16LE(isText ? 2 : 4, offset);
      offset = header.writeUInt32LE(isText ? 8 : 1, offset);
      offset = header.writeUInt32LE(isText ? DATA_OFFSET - 8 : value, offset);
    }
    header.writeUInt32LE(directoryIndex < directories.length - 1 ? start + DIRECTORY_BYTE_COUNT : 0, offset);
  });
  return Buffer.concat([header, data]);
}

/** Holds a 60×40 thumbnail, a 600×400 preview, and larger sensor data that also starts like a JPEG. */
async function createRawFile({ firstFields = {}, sensorFields = { 262: 32803 }, signature = '' }) {
  const images = await Promise.all(
    [60, 600, 1200].map((width) => createJpeg({ width, height: width / 1.5 })),
  );
  const [thumbnail, preview, sensorData] = images;
  const previewOffset = DATA_OFFSET + thumbnail.length;
  return createTiff(
    [
      { ...firstFields, 513: DATA_OFFSET, 514: thumbnail.length },
      { 273: previewOffset, 279: preview.length },
      { ...sensorFields, 273: previewOffset + preview.length, 279: sensorData.length },
    ],
    Buffer.concat(images),
    signature,
  );
}

test.each([
  ['dng', { firstFields: { 50706: 1 } }],
  ['nef', { firstFields: { 271: 'NIKON' } }],
  ['arw', { firstFields: { 271: 'SONY' } }],
  ['cr2', { signature: 'CR\x02\0', sensorFields: { 50648: 1 } }],
])('renders a %s file from its largest preview', async (originalFormat, layout) => {
  expect(await renderPhoto(await createRawFile(layout))).toMatchObject({
    originalFormat,
    width: 600,
    height: 400,
  });
});

test('turns the preview by the orientation of the RAW file', async () => {
  const { renditions } = await renderPhoto(await createRawFile({ firstFields: { 50706: 1, 274: 6 } }));

  expect([renditions.display.width, renditions.display.height]).toEqual([400, 600]);
});

test('rejects a RAW file without a preview', async () => {
  const file = createTiff([{ 50706: 1, 262: 32803 }], Buffer.alloc(0));

  await expect(renderPhoto(file)).rejects.toMatchObject({ reason: 'missingRawPreview' });
});

test('reads a bounded number of directories from any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 64 }), (bytes) => {
      const file = Buffer.concat([Buffer.from('II*\0\x08\0\0\0\x01\0', 'latin1'), bytes]);
      expect(readTiffDirectories(file).length).toBeLessThanOrEqual(32);
    }),
    { seed: 1, numRuns: 100 },
  );
});

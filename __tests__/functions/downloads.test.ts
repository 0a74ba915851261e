import { addMinutes } from 'date-fns';
import sharp from 'sharp';
import { downloadFile, publishAlbumItem } from '@/__tests__/support/downloadFixtures';
import { createJpeg } from '@/__tests__/support/images';
import { createPlainImage, hasLowerRightMark } from '@/__tests__/support/pixelRegions';
import { NOT_FOUND } from '@/__tests__/support/privacyFixtures';
import { createAudio } from '@/__tests__/support/recordings';
import { backend, objectStore, readMediaDocument } from '@/__tests__/support/testBackend';

function addWatermark({ owner, mediaId }) {
  return owner.api.renditions.setWatermark({ mediaId, watermarkText: '@studio' });
}

test('refuses a download from an album that has the default options', async () => {
  const { prepareDownload } = await publishAlbumItem({}, {});

  await expect(prepareDownload()).rejects.toMatchObject(NOT_FOUND);
});

test('gives a photo at full resolution, upright and without metadata', async () => {
  const file = await sharp(await createJpeg({ width: 3000, height: 200 }))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ana' } })
    .toBuffer();
  const item = await publishAlbumItem({ files: [file] });

  const { data, fileName } = await downloadFile(item);

  const { width, height, exif } = await sharp(data).metadata();
  expect({ width, height, exif, fileName }).toEqual({
    width: 200,
    height: 3000,
    exif: undefined,
    fileName: `dayroll-${item.mediaId}.jpg`,
  });
});

test('renders an edited photo from the edited file', async () => {
  const item = await publishAlbumItem({ editedFile: await createJpeg({ width: 30, height: 20 }) });

  expect(await sharp((await downloadFile(item)).data).metadata()).toMatchObject({ width: 30, height: 20 });
});

test('deletes an unmarked download when a watermark is added, and marks the next one', async () => {
  const item = await publishAlbumItem({ files: [await createPlainImage('black')] });
  const unmarked = await downloadFile(item);

  await addWatermark(item);

  expect(await objectStore.getByteCount(unmarked.key)).toBeNull();
  await expect(item.prepareDownload()).rejects.toMatchObject(NOT_FOUND);
  await backend.runDueTasks();
  expect(await hasLowerRightMark((await downloadFile(item)).data)).toBe(true);
});

test('discards a download whose rendering began before the watermark was added', async () => {
  const item = await publishAlbumItem({ files: [await createPlainImage('black')] });
  await item.prepareDownload();
  const writeObject = objectStore.writeObject.bind(objectStore);
  let unmarkedKey;
  jest.spyOn(objectStore, 'writeObject').mockImplementationOnce(async (key, ...rest) => {
    unmarkedKey = key;
    await addWatermark(item);
    await backend.runDueTasks();
    await writeObject(key, ...rest);
  });

  await backend.runDueTasks();

  expect(await objectStore.getByteCount(unmarkedKey)).toBeNull();
  expect(await item.prepareDownload()).toEqual({ status: 'preparing' });
});

test.each([
  [
    'the option is turned off',
    ({ owner, albumId }) => owner.api.albums.updateAlbum({ albumId, changes: { isDownloadEnabled: false } }),
  ],
  [
    'the album is made private',
    ({ owner, albumId }) =>
      owner.api.albums.updateAlbum({ albumId, changes: { audience: { privacy: 'private' } } }),
  ],
  ['the album is deleted', ({ owner, albumId }) => owner.api.albums.deleteAlbum({ albumId })],
  [
    'the item is deleted',
    ({ owner, mediaId }) => owner.api.mediaEdits.deleteSelection({ mediaIds: [mediaId] }),
  ],
  ['the viewer is blocked', ({ owner, viewer }) => owner.api.blocks.blockAccount({ accountId: viewer.id })],
])('refuses a prepared download once %s', async (_, revokeAccess) => {
  const item = await publishAlbumItem();
  await downloadFile(item);

  await revokeAccess(item);

  await expect(item.prepareDownload()).rejects.toMatchObject(NOT_FOUND);
});

test('refuses an item that is stricter than its album', async () => {
  const { prepareDownload } = await publishAlbumItem({ audience: { privacy: 'friends' } });

  await expect(prepareDownload()).rejects.toMatchObject(NOT_FOUND);
});

test('gives audio as its display rendition', async () => {
  const item = await publishAlbumItem({ kind: 'audio', files: [await createAudio()] });

  expect(await downloadFile(item)).toMatchObject({
    key: (await readMediaDocument(item.mediaId)).output.renditions.display.key,
    fileName: `dayroll-${item.mediaId}.m4a`,
  });
});

test('does not sign a download through getFileUrl', async () => {
  const item = await publishAlbumItem();
  const { key } = await downloadFile(item);

  await expect(item.viewer.api.media.getFileUrl({ key })).rejects.toMatchObject(NOT_FOUND);
});

test('enqueues one task for repeated calls, and another once that one is overdue', async () => {
  const { prepareDownload } = await publishAlbumItem();
  backend.pendingTasks = [];
  await prepareDownload();
  await prepareDownload();
  expect(backend.pendingTasks).toHaveLength(1);

  backend.setTime(addMinutes(new Date(), 11));
  await prepareDownload();

  expect(backend.pendingTasks).toHaveLength(2);
});

test('reports a failed rendering until a retry is requested', async () => {
  const { prepareDownload } = await publishAlbumItem();
  await prepareDownload();
  jest.spyOn(objectStore, 'writeObject').mockRejectedValueOnce(new Error('store failure'));
  await expect(backend.runDueTasks()).rejects.toThrow('store failure');
  expect(await prepareDownload()).toEqual({ status: 'failed' });

  await prepareDownload({ shouldRetry: true });
  await backend.runDueTasks();

  expect(await prepareDownload()).toMatchObject({ status: 'ready' });
});

test('a download that is rendered while its item is deleted is ready once the item is restored', async () => {
  const { owner, mediaId, prepareDownload } = await publishAlbumItem();
  await prepareDownload();
  await owner.api.mediaEdits.deleteSelection({ mediaIds: [mediaId] });
  await backend.runDueTasks();

  await owner.api.mediaEdits.restoreSelection({ mediaIds: [mediaId] });

  expect((await prepareDownload()).status).toBe('ready');
});

import { randomUUID } from 'node:crypto';
import { backend, createMember, objectStore, readMediaDocument } from '@/__tests__/support/testBackend';
import { getStagingKey } from '@/domain/media/storageKeys';

async function createVideoUpload(byteCount = 17_000_000) {
  const { api } = await createMember();
  const mediaId = randomUUID();
  await api.uploads.createUpload({
    mediaId,
    postId: randomUUID(),
    purpose: 'post',
    kind: 'video',
    selectionIndex: 0,
    byteCount,
    deviceTimeZone: 'UTC',
    details: { audience: { privacy: 'public' } },
  });
  /** Writes what a PUT to the part's URL would. */
  async function sendPart(partNumber, partByteCount = 8_000_000) {
    const { url } = await api.multipart.createPartUrl({ mediaId, partNumber });
    await objectStore.writeObject(new URL(url).pathname.slice(1), Buffer.alloc(partByteCount), '');
  }
  return { api, mediaId, sendPart, missingPartNumbers: await api.multipart.openUpload({ mediaId }) };
}

test('asks for 250 parts of a 2 GB video', async () => {
  expect((await createVideoUpload(2_000_000_000)).missingPartNumbers).toHaveLength(250);
});

test('refuses a video over 2 GB before any byte is sent', async () => {
  await expect(createVideoUpload(2_000_000_001)).rejects.toMatchObject({
    userMessage: 'This recording is larger than 2 GB.',
  });
});

test('resumes after the last finished part', async () => {
  const { api, mediaId, sendPart } = await createVideoUpload();
  await sendPart(1);

  expect(await api.multipart.openUpload({ mediaId })).toEqual([2, 3]);
});

test('starts again when the store has dropped the upload', async () => {
  const { api, mediaId, sendPart } = await createVideoUpload();
  await sendPart(1);
  await objectStore.abortMultipartUpload(
    getStagingKey(mediaId),
    (await readMediaDocument(mediaId)).multipartUploadId,
  );

  expect(await api.multipart.openUpload({ mediaId })).toEqual([1, 2, 3]);
});

test('does not assemble a file that lacks a part', async () => {
  const { api, mediaId, sendPart } = await createVideoUpload();
  await sendPart(1);

  await expect(api.multipart.assembleParts({ mediaId })).rejects.toMatchObject({
    code: 'PRECONDITION_FAILED',
  });
});

test('sends nothing again after a restart that follows the assembly', async () => {
  const { api, mediaId, sendPart } = await createVideoUpload(9_000_000);
  await sendPart(1);
  await sendPart(2, 1_000_000);
  await api.multipart.assembleParts({ mediaId });

  const missingPartNumbers = await api.multipart.openUpload({ mediaId });
  await api.multipart.assembleParts({ mediaId });

  expect([missingPartNumbers, (await api.uploads.completeUpload({ mediaId })).status]).toEqual([
    [],
    'processing',
  ]);
});

test('signs no part past the end of the file', async () => {
  const { api, mediaId } = await createVideoUpload();

  await expect(api.multipart.createPartUrl({ mediaId, partNumber: 4 })).rejects.toMatchObject({
    code: 'PRECONDITION_FAILED',
  });
});

test('signs no part for another member', async () => {
  const { mediaId } = await createVideoUpload();

  await expect(
    (await createMember()).api.multipart.createPartUrl({ mediaId, partNumber: 1 }),
  ).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('cancelling removes the finished parts', async () => {
  const { api, mediaId, sendPart } = await createVideoUpload();
  await sendPart(1);
  const { multipartUploadId } = await readMediaDocument(mediaId);

  await api.uploads.cancelUpload({ mediaId });
  await backend.runDueTasks();

  expect(await objectStore.listParts(getStagingKey(mediaId), multipartUploadId)).toEqual([]);
});

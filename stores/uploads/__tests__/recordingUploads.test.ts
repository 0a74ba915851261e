import { ACCOUNT_ID, createFakeServices, mockApi } from '@/__tests__/support/fakeServices';
import { createAudience } from '@/domain/visibility/audience';
import { createAccountSession } from '@/stores/session/createAccountSession';

let services;

/** The boxes of an MP4 file whose movie box follows 100 bytes of media data. */
function createMp4Header(durationSec) {
  const file = Buffer.alloc(200);
  file.writeUInt32BE(100, 0);
  file.write('mdat', 4);
  file.writeUInt32BE(100, 100);
  file.write('moov', 104);
  file.writeUInt32BE(92, 108);
  file.write('mvhd', 112);
  file.writeUInt32BE(600, 128);
  file.writeUInt32BE(600 * durationSec, 132);
  return file;
}

async function addVideo({ byteCount = 1000, durationSec = 5 }) {
  const header = createMp4Header(durationSec);
  services.fileStore.readBytes.mockImplementation(async (_, range) =>
    header.subarray(range.offset, range.offset + range.byteCount),
  );
  const session = await createAccountSession(services, ACCOUNT_ID);
  await session.draftStore.addFiles([
    { uri: `file:///cache/a.mov?bytes=${byteCount}`, kind: 'video', name: 'a.mov', width: 16, height: 9 },
  ]);
  return session;
}

async function runQueue(session, procedures = {}) {
  mockApi({
    'uploads.createUpload': ({ mediaId }) => ({ mediaId, status: 'uploading', failureReason: null }),
    'uploads.completeUpload': ({ mediaId }) => ({ mediaId, status: 'processing', failureReason: null }),
    'uploads.getUploadStates': () => [],
    'uploads.createUploadUrl': ({ fileRole }) => ({ url: `https://store.example/${fileRole}` }),
    'multipart.createPartUrl': ({ partNumber }) => ({ url: `https://store.example/${partNumber}` }),
    'multipart.assembleParts': () => null,
    ...procedures,
  });
  const stopQueue = session.uploadQueue.start();
  await jest.advanceTimersByTimeAsync(1000);
  stopQueue();
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
});
afterEach(() => jest.useRealTimers());

test('reads a video’s length from its header', async () => {
  const { draftStore } = await addVideo({ durationSec: 601 });

  expect(draftStore.state.getState().items[0].durationSec).toBe(601);
});

test.each([
  [{ durationSec: 602 }, 'This recording is longer than 10 minutes.'],
  [{ byteCount: 2_000_000_001 }, 'This recording is larger than 2 GB.'],
])('refuses a video of %p before uploading', async (video, message) => {
  const { draftStore } = await addVideo(video);

  expect(draftStore.state.getState()).toMatchObject({
    items: [],
    refusedFiles: [{ name: 'a.mov', message }],
  });
});

test('after a restart, sends only the ranges of the parts that the store lacks', async () => {
  await (await addVideo({ byteCount: 17_000_000 })).draftStore.postDraft(createAudience('public'));
  const restartedSession = await createAccountSession(services, ACCOUNT_ID);

  await runQueue(restartedSession, { 'multipart.openUpload': () => [2, 3] });

  expect(services.fileUploader.putFile.mock.calls.map(([, url, { range }]) => [url, range])).toEqual([
    ['https://store.example/2', { offset: 8_000_000, byteCount: 8_000_000 }],
    ['https://store.example/3', { offset: 16_000_000, byteCount: 1_000_000 }],
  ]);
  expect(restartedSession.uploadStore.listItems()[0].status).toBe('processing');
});

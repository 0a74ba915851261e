import { ACCOUNT_ID, createFakeServices, mockApi } from '@/__tests__/support/fakeServices';
import { createPickedFiles } from '@/__tests__/support/fixtures';
import { createAudience } from '@/domain/visibility/audience';
import { setNetworkConnected } from '@/stores/connectivityStore';
import { createAccountSession } from '@/stores/session/createAccountSession';

const OK_RESPONSE = { status: 200, body: '' };

let services, serverStatuses, stopQueue;

function mockUploadApi(overrides = {}) {
  const getState = (mediaId) => ({
    mediaId,
    status: serverStatuses.get(mediaId) ?? 'missing',
    failureReason: null,
  });
  mockApi({
    'uploads.createUpload': ({ mediaId }) => {
      if (!serverStatuses.has(mediaId)) serverStatuses.set(mediaId, 'uploading');
      return { ...getState(mediaId), signedUrl: 'https://store.example/upload' };
    },
    'uploads.completeUpload': ({ mediaId }) => {
      serverStatuses.set(mediaId, 'ready');
      return { ...getState(mediaId), status: 'processing' };
    },
    'uploads.getUploadStates': ({ mediaIds }) => mediaIds.map(getState),
    'uploads.cancelUpload': ({ mediaId }) => void serverStatuses.delete(mediaId),
    ...overrides,
  });
}

async function startSession(accountId = ACCOUNT_ID) {
  stopQueue?.();
  const session = await createAccountSession(services, accountId);
  stopQueue = session.uploadQueue.start();
  return session;
}

async function postFiles(fileCount) {
  const session = await startSession();
  await session.draftStore.addFiles(createPickedFiles(fileCount));
  await session.draftStore.postDraft(createAudience('public'));
  return session.uploadStore;
}

function advanceOneMinute() {
  return jest.advanceTimersByTimeAsync(60_000);
}

function stallTransfers() {
  services.fileUploader.putFile.mockImplementation(
    (_uri, _url, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  serverStatuses = new Map();
  mockUploadApi();
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

test('runs four transfers at a time', async () => {
  stallTransfers();
  await postFiles(10);
  await advanceOneMinute();

  expect(services.fileUploader.putFile).toHaveBeenCalledTimes(4);
});

test('posts every item of a long queue once', async () => {
  const store = await postFiles(120);
  await advanceOneMinute();

  expect([store.state.getState().postedCount, services.fileUploader.putFile.mock.calls.length]).toEqual([
    120, 120,
  ]);
});

test('keeps a file until its record is ready', async () => {
  mockUploadApi({
    'uploads.getUploadStates': ({ mediaIds }) =>
      mediaIds.map((mediaId) => ({ mediaId, status: 'processing' })),
  });
  await postFiles(1);
  await advanceOneMinute();
  expect(services.fileStore.fileNames.size).toBe(1);

  mockUploadApi();
  await advanceOneMinute();

  expect(services.fileStore.fileNames.size).toBe(0);
});

test.each([500, 403])('marks an item failed after three responses with status %d', async (status) => {
  services.fileUploader.putFile.mockResolvedValue({ status, body: '' });
  const store = await postFiles(1);
  await advanceOneMinute();

  expect(store.listItems()).toMatchObject([{ status: 'failed', failure: { canRetry: true } }]);
  expect(services.fileUploader.putFile).toHaveBeenCalledTimes(3);
});

test('posts a failed item on Retry', async () => {
  services.fileUploader.putFile.mockResolvedValue({ status: 500, body: '' });
  const store = await postFiles(1);
  await advanceOneMinute();

  services.fileUploader.putFile.mockResolvedValue(OK_RESPONSE);
  await store.retryItems([store.listItems()[0].id]);
  await advanceOneMinute();

  expect(store.state.getState().postedCount).toBe(1);
});

test.each([
  [
    'an expired URL',
    () =>
      services.fileUploader.putFile.mockResolvedValue({
        status: 403,
        body: '<Message>Request has expired</Message>',
      }),
  ],
  [
    'a captive portal',
    () => global.fetch.mockResolvedValue({ status: 200, headers: new Map([['content-type', 'text/html']]) }),
  ],
  ['an unreachable server', () => global.fetch.mockRejectedValue(new TypeError('Network request failed'))],
  [
    'a connection that drops during the transfer',
    () =>
      services.fileUploader.putFile.mockImplementation(() => {
        global.fetch.mockRejectedValue(new TypeError('Network request failed'));
        return Promise.reject(new Error('connection lost'));
      }),
  ],
])('does not count %s as a failure', async (_, arrangeFault) => {
  arrangeFault();
  const store = await postFiles(1);
  await advanceOneMinute();

  expect(store.listItems()).toMatchObject([{ status: 'queued', failureCount: 0 }]);
});

test('sends nothing offline, and resumes after reconnecting', async () => {
  setNetworkConnected(false);
  const store = await postFiles(2);
  await advanceOneMinute();
  expect(global.fetch).not.toHaveBeenCalled();

  setNetworkConnected(true);
  await advanceOneMinute();

  expect(store.state.getState().postedCount).toBe(2);
});

test('fails an item whose file is missing, and posts the other', async () => {
  setNetworkConnected(false);
  const store = await postFiles(2);
  await services.fileStore.deleteFile(store.listItems()[0].fileName);

  setNetworkConnected(true);
  await advanceOneMinute();

  expect(store.listItems()).toMatchObject([
    { selectionIndex: 0, failure: { message: 'This file is no longer on your phone.', canRetry: false } },
  ]);
});

test('stops running transfers on pause, without counting a failure', async () => {
  stallTransfers();
  const store = await postFiles(1);
  await advanceOneMinute();

  await store.setPaused(true);
  await advanceOneMinute();

  expect([store.state.getState().sentByteCounts.size, store.listItems()[0].failureCount]).toEqual([0, 0]);
});

test('removes an item that was cancelled offline from the server after reconnecting', async () => {
  stallTransfers();
  const store = await postFiles(1);
  await advanceOneMinute();
  setNetworkConnected(false);
  await store.cancelItems([store.listItems()[0].id]);

  setNetworkConnected(true);
  await advanceOneMinute();

  expect([serverStatuses.size, services.fileStore.fileNames.size]).toEqual([0, 0]);
});

test('restores the queue in selection order after a restart', async () => {
  setNetworkConnected(false);
  await postFiles(12);

  const { uploadStore } = await startSession();

  expect(uploadStore.listItems().map((item) => item.selectionIndex)).toEqual([
    0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11,
  ]);
});

test('gives another account an empty queue', async () => {
  setNetworkConnected(false);
  await postFiles(1);

  expect((await startSession('account-2')).uploadStore.listItems()).toEqual([]);
});

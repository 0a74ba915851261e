import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describeObjectStoreContract } from '@/__tests__/support/objectStoreContract';
import { LocalObjectStore } from '@/dev/storage/LocalObjectStore';
import { startObjectServer } from '@/dev/storage/objectServer';
import { writeStoreMode } from '@/dev/storage/storeMode';

let directory, server, store;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'dayroll-objects-'));
  server = await startObjectServer(directory, '127.0.0.1', 0);
  store = new LocalObjectStore(directory, `http://127.0.0.1:${server.address().port}`);
});
afterEach(() => writeStoreMode(directory, 'normal'));
afterAll(async () => {
  server.closeAllConnections();
  server.close();
  await rm(directory, { recursive: true });
});

describeObjectStoreContract(() => store);

test.each([
  ['fail', 500],
  ['refuse', 403],
])('in mode %s, answers a valid upload with status %d', async (mode, expectedStatus) => {
  const url = await store.createUploadUrl('staging/id/original', 1, new Date());
  writeStoreMode(directory, mode);

  expect((await fetch(url, { method: 'PUT', body: 'x' })).status).toBe(expectedStatus);
});

test('serves an MP4 file with its media type', async () => {
  await store.writeObject('media/id/display', Buffer.from('\0\0\0\x20ftypisom'), 'video/mp4');

  const response = await fetch(await store.createDownloadUrl('media/id/display', new Date()));

  expect(response.headers.get('content-type')).toBe('video/mp4');
});

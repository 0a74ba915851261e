import { createMediaView } from '@/__tests__/support/fixtures';
import { saveDownloads } from '@/stores/downloads/saveDownloads';

function createJob(overrides = {}) {
  const prepareDownload = async ({ mediaId }) =>
    mediaId === 'broken'
      ? { status: 'failed' }
      : { status: 'ready', url: mediaId, fileName: `${mediaId}.jpg` };
  return {
    api: { downloads: { prepareDownload: { mutate: prepareDownload } } },
    mediaSaver: { saveToLibrary: jest.fn().mockResolvedValue('saved') },
    source: { items: [createMediaView('a'), createMediaView('b')] },
    savedIds: [],
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  };
}

function listSavedUrls(job) {
  return job.mediaSaver.saveToLibrary.mock.calls.map(([url]) => url);
}

test('saves every page of an album', async () => {
  const job = createJob({ source: { ownerId: 'owner', albumId: 'album' } });
  const listMedia = async ({ cursor }) =>
    cursor
      ? { items: [createMediaView('c')], nextCursor: null }
      : { items: [createMediaView('a'), createMediaView('b')], nextCursor: 'b' };
  job.api.media = { listMedia: { query: listMedia } };

  await saveDownloads(job);

  expect(listSavedUrls(job)).toEqual(['a', 'b', 'c']);
});

describe('audio', () => {
  const items = [
    createMediaView('a', { kind: 'audio' }),
    createMediaView('b'),
    createMediaView('c', { kind: 'audio' }),
  ];

  test('goes to a directory that is chosen once', async () => {
    const job = createJob({ source: { items } });
    const saveFile = jest.fn();
    job.mediaSaver.chooseDirectory = jest.fn().mockResolvedValueOnce({ saveFile });

    await saveDownloads(job);

    expect([listSavedUrls(job), saveFile.mock.calls.map(([url]) => url)]).toEqual([['b'], ['a', 'c']]);
  });

  test('stops the download after the photos if no directory is chosen', async () => {
    const job = createJob({ source: { items } });
    job.mediaSaver.chooseDirectory = async () => null;

    expect([await saveDownloads(job), listSavedUrls(job)]).toEqual(['stopped', ['b']]);
  });
});

test('counts an item that fails and saves the next', async () => {
  const job = createJob({ source: { items: [createMediaView('broken'), createMediaView('b')] } });

  await saveDownloads(job);

  expect(job.onProgress).toHaveBeenLastCalledWith({
    totalCount: 2,
    hasAudio: false,
    savedIds: ['b'],
    failedCount: 1,
    unavailableCount: 0,
  });
});

test('does not save an item again when it resumes', async () => {
  const job = createJob({ savedIds: ['a'] });

  await saveDownloads(job);

  expect(listSavedUrls(job)).toEqual(['b']);
});

test('ends at a refused permission', async () => {
  const job = createJob();
  job.mediaSaver.saveToLibrary.mockResolvedValue('refused');

  expect([await saveDownloads(job), listSavedUrls(job)]).toEqual(['refused', ['a']]);
});

test('stops after the current item', async () => {
  const controller = new AbortController();
  const job = createJob({ signal: controller.signal });
  job.mediaSaver.saveToLibrary.mockImplementation(async () => {
    controller.abort();
    return 'saved';
  });

  expect([await saveDownloads(job), listSavedUrls(job)]).toEqual(['stopped', ['a']]);
});

/** Answers the API's batched requests from `procedures`, keyed by path. A handler that throws `{ code }` refuses. */
export function mockApi(procedures) {
  global.fetch = jest.fn(async (url, request) => {
    const paths = url.replace(/^.*\/api\/|\?.*$/g, '').split(',');
    const inputs = JSON.parse(request.body ?? '{}');
    const results = await Promise.all(
      paths.map(async (path, index) => {
        try {
          return { result: { data: await procedures[path](inputs[index]) } };
        } catch ({ code = 'INTERNAL_SERVER_ERROR', userMessage = null }) {
          return { error: { message: path, code: -32000, data: { code, userMessage } } };
        }
      }),
    );
    return {
      status: 200,
      headers: new Map([['content-type', 'application/json']]),
      text: async () => JSON.stringify(results),
    };
  });
}

/** An imported file has 1,000 bytes, unless its URI ends in "?bytes=<count>". */
function createMemoryFileStore() {
  const fileNames = new Set();
  return {
    fileNames,
    importFile: async (sourceUri, fileName) => {
      fileNames.add(fileName);
      return Number(/bytes=(\d+)/.exec(sourceUri)?.[1] ?? 1000);
    },
    getFileUri: (fileName) => (fileNames.has(fileName) ? `file:///${fileName}` : null),
    readBytes: jest.fn(async () => new Uint8Array()),
    writeTemporaryFile: jest.fn(async (bytes, extension) => `file:///cache/${bytes.length}.${extension}`),
    deleteFile: async (fileName) => void fileNames.delete(fileName),
    getFreeByteCount: jest.fn(async () => 10 ** 10),
  };
}

export const ACCOUNT_ID = 'account-1';

export function createFakeServices(overrides = {}) {
  return {
    apiUrl: 'https://dayroll.example/api',
    auth: {
      authStateReady: async () => undefined,
      currentUser: { uid: ACCOUNT_ID, getIdToken: async () => 'token' },
    },
    fileStore: createMemoryFileStore(),
    fileUploader: { putFile: jest.fn(async () => ({ status: 200, body: '' })) },
    locationService: { getCurrentCity: jest.fn(async () => ({ status: 'granted', cityName: 'Lisbon' })) },
    mediaSaver: { saveToLibrary: jest.fn(async () => 'saved') },
    videoPosterReader: { readPoster: async (uri) => ({ uri }) },
    pushService: { register: jest.fn(async () => null), getToken: async () => null },
    ...overrides,
  };
}

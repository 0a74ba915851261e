import { isConnectionError } from '../apiErrors';
import { createApiClient } from '../createApiClient';

async function queryWithBody(readBody) {
  jest.useFakeTimers();
  global.fetch = async (_, { signal }) => ({
    status: 200,
    headers: new Map([['content-type', 'application/json']]),
    text: () => readBody(signal),
  });
  const api = createApiClient({
    apiUrl: 'https://dayroll.example/api',
    getIdToken: async () => null,
    onReachabilityChange: jest.fn(),
  });
  const errorPromise = api.accounts.getOwnAccount.query().catch((error) => error);
  await jest.advanceTimersByTimeAsync(46_000);
  return errorPromise;
}

test('a response whose body stalls times out as a connection error', async () => {
  const error = await queryWithBody(
    (signal) =>
      new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('aborted')))),
  );

  expect(isConnectionError(error)).toBe(true);
});

test('a response whose body breaks off is a connection error', async () => {
  const error = await queryWithBody(() => Promise.reject(new Error('connection reset')));

  expect(isConnectionError(error)).toBe(true);
});

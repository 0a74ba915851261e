import { waitForDelay } from '@/lib/async/waitForDelay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['before', true],
  ['during', false],
])('a signal that aborts %s the wait ends it without a timer', async (_, isAbortedBefore) => {
  const controller = new AbortController();
  if (isAbortedBefore) controller.abort();

  const wait = waitForDelay(60_000, controller.signal);
  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
  await wait;
});

import { FirebaseError } from 'firebase/app';
import { onSnapshot } from 'firebase/firestore';
import { subscribeWithBackoff } from '@/services/firestore/subscribeWithBackoff';

jest.mock('firebase/firestore', () => ({ onSnapshot: jest.fn(() => jest.fn()) }));

let callbacks, unsubscribe;

const emitSnapshot = (fromCache) => onSnapshot.mock.lastCall[2]({ metadata: { fromCache } });
const emitError = (code) => onSnapshot.mock.lastCall[3](new FirebaseError(code, code));

beforeEach(() => {
  jest.useFakeTimers();
  onSnapshot.mockClear();
  callbacks = { onSnapshot: jest.fn(), onStale: jest.fn(), onRefused: jest.fn() };
  unsubscribe = subscribeWithBackoff({}, callbacks);
});
afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('reports a listener that has only cached data after 6 s as stale', () => {
  emitSnapshot(true);
  jest.advanceTimersByTime(6000);

  expect([callbacks.onStale.mock.calls.length, callbacks.onSnapshot.mock.calls.length]).toEqual([1, 0]);
});

test('doubles the delay before each new subscription', () => {
  emitError('internal');
  jest.advanceTimersByTime(1000);
  emitError('internal');
  jest.advanceTimersByTime(1999);
  expect(onSnapshot).toHaveBeenCalledTimes(2);

  jest.advanceTimersByTime(1);

  expect(onSnapshot).toHaveBeenCalledTimes(3);
});

test('does not subscribe again after permission-denied', () => {
  emitError('permission-denied');
  jest.advanceTimersByTime(60_000);

  expect([onSnapshot.mock.calls.length, callbacks.onRefused.mock.calls.length]).toEqual([1, 1]);
});

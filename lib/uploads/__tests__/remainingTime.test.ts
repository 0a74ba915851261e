import { estimateRemainingSec, formatRemainingTime } from '../remainingTime';

test('extrapolates the rate between the samples', () => {
  const samples = [
    { timeMs: 0, remainingByteCount: 1000 },
    { timeMs: 10_000, remainingByteCount: 800 },
  ];

  expect(estimateRemainingSec(samples)).toBe(40);
});

test.each([
  ['stalled', 1000],
  ['restarted', 1200],
])('gives no estimate for a %s transfer', (_, remainingByteCount) => {
  const samples = [
    { timeMs: 0, remainingByteCount: 1000 },
    { timeMs: 10_000, remainingByteCount },
  ];

  expect(estimateRemainingSec(samples)).toBeNull();
});

test.each([
  [20, 'Less than a minute left'],
  [70, 'About a minute left'],
  [600, 'About 10 minutes left'],
  [7000, 'About 2 hours left'],
])('formats %d seconds as "%s"', (remainingSec, expectedText) => {
  expect(formatRemainingTime(remainingSec)).toBe(expectedText);
});

import { createCalendarWeeks, getLastDate, getLatestMonth } from '@/lib/journal/calendarMonths';

test('puts a month that starts on a Sunday in six weeks from Monday', () => {
  const weeks = createCalendarWeeks('2026-03');

  expect([weeks[0], weeks[5]]).toEqual([
    [null, null, null, null, null, null, '2026-03-01'],
    ['2026-03-30', '2026-03-31', null, null, null, null, null],
  ]);
});

test('ends February of a leap year on the 29th', () => {
  expect(getLastDate('2028-02')).toBe('2028-02-29');
});

test('allows the next month on the last day of a month', () => {
  expect(['2026-12-30', '2026-12-31'].map(getLatestMonth)).toEqual(['2026-12', '2027-01']);
});

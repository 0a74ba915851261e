import { formatDayHeading } from '@/lib/formatting/dates';

test.each([
  ['2027-01-10', 'Today', 'Sunday 10 January'],
  ['2027-01-09', 'Yesterday', 'Saturday 9 January'],
  ['2027-01-07', 'Thursday', '7 January'],
  ['2027-01-02', '2 January', 'Saturday'],
  ['2026-12-24', '24 December 2026', 'Thursday'],
])('heads %s with "%s"', (journalDate, title, subtitle) => {
  expect(formatDayHeading(journalDate, '2027-01-10')).toEqual({ title, subtitle });
});

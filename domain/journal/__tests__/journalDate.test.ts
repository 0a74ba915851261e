import { getJournalDate } from '@/domain/journal/journalDate';

test.each([
  ['2027-01-10T23:30:00Z', 'UTC', '2027-01-10'],
  ['2027-01-10T23:30:00Z', 'Asia/Tokyo', '2027-01-11'],
  ['2027-01-01T02:00:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-07-01T23:30:00Z', 'Europe/London', '2027-07-02'],
])('%s in %s is on %s', (instant, timeZone, expectedDate) => {
  expect(getJournalDate(new Date(instant), timeZone)).toBe(expectedDate);
});

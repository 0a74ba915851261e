import { eventSchema } from '../eventSchemas';
import { resolveLocalTime } from '../localTimes';
import { createEventValues, createStop } from '@/__tests__/support/eventFixtures';

function listIssues(values) {
  return eventSchema
    .safeParse(createEventValues(values))
    .error?.issues.map(({ path, message }) => [path.join('.'), message]);
}

test.each([
  ['2027-03-28T01:59', 'Europe/Rome', '2027-03-28T00:59Z'],
  ['2027-03-28T03:00', 'Europe/Rome', '2027-03-28T01:00Z'],
  ['2027-10-31T02:30', 'Europe/Rome', '2027-10-31T00:30Z'],
  ['2027-10-31T03:00', 'Europe/Rome', '2027-10-31T02:00Z'],
  ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['2027-06-01T00:00', 'Asia/Kathmandu', '2027-05-31T18:15Z'],
  ['2027-10-03T02:30', 'Australia/Lord_Howe', '2027-10-02T15:30Z'],
])('resolves %s in %s to %s', (localTime, timeZone, expected) => {
  expect(resolveLocalTime(localTime, timeZone)).toBe(Date.parse(expected));
});

test('refuses a time that daylight saving skips', () => {
  expect(listIssues({ stops: [createStop({ start: '2027-03-28T02:30' })] })).toEqual([
    ['stops.0.start', 'The clocks skip this time in Milan. Choose another.'],
  ]);
});

test('accepts a stop if the runtime cannot report the offset of its time zone', () => {
  const { DateTimeFormat } = Intl;
  const formatSpy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZoneName === 'longOffset')
      throw new RangeError('timeZoneName longOffset is not supported');
    return new DateTimeFormat(locale, options);
  });
  // tzOffset caches its formatter by zone, so no other test uses this one.
  const city = { ...createStop().city, timeZone: 'Europe/Vienna' };

  const issues = listIssues({ stops: [createStop({ city })] });
  formatSpy.mockRestore();

  expect(issues).toBeUndefined();
});

test('accepts a stop in a time zone that the runtime does not know', () => {
  const city = { ...createStop().city, timeZone: 'Europe/Renamed' };

  expect(listIssues({ stops: [createStop({ city })] })).toBeUndefined();
});

test('refuses an end that equals the start', () => {
  expect(listIssues({ stops: [createStop({ end: '2099-06-01T18:00' })] })).toEqual([
    ['stops.0.end', 'The end must be after the start.'],
  ]);
});

test('refuses a date that does not exist', () => {
  expect(listIssues({ stops: [createStop({ start: '2027-02-30T18:00' })] })).toEqual([
    ['stops.0.start', 'Choose a date and time.'],
  ]);
});

test('asks for a second stop of a tour while the first is still incomplete', () => {
  expect(listIssues({ kind: 'tour', stops: [createStop({ city: null, venue: ' ' })] })).toContainEqual([
    'stops',
    'A tour needs at least 2 stops.',
  ]);
});

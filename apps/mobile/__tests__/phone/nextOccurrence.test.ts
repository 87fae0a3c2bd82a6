import { HOUR_MS } from '@fudemichi/study';
import fc from 'fast-check';
import { nextOccurrence } from '../../src/device/phone/nextOccurrence';

test.each([
  ['later today', '20:00', 'Asia/Tokyo', '2027-03-10T09:00+09:00', '2027-03-10T20:00+09:00'],
  [
    'tomorrow once it has passed',
    '08:00',
    'Asia/Tokyo',
    '2027-03-10T09:00+09:00',
    '2027-03-11T08:00+09:00',
  ],
  [
    'tomorrow on the very minute',
    '09:00',
    'Asia/Tokyo',
    '2027-03-10T09:00+09:00',
    '2027-03-11T09:00+09:00',
  ],
  ['at midnight', '00:00', 'Europe/Paris', '2027-03-10T23:59+01:00', '2027-03-11T00:00+01:00'],
  [
    'in a zone of odd minutes',
    '07:50',
    'Asia/Kathmandu',
    '2027-03-10T07:49+05:45',
    '2027-03-10T07:50+05:45',
  ],
  [
    'after the clocks go forward',
    '08:00',
    'Europe/London',
    '2027-03-27T08:01Z',
    '2027-03-28T08:00+01:00',
  ],
  [
    'after the clocks go back',
    '08:00',
    'Europe/London',
    '2027-10-30T08:01+01:00',
    '2027-10-31T08:00Z',
  ],
  [
    'a day on when its hour is skipped',
    '01:30',
    'Europe/London',
    '2027-03-27T12:00Z',
    '2027-03-29T01:30+01:00',
  ],
  [
    'once when its hour is repeated',
    '01:30',
    'Europe/London',
    '2027-10-31T01:31+01:00',
    '2027-11-01T01:30Z',
  ],
])('a time comes %s', (_when, time, zone, now, expected) => {
  expect(new Date(nextOccurrence(time, Date.parse(now), zone))).toEqual(new Date(expected));
});

test('every time of day comes within two days, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const moments = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2030-01-01') });
  const times = moments.map(moment => new Date(moment).toISOString().slice(11, 16));

  fc.assert(
    fc.property(times, moments, zones, (time, now, zone) => {
      const wait = nextOccurrence(time, now, zone) - now;
      return wait > 0 && wait < 48 * HOUR_MS;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a time just after midnight comes where the engine calls that hour 24', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementationOnce((locale, options) =>
      DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
    );

  expect(nextOccurrence('00:30', 0, 'UTC')).toBe(HOUR_MS / 2);
});

test('a time that no clock shows is refused', () => {
  expect(() => nextOccurrence('25:00', 0, 'UTC')).toThrow('"25:00" is not a time of day');
});

import { allowanceOn, countSession, localDate } from '..';

const TODAY = '2027-03-10';
const started = count => ({ [TODAY]: Array.from({ length: count }, (_, index) => `s${index}`) });

test.each([
  ['2027-03-10T14:59:59Z', 'Asia/Tokyo', '2027-03-10'],
  ['2027-03-10T15:00:00Z', 'Asia/Tokyo', '2027-03-11'],
  ['2027-01-01T07:59:00Z', 'America/Los_Angeles', '2026-12-31'],
  ['2027-07-01T07:00:00Z', 'America/Los_Angeles', '2027-07-01'],
])('at %s the date in %s is %s', (moment, zone, date) => {
  expect(localDate(Date.parse(moment), zone)).toBe(date);
});

test.each([
  [0, 5],
  [4, 1],
  [5, 0],
  [7, 0],
])('%d sessions started leave %d free', (count, freeLeft) => {
  expect(allowanceOn(started(count), TODAY, false)).toEqual({ started: count, freeLeft });
});

test('the unlock takes the limit away', () => {
  expect(allowanceOn(started(9), TODAY, true).freeLeft).toBeNull();
});

test('a session that is reported twice counts once', () => {
  expect(countSession(started(2), TODAY, 's1')).toEqual(started(2));
});

test('a session on another date leaves today’s count', () => {
  expect(countSession(started(5), '2027-03-11', 'abroad')).toMatchObject(started(5));
});

test('only the last week of dates is kept', () => {
  const dates = Array.from({ length: 20 }, (_, day) => `2027-03-${10 + day}`);
  const counted = dates.reduce((soFar, date) => countSession(soFar, date, date), {});
  expect(Object.keys(counted)).toEqual(dates.slice(-7));
});

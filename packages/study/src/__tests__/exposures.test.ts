import fc from 'fast-check';
import { EXPOSURE_FILTERS, inDueOrder, inTiers, SEEN_AT_UNKNOWN, unpractisedFirst } from '..';
import { daysAgo, exposureRow, fadingRow, NOON, progressAmong, progressRow } from '../../test/rows';

const LONG_AGO = daysAgo(30);
const progressOf = progressAmong([fadingRow('k_fading')]);

const ONE_OF_EACH = [
  exposureRow('k_old', { seen_at: LONG_AGO }),
  exposureRow('k_due', { seen_at: SEEN_AT_UNKNOWN, due_at: daysAgo(-0.9) }),
  exposureRow('k_recent', { seen_at: daysAgo(6.9), due_at: daysAgo(-1.1) }),
  exposureRow('k_fading', { seen_at: LONG_AGO }),
  exposureRow('k_missed', { source_status: 'wrong_recent' }),
];

const listed = (exposures, filter = 'all') =>
  inTiers(inDueOrder(exposures), progressOf, NOON)
    .filter(EXPOSURE_FILTERS[filter])
    .map(({ exposure }) => exposure.item_id.slice(2));

test('missed, fading and recent items lead, in whatever order they were stored', () => {
  const shuffled = fc.shuffledSubarray(ONE_OF_EACH, { minLength: ONE_OF_EACH.length });
  fc.assert(
    fc.property(shuffled, exposures => {
      expect(listed(exposures)).toEqual(['missed', 'fading', 'recent', 'due', 'old']);
    }),
    { seed: 1 },
  );
});

test('within a tier, what is due soonest leads, then what was seen last', () => {
  const exposures = [
    exposureRow('k_d', { seen_at: daysAgo(2) }),
    exposureRow('k_c', { seen_at: daysAgo(1) }),
    exposureRow('k_b', { due_at: daysAgo(-5) }),
    exposureRow('k_a', { due_at: daysAgo(-2), seen_at: daysAgo(3) }),
  ];
  expect(listed(exposures)).toEqual(['a', 'b', 'c', 'd']);
});

test.each([
  ['recent', ['missed', 'recent']],
  ['weak', ['missed', 'fading']],
  ['due', ['due']],
])('the %s filter shows %j', (filter, shown) => {
  expect(listed(ONE_OF_EACH, filter)).toEqual(shown);
});

test('a mistake lapses after seven days, though the item was seen since', () => {
  const lapsed = exposureRow('k_a', { source_status: 'wrong_recent', wrong_at: daysAgo(7.1) });
  expect(listed([lapsed], 'weak')).toEqual([]);
});

test('a removed exposure is not listed', () => {
  expect(listed([exposureRow('k_a', { removed: true })])).toEqual([]);
});

test.each([
  ['written since it was met', 'k_b', progressRow('k_a')],
  ['met since it was written', 'k_a', { ...fadingRow('k_a', 5), stability_days: 30 }],
  ['written since, but fading again', 'k_a', fadingRow('k_a', 2)],
])('when k_a was %s, a session starts with %s', (_case, first, progress) => {
  const exposures = ['k_a', 'k_b'].map(id => exposureRow(id, { seen_at: daysAgo(3) }));
  const [rated] = unpractisedFirst(inTiers(exposures, progressAmong([progress]), NOON));
  expect(rated.exposure.item_id).toBe(first);
});

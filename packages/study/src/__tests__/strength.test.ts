import fc from 'fast-check';
import { fadingIds, isFading, millisUntilFading, strengthAt } from '..';
import { fadingRow, NOON, progressRow } from '../../test/rows';

test.each([
  [0, 1, 1],
  [2, 1, 0.135],
  [10, 10, 0.368],
])('%d days after an answer at stability %d, strength is %d', (days, stability_days, strength) => {
  expect(strengthAt({ ...fadingRow('k_待', days), stability_days }, NOON)).toBeCloseTo(strength, 3);
});

test('an item that was never written is not fading', () => {
  expect(isFading(strengthAt(undefined, NOON))).toBe(false);
});

test('an answer from a clock that runs ahead gives no more than full strength', () => {
  expect(strengthAt(fadingRow('k_待', -1), NOON)).toBe(1);
});

test('an item starts to fade when it was said to', () => {
  const row = progressRow('k_待', { stability_days: 12 });
  const turningPoint = NOON + millisUntilFading(row);
  const fadingAt = offset => isFading(strengthAt(row, turningPoint + offset));
  expect([fadingAt(-1000), fadingAt(1000)]).toEqual([false, true]);
});

test('fading items are listed weakest first', () => {
  const rows = [fadingRow('k_一', 1), progressRow('k_二'), fadingRow('k_三', 5)];
  expect(fadingIds(rows, NOON)).toEqual(['k_三', 'k_一']);
});

test('the few weakest are the start of the whole list', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), { size: 'medium' }), fc.nat(5), (ages, extra) => {
      const rows = ages.map((days, index) => fadingRow(`k_${index}`, days));
      expect(fadingIds(rows, NOON, 1 + extra)).toEqual(fadingIds(rows, NOON).slice(0, 1 + extra));
    }),
    { seed: 1 },
  );
});

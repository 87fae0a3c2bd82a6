import fc from 'fast-check';
import { applyAnswer, DAY_MS, itemProgressSchema } from '..';
import { daysAgo, NOON, progressRow } from '../../test/rows';

const answer = (row, correct, now = NOON) =>
  applyAnswer(row, { itemId: 'k_待', correct, at: now }, now);

const after = (answers, fields = {}) =>
  answers.reduce((row, correct) => answer(row, correct), progressRow('k_待', fields));

test('a new item starts from a stability of one day', () => {
  expect(answer(undefined, true).stability_days).toBe(1.8);
});

test.each([
  [0, 18],
  [1, 21],
  [2, 24],
  [3, 27],
])('a correct answer at level %d takes a stability of 10 to %d', (level, stability) => {
  expect(after([true], { level, stability_days: 10 }).stability_days).toBeCloseTo(stability);
});

test('stability stops at a year', () => {
  expect(after([true], { stability_days: 300 }).stability_days).toBe(365);
});

test('a wrong answer leaves four tenths of the stability', () => {
  expect(after([false], { stability_days: 10 }).stability_days).toBe(4);
});

test('stability never falls below half a day', () => {
  expect(after([false]).stability_days).toBe(0.5);
});

test.each([
  [1, 0],
  [2, 1],
  [3, 1],
  [4, 2],
  [6, 3],
  [20, 3],
])('%d correct answers in a row lead to level %d', (count, level) => {
  expect(after(Array(count).fill(true)).level).toBe(level);
});

test('a wrong answer breaks the run', () => {
  expect(after([true, false, true]).level).toBe(0);
});

test('a wrong answer lowers the level by one', () => {
  expect(after([false], { level: 3 }).level).toBe(2);
});

test('a wrong answer never lowers the level below 0', () => {
  expect(after([false]).level).toBe(0);
});

test('an answer that arrives late does not move the last review back', () => {
  const late = { itemId: 'k_待', correct: true, at: NOON - DAY_MS };
  expect(applyAnswer(progressRow('k_待'), late, NOON).last_reviewed).toBe(daysAgo(0));
});

describe('after any answers, on a clock that jumps about', () => {
  const moment = fc.integer({ min: -DAY_MS, max: DAY_MS }).map(offset => NOON + offset);
  const forEachAnswer = check =>
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.boolean(), moment), { size: 'medium' }), answers => {
        answers.reduce((before, [correct, now]) => {
          const row = answer(before, correct, now);
          check(row, before);
          return row;
        }, progressRow('k_待'));
      }),
      { seed: 1 },
    );

  test('the row is one that the server accepts', () => {
    forEachAnswer(row => expect(itemProgressSchema.parse(row)).toEqual(row));
  });

  test('the row is stamped later than the one it replaces', () => {
    forEachAnswer((row, before) => expect(row.updated_at > before.updated_at).toBe(true));
  });
});

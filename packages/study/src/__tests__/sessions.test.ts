import fc from 'fast-check';
import { inPracticeOrder, kanjiToRecord, planTurns, similarGroupFor } from '..';
import { fadingRow, NOON, progressAmong, progressRow } from '../../test/rows';

const ids = literals => [...literals].map(literal => `k_${literal}`);
const NOTHING_WRITTEN = progressAmong([]);

describe('the order of a session', () => {
  test('fading items lead, weakest first', () => {
    const progressOf = progressAmong([fadingRow('k_二', 1), fadingRow('k_三', 4)]);
    expect(inPracticeOrder(ids('一二三'), progressOf, NOON)).toEqual(ids('三二一'));
  });

  test('what is known by heart comes last', () => {
    const progressOf = progressAmong([progressRow('k_一', { level: 3 })]);
    expect(inPracticeOrder(ids('一二三'), progressOf, NOON)).toEqual(ids('二三一'));
  });
});

describe('the turns of a session', () => {
  test('items that still have a guide come round again when there is room', () => {
    const progressOf = progressAmong([progressRow('k_二', { level: 3 })]);
    expect(planTurns(ids('一二三'), 10, progressOf)).toEqual(ids('一二三一三'));
  });

  const row = fc
    .tuple(fc.constantFrom(...ids('一二三四五六七八')), fc.nat(3))
    .map(([id, level]) => progressRow(id, { level }));
  const forEachPlan = check =>
    fc.assert(
      fc.property(fc.array(row), fc.integer({ min: 5, max: 30 }), (rows, size) => {
        const itemIds = rows.map(({ item_id }) => item_id);
        check(planTurns(itemIds, size, progressAmong(rows)), size);
      }),
      { seed: 1, numRuns: 500 },
    );

  test('there are never more than the size', () => {
    forEachPlan((turns, size) => expect(turns.length).toBeLessThanOrEqual(size));
  });

  test('no item comes twice running', () => {
    forEachPlan(turns => expect(turns.filter((id, index) => id === turns[index - 1])).toEqual([]));
  });
});

test('a similar group is the character and at most five look-alikes', () => {
  expect(similarGroupFor({ id: 'k_待', similarIds: ids('持特侍時詩得等') })).toEqual(
    ids('待持特侍時詩'),
  );
});

describe('a kanji inside a word', () => {
  const right = { itemId: 'k_日', correct: true };
  const wrong = { itemId: 'k_日', correct: false };

  test.each([
    [1, []],
    [2, [right]],
    [3, [right]],
  ])('of level 2, written at level %d, records %j', (writtenAt, recorded) => {
    const progressOf = progressAmong([progressRow('k_日', { level: 2 })]);
    expect(kanjiToRecord([right], writtenAt, [], progressOf)).toEqual(recorded);
  });

  test('is recorded once a session', () => {
    expect(kanjiToRecord([right], 0, ['k_日'], NOTHING_WRITTEN)).toEqual([]);
  });

  test('that stands there twice is wrong if either was', () => {
    expect(kanjiToRecord([right, wrong], 0, [], NOTHING_WRITTEN)).toEqual([wrong]);
  });
});

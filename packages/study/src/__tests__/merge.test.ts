import fc from 'fast-check';
import { betterPractised, fullerSession, rowsToTakeIn } from '..';
import { daysAgo, exposureRow, NOON, progressRow, sessionRow } from '../../test/rows';

const holding = rows => ({ progress: [], exposures: [], sessions: [], ...rows });

describe('of two histories of an item that never met', () => {
  const aYearOfIt = progressRow('k_行', { level: 3, correct: 40, updated_at: daysAgo(9) });
  const tracedOnce = progressRow('k_行');

  test('the one with more answers is kept', () => {
    expect(betterPractised(tracedOnce, aYearOfIt, NOON).correct).toBe(40);
  });

  test('the one that is kept is stamped later than both', () => {
    const { updated_at } = betterPractised(aYearOfIt, tracedOnce, NOON);
    expect(updated_at > tracedOnce.updated_at).toBe(true);
  });
});

describe('of two copies of a session', () => {
  const begun = sessionRow();

  test('the one with more results wins', () => {
    const further = { ...begun, results: [{ item_id: 'k_一', correct: true, level: 0 }] };
    expect([fullerSession(begun, further), fullerSession(further, begun)]).toEqual([
      further,
      further,
    ]);
  });

  test('the finished one wins a tie', () => {
    const finished = { ...begun, finished_at: daysAgo(0) };
    expect(fullerSession(begun, finished)).toBe(finished);
  });
});

describe('taking in another history', () => {
  const rows = {
    progress: [progressRow('k_行')],
    exposures: [exposureRow('k_行', { updated_at: daysAgo(3) })],
    sessions: [sessionRow()],
  };

  test('brings all of it to an empty device', () => {
    expect(rowsToTakeIn(holding({}), rows, NOON)).toEqual(rows);
  });

  test('changes nothing the second time', () => {
    expect(rowsToTakeIn(rows, JSON.parse(JSON.stringify(rows)), NOON)).toEqual(holding({}));
  });

  test('does not bring back an exposure that was removed since', () => {
    const ours = holding({ exposures: [exposureRow('k_行', { removed: true })] });
    expect(rowsToTakeIn(ours, rows, NOON).exposures).toEqual([]);
  });

  test('leaves an item with the most answers that any copy had', () => {
    const copy = fc
      .record({ correct: fc.nat(5), updated_at: fc.nat(3).map(daysAgo) })
      .map(fields => progressRow('k_行', fields));
    fc.assert(
      fc.property(copy, fc.array(copy), (own, others) => {
        const taken = rowsToTakeIn(
          holding({ progress: [own] }),
          holding({ progress: others }),
          NOON,
        );
        const [kept = own] = taken.progress;
        expect(kept.correct).toBe(Math.max(own.correct, ...others.map(row => row.correct)));
      }),
      { seed: 1 },
    );
  });
});

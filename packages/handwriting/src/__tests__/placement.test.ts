import fc from 'fast-check';
import { placementOf, revealStroke } from '..';
import { boundsOf } from '../geometry';
import { AS_THE_GUIDE, place } from '../judge/placement';
import { traceOfTouch } from '../judge/trace';
import { strokesOf, verdictOn, write, writtenUpTo } from '../../test/canvas';
import { scaled, shifted } from '../../test/hand';

const coordinate = fc.integer({ min: 0, max: 100 }).map(value => value / 100);
const strokes = fc.array(fc.tuple(coordinate, coordinate), { minLength: 2 });

/** Characters begun with any ink at all, as if the judge had let it through. */
const begun = fc
  .tuple(fc.constantFrom(...'永言曜ぽ'), fc.array(strokes, { maxLength: 4 }))
  .map(([literal, ink]) => ({ ...write(literal, []), ink, traces: ink.map(traceOfTouch) }));

const RUNS = { seed: 1, numRuns: 300 };

test('under an outline the model stays put', () => {
  const writing = write('十', [shifted(strokesOf('十')[0], 0, 0.08)], 'outline');
  expect([writing.ink.length, placementOf(writing)]).toEqual([1, AS_THE_GUIDE]);
});

test('the hinted first stroke lies where the guide would', () => {
  expect(placementOf(write('十', [], 'firstStroke'))).toEqual(AS_THE_GUIDE);
});

test('from memory the model follows the ink', () => {
  const ink = strokesOf('学').map(stroke => shifted(scaled(stroke, 0.7), 0.08, 0));
  expect(placementOf(write('学', ink))).toEqual({
    scaleX: expect.closeTo(0.7, 1),
    scaleY: expect.closeTo(0.7, 1),
    shiftX: expect.closeTo(0.23, 1),
    shiftY: expect.closeTo(0.15, 1),
  });
});

test('the fitted model stays on the canvas', () => {
  fc.assert(
    fc.property(begun, writing => {
      const fitted = writing.model.strokes.map(stroke => place(stroke, placementOf(writing)));
      const offCentre = Object.values(boundsOf(fitted)).map(edge => Math.abs(edge - 0.5));
      expect(Math.max(...offCentre)).toBeLessThan(0.5 + 1e-9);
    }),
    RUNS,
  );
});

test('the fitted model is never under half size', () => {
  fc.assert(
    fc.property(begun, writing => {
      const { scaleX, scaleY } = placementOf(writing);
      expect(Math.min(scaleX, scaleY)).toBeGreaterThanOrEqual(0.5);
    }),
    RUNS,
  );
});

test('tracing a revealed stroke where it is shown passes, whatever came before', () => {
  fc.assert(
    fc.property(begun.map(revealStroke), writing => {
      const shown = place(writing.model.strokes[writing.ink.length], placementOf(writing));
      expect(verdictOn(writing, shown)).toBe('accepted');
    }),
    RUNS,
  );
});

test('a revealed stroke does not move to meet the ink', () => {
  const blank = writtenUpTo('一', 0);
  const low = shifted(strokesOf('一')[0], 0, 0.15);
  expect(verdictOn(blank, low)).toBe('accepted');
  expect(verdictOn(revealStroke(blank), low)).toBe('outOfPlace');
});

import fc from 'fast-check';
import type { Guide, Stroke } from '..';
import { line, strokesOf, verdictOn, writtenUpTo } from '../../test/canvas';
import { firstPart, middleOf, reversed, scaled, shifted, turned } from '../../test/hand';

/** The verdict on each stroke of a character, drawn wrongly after the right ones before it. */
function verdictsOn(literal: string, guide: Guide, spoil: (stroke: Stroke) => Stroke) {
  return strokesOf(literal).map((stroke, i) =>
    verdictOn(writtenUpTo(literal, i, guide), spoil(stroke)),
  );
}

describe.each<Guide>(['outline', 'firstStroke', 'none'])('with the guide %s', guide => {
  const verdict = (literal: string, index: number, stroke: Stroke) =>
    verdictOn(writtenUpTo(literal, index, guide), stroke);

  test.each([...'永点学あシが'])('any stroke of %s, however short, is told backwards', literal => {
    expect(new Set(verdictsOn(literal, guide, reversed))).toEqual(new Set(['backwards']));
  });

  test.each([...'一十永点言あソ'])('no stroke of %s passes turned a right angle', literal => {
    const verdicts = [90, -90].flatMap(degrees =>
      verdictsOn(literal, guide, stroke => turned(stroke, degrees)),
    );
    expect(verdicts).not.toContain('accepted');
  });

  test.each([
    ['十', 0, 1],
    ['三', 0, 1],
    ['川', 1, 2],
    ['右', 0, 1],
    ['目', 2, 3],
    ['言', 2, 3],
    ['学', 1, 7],
  ])('in %s, at stroke %i, stroke %i comes later', (literal, index, drawn) => {
    expect(verdict(literal, index, strokesOf(literal)[drawn])).toBe('comesLater');
  });

  test.each([
    ['三', 1],
    ['言', 3],
    ['点', 7],
  ])('in %s, at stroke %i, the one before is already written', (literal, index) => {
    expect(verdict(literal, index, strokesOf(literal)[index - 1])).toBe('alreadyWritten');
  });

  test.each([...'二口人こ'])('the first two strokes of %s may not be joined', literal => {
    expect(verdict(literal, 0, strokesOf(literal).slice(0, 2).flat())).toBe('joined');
  });

  test.each([
    ['一', 0],
    ['口', 1],
    ['の', 0],
  ])('in %s, stroke %i is too short when left unfinished', (literal, index) => {
    expect(verdict(literal, index, firstPart(strokesOf(literal)[index], 0.4))).toBe('tooShort');
  });

  test('a dot drawn as a long sweep is too long', () => {
    const dot = strokesOf('犬')[3];
    expect(verdict('犬', 3, scaled(dot, 4, middleOf(dot)))).toBe('tooLong');
  });

  test('going back and forth over a stroke is a scribble', () => {
    const [stroke] = strokesOf('一');
    expect(verdict('一', 0, [...stroke, ...reversed(stroke), ...stroke])).toBe('scribble');
  });

  test('a tap does not pass for the short first stroke of 言', () => {
    const [x, y] = middleOf(strokesOf('言')[0]);
    expect(verdict('言', 0, line(x, y, x + 0.005, y + 0.005))).toBe('tap');
  });

  test.each([
    ['セ', 0],
    ['セ', 1],
    ['口', 1],
    ['く', 0],
    ['へ', 0],
  ])('a straight line does not pass in %s for bent stroke %i', (literal, index) => {
    const stroke = strokesOf(literal)[index];
    expect(verdict(literal, index, [stroke[0], stroke[31]])).not.toBe('accepted');
  });

  test('the first stroke of セ does not pass without its bend', () => {
    expect(verdict('セ', 0, firstPart(strokesOf('セ')[0], 0.7))).not.toBe('accepted');
  });

  test('a stroke far from where the others put it is out of place', () => {
    expect(verdict('犬', 3, shifted(strokesOf('犬')[3], -0.4, 0))).toBe('outOfPlace');
  });

  test('a first stroke at the far edge is out of place', () => {
    expect(verdict('一', 0, shifted(strokesOf('一')[0], 0, 0.35))).toBe('outOfPlace');
  });

  test('a stroke with a point that is not a number is refused', () => {
    expect(verdict('一', 0, line(0.1, 0.5, 0.9, 0.5, NaN, NaN))).not.toBe('accepted');
  });
});

test.each<[Guide, string]>([
  ['outline', 'outOfPlace'],
  ['firstStroke', 'outOfPlace'],
  ['none', 'accepted'],
])('with the guide %s, 一 drawn 0.15 too low is %s', (guide, expected) => {
  const low = shifted(strokesOf('一')[0], 0, 0.15);
  expect(verdictOn(writtenUpTo('一', 0, guide), low)).toBe(expected);
});

test.each([
  [0.11, 'accepted'],
  [0.13, 'outOfPlace'],
])('a stroke at a mean distance of %f from the guide is %s', (gap, expected) => {
  const low = shifted(strokesOf('一')[0], 0, gap);
  expect(verdictOn(writtenUpTo('一', 0, 'outline'), low)).toBe(expected);
});

test.each([
  [0.19, 'accepted'],
  [0.21, 'outOfPlace'],
])('a stroke that starts %f along the guide is %s', (gap, expected) => {
  const [stroke] = strokesOf('一');
  const late = [...shifted([stroke[0]], gap, 0), stroke[31]];
  expect(verdictOn(writtenUpTo('一', 0, 'outline'), late)).toBe(expected);
});

test('any touch at all gets a verdict', () => {
  const coordinate = fc.double({ min: -1, max: 2, noNaN: true });
  const touches = fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 });
  const writings = fc.constantFrom(writtenUpTo('永', 0), writtenUpTo('ぱ', 3));
  fc.assert(
    fc.property(writings, touches, (writing, touch) => {
      expect(verdictOn(writing, touch)).toBeDefined();
    }),
    { seed: 1, numRuns: 300 },
  );
});

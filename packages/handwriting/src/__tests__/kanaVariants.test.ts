import { drawStroke, triesLeft, type Guide, type Stroke } from '..';
import { centreOf } from '../geometry';
import { line, strokesOf, verdictOn, writtenUpTo } from '../../test/canvas';
import { reversed } from '../../test/hand';

const printed = (literal: string, index: number): Stroke =>
  strokesOf(literal)
    .slice(index, index + 2)
    .flat();

describe.each<Guide>(['outline', 'none'])('with the guide %s', guide => {
  test.each([...'ぱぴぷぺぽパピプペポ'])('the ring of %s may go the other way', literal => {
    const last = strokesOf(literal).length - 1;
    const ring = reversed(strokesOf(literal)[last]);
    expect(verdictOn(writtenUpTo(literal, last, guide), ring)).toBe('accepted');
  });

  const [x, y] = centreOf(strokesOf('パ')[2]);

  test.each([0, 90, 180, 270])('a ring may begin at %i°', degrees => {
    const ring = Array.from({ length: 25 }, (_, step) => {
      const angle = ((degrees - 15 * step) * Math.PI) / 180;
      return [x + 0.07 * Math.cos(angle), y + 0.07 * Math.sin(angle)] as const;
    });
    expect(verdictOn(writtenUpTo('パ', 2, guide), ring)).toBe('accepted');
  });

  test('a tick does not pass for a ring', () => {
    const tick = line(x - 0.04, y - 0.04, x + 0.04, y + 0.04);
    expect(verdictOn(writtenUpTo('パ', 2, guide), tick)).not.toBe('accepted');
  });

  test.each([
    ['き', 2],
    ['ぎ', 2],
    ['さ', 1],
    ['ざ', 1],
    ['り', 0],
  ])('the printed shape of %s gets the hint to lift the pen', (literal, index) => {
    const writing = writtenUpTo(literal, index, guide);
    expect(verdictOn(writing, printed(literal, index))).toBe('printedShape');
  });
});

test('a printed shape costs no try', () => {
  expect(triesLeft(drawStroke(writtenUpTo('さ', 1), printed('さ', 1)))).toBe(3);
});

test('joining other strokes of き is an ordinary mistake', () => {
  expect(verdictOn(writtenUpTo('き', 0), printed('き', 0))).toBe('joined');
});

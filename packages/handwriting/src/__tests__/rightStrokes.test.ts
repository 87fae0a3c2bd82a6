import { isFinished, type Guide } from '..';
import { centreOf } from '../geometry';
import { line, strokesOf, verdictOn, write, writtenUpTo } from '../../test/canvas';
import { asTouch, byShakyFinger, firstPart, scaled, seeded, shifted } from '../../test/hand';
import { LITERALS } from '../../test/models';
import { TOMOE } from '../../test/tomoe';

const VARIED = [...'一三川口永言学道曜鬱あぬがシツ'];

test('every model stroke of every character passes as itself on a blank canvas', () => {
  expect(LITERALS.length).toBeGreaterThan(6500);
  expect(LITERALS.filter(literal => !isFinished(write(literal, strokesOf(literal))))).toEqual([]);
});

test.each<Guide>(['outline', 'firstStroke'])('the model passes under the guide %s', guide => {
  const refused = VARIED.filter(literal => !isFinished(write(literal, strokesOf(literal), guide)));
  expect(refused).toEqual([]);
});

test.each(Object.entries(TOMOE))('%s passes in a real hand', (literal, ink) => {
  expect(isFinished(write(literal, ink))).toBe(true);
});

test.each(VARIED)('%s passes written small and off-centre', literal => {
  const ink = strokesOf(literal).map(stroke => shifted(scaled(stroke, 0.7), 0.08, -0.08));
  expect(isFinished(write(literal, ink))).toBe(true);
});

test.each(VARIED)('%s passes from a shaky finger that hooks as it lands', literal => {
  const random = seeded(literal);
  const ink = strokesOf(literal).map(stroke => byShakyFinger(stroke, random));
  expect(isFinished(write(literal, ink))).toBe(true);
});

test.each([
  ['っ', 'つ'],
  ['ゃ', 'や'],
  ['ゅ', 'ゆ'],
  ['ょ', 'よ'],
  ['ッ', 'ツ'],
  ['ャ', 'ヤ'],
  ['ュ', 'ユ'],
  ['ョ', 'ヨ'],
  ['ィ', 'イ'],
])('the small kana %s passes from memory at the size of %s', (small, large) => {
  expect(isFinished(write(small, strokesOf(large)))).toBe(true);
});

test('a stroke passes however many points the screen reports', () => {
  const stroke = asTouch(strokesOf('の')[0], 0.0001);
  expect(verdictOn(writtenUpTo('の', 0), stroke)).toBe('accepted');
});

test.each([
  ['小', 0, 0.85],
  ['こ', 0, 0.7],
  ['に', 1, 0.7],
])('in %s, stroke %i passes without its final flick', (literal, index, share) => {
  const plain = firstPart(strokesOf(literal)[index], share);
  expect(verdictOn(writtenUpTo(literal, index), plain)).toBe('accepted');
});

test('a perfectly vertical last stroke of 叩 passes', () => {
  const stroke = strokesOf('叩')[4];
  const [x] = centreOf(stroke);
  const vertical = line(x, stroke[0][1], x, stroke[31][1]);
  expect(verdictOn(writtenUpTo('叩', 4), vertical)).toBe('accepted');
});

describe.each<Guide>(['outline', 'none'])('with the guide %s', guide => {
  test('the first inner stroke of 月 passes when drawn a little low', () => {
    const low = shifted(strokesOf('月')[2], 0, 0.07);
    expect(verdictOn(writtenUpTo('月', 2, guide), low)).toBe('accepted');
  });

  test.each([0, 1])('sweep %i of 夕 passes when somewhat long', index => {
    const sweep = strokesOf('夕')[index];
    const long = scaled(sweep, 1.2, sweep[0]);
    expect(verdictOn(writtenUpTo('夕', index, guide), long)).toBe('accepted');
  });
});

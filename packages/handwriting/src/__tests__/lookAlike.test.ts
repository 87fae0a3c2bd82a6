import { findLookAlike, isFinished, type Stroke } from '..';
import { strokesOf, write } from '../../test/canvas';
import { scaled } from '../../test/hand';
import { lookAlikesOf, modelFor } from '../../test/models';
import { TOMOE } from '../../test/tomoe';

function takenFor(asked: string, ink: readonly Stroke[]) {
  const writing = write(asked, ink);
  expect(isFinished(writing)).toBe(true);
  return findLookAlike(writing, lookAlikesOf(asked).map(modelFor))?.literal ?? asked;
}

test.each([
  ['末', '未'],
  ['未', '末'],
  ['士', '土'],
  ['土', '士'],
  ['ろ', 'る'],
  ['め', 'ぬ'],
  ['わ', 'れ'],
])('%s written for %s is caught', (written, asked) => {
  const ink = strokesOf(written).map(stroke => scaled(stroke, 0.85));
  expect(takenFor(asked, ink)).toBe(written);
});

test('未 in a real hand is caught when 末 was asked for', () => {
  expect(takenFor('末', TOMOE.未)).toBe('未');
});

test.each(Object.entries(TOMOE))('a right %s in a real hand raises no alarm', (literal, ink) => {
  expect(takenFor(literal, ink)).toBe(literal);
});

test.each([
  ['卜', 'ト'],
  ['ヘ', 'へ'],
  ['力', 'カ'],
  ['口', 'ロ'],
  ['工', 'エ'],
  ['二', 'ニ'],
])('%s, a twin from another script, passes for %s', (written, asked) => {
  expect(takenFor(asked, strokesOf(written))).toBe(asked);
});

test('an unfinished character is not compared', () => {
  const writing = write('士', strokesOf('十'));
  expect(findLookAlike(writing, [modelFor('十')])).toBeNull();
});

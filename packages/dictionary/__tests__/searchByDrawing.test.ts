import { recognise, type Sketch, type Stroke } from '@fudemichi/handwriting';
import { openDictionary } from '@fudemichi/sqlite/node';
import { line, strokesOf } from '../../handwriting/test/canvas';
import { reversed, scaled } from '../../handwriting/test/hand';
import { TOMOE } from '../../handwriting/test/tomoe';
import { drawingIndex } from '../src';

let index: Sketch[];

beforeAll(async () => {
  index = await drawingIndex(await openDictionary());
});

const topFive = (ink: readonly Stroke[]) => recognise(index, ink).slice(0, 5);

test.each(Object.entries(TOMOE))('%s is found from a real hand', (literal, ink) => {
  expect(topFive(ink)).toContain(literal);
});

test.each<[string, (strokes: readonly Stroke[]) => Stroke[]]>([
  ['small, in a corner', strokes => strokes.map(stroke => scaled(stroke, 0.3, [0, 0]))],
  ['in the wrong order', strokes => [...strokes].reverse()],
  ['with every stroke backwards', strokes => strokes.map(reversed)],
  ['with a stroke left out', strokes => strokes.filter((_, i) => i !== 1)],
  ['with two strokes joined', strokes => [strokes.slice(0, 2).flat(), ...strokes.slice(2)]],
])('学 comes first when drawn %s', (_, change) => {
  expect(topFive(change(strokesOf('学')))[0]).toBe('学');
});

test('a common kanji is offered before it is finished', () => {
  expect(topFive(strokesOf('語').slice(0, 10))).toContain('語');
});

test('kanji that begin alike do not crowd out a finished kana', () => {
  expect(topFive([line(0.3, 0.3, 0.7, 0.3), line(0.25, 0.65, 0.35, 0.75, 0.75, 0.75)])).toContain(
    'こ',
  );
});

test('no candidate is offered twice', () => {
  const candidates = recognise(index, strokesOf('学').slice(0, 7));
  expect(candidates).toEqual([...new Set(candidates)]);
});

test('no ink has no candidates', () => {
  expect(recognise(index, [[]])).toEqual([]);
});

test('a lone tap is matched like any other ink', () => {
  expect(recognise(index, [line(0.5, 0.5)])).toHaveLength(12);
});

test('far more strokes than any character has give no candidates', () => {
  expect(recognise(index, Array(60).fill(line(0.1, 0.1, 0.9, 0.9)))).toEqual([]);
});

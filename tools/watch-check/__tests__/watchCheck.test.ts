import { HINTS } from '@fudemichi/handwriting';
import { checkPort } from '../src/checkPort';
import type { Command } from '../src/ports';
import { generateVectors } from '../src/vectors';

const node = (script: string): Command => [process.execPath, '-e', script];
const VECTORS = [{ literal: '一', command: 'reveal', state: 'shown' }];

test('the vectors draw out every hint that a kanji can get', () => {
  const vectors = generateVectors({ oneKanjiIn: 120 });
  const hints = new Set(vectors.map(({ state }) => state.split('|')[2]));
  expect(Object.values(HINTS).filter(hint => !hints.has(hint))).toEqual([HINTS.printedShape]);
});

test('a compiler that is missing is named', () => {
  const check = () => checkPort({ compile: ['no-such-compiler'], run: node('') }, VECTORS);
  expect(check).toThrow('could not find no-such-compiler on PATH');
});

test('a compiler’s errors are passed on', () => {
  const compile = node('console.error("line 3"); process.exit(1)');
  expect(() => checkPort({ compile, run: node('') }, VECTORS)).toThrow('line 3');
});

test.each([
  ['answers differently', 'console.log("hidden")'],
  ['answers nothing', ''],
])('a port that %s fails', (_, script) => {
  expect(() => checkPort({ compile: node(''), run: node(script) }, VECTORS)).toThrow(
    'differs in 一',
  );
});

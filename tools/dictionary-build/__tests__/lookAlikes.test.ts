import { KANJIDIC_FILE } from '../src/dataFiles';
import { listLookAlikes } from '../src/lookAlikes/lists';
import { readKanjidic } from '../src/sources/kanjidic';
import { readStrokes } from '../src/sources/strokes';

let lists: Map<string, string[]>;

beforeAll(async () => {
  const kanji = await readKanjidic(KANJIDIC_FILE);
  const firstFourYears = kanji.filter(({ grade }) => grade !== null && grade <= 4);
  lists = listLookAlikes(
    await readStrokes(),
    firstFourYears.filter(each => each.strokeCount <= 5),
  );
});

test.each([
  ['未', '末'],
  ['犬', '大'],
  ['右', '石'],
  ['ぬ', 'め'],
  ['る', 'ろ'],
  ['シ', 'ツ'],
  ['ソ', 'ン'],
])('%s has %s among its three closest', (literal, lookAlike) => {
  expect(lists.get(literal)?.slice(0, 3)).toContain(lookAlike);
});

test('a kana and its twin among the kanji list each other', () => {
  expect(lists.get('カ')).toContain('力');
  expect(lists.get('力')).toContain('カ');
});

test('a voiced kana looks like its other voicing, and like its look-alikes voiced', () => {
  expect(lists.get('ば')).toEqual(expect.arrayContaining(['ぱ', 'ぼ']));
});

test('no character is its own look-alike', () => {
  expect([...lists].filter(([literal, list]) => list.includes(literal))).toEqual([]);
});

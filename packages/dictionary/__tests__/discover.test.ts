import { openDictionary } from '@fudemichi/sqlite/node';
import { literalOf } from '@fudemichi/study';
import {
  kanjiWithComponents,
  kanjiWithRadical,
  listComponents,
  listRadicals,
  similarGroups,
  type Database,
} from '../src';

let db: Database;

beforeAll(async () => {
  db = await openDictionary();
});

const literals = (characters: { literal: string }[]) => characters.map(each => each.literal);
const groups = async () => (await similarGroups(db)).map(group => group.itemIds.map(literalOf));

test('all 214 radicals can be drawn', async () => {
  expect((await listRadicals(db)).filter(each => each.strokes.length > 0)).toHaveLength(214);
});

test.each([
  ['radicals', listRadicals],
  ['components', listComponents],
])('%s come fewest strokes first', async (_, list) => {
  const counts = (await list(db)).map(each => each.strokeCount);
  expect(counts).toEqual([...counts].sort((a, b) => a - b));
});

test('a radical lists its common kanji before its rare ones', async () => {
  const kanji = literals(await kanjiWithRadical(db, 'r_60')).join('');
  expect(kanji).toMatch(/後.*待.*彷/);
});

test('a radical lists only kanji that can be drawn', async () => {
  const kanji = await kanjiWithRadical(db, 'r_1');
  expect(Math.min(...kanji.map(each => each.strokes.length))).toBe(1);
});

test('a component is found at any depth', async () => {
  expect(literals((await kanjiWithComponents(db, ['彳', '寸'])).kanji)).toContain('待');
});

test('choosing several components narrows the kanji', async () => {
  expect(literals((await kanjiWithComponents(db, ['寺', '彳'])).kanji)).toEqual(['待']);
});

test('a component that is offered for narrowing always leaves a kanji', async () => {
  const { narrowing } = await kanjiWithComponents(db, ['寺']);
  const narrowed = await Promise.all(
    [...narrowing].map(other => kanjiWithComponents(db, ['寺', other])),
  );
  expect(Math.min(...narrowed.map(matches => matches.total))).toBe(1);
});

test('no components match no kanji', async () => {
  expect((await kanjiWithComponents(db, [])).total).toBe(0);
});

test.each(['シツ', 'ソン', 'ぬめ', '未末', '土士'])('%s are in one similar group', async pair => {
  expect((await groups()).find(group => group.includes(pair[0]))).toContain(pair[1]);
});

test('a similar group has two to six characters', async () => {
  expect((await groups()).filter(group => group.length < 2 || group.length > 6)).toEqual([]);
});

test('no character is in two similar groups', async () => {
  const all = (await groups()).flat();
  expect(new Set(all).size).toBe(all.length);
});

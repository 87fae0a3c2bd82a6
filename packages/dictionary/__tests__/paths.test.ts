import { isKana, kanjiIn } from '@fudemichi/japanese';
import { openDictionary } from '@fudemichi/sqlite/node';
import { literalOf } from '@fudemichi/study';
import {
  findCharacters,
  listPaths,
  promptWords,
  unitExtras,
  type Database,
  type Path,
  type PathUnit,
} from '../src';
import { componentsOf } from '../src/discover/components';

let db: Database;
let paths: Path[];

beforeAll(async () => {
  db = await openDictionary();
  paths = await listPaths(db);
});

const SERIES = ['kana', 'jlpt', 'school'];
const unitsOf = (series: string) =>
  paths.filter(path => path.series === series).flatMap(path => path.units);
const literalsOf = (units: PathUnit[]) => units.flatMap(unit => unit.itemIds.map(literalOf));
const joyo = () => literalsOf(unitsOf('school'));

test('the school years hold the 2,136 jōyō kanji', () => {
  const years = paths.filter(path => path.series === 'school');
  expect(years.map(path => literalsOf(path.units).length)).toEqual([
    80, 160, 200, 202, 193, 191, 1110,
  ]);
});

test('the JLPT paths cover every jōyō kanji too', () => {
  const taught = new Set(literalsOf(unitsOf('jlpt')));
  expect(joyo().filter(kanji => !taught.has(kanji))).toEqual([]);
});

test('the Kana Path has both scripts, with voiced and small kana', () => {
  expect(literalsOf(unitsOf('kana'))).toEqual(
    expect.arrayContaining([...'あんがぽっゃぁアンガポッャァー']),
  );
});

test.each(SERIES)('no character is taught twice in the %s series', series => {
  const literals = literalsOf(unitsOf(series));
  expect(new Set(literals).size).toBe(literals.length);
});

test('a unit has three to seven characters', () => {
  const units = SERIES.flatMap(unitsOf);
  expect(units.filter(({ itemIds }) => itemIds.length < 3 || itemIds.length > 7)).toEqual([]);
});

test('every character on a path has strokes', async () => {
  const literals = new Set(literalsOf(SERIES.flatMap(unitsOf)));
  const characters = await findCharacters(db, [...literals].join(''));
  expect(characters.filter(each => each.strokes.length > 0).length).toBe(literals.size);
});

test('on a path, no jōyō kanji comes in an earlier unit than one of its components', async () => {
  const isJoyo = new Set(joyo());
  const early: string[] = [];
  for (const { units } of paths) {
    const later = new Set(literalsOf(units).filter(literal => isJoyo.has(literal)));
    for (const unit of units) {
      const literals = literalsOf([unit]);
      literals.forEach(literal => later.delete(literal));
      for (const literal of literals) {
        const components = await componentsOf(db, literal);
        if (components.some(each => later.has(each.literal))) early.push(literal);
      }
    }
  }
  expect(early).toEqual([]);
});

test.each(SERIES)('%s units offer only what a learner can write by then', async series => {
  const neededFor = (text: string) =>
    series === 'kana' ? [...kanjiIn(text), ...[...text].filter(isKana)] : kanjiIn(text);
  const learnt = new Set<string>();
  const tooHard: string[] = [];
  for (const unit of unitsOf(series)) {
    literalsOf([unit]).forEach(literal => learnt.add(literal));
    const { words, phrases } = await unitExtras(db, unit.id);
    const texts = [...words, ...phrases].map(item => item.text);
    tooHard.push(...texts.filter(text => !neededFor(text).every(each => learnt.has(each))));
  }
  expect(tooHard).toEqual([]);
});

test('every unit of the school years offers words and phrases', async () => {
  const bare: string[] = [];
  for (const { id } of unitsOf('school')) {
    const { words, phrases } = await unitExtras(db, id);
    if (words.length === 0 || phrases.length === 0) bare.push(id);
  }
  expect(bare).toEqual([]);
});

test('every jōyō kanji has a prompt word that is written with it', async () => {
  const prompts = await promptWords(db, joyo());
  expect(joyo().filter(kanji => !prompts.get(kanji)?.text.includes(kanji))).toEqual([]);
});

test.each([
  ['今', '今日', 'hides its sound'],
  ['肉', '皮肉', 'hides its meaning'],
  ['京', '東京', 'is a name'],
])('the prompt for %s is not %s, which %s', async (kanji, poorChoice) => {
  const [prompt] = (await promptWords(db, [kanji])).values();
  expect(prompt.text).not.toBe(poorChoice);
});

import { findItems, search, wordId, type Database } from '@fudemichi/dictionary';
import { openDictionary } from '@fudemichi/sqlite/node';
import { findSources } from '../../dataFiles';
import { readWritten } from '../../sources/written';

let db: Database;
let rows: { place: string; english: string; id?: string }[];

beforeAll(async () => {
  db = await openDictionary();
  const { everydayWords } = await readWritten(findSources().writtenFolder);
  const ids = everydayWords.map(({ spelling, reading }) => wordId(spelling, reading));
  const words = await findItems(db, ids);
  rows = everydayWords.map((row, index) => ({ ...row, id: words.get(ids[index])?.id }));
});

test('every row of the list is a word of the dictionary', () => {
  expect(rows.filter(({ id }) => !id)).toEqual([]);
});

test('the first English of a row finds its word among the first five', async () => {
  const missed = [];
  for (const row of rows.filter(({ english }, index) => english && index % 5 === 0)) {
    const { words } = await search(db, row.english.split(';')[0]);
    if (!words.slice(0, 5).some(({ word }) => word.id === row.id)) missed.push(row);
  }
  expect(missed).toEqual([]);
});

import { findItems, search } from '@fudemichi/dictionary';
import type { SampleWord } from '../test/formats';
import { smallDictionary } from '../test/smallDictionary';

const CHILD = { sequence: 10, spellings: ['子供', '子ども'], readings: ['こども'], gloss: 'child' };
const SAUCE = { sequence: 20, readings: ['ソース'], gloss: 'sauce' };
const SOURCE = { sequence: 21, readings: ['ソース'], gloss: 'source' };

/** The learner's word is the first of each edition. */
const UPDATES: [change: string, before: SampleWord[], after: SampleWord[]][] = [
  ['gives the word another number', [CHILD], [{ ...CHILD, sequence: 99 }, SAUCE]],
  ['puts another spelling first', [CHILD], [{ ...CHILD, spellings: ['子ども', '子供'] }]],
  ['puts another reading first', [CHILD], [{ ...CHILD, readings: ['こどもら', 'こども'] }]],
  ['heads the word with its kana', [CHILD], [{ ...CHILD, tags: ['uk'] }]],
  ['gives a kana word a spelling', [{ ...CHILD, spellings: [] }], [{ ...CHILD, tags: ['uk'] }]],
  ['adds a homograph', [SAUCE], [SAUCE, SOURCE]],
  ['removes a homograph', [SOURCE, SAUCE], [SOURCE]],
  ['makes a homograph common', [SOURCE, SAUCE], [SOURCE, { ...SAUCE, lists: ['ichi1'] }]],
  ['rewords the gloss', [SAUCE, SOURCE], [{ ...SAUCE, gloss: 'gravy' }, SOURCE]],
];

test.each(UPDATES)(
  'a stored id finds its word after an update that %s',
  async (_, before, after) => {
    const { words } = await search(await smallDictionary({ words: before }), before[0].gloss);
    const storedId = words[0].word.id;

    const found = await findItems(await smallDictionary({ words: after }), [storedId]);
    expect(found.get(storedId)).toMatchObject({ meanings: [after[0].gloss] });
  },
);

test('the id of a word that an update removed finds no other word that sounds the same', async () => {
  const db = await smallDictionary({ words: [{ ...CHILD, spellings: ['小供'] }] });
  expect((await findItems(db, ['w_子供_こども'])).size).toBe(0);
});

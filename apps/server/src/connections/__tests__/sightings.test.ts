import { openDictionary } from '@fudemichi/sqlite/node';
import { readTables } from '../files/wordTable';
import { matchReport } from '../importing/sightings';

let dictionary;

beforeAll(async () => {
  dictionary = await openDictionary();
});

const match = (...terms) =>
  matchReport(dictionary, {
    studied: terms.map(term => ({ kind: 'text', status: 'new', ...term })),
    unfamiliar: 0,
  });

const idsOf = ({ sightings }) => sightings.map(({ itemId }) => itemId);

test.each([
  ['a word', { text: '学校' }, ['w_学校_がっこう', 'k_学', 'k_校']],
  ['a word met in kana', { text: 'がっこう' }, ['w_学校_がっこう']],
  [
    'a word told apart by its reading',
    { text: '辛い', reading: 'からい' },
    ['w_辛い_からい', 'k_辛'],
  ],
  ['a conjugated word', { text: '食べました' }, ['w_食べる_たべる', 'k_食']],
  ['a conjugated word in kana', { text: 'たべます' }, ['w_食べる_たべる']],
  [
    'a sentence',
    { text: '猫が水を飲む' },
    ['w_猫_ねこ', 'w_水_みず', 'w_飲む_のむ', 'k_猫', 'k_水', 'k_飲'],
  ],
  ['a kanji', { kind: 'kanji', text: '食' }, ['k_食']],
  ['a grammar pattern', { kind: 'kanji', text: 'に対して' }, ['k_対']],
  ['a lone kana', { text: 'か' }, ['k_か']],
])('%s gives its items', async (_, term, ids) => {
  expect(idsOf(await match(term))).toEqual(ids);
});

test.each([
  '生き返る',
  '生[い]き 返[かえ]る',
  '<ruby>生<rt>い</rt></ruby>き<ruby>返<rp>(</rp><rt>かえ</rt><rp>)</rp></ruby>る',
])('the field %s gives the same items', async cell => {
  const report = readTables([
    { names: [], rows: [{ cells: [cell], standing: { status: 'new' } }] },
  ]);

  expect(idsOf(await matchReport(dictionary, report))).toEqual([
    'w_生き返る_いきかえる',
    'k_生',
    'k_返',
  ]);
});

test('each of many sentences keeps its own standing', async () => {
  const { sightings } = await match(
    { text: '𠮷田さんの猫だ', status: 'mastered' },
    { text: '犬がいた', status: 'learning' },
  );

  expect(sightings.filter(({ itemId }) => /^w_[猫犬]/.test(itemId))).toMatchObject([
    { itemId: 'w_猫_ねこ', status: 'mastered' },
    { itemId: 'w_犬_いぬ', status: 'learning' },
  ]);
});

test('a name that the dictionary lacks is counted as skipped, and still brings its kanji', async () => {
  const matched = await match({ text: '森川花' });

  expect([matched.skipped, idsOf(matched)]).toEqual([1, ['k_森', 'k_川', 'k_花']]);
});

test('a kanji met in several words takes the most pressing word and the earliest due time', async () => {
  const { sightings } = await match(
    { text: '学校', status: 'mastered', dueAt: 10 },
    { text: '学生', status: 'wrong_recent', dueAt: 20 },
    { text: '大学', status: 'learning', dueAt: 30 },
  );

  expect(sightings.filter(({ itemId }) => itemId === 'k_学')).toMatchObject([
    { status: 'wrong_recent', wordId: 'w_学生_がくせい', dueAt: 10 },
  ]);
});

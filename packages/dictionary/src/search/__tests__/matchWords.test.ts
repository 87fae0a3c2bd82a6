import { openDictionary } from '@fudemichi/sqlite/node';
import type { Database } from '../../database';
import { matchWords, type WantedWord } from '../matchWords';

let db: Database;
beforeAll(async () => {
  db = await openDictionary();
});

const idsFor = async (...wanted: WantedWord[]) =>
  (await matchWords(db, wanted)).map(word => word?.id ?? null);

test('each wanted word gets its entry, in order, or null', async () => {
  expect(await idsFor({ spelling: '犬' }, { spelling: 'ぬぬぬ猫' }, { spelling: 'ﾈｺ' })).toEqual([
    'w_犬_いぬ',
    null,
    'w_猫_ねこ',
  ]);
});

test('with no reading, the most common entry is taken', async () => {
  expect(await idsFor({ spelling: '目標' })).toEqual(['w_目標_もくひょう']);
});

test('a reading chooses among entries that are spelt alike', async () => {
  expect(await idsFor({ spelling: '風', reading: 'フウ' })).toEqual(['w_風_ふう']);
});

test('a reading that fits no entry is ignored', async () => {
  expect(await idsFor({ spelling: '猫', reading: 'いぬ' })).toEqual(['w_猫_ねこ']);
});

test('JMdict’s id chooses among entries that are written alike', async () => {
  expect(await idsFor({ spelling: 'はな', jmdictId: 1486720 })).toEqual(['w_鼻_はな']);
});

test.each([
  ['勉強する', 'w_勉強_べんきょう'],
  ['静かな', 'w_静か_しずか'],
  ['〜枚', 'w_枚_まい'],
])('%s, as word lists write it, is found', async (spelling, id) => {
  expect(await idsFor({ spelling })).toEqual([id]);
});

test('an empty spelling matches nothing', async () => {
  expect(await idsFor({ spelling: '' })).toEqual([null]);
});

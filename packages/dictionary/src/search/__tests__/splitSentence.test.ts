import { openDictionary } from '@fudemichi/sqlite/node';
import fc from 'fast-check';
import type { Database } from '../../database';
import { wordPage } from '../../pages/wordPage';
import { splitSentence } from '../sentence/splitSentence';

let db: Database;
beforeAll(async () => {
  db = await openDictionary();
});

test.each([
  ['the best reading of the whole, not the longest start', '猫|が|いる'],
  ['the words of a grammar pattern', '大統領|に|なる|こと|に|なった'],
  ['an everyday idiom whole', 'この|店|が|気に入った'],
  ['a compound whole', '新幹線|で|国立公園|へ|行く'],
  ['a verb with all its endings', '宿題|を|しなければなりません'],
  ['words in a sentence that is all kana', 'わたし|は|まいにち|ほん|を|よみます'],
  ['今日は as a topic inside a sentence', '今日|は|いい|天気|です|ね'],
  ['kana among kanji as grammar', '雨|が|降った|から|だ'],
  ['an exclamation after a te-form', '遅れて|すみません'],
  ['half-width kana', 'ｺｰﾋｰ|を|飲みながら|ﾃﾚﾋﾞ|を|見る'],
])('splitting takes %s', async (_, expected) => {
  const chips = await splitSentence(db, expected.replace(/\|/g, ''));
  expect(chips.map(chip => chip.text).join('|')).toBe(expected);
});

test.each([
  ['学校へ行った', '行く'],
  ['実験を行った', '行う'],
  ['彼は社長となり', 'なる'],
])('the last word of %s is %s', async (sentence, text) => {
  expect((await splitSentence(db, sentence)).at(-1)?.word?.text).toBe(text);
});

test('every chip of a sentence opens the page of its word', async () => {
  const words = (await splitSentence(db, '私は母と本を読む')).map(chip => chip.word!);
  const pages = await Promise.all(words.map(word => wordPage(db, word.id)));
  expect(pages.map(page => page?.word.text).join(' ')).toBe('私 は 母 と 本 を 読む');
});

test.each([
  ['山田さんが来た', '山田'],
  ['ズヴェニゴロドに住む', 'ズヴェニゴロド'],
  ['1,980円です', '1,980'],
])('in %s, %s is one chip with no word', async (sentence, text) => {
  expect((await splitSentence(db, sentence))[0]).toMatchObject({ text, word: null });
});

test('offsets count code points, and only Japanese gets a chip', async () => {
  const chips = await splitSentence(db, '🐈「猫」 and 犬。');
  expect(chips.map(({ text, offset }) => [text, offset])).toEqual([
    ['猫', 2],
    ['犬', 9],
  ]);
});

test.each([
  ['飼い犬が来ない', '飼(か)い犬(いぬ)が来(こ)ない'],
  ['色が気にいらない', '色(いろ)が気(き)にいらない'],
  ['これは何ですか', 'これは何(なん)ですか'],
  ['2020年', '2020年(ねん)'],
  ['33本', '33本'],
])('the chips of %s read %s', async (sentence, expected) => {
  const parts = (await splitSentence(db, sentence)).flatMap(chip => chip.furigana);
  const read = parts.map(({ text, reading }) => (reading ? `${text}(${reading})` : text));
  expect(read.join('')).toBe(expected);
});

describe('for any text', () => {
  const JAPANESE = '猫 食べ 行 𠮟 𩸽 々 が を し た ない っ ん ー テレビ ｶﾞ ﾈｺ ヶ'.split(' ');
  const OTHER = ['。', ' ', '🐈', 'a', 'Ｔ', '3', '㌔', '㍿', 'İ', '\u200b', '゛', '-', '・'];
  const textOf = (pieces: string[]) => fc.string({ unit: fc.constantFrom(...pieces) });
  const SEEDED = { seed: 1, numRuns: 300 };

  test('that is all Japanese, the chips join up to it', async () => {
    await fc.assert(
      fc.asyncProperty(textOf(JAPANESE), async text => {
        expect((await splitSentence(db, text)).map(chip => chip.text).join('')).toBe(text);
      }),
      SEEDED,
    );
  });

  test('each chip’s furigana spells what stands at its offset', async () => {
    await fc.assert(
      fc.asyncProperty(textOf([...JAPANESE, ...OTHER]), async text => {
        for (const chip of await splitSentence(db, text)) {
          const there = [...text].slice(chip.offset, chip.offset + [...chip.text].length);
          expect(chip.furigana.map(part => part.text).join('')).toBe(there.join(''));
        }
      }),
      SEEDED,
    );
  });
});

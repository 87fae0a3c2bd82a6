import { openDictionary } from '@fudemichi/sqlite/node';
import type { Database } from '../../database';
import { search } from '../search';

let db: Database;
beforeAll(async () => {
  db = await openDictionary();
});

const wordsFor = async (query: string) => (await search(db, query)).words.map(hit => hit.word.text);
const firstFor = async (query: string) => (await search(db, query)).words[0];
const charactersFor = async (query: string) =>
  (await search(db, query)).characters.map(({ literal }) => literal);

describe('kana and kanji', () => {
  test.each([
    ['行きます', '行く', 'polite'],
    ['進んでいます', '進む', 'progressive, polite'],
    ['問うて', '問う', 'te-form'],
    ['止められる', '止める', 'potential or passive'],
    ['かいて', '書く', 'te-form'],
    ['して', 'する', 'te-form'],
    ['こない', '来る', 'negative'],
    ['高くなかった', '高い', 'negative, past'],
    ['勉強しました', '勉強', 'polite, past'],
    ['ikimasu', '行く', 'polite'],
    ['tanoshikatta', '楽しい', 'past'],
  ])('%s finds %s first, named as "%s"', async (query, text, conjugation) => {
    expect(await firstFor(query)).toMatchObject({ word: { text }, conjugation });
  });

  test('a dictionary form is not called conjugated', async () => {
    expect(await firstFor('行く')).toMatchObject({ word: { text: '行く' }, conjugation: null });
  });

  test('rough speech finds the adjective', async () => {
    expect(await wordsFor('さみい')).toContain('寒い');
  });

  test.each([
    ['いたい', '痛い'],
    ['大きさ', '大きさ'],
    ['itadakimasu', 'いただきます'],
  ])('%s is the word %s before it is a form of another', async (query, text) => {
    expect(await firstFor(query)).toMatchObject({ word: { text }, conjugation: null });
  });

  test.each([
    ['ぱん', 'パン'],
    ['ガッコウ', '学校'],
    ['ｶﾞｯｺｳ', '学校'],
    ['tシャツ', 'Ｔシャツ'],
    ['𠮟る', '叱る'],
  ])('%s finds %s, though that is written otherwise', async (query, text) => {
    expect((await wordsFor(query))[0]).toBe(text);
  });

  test.each([
    ['くらす', '暮らす'],
    ['クラス', 'クラス'],
  ])('%s finds %s before a word in the other kana', async (query, text) => {
    expect((await wordsFor(query))[0]).toBe(text);
  });

  test('the common reading of a spelling comes first', async () => {
    expect((await firstFor('目標')).word.reading).toBe('もくひょう');
  });

  test('a reading is shown with a spelling that it belongs to', async () => {
    expect((await firstFor('赤金')).word.reading).toBe('あかがね');
  });

  test('the start of a word finds it', async () => {
    expect((await wordsFor('ともだ'))[0]).toBe('友達');
  });

  test('a consonant that the keyboard has not yet turned into kana is ignored', async () => {
    expect(await wordsFor('ともだch')).toEqual(await wordsFor('ともだ'));
  });
});

describe('romaji', () => {
  test('"iku" gives 行く and the kana that it spells', async () => {
    const { words, spelledKana } = await search(db, 'iku');
    expect([words[0].word.text, spelledKana]).toEqual(['行く', 'いく']);
  });

  test.each([
    ['zu for づ', 'tsuzuku', '続く'],
    ['n before y', 'bonyari', 'ぼんやり'],
    ['mixed scripts', 'saboru', 'サボる'],
    ['nn for ん', 'zenninn', '全員'],
    ['Kunrei', 'syasin', '写真'],
    ['macrons', 'Tōkyō', '東京'],
    ['long vowels left out', 'otosan', 'お父さん'],
    ['a loanword’s long vowels', 'koohii', 'コーヒー'],
    ['wa for は', 'konnichiwa', 'こんにちは'],
    ['full-width capitals', 'ＮＥＫＯ', '猫'],
  ])('with %s, "%s" finds %s first', async (_, query, text) => {
    expect((await wordsFor(query))[0]).toBe(text);
  });

  test('a last hyphen is the keyboard’s long vowel mark', async () => {
    expect((await search(db, 'su-pa-')).spelledKana).toBe('すーぱー');
  });

  test('the vowels as typed come before longer ones', async () => {
    expect((await wordsFor('biru')).slice(0, 2)).toEqual(['ビル', 'ビール']);
  });

  test('an everyday word in romaji comes before an English meaning', async () => {
    expect((await wordsFor('go')).filter(text => ['五', '行く'].includes(text))).toEqual([
      '五',
      '行く',
    ]);
  });

  test('a sentence is split', async () => {
    const { chips } = await search(db, 'Watashi wa hon o yomimasu.');
    expect(chips.map(chip => chip.word?.text)).toEqual(['私', 'は', '本', 'を', '読む']);
  });
});

describe('English', () => {
  test.each([
    ['a noun', 'cat', '猫'],
    ['a bare verb', 'run', '走る'],
    ['a verb with "to"', 'To Work', '働く'],
    ['an article', 'the moon', '月'],
    ['a plural', 'wolves', '狼'],
    ['an irregular past', 'swam', '泳ぐ'],
    ['a comparative', 'heavier', '重い'],
    ['several words', 'post office', '郵便局'],
    ['a word that is also romaji', 'name', '名前'],
    ['a word outside the everyday list', 'volcano', '火山'],
  ])('as %s, "%s" finds %s first', async (_, query, text) => {
    expect((await wordsFor(query))[0]).toBe(text);
  });

  test('a verb finds the noun that takes する', async () => {
    expect(await wordsFor('to export')).toContain('輸出');
  });

  test('a result shows the sense that matched', async () => {
    expect((await firstFor('month')).word).toMatchObject({ text: '月', meanings: ['month'] });
  });

  test('the start of a word finds it', async () => {
    expect((await wordsFor('umbrel'))[0]).toBe('傘');
  });

  test('no kana are shown for letters that spell none', async () => {
    expect((await search(db, 'cake')).spelledKana).toBeNull();
  });
});

describe('characters', () => {
  test.each([
    ['a single kana', 'ぬ', ['ぬ']],
    ['the romaji of one kana', 'nu', ['ぬ', 'ヌ']],
    ['a word', '図書館', ['図', '書', '館']],
    ['a reading', 'みず', ['水']],
    ['a reading in romaji', 'taberu', ['食']],
    ['a meaning', 'mountain', ['山']],
  ])('%s, such as %s, leads with its characters', async (_, query, literals) => {
    expect((await charactersFor(query)).slice(0, literals.length)).toEqual(literals);
  });
});

describe('phrases', () => {
  test.each([
    ['図書館', 'text', /図書館|としょかん/],
    ['toshokan', 'text', /図書館|としょかん/],
    ['本を読', 'text', /本を読/],
    ['library', 'translation', /librar/i],
  ] as const)('%s finds phrases by their %s', async (query, field, pattern) => {
    const { phrases } = await search(db, query);
    expect(phrases).not.toEqual([]);
    expect(phrases.filter(phrase => !pattern.test(phrase[field]))).toEqual([]);
  });
});

describe('sentences', () => {
  test('seven words in eight characters become seven chips', async () => {
    const { chips } = await search(db, '私は母と本を読む');
    expect(chips.map(chip => chip.word?.text).join(' ')).toBe('私 は 母 と 本 を 読む');
  });

  test('the words are listed too, without the particles', async () => {
    expect(await wordsFor('私は母と本を読む')).toEqual(['私', '母', '本', '読む']);
  });

  test.each(['図書館', '食べさせられたくなかったです'])(
    'the one word %s is not split',
    async query => {
      expect((await search(db, query)).chips).toEqual([]);
    },
  );

  test('an entry of over 12 characters is both found and split', async () => {
    const proverb = '聞くは一時の恥、聞かぬは一生の恥';
    const { words, chips } = await search(db, proverb);
    expect(words[0].word.text).toBe(proverb);
    expect(chips.length).toBeGreaterThan(1);
  });
});

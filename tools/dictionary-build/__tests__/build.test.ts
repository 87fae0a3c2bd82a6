import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { findItems, phrasePage, wordPage, type Database } from '@fudemichi/dictionary';
import type { Sources } from '../src/dataFiles';
import { refreshDictionary } from '../src/refresh';
import { tatoeba, tsv } from '../test/formats';
import { scratchFile, scratchFolder } from '../test/scratch';
import { BOOK, smallDictionary, smallSources } from '../test/smallDictionary';

const KANJI = ['kanji', 'summary'];
const WORDS = ['word', 'reading', 'summary'];
const PHRASES = ['text', 'reading', 'translation'];

describe('our own summaries and phrases', () => {
  test.each([
    ['kanji-summaries.tsv:2: ほ is not a known kanji', tsv(KANJI, ['ほ', 'A kana.'])],
    ['kanji-summaries.tsv:2: the summary is missing', tsv(KANJI, ['本'])],
    [
      'kanji-summaries.tsv:3: a duplicate of kanji-summaries.tsv:2',
      tsv(KANJI, ['本', 'A.'], ['本', 'B.']),
    ],
    ['word-summaries.tsv:2: 本 (ぽん) is not a known word', tsv(WORDS, ['本', 'ぽん', 'A book.'])],
    [
      'word-summaries.tsv:3: a duplicate of word-summaries.tsv:2',
      tsv(WORDS, ['本', 'ほん', 'A.'], ['本', 'ほん', 'B.']),
    ],
    [
      'phrases.tsv:2: ほんだ cannot be aligned with 本です',
      tsv(PHRASES, ['本です', 'ほんだ', 'A book.']),
    ],
  ])('the build refuses %s', async (fault, text) => {
    const [name] = fault.split(':');
    await expect(smallDictionary({ written: { [name]: text } })).rejects.toThrow(fault);
  });

  test('a phrase that another file has already is refused', async () => {
    const text = tsv(PHRASES, ['本です', 'ほんです', 'A book.']);
    const building = smallDictionary({ written: { 'phrases-a.tsv': text, 'phrases-b.tsv': text } });
    await expect(building).rejects.toThrow('phrases-b.tsv:2: a duplicate of phrases-a.tsv:2');
  });

  test('every fault is named at once', async () => {
    const written = { 'kanji-summaries.tsv': tsv(KANJI, ['あ', 'A.'], ['い', 'I.']) };
    await expect(smallDictionary({ written })).rejects.toThrow(/:2: あ.*\n.*:3: い/);
  });

  test('a summary reaches the page of its word', async () => {
    const written = { 'word-summaries.tsv': tsv(WORDS, ['本', 'ほん', 'Any book.']) };
    const page = await wordPage(await smallDictionary({ written }), 'w_本_ほん');
    expect(page?.summary).toBe('Any book.');
  });

  test('the translation of a phrase settles which word its kana stand for', async () => {
    const db = await smallDictionary({
      words: [
        { spellings: ['橋'], readings: ['はし'], gloss: 'bridge', lists: ['ichi1'] },
        { spellings: ['箸'], readings: ['はし'], gloss: 'chopsticks', lists: ['spec2'] },
      ],
      written: { 'phrases.tsv': tsv(PHRASES, ['はし', 'はし', 'Chopsticks']) },
    });
    expect((await wordPage(db, 'w_箸_はし'))?.examples).toHaveLength(1);
  });

  test('kana that spell a word by chance are no example of it', async () => {
    const db = await smallDictionary({
      words: [
        {
          spellings: ['待つ'],
          readings: ['まつ'],
          gloss: 'to wait',
          partOfSpeech: 'v5t',
          lists: ['ichi1'],
        },
      ],
      written: {
        'phrases.tsv': tsv(
          PHRASES,
          ['糸がからまった。', 'いとがからまった。', 'The thread got tangled.'],
          ['バスをまった。', 'バスをまった。', 'I waited for the bus.'],
        ),
      },
    });
    const page = await wordPage(db, 'w_待つ_まつ');
    expect(page?.examples.map(each => each.phrase.text)).toEqual(['バスをまった。']);
  });

  test('the reading of a phrase settles which homograph it is an example of', async () => {
    const db = await smallDictionary({
      words: [
        { ...BOOK, lists: ['ichi1'] },
        { spellings: ['本'], readings: ['もと'], gloss: 'origin', lists: ['spec2'] },
      ],
      written: { 'phrases.tsv': tsv(PHRASES, ['本。', 'もと。', 'The origin.']) },
    });
    expect((await wordPage(db, 'w_本_もと'))?.examples).toHaveLength(1);
  });
});

test('a common word gets back the word lists that the snapshot gave to its homograph', async () => {
  const db = await smallDictionary({
    words: [
      { sequence: 1, readings: ['アルバイト'], gloss: 'albite', lists: ['ichi1'] },
      { readings: ['アルバイト'], gloss: 'part-time job', lists: ['spec1'] },
    ],
  });
  const [word] = (await findItems(db, ['w_アルバイト_アルバイト'])).values();
  expect(word).toMatchObject({ meanings: ['part-time job'] });
});

describe('Tatoeba’s sentences', () => {
  const COUNTED = [
    ['２', 'ほん'],
    ['３', 'ぼん'],
    ['６', 'ぽん'],
    ['１０', 'ぽん'],
    ['1,000', 'ぼん'],
  ];
  let db: Database;
  const pageOf = async (text: string) => {
    const [row] = await db.select<{ id: string }>('SELECT id FROM phrases WHERE text = ?', [text]);
    return phrasePage(db, row.id);
  };

  beforeAll(async () => {
    db = await smallDictionary({
      words: [
        BOOK,
        { spellings: ['野'], readings: ['の'], gloss: 'field', lists: ['ichi1'] },
        { spellings: ['乃'], readings: ['の'], gloss: 'of', partOfSpeech: 'prt', tags: ['uk'] },
        { spellings: ['金'], readings: ['きん'], gloss: 'gold', lists: ['ichi1'] },
        { spellings: ['金'], readings: ['かね'], gloss: 'money' },
      ],
      sentences: tatoeba([
        ['田中の金', 'Tanaka’s money.', 'の 金(かね)'],
        ['金！', 'Fucking money!', '金(かね)~'],
        ['これはぜんぶ金だ', 'This is all money.', '金(かね)~'],
        ...COUNTED.map(([count]): [string, string, string] => [`${count}本`, 'Some.', '本']),
      ]),
    });
  });

  test('a bare の is the particle, however common 野 is', async () => {
    expect((await pageOf('田中の金'))?.words[0].word.meanings).toEqual(['of']);
  });

  test('the index reads its words, and the tokenizer reads the rest', async () => {
    expect((await pageOf('田中の金'))?.phrase.reading).toBe('たなかのかね');
  });

  test.each(COUNTED)('after %s, the counter 本 is read %s', async (count, reading) => {
    expect((await pageOf(`${count}本`))?.phrase.reading).toBe(count + reading);
  });

  test('a word’s examples start with the checked one and leave out the crude one', async () => {
    const page = await wordPage(db, 'w_金_かね');
    expect(page?.examples.map(each => each.phrase.text)).toEqual(['これはぜんぶ金だ', '田中の金']);
  });
});

describe('refreshing the dictionary file', () => {
  async function refresh(sources: Sources, folder: string) {
    const lines: string[] = [];
    await refreshDictionary(sources, folder, line => lines.push(line));
    return lines.join('\n');
  }
  async function built() {
    const [sources, folder] = [smallSources(), scratchFolder()];
    await refresh(sources, folder);
    return { sources, folder, file: join(folder, 'dictionary.sqlite') };
  }

  test('unchanged sources are not built again', async () => {
    const { sources, folder } = await built();
    expect(await refresh(sources, folder)).not.toContain('Building');
  });

  test('a changed source makes a new edition', async () => {
    const { sources, folder } = await built();
    const edition = () => readFileSync(join(folder, 'dictionary.json'), 'utf8');
    const before = edition();
    scratchFile('kanji-summaries.tsv', tsv(KANJI, ['本', 'A book.']), sources.writtenFolder);
    await refresh(sources, folder);
    expect(edition()).not.toBe(before);
  });

  test('a deleted file is built again', async () => {
    const { sources, folder, file } = await built();
    rmSync(file);
    await refresh(sources, folder);
    expect(readdirSync(folder)).toEqual(['dictionary.json', 'dictionary.sqlite']);
  });

  test('a refused build leaves the old file as it was', async () => {
    const { sources, folder, file } = await built();
    const before = readFileSync(file);
    scratchFile('kanji-summaries.tsv', tsv(KANJI, ['ほ', 'A kana.']), sources.writtenFolder);
    await expect(refresh(sources, folder)).rejects.toThrow('not a known kanji');
    expect(readFileSync(file).equals(before)).toBe(true);
  });

  test('it says how to get the sentences even when there is nothing to build', async () => {
    const { sources, folder } = await built();
    expect(await refresh(sources, folder)).toContain('npm run data:update');
  });
});

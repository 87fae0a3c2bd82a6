import { truncateSync } from 'node:fs';
import fc from 'fast-check';
import { readJmdict } from '../src/sources/jmdict';
import { readKanjidic } from '../src/sources/kanjidic';
import { readKanjiVg } from '../src/sources/kanjiVg';
import { readPitch } from '../src/sources/pitch';
import { readTatoeba } from '../src/sources/tatoeba';
import { jmdict, jmdictOf, KANJIDIC, tatoeba, tsv } from '../test/formats';
import { scratchFile, scratchFolder } from '../test/scratch';

fc.configureGlobal({ seed: 7, numRuns: 40 });

const kana = fc.stringMatching(/^[ぁ-んァ-ン]{1,6}$/);
const kanji = fc.string({ unit: fc.constantFrom(...'行来本𠮟々'), minLength: 1, maxLength: 4 });

describe('JMdict', () => {
  const read = (xml: string) => readJmdict(scratchFile('words.xml.gz', xml));

  test('any entries come back as they were written', async () => {
    const word = fc.record({
      spellings: fc.array(kanji, { maxLength: 3 }),
      readings: fc.array(kana, { minLength: 1, maxLength: 3 }),
      gloss: fc.string({ minLength: 1 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(word), async words => {
        const found = (await read(jmdict(words))).map(entry => ({
          spellings: entry.spellings.map(form => form.text),
          readings: entry.readings.map(form => form.text),
          gloss: entry.senses[0].glosses[0],
        }));
        expect(found).toEqual(words);
      }),
    );
  });

  test('a file that is read in several pieces loses no character at their edges', async () => {
    const gloss = '𠮟る'.repeat(100_000);
    const [entry] = await read(jmdict([{ readings: ['しかる'], gloss }]));
    expect(entry.senses[0].glosses[0] === gloss).toBe(true);
  });

  test('a tag is the name of its entity, and not the description', async () => {
    const [entry] = await read(jmdict([{ readings: ['いる'], gloss: 'to be', tags: ['uk'] }]));
    expect(entry.senses[0].tags).toEqual(['uk']);
  });

  test('readings and senses keep the forms that they are limited to', async () => {
    const [entry] = await read(
      jmdictOf(`<entry><k_ele><keb>猫</keb></k_ele>
        <r_ele><reb>ねこ</reb><re_restr>猫</re_restr></r_ele>
        <r_ele><reb>ネコ</reb><re_nokanji/></r_ele>
        <sense><stagr>ネコ</stagr><gloss>cat</gloss></sense></entry>`),
    );
    expect(entry).toMatchObject({
      readings: [{ onlyFor: ['猫'] }, { standsAlone: true }],
      senses: [{ onlyFor: ['ネコ'] }],
    });
  });

  test('a damaged file is named', async () => {
    const file = scratchFile('words.xml.gz', jmdict([]));
    truncateSync(file, 30);
    await expect(readJmdict(file)).rejects.toThrow(`${file} cannot be read`);
  });

  test('a file that ends early is an error', async () => {
    const xml = jmdict([{ readings: ['いる'], gloss: 'to be' }]).replace('</JMdict>', '');
    await expect(read(xml)).rejects.toThrow('unclosed tag');
  });
});

describe('KANJIDIC', () => {
  const read = () => readKanjidic(scratchFile('kanji.xml', KANJIDIC));

  test('a kanji has its classical radical, Japanese readings and English meanings', async () => {
    expect((await read())[0]).toEqual({
      literal: '本',
      strokeCount: 5,
      radical: 75,
      grade: 1,
      frequency: null,
      meanings: ['book'],
      onReadings: ['ホン'],
      kunReadings: ['もと'],
    });
  });

  test('a kanji with no readings or meanings is still read', async () => {
    expect((await read())[1]).toMatchObject({ literal: '丂', meanings: [], onReadings: [] });
  });
});

describe('Tatoeba', () => {
  const read = (text: string) => readTatoeba(scratchFile('examples.utf.gz', text));

  test('a word of the index may have any mix of reading, sense, surface and check mark', async () => {
    const indexed = fc.record({
      head: kanji,
      reading: fc.option(kana),
      sequence: fc.option(fc.integer({ min: 1_000_000, max: 9_999_999 })),
      sense: fc.option(fc.integer({ min: 1, max: 9 })),
      surface: fc.option(kana),
      checked: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(indexed, async word => {
        const { head, reading, sequence, sense, surface, checked } = word;
        const token = [
          head,
          reading && `(${reading})`,
          sequence && `(#${sequence})`,
          sense && `[0${sense}]`,
          surface && `{${surface}}`,
          checked ? '~' : '',
        ].join('');
        const [sentence] = await read(tatoeba([['本', 'A book.', token]]));
        expect(sentence.words).toEqual([{ ...word, surface: surface ?? head }]);
      }),
    );
  });

  test('a sentence with two translations is kept once, under its own number', async () => {
    const pairs = 'A: 本\tA book.#ID=1_50\nB: 本\nA: 本\tBooks.#ID=2_50\nB: 本\n';
    expect(await read(pairs)).toMatchObject([{ id: 50, translation: 'A book.' }]);
  });
});

describe('pitch', () => {
  const accents = tsv(['word', 'reading', 'drops', 'source'], ['明日', 'あした', '3,0', 'unidic']);

  test.each([
    ['あした', [3, 0]],
    ['あす', []],
  ])('belongs to one reading of a word: %s', async (reading, drops) => {
    const pitchOf = await readPitch(scratchFile('pitch.tsv.gz', accents));
    expect(pitchOf(['明日'], reading)).toEqual(drops);
  });
});

describe('KanjiVG', () => {
  const svg = `<svg><g><g kvg:element="囚">
      <g kvg:element="囗" kvg:part="1"><path d="M1"/><path d="M2"/></g>
      <g kvg:element="人"><path d="M3"/><path d="M4"/></g>
      <g kvg:element="囗" kvg:part="2"><path d="M5"/></g>
    </g></g><g><text transform="matrix(1 0 0 1 9.5 30)">1</text></g></svg>`;
  const read = (name: string) => {
    const folder = scratchFolder();
    scratchFile(name, svg, folder);
    return readKanjiVg(folder);
  };

  test('strokes come in writing order, with the places of their numbers', async () => {
    expect(await read('056da.svg')).toMatchObject([
      { literal: '囚', strokes: ['M1', 'M2', 'M3', 'M4', 'M5'], numberPositions: [[9.5, 30]] },
    ]);
  });

  test('a component that is closed last is still one component', async () => {
    const [{ parts }] = await read('056da.svg');
    expect(parts).toMatchObject([
      { element: '囗', strokes: [0, 1, 4] },
      { element: '人', strokes: [2, 3] },
    ]);
  });

  test('a variant is skipped', async () => {
    expect(await read('056da-Kaisho.svg')).toEqual([]);
  });
});

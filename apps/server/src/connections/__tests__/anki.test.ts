import { DAY_MS, HOUR_MS } from '@fudemichi/study';
import { zipSync } from 'fflate';
import {
  ankiPackage,
  COLLECTION_MADE_AT,
  packageEntries,
  type TestCard,
  type TestNote,
  ZSTD_BLOCK_BYTES,
  zstdFrame,
} from '../../../test/ankiFiles';
import { scratchFiles } from '../../../test/scratchFiles';
import { NOW } from '../../../test/toolUnderTest';
import { anki } from '../tools/anki';

const fileOf = scratchFiles();
const read = (bytes: Uint8Array) => anki.readFile!(fileOf(bytes), NOW);
const readNotes = async (notes: TestNote[]) => read(await ankiPackage(notes));
const school = { fields: { Front: '学校', Back: '勉強を教えるための施設。' } };
const teacher = { fields: { Front: '先生', Back: '学問や技術を教える人物。' } };

describe('a package', () => {
  test.each(['anki2', 'anki21', 'anki21b'] as const)(
    'of the %s kind gives its own notes, never the dummy’s',
    async generation => {
      const { studied } = await read(await ankiPackage([school, teacher], generation));
      expect(studied).toMatchObject([{ text: '学校' }, { text: '先生' }]);
    },
  );

  test.each(['anki21', 'anki21b'] as const)(
    'of the %s kind has its word found by the field’s name',
    async generation => {
      const { studied } = await read(
        await ankiPackage([{ fields: { Definition: '教師', Expression: '先生' } }], generation),
      );
      expect(studied).toMatchObject([{ text: '先生' }]);
    },
  );

  test('has each note type read by its own fields', async () => {
    const { studied } = await readNotes([
      { fields: { Sentence: 'この本を今日中に読み切りたい', Vocab: '読[よ]み 切[き]る' } },
      { fields: { Front: 'eat', Back: '食' } },
    ]);
    expect(studied).toMatchObject([
      { kind: 'text', text: '読み切る' },
      { kind: 'kanji', text: '食' },
    ]);
  });

  test('has its notes in other languages counted and left out', async () => {
    const report = await readNotes([
      school,
      { fields: { Hanzi: '你好' } },
      { fields: { Spanish: 'hola' } },
    ]);
    expect(report).toMatchObject({ studied: [{ text: '学校' }], unfamiliar: 2 });
  });

  test('exported without scheduling says so', async () => {
    expect((await readNotes([school])).notice).toContain('Include scheduling information');
  });
});

describe('a package that cannot be read', () => {
  const junk = Buffer.from('not a collection');

  test.each([
    ['a collection that is not zstd', { 'collection.anki21b': junk }, 'damaged'],
    ['a collection that is not SQLite', { 'collection.anki21b': zstdFrame([junk]) }, 'damaged'],
    ['a version from the future', { meta: Uint8Array.of(8, 4) }, 'newer Anki'],
    [
      'over 300 MB once unpacked',
      { 'collection.anki21b': zstdFrame(Array(2300).fill(ZSTD_BLOCK_BYTES)) },
      'over 300 MB',
    ],
  ])('is refused for %s', async (_, changes, cause) => {
    const entries = { ...(await packageEntries([school], 'anki21b')), ...changes };
    await expect(read(zipSync(entries))).rejects.toThrow(cause);
  });

  test('is refused when only its dummy is left', async () => {
    const entries = await packageEntries([school], 'anki21b');
    delete entries['collection.anki21b'];
    await expect(read(zipSync(entries))).rejects.toThrow('damaged');
  });

  test('is refused when cut short', async () => {
    await expect(read((await ankiPackage([school])).subarray(0, -40))).rejects.toThrow('cut short');
  });

  test('is refused when a word has changed inside it', async () => {
    const bytes = Buffer.from(zipSync(await packageEntries([school], 'anki21'), { level: 0 }));
    bytes.write('字', bytes.indexOf('学校'));
    await expect(read(bytes)).rejects.toThrow('damaged');
  });

  test('is refused when it is some other zip', async () => {
    await expect(read(zipSync({ 'xl/workbook.xml': junk }))).rejects.toThrow('no Anki collection');
  });
});

describe('a card', () => {
  const [RESCHEDULED, AGAIN, GOOD] = [0, 1, 3];
  const ago = (days: number) => NOW - days * DAY_MS;
  const review: TestCard = { type: 2, queue: 2, ivl: 5, due: 100 };
  const standingOf = async (...cards: TestCard[]) =>
    (await readNotes([{ ...school, cards }])).studied[0];

  test.each<[string, string, TestCard]>([
    ['failed yesterday', 'wrong_recent', { answers: [[ago(1), AGAIN]] }],
    [
      'failed and passed an hour later',
      'wrong_recent',
      {
        answers: [
          [ago(1), AGAIN],
          [ago(1) + HOUR_MS, GOOD],
        ],
      },
    ],
    [
      'failed and passed two days later',
      'learning',
      {
        answers: [
          [ago(3), AGAIN],
          [ago(1), GOOD],
        ],
      },
    ],
    [
      'failed and then only rescheduled',
      'wrong_recent',
      {
        answers: [
          [ago(5), AGAIN],
          [ago(1), RESCHEDULED],
        ],
      },
    ],
    ['failed eight days ago', 'learning', { answers: [[ago(8), AGAIN]] }],
    ['with an interval of 21 days', 'mastered', { ivl: 21 }],
    ['that is buried', 'learning', { queue: -2 }],
    ['never studied', 'new', { type: 0 }],
  ])('%s is %s', async (_, status, card) => {
    expect(await standingOf({ ...review, ...card })).toMatchObject({ status });
  });

  test.each<[string, TestCard, number | undefined]>([
    ['a day number', {}, COLLECTION_MADE_AT + 100 * DAY_MS],
    ['Unix seconds', { type: 1, due: NOW / 1000 }, NOW],
    [
      'its home deck, while it is in a filtered one',
      { due: -99997, odid: 7, odue: 120 },
      COLLECTION_MADE_AT + 120 * DAY_MS,
    ],
    ['nothing, while it is new', { type: 0 }, undefined],
  ])('takes its due time from %s', async (_, card, dueAt) => {
    expect(await standingOf({ ...review, ...card })).toMatchObject({ dueAt });
  });

  test('that is suspended is left out', async () => {
    const report = await readNotes([{ ...school, cards: [{ queue: -1 }] }, teacher]);
    expect(report).toMatchObject({ studied: [{ text: '先生' }], unfamiliar: 0 });
  });

  test('shares with its siblings the most pressing status and the earliest due time', async () => {
    const standing = await standingOf(
      { ...review, ivl: 90, due: 50 },
      { ...review, answers: [[ago(1), AGAIN]] },
      {},
    );
    expect(standing).toMatchObject({
      status: 'wrong_recent',
      seenAt: ago(1),
      dueAt: COLLECTION_MADE_AT + 50 * DAY_MS,
    });
  });
});

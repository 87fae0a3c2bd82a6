import { openDictionary } from '@fudemichi/sqlite/node';
import fc from 'fast-check';
import type { Database } from '../../database';
import { MAX_QUERY_LENGTH } from '../results';
import { search } from '../search';

let db: Database;
beforeAll(async () => {
  db = await openDictionary();
});

const EMPTY = { chips: [], characters: [], words: [], phrases: [] };

async function statementsFor(query: string) {
  const select = jest.fn(db.select);
  await search({ select } as Database, query);
  return select.mock.calls.length;
}

test.each(['', '  ', '"', "'", '*', '%', '_', '\\', '。', '🐈', '\0', '\ud83d', 'кошка'])(
  '%j finds nothing',
  async query => {
    expect(await search(db, query)).toMatchObject({ ...EMPTY, tooLong: false });
  },
);

test.each([
  ['"cat"', 'cat'],
  ['cat*', 'cat'],
  ['%猫%', '猫'],
  ['「猫」', '猫'],
  ['猫🐈', '猫'],
  ['\u3000猫\n', '猫'],
  ['\ufeff図\u200b書館', '図書館'],
  ['葛\u{e0100}藤', '葛藤'],
  ['か\u3099っこう', 'がっこう'],
  ['か゛っこう', 'がっこう'],
  ['コ−ヒ−', 'コーヒー'],
  ['post \t office', 'post office'],
])('%j finds the same as %s', async (query, clean) => {
  expect(await search(db, query)).toEqual(await search(db, clean));
});

test('the operators of the full-text index are just words', async () => {
  expect((await search(db, 'NEAR')).words[0].word.text).toBe('近い');
});

test('2,000 characters are searched, however many code units they take', async () => {
  const { chips } = await search(db, '猫🐈'.repeat(MAX_QUERY_LENGTH / 2));
  expect(chips).toHaveLength(MAX_QUERY_LENGTH / 2);
});

test('one character more is too long', async () => {
  expect(await search(db, '猫'.repeat(MAX_QUERY_LENGTH + 1))).toMatchObject({
    ...EMPTY,
    tooLong: true,
  });
});

test.each([
  ['kana', 'ねこがいる'],
  ['prose', '私は母と本を読む。'],
  ['romaji', 'neko ga iru '],
  ['English', 'the black cat '],
])('2,000 characters of %s take at most 10 statements', async (_, piece) => {
  const page = piece.repeat(MAX_QUERY_LENGTH).slice(0, MAX_QUERY_LENGTH);
  expect(await statementsFor(page)).toBeLessThanOrEqual(10);
});

test('any text is answered in at most 10 statements', async () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'ありがとうございました 猫 が して ﾃﾚﾋﾞ ー iku n cat OR constructor'.split(' '),
    ),
    fc.constantFrom(...` "'*%-:(^`),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: piece }), async query => (await statementsFor(query)) <= 10),
    { seed: 1, numRuns: 300 },
  );
});

import fc from 'fast-check';
import { readTable } from '../src/sources/table';
import { tsv } from '../test/formats';
import { scratchFile } from '../test/scratch';

const read = (content: string | Buffer) =>
  readTable(scratchFile('phrases.tsv', content), ['text', 'translation']);

const CLEAN = 'text\ttranslation\nパン\tBread\n';

test.each([
  ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
  ['a byte order mark', `\uFEFF${CLEAN}`],
  ['no last line end', CLEAN.trimEnd()],
  ['a title and empty rows', `My phrases\n\n${CLEAN}\t\n\n`],
  ['capitals and spaces', ' Text \tTRANSLATION\n パン\tBread \n'],
  ['its columns moved and one added', 'note\ttranslation\ttext\nnew\tBread\tパン\n'],
  ['every cell in quotation marks', '"text"\t"translation"\n"パン"\t"Bread"\n'],
  ['voicing marks apart from their kana', CLEAN.normalize('NFD')],
])('a table with %s reads like a clean one', async (_, content) => {
  expect(await read(content)).toMatchObject([{ text: 'パン', translation: 'Bread' }]);
});

test('any cell survives being saved by a spreadsheet', async () => {
  const cell = fc.string().map(text => `a${text}z`);
  await fc.assert(
    fc.asyncProperty(cell, async translation => {
      const quoted = `"${translation.replaceAll('"', '""')}"`;
      const rows = await read(tsv(['text', 'translation'], ['パン', quoted]));
      expect(rows).toMatchObject([{ translation }]);
    }),
    { seed: 7, numRuns: 50 },
  );
});

test.each(['He said "bread".', '"Bread," he said.', '"Bread?" "Yes."'])(
  'typed quotation marks are kept: %s',
  async translation => {
    const rows = await read(tsv(['text', 'translation'], ['パン', translation]));
    expect(rows).toMatchObject([{ translation }]);
  },
);

test('a row knows its line, with empty lines counted', async () => {
  const [row] = await read('text\ttranslation\n\n\nパン\tBread\n');
  expect(row.place).toBe('phrases.tsv:4');
});

test.each([
  ['commas for tabs', CLEAN.replaceAll('\t', ','), 'needs a header row with tabs'],
  ['another encoding', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 'must be saved as UTF-8'],
  [
    'a stray tab',
    'text\ttranslation\nパン\tFresh\tbread\n',
    'phrases.tsv:2: the row has more cells',
  ],
  ['a control character', CLEAN.replace('Bread', 'Bread\0'), 'phrases.tsv:2: a cell holds'],
  ['a line end in a cell', 'text\ttranslation\nパン\t"Fresh\nbread"\n', 'spans several lines'],
])('a table with %s is refused with the cause', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

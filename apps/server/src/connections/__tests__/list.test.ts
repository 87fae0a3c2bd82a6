import fc from 'fast-check';
import { scratchFiles } from '../../../test/scratchFiles';
import { list } from '../tools/list';

const fileOf = scratchFiles();
const read = (contents: string | Uint8Array) => list.readFile!(fileOf(contents), 0);
const wordsIn = async (text: string) => (await read(text)).studied.map(term => term.text);

const ROWS = [
  ['会う', 'あう', '"to meet, to see"'],
  ['青', 'あお', '"blue; green"'],
  ['パン', 'パン', 'bread'],
];

test('a list gives the same items however a spreadsheet saved it', async () => {
  const clean = await read(ROWS.join('\n'));
  const habits = fc.record({
    bom: fc.constantFrom('', '\ufeff'),
    separator: fc.constantFrom(',', ';', '\t'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    title: fc.constantFrom([], [['My words']], [['日本語の単語リスト', '', '']]),
    header: fc.constantFrom([], [['Word', 'Reading', 'Meaning']], [['単語', '読み', '意味']]),
    gap: fc.constantFrom([], [[]], [['', '', '']]),
  });
  await fc.assert(
    fc.asyncProperty(habits, async ({ bom, separator, lineEnd, title, header, gap }) => {
      const rows = [...title, ...header, ...ROWS].flatMap(row => [row, ...gap]);
      expect(await read(bom + rows.map(row => row.join(separator)).join(lineEnd))).toEqual(clean);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a word of a list is new, with its reading and no time of study', async () => {
  expect((await read('会う,あう,to meet')).studied).toEqual([
    { kind: 'text', text: '会う', reading: 'あう', status: 'new' },
  ]);
});

test.each([
  ['one word a line', '学校\n先生\n'],
  ['one word a line, under a title', 'N5 単語\n\n学校\n先生'],
  ['a stray line of English', '学校\nsee also, later\n先生'],
  [
    'an exporter’s lines above the header',
    'Exported,2025-06-01\n単語,意味\n学校,school\n先生,teacher',
  ],
  ['comments above the header', '# Exported: today\n単語,意味\n学校,school\n先生,teacher'],
  [
    'Anki’s settings, saved again by a spreadsheet',
    '#separator:tab;;\n#deck column:1;;\n初級;学校;校舎\n中級;先生;教師',
  ],
  ['words on one line', '学校, 先生'],
  ['a meaning after a dash', '学校 - school\n先生 - teacher, doctor'],
  ['the reading first', 'がっこう,学校,school\nせんせい,先生,teacher'],
  ['a column of parts of speech first', '名詞,学校\n名詞,先生'],
  ['Japanese definitions first', '勉強を教えるための施設,学校\n学問や技術を教える人物,先生'],
  ['short definitions under a heading', 'Definition,Term\n学び舎,学校\n教師,先生'],
  ['MaruMori’s columns', 'type,item,level,id\nvocabulary,学校,3,V/1\nvocabulary,先生,9,V/2'],
  [
    'Anki’s settings and a quoted line break',
    '#separator:tab\n#html:true\n学校\t"school\n校舎"\n先生\tteacher',
  ],
  [
    'Anki’s deck and tags columns',
    '#separator:Pipe\n#deck column:1\n#tags column:3\n初級|学校|場所\n中級|先生|人物',
  ],
  ['two Anki note types', '#separator:;\n#notetype column:1\nA;学校;school\nB;teacher;先生'],
])('the words are found in a list with %s', async (_, text) => {
  expect(await wordsIn(text)).toEqual(['学校', '先生']);
});

test.each([
  ['言葉,word\n先生,teacher', '言葉'],
  ['漢字,かんじ,kanji\n先生,せんせい,teacher', '漢字'],
  ['日本語\n先生', '日本語'],
  ['学校,\n先生,teacher', '学校'],
])('the first word of %j is not taken for a heading', async (text, first) => {
  expect(await wordsIn(text)).toEqual([first, '先生']);
});

test('two spellings on one line do not cut a list of one column in two', async () => {
  expect(await wordsIn('足; 脚\n手\n目\n耳\n口')).toEqual([...'足脚手目耳口']);
});

test('a word whose kanji cell is empty is taken in kana', async () => {
  expect(await wordsIn('Kana,Kanji\nがっこう,学校\nパン,')).toEqual(['学校', 'パン']);
});

test('a row with no Japanese is counted', async () => {
  expect(await read('学校,school\n???,teacher\n青,blue')).toMatchObject({ unfamiliar: 1 });
});

test.each([
  ['Shift JIS', Buffer.from('8a778d5a', 'hex'), 'not UTF-8'],
  ['UTF-16', Buffer.from('\ufeff学校', 'utf16le'), 'not UTF-8'],
  ['an open quotation mark', '学校,school\n先生,"teacher\n青,blue', 'Row 2 opens a quotation mark'],
  ['too many rows', '学\n'.repeat(200_001), 'over 200,000 entries'],
])('a list with %s is refused with its cause', async (_, contents, cause) => {
  await expect(read(contents)).rejects.toThrow(cause);
});

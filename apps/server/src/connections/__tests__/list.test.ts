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
  ['a kanji table’s headings', '漢字,音読み,訓読み,画数\n学校,,,18\n先生,,,11'],
  ['headings of several words', '日付,新しい単語,読み仮名\n1/2,学校,がっこう\n1/3,先生,せんせい'],
  ['an unusual heading beside a usual one', '覚える語,意味\n学校,school\n先生,teacher'],
  ['a title and no header', '旅行で使う言葉,\n学校,school\n先生,teacher'],
  ['numbered rows', 'No.,単語\n1,学校\n2,先生'],
  ['a card’s sides as headings', '表面,裏面\n学校,school\n先生,teacher'],
  [
    'a title and a header for each lesson',
    '第1課\n単語,意味\n学校,school\n第2課\n単語,意味\n先生,teacher',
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
  ['英単語\n先生', '英単語'],
  ['ジャーナリスト\n先生', 'ジャーナリスト'],
  ['第一の課題\n先生', '第一の課題'],
  ['漢字,かんじ,Chinese character\n先生,せんせい,teacher', '漢字'],
  ['学校,\n先生,teacher', '学校'],
  ['意味,いみ,meaning\n先生,せんせい,teacher', '意味'],
  ['合言葉,あいことば,password\n先生,せんせい,teacher', '合言葉'],
])('the first word of %j is not taken for a heading', async (text, first) => {
  expect(await wordsIn(text)).toEqual([first, '先生']);
});

test.each(['、', ',', ' ', ''])('a long line joined by %j is read to its end', async separator => {
  const kanji = Array.from({ length: 6000 }, (_, index) => String.fromCodePoint(0x4e00 + index));

  expect(await wordsIn(kanji.join(separator))).toEqual(kanji);
});

test.each([
  '学校,先生,学生\n電車',
  'Word,Word\n学校,先生\n学生,電車',
  '単語,意味,単語,意味\n学校,school,先生,teacher\n学生,student,電車,train',
  '学校,school,,先生,teacher\n学生,student,,電車,train',
])('entries set side by side are all read from %j', async text => {
  expect(await wordsIn(text)).toEqual(['学校', '先生', '学生', '電車']);
});

test('a second column that may be words or definitions is left out with a notice', async () => {
  expect(await read('学校,校舎\n先生,教師')).toMatchObject({
    studied: [{ text: '学校' }, { text: '先生' }],
    notice: expect.stringContaining('only the one that begins with 学校'),
  });
});

test('short texts after long ones may be notes on sentences, so a notice says which were read', async () => {
  const { notice } = await read('駅まで歩いて十分かかります,時間\n昨日は友達と映画を見ました,過去');

  expect(notice).toContain('only the one that begins with 時間');
});

test.each([
  [',Word\n学校,校舎\n先生,教師', '校舎'],
  ['word\nせんせい,老师\nでんしゃ,电车', 'せんせい'],
  [
    'Word,\n駅まで歩いて十分かかります,時間\n昨日は友達と映画を見ました,過去',
    '駅まで歩いて十分かかります',
  ],
])('the heading that the notice asks for chooses the column of %j', async (text, first) => {
  expect(await read(text)).toMatchObject({ studied: [{ text: first }, {}], notice: undefined });
});

test('a quoted cell may have an example and a comma on its second line', async () => {
  expect(await wordsIn('会う,"to meet\n友達に会う, to meet a friend"\n青,blue')).toEqual([
    '会う',
    '青',
  ]);
});

test('two spellings on one line do not cut a list of one column in two', async () => {
  expect(await wordsIn('足; 脚\n手\n目\n耳\n口')).toEqual([...'足脚手目耳口']);
});

test('a word whose kanji cell is empty is taken in kana', async () => {
  expect(await wordsIn('Kana,Kanji\nがっこう,学校\nパン,')).toEqual(['学校', 'パン']);
});

const IN_KANA = ['パン', 'これ', 'それ', 'あれ', 'ここ', 'そこ'];

test.each(['Kana,Kanji,Meaning', ''])(
  'the few kanji of a list in kana are read under the header %j',
  async header => {
    const rows = [header, ...IN_KANA.map(word => `${word},,a meaning`), 'がっこう,学校,school'];

    expect(await wordsIn(rows.join('\n'))).toEqual([...IN_KANA, '学校']);
  },
);

test('a kanji among the meanings of a list in kana is not a spelling', async () => {
  const rows = [...IN_KANA.map(word => `${word},a meaning`), 'きれい,pretty (not 嫌い)'];

  expect(await wordsIn(rows.join('\n'))).toEqual([...IN_KANA, 'きれい']);
});

test('a row with no Japanese is counted', async () => {
  expect(await read('学校,school\n???,teacher\n青,blue')).toMatchObject({ unfamiliar: 1 });
});

test.each([
  ['Shift JIS', Buffer.from('8a778d5a', 'hex'), 'not UTF-8'],
  ['UTF-16', Buffer.from('\ufeff学校', 'utf16le'), 'not UTF-8'],
  ['an open quotation mark', '学校,school\n先生,"teacher\n青,blue', 'Row 2 opens a quotation mark'],
  [
    'ditto marks between tabs',
    '会う\tmeet\n逢う\t"\n見る\tsee\n観る\t"',
    'Row 2 opens a quotation mark',
  ],
  ['ditto marks between commas', '会う,meet\n逢う,"\n遭う,"', 'Row 2 opens a quotation mark'],
  ['too many rows', '学\n'.repeat(200_001), 'over 200,000 entries'],
])('a list with %s is refused with its cause', async (_, contents, cause) => {
  await expect(read(contents)).rejects.toThrow(cause);
});

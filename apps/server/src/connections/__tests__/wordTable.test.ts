import { readTables } from '../files/wordTable';

function termsIn(...lines: string[]) {
  const [names, ...rows] = lines.map(line => line.split('|'));
  const table = {
    names,
    rows: rows.map(cells => ({ cells, standing: { status: 'new' as const } })),
  };
  return readTables([table]).studied;
}

test.each([
  ['Index|Expression|Vocabulary-Kanji|Vocabulary-Kana', '1|毎朝早く起きて本を読みます。|本|ほん'],
  ['Word Reading|Word|Word Meaning|Sentence', 'ほん|本|book|本を読む'],
  ['id|keyword|constituent|kanji|words', '224|book|木|本|日本'],
  ['Word class|Word', '名詞|本'],
  ['释义|单词', '书籍|本'],
  ['Front|Back', 'book|ほん<br>本'],
])('the word is found among the fields %s', (names, note) => {
  expect(termsIn(names, note)).toMatchObject([{ text: '本' }]);
});

test('an example below a word in kana is not its spelling', () => {
  expect(termsIn('Front', 'パン<br>パンを食べる')).toMatchObject([{ text: 'パン' }]);
});

test('a word with a note for each of its examples is still the word', () => {
  const terms = termsIn('Word|Context', '本|本を読む', '本|本を買う');

  expect(terms.map(({ text }) => text)).toEqual(['本', '本']);
});

test('a word in a deck of kanji stays a word', () => {
  const terms = termsIn('Front', ...'一二三四五六七八九十', '学校');

  expect(terms.slice(-2).map(({ kind }) => kind)).toEqual(['kanji', 'text']);
});

test.each([
  ['Word|Meaning|Sentence', 'パン|bread|パンを買う'],
  ['Front|Source', 'パン|教科書'],
])('a word in kana does not lose to the kanji beside it among the fields %s', (names, note) => {
  expect(termsIn(names, note)).toMatchObject([{ text: 'パン' }]);
});

test('a deck of sentences is not read from the short notes that some of them have', () => {
  const terms = termsIn(
    'Front|Back',
    '駅まで歩いて十分かかります|not 走る',
    '昨日は友達と映画を見ました|',
  );

  expect(terms.map(({ text }) => text)).toEqual([
    '駅まで歩いて十分かかります',
    '昨日は友達と映画を見ました',
  ]);
});

test('a cloze marks the field that is studied', () => {
  expect(termsIn('Text|Back', '駅まで{{c1::歩いて}}十分かかります|動詞')).toMatchObject([
    { text: '駅まで歩いて十分かかります' },
  ]);
});

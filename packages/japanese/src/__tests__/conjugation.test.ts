import fc from 'fast-check';
import { conjugationTable } from '../grammar/conjugationTable';
import { readEndings } from '../grammar/readEndings';
import { stemOf, wordClassOf, type WordClass } from '../grammar/wordClasses';

const rowOf = (word: string, wordClass: WordClass, label: string) =>
  conjugationTable(word, wordClass).find(row => row.label === label);

/** How the whole of `form` comes from `word`, if it does. */
function readBack(form: string, word: string, wordClass: WordClass) {
  const stem = stemOf(word, wordClass)!;
  return readEndings(form, stem.text.length, stem.root).find(({ end }) => end === form.length);
}

test('a verb has every everyday form, plain and polite', () => {
  expect(conjugationTable('書く', 'v5k').map(Object.values)).toEqual([
    ['Present', '書く', '書きます'],
    ['Negative', '書かない', '書きません'],
    ['Past', '書いた', '書きました'],
    ['Past negative', '書かなかった', '書きませんでした'],
    ['Te-form', '書いて', null],
    ['If', '書けば', null],
    ['When, if', '書いたら', null],
    ['Progressive', '書いている', '書いています'],
    ['Want to', '書きたい', '書きたいです'],
    ['Volitional', '書こう', '書きましょう'],
    ['Command', '書け', '書いてください'],
    ['Potential', '書ける', '書けます'],
    ['Passive', '書かれる', '書かれます'],
    ['Causative', '書かせる', '書かせます'],
    ['Causative passive', '書かせられる', '書かせられます'],
  ]);
});

test.each<[string, WordClass, string, string]>([
  ['泳ぐ', 'v5g', 'Past', '泳いだ'],
  ['死ぬ', 'v5n', 'Te-form', '死んで'],
  ['買う', 'v5u', 'Negative', '買わない'],
  ['食べる', 'v1', 'Potential', '食べられる'],
  ['行く', 'v5k-s', 'Te-form', '行って'],
  ['問う', 'v5u-s', 'Te-form', '問うて'],
  ['する', 'vs-i', 'Te-form', 'して'],
  ['する', 'vs-i', 'Potential', 'できる'],
  ['勉強', 'vs', 'Past', '勉強した'],
  ['愛する', 'vs-s', 'Negative', '愛さない'],
  ['察する', 'vs-s', 'Negative', '察しない'],
  ['信ずる', 'vz', 'Past', '信じた'],
  ['くる', 'vk', 'Negative', 'こない'],
  ['来る', 'vk', 'Command', '来い'],
  ['くれる', 'v1-s', 'Command', 'くれ'],
  ['ある', 'v5r-i', 'Past negative', 'なかった'],
  ['くださる', 'v5aru', 'Command', 'ください'],
  ['高い', 'adj-i', 'Past negative', '高くなかった'],
  ['いい', 'adj-ix', 'Past', 'よかった'],
  ['かわいい', 'adj-i', 'Past', 'かわいかった'],
  ['静か', 'adj-na', 'Negative', '静かじゃない'],
  ['だ', 'cop', 'Past', 'だった'],
])('%s (%s) has the row %s: %s', (word, wordClass, label, plain) => {
  expect(rowOf(word, wordClass, label)?.plain).toBe(plain);
});

test.each<[string, WordClass, string]>([
  ['いらっしゃる', 'v5aru', 'いらっしゃいません'],
  ['ある', 'v5r-i', 'ありません'],
  ['いい', 'adj-ix', 'よくないです'],
  ['静か', 'adj-na', '静かではありません'],
])('the polite negative of %s (%s) is %s', (word, wordClass, polite) => {
  expect(rowOf(word, wordClass, 'Negative')?.polite).toBe(polite);
});

test.each<[string, WordClass]>([
  ['ある', 'v5r-i'],
  ['できる', 'v1'],
  ['分かる', 'v5r'],
  ['高い', 'adj-i'],
])('%s has no potential, since nobody says one', (word, wordClass) => {
  expect(rowOf(word, wordClass, 'Potential')).toBeUndefined();
});

test('a spelling that lacks the ending of its class has no table', () => {
  expect(conjugationTable('すげえ', 'adj-i')).toEqual([]);
});

test('a word conjugates as the first of its parts of speech that can', () => {
  expect(wordClassOf(['n', 'vs', 'adj-na'])).toBe('vs');
});

test.each([
  ['食べる', []],
  ['食べました', ['polite', 'past']],
  ['食べちゃった', ['completely', 'past']],
  ['食べさせられたくない', ['causative', 'potential or passive', 'want to', 'negative']],
])('the endings of %s are named in order', (form, names) => {
  expect(readBack(form, '食べる', 'v1')?.names).toEqual(names);
});

test.each(['食べれる', '食べへん', '食べんな', '食べりゃ'])('%s is read as a rare form', form => {
  expect(readBack(form, '食べる', 'v1')?.rare).toBe(true);
});

test.each<[string, string, WordClass]>([
  ['行いて', '行く', 'v5k-s'],
  ['帰ます', '帰る', 'v5r'],
  ['読んて', '読む', 'v5m'],
])('%s is not a form of %s', (form, word, wordClass) => {
  expect(readBack(form, word, wordClass)).toBeUndefined();
});

test('an endless chain of endings is cut short', () => {
  expect(readBack(`食べ${'させ'.repeat(500)}る`, '食べる', 'v1')).toBeUndefined();
});

test('every form in any word’s table reads back to the word', () => {
  const endings = `v1:る v1-s:れる v5u:う v5k:く v5g:ぐ v5s:す v5t:つ v5n:ぬ v5b:ぶ v5m:む v5r:る
    v5k-s:く v5u-s:う v5aru:る vs-i:する vs-s:する vz:ずる vk:くる vk:来る vs: adj-i:い adj-ix:いい
    adj-na: cop:だ`.split(/\s+/);
  const stem = fc.string({ unit: fc.constantFrom(...'あいしすたてなる見行ガ'), maxLength: 4 });
  fc.assert(
    fc.property(stem, fc.constantFrom(...endings), (start, pair) => {
      const [wordClass, ending] = pair.split(':') as [WordClass, string];
      const word = start + ending;
      const forms = conjugationTable(word, wordClass).flatMap(({ plain, polite }) =>
        polite ? [plain, polite] : [plain],
      );
      expect(forms.length).toBeGreaterThan(8);
      expect(forms.filter(form => readBack(form, word, wordClass)?.rare !== false)).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

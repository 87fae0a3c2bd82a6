import fc from 'fast-check';
import { toRomaji } from 'wanakana';
import { kanaChart } from '../kana';
import { readRomaji, readRomajiSentence } from '../romaji';

/** Every kana spelling that the romaji can stand for. */
function spellings(romaji: string, { withGuesses = false } = {}) {
  return readRomaji(romaji)!.morae.reduce(
    (starts, { exact, guessed }) =>
      starts.flatMap(start => [...exact, ...(withGuesses ? guessed : [])].map(end => start + end)),
    [''],
  );
}

test.each([
  ['shimbun', 'しんぶん'],
  ['matcha', 'まっちゃ'],
  ["kin'en", 'きんえん'],
  ['kin’en', 'きんえん'],
  ['kin-en', 'きんえん'],
  ['tōkyō', 'とうきょう'],
  ['gomen nasai', 'ごめんなさい'],
])('Hepburn "%s" spells %s', (romaji, kana) => {
  expect(readRomaji(romaji)?.kana).toBe(kana);
});

test.each([
  ['tikatetu', 'ちかてつ'],
  ['zyugyô', 'じゅぎょう'],
  ['huzi', 'ふじ'],
])('Kunrei "%s" spells %s', (romaji, kana) => {
  expect(readRomaji(romaji)?.kana).toBe(kana);
});

test.each([
  ['konnnichiha', 'こんにちは'],
  ['tuduku', 'つづく'],
  ['ko-hi-', 'こーひー'],
  ['kixtute', 'きって'],
])('keyboard "%s" spells %s', (romaji, kana) => {
  expect(readRomaji(romaji)?.kana).toBe(kana);
});

test.each(['cat', 'cake', 'school', 'k', '42', '-', ''])('"%s" is not romaji', text => {
  expect(readRomaji(text)).toBeNull();
});

test.each([
  ['tsuzuku', 'つづく'],
  ['hanaji', 'はなぢ'],
  ['ōkii', 'おおきい'],
  ['raamen', 'らーめん'],
  ['o-kane', 'おかね'],
])('"%s" is a right way to type %s', (romaji, kana) => {
  expect(spellings(romaji)).toContain(kana);
});

test.each([
  ['tokyo', 'とうきょう'],
  ['bonyari', 'ぼんやり'],
])('"%s" reaches %s only by a guess', (romaji, kana) => {
  expect(spellings(romaji)).not.toContain(kana);
  expect(spellings(romaji, { withGuesses: true })).toContain(kana);
});

test('a sentence spells its particles as Japanese does', () => {
  expect(readRomajiSentence('ane wa eki e hon o kai ni iku.')).toBe('あねはえきへほんをかいにいく');
});

test('a sentence with an English word in it is not romaji', () => {
  expect(readRomajiSentence('take me to school')).toBeNull();
});

test('the Hepburn for any kana reads back as those kana', () => {
  const { basic, voiced, combinations } = kanaChart('hiragana');
  const morae = [...basic, ...voiced, ...combinations].flat().flatMap(cell => cell?.text ?? []);
  const word = fc.string({ unit: fc.constantFrom(...morae), minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(word, kana => {
      expect(spellings(toRomaji(kana))).toContain(kana);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

import { hasJapanese, isKana, isKanji, kanjiIn, toHiragana } from '../script';

test('the kanji of a text come once each, in the order met', () => {
  expect(kanjiIn('日曜日に𠮟られた')).toEqual(['日', '曜', '𠮟']);
});

test.each(['々', '〇', 'ヶ', 'あ', '日本'])('%s is not a kanji', text => {
  expect(isKanji(text)).toBe(false);
});

test('the long vowel mark counts as kana', () => {
  expect(isKana('らーメン')).toBe(true);
});

test.each(['cat', '。', '🐈', '한글'])('%s has no Japanese in it', text => {
  expect(hasJapanese(text)).toBe(false);
});

test('katakana becomes hiragana one for one', () => {
  expect(toHiragana('缶コーヒー')).toBe('缶こーひー');
});

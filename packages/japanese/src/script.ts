export { toKatakana } from 'wanakana';

// 々 and 〇 belong to the Han script, but they are marks with no readings of their own.
const KANJI = /(?![々〇〻])\p{Script=Han}/u;
const ONLY_KANA = /^[ぁ-ゖゝゞァ-ヺーヽヾ]+$/;
const ONLY_KATAKANA = /^[ァ-ヺーヽヾ]+$/;
const JAPANESE = /[\p{Script=Han}〆ぁ-ゖゝゞァ-ヺーヽヾ]/u;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

export function hasKanji(text: string): boolean {
  return KANJI.test(text);
}

export function isKanji(character: string): boolean {
  return [...character].length === 1 && hasKanji(character);
}

/** Each kanji once, in the order met. */
export function kanjiIn(text: string): string[] {
  return [...new Set(text)].filter(hasKanji);
}

/** Whether the whole text is hiragana, katakana or ー. */
export function isKana(text: string): boolean {
  return ONLY_KANA.test(text);
}

export function isKatakana(text: string): boolean {
  return ONLY_KATAKANA.test(text);
}

export function hasKatakana(text: string): boolean {
  return /[ァ-ヺ]/.test(text);
}

export function hasJapanese(text: string): boolean {
  return JAPANESE.test(text);
}

/** Katakana as hiragana, one for one. WanaKana's version would also turn ー into a vowel. */
export function toHiragana(text: string): string {
  return text.replace(/[ァ-ヶ]/g, kana =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

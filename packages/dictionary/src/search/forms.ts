/** The rows of `word_forms`, as the build writes them and search reads them. */
import { hasKatakana, ROOTS, toHiragana, type Root } from '@fudemichi/japanese';
import { TYPED_SHAPES } from '../words';

/**
 * Everything is ranked by cost, which is about 10 × ln(rank): 46 for する, 70 for the thousandth
 * word, 100 for the last common one. Ten more means about three times as rare.
 */
export const EVERYDAY_COST = 70;
export const COMMON_COST = 104;

/** Most text is this plain already, and normalising is slow. */
const ONLY_KANA_AND_KANJI = /^[ぁ-ゖァ-ヺー一-鿿々、。]*$/;

const TWO_SHAPED_KANJI = new RegExp(Object.keys(TYPED_SHAPES).join('|'), 'g');

/** Pasted text carries these unseen: zero-width spaces, soft hyphens, selectors of a kanji's shape. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** NFKC turns a voicing mark that was typed by itself, as in か゛, into a space and the mark. */
const LOOSE_VOICING_MARK = / ([\u3099\u309a])/g;

/** One width, one letter case, and one shape for a kanji that has two. */
export function plainText(text: string): string {
  const oneShape = text.replace(TWO_SHAPED_KANJI, kanji => TYPED_SHAPES[kanji] ?? kanji);
  if (ONLY_KANA_AND_KANJI.test(oneShape)) return oneShape;
  return oneShape
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    .replace(LOOSE_VOICING_MARK, '$1')
    .normalize('NFC')
    .toLowerCase();
}

/** A dash after katakana is meant as its long vowel mark: コ−ヒ−. */
export function withLongVowelMarks(text: string): string {
  return text.replace(/([ァ-ヺ])[-‐-―−](?![-‐-―−\w])/g, '$1ー');
}

/** One key for ネコ, ﾈｺ and ねこ, and one for Ｔシャツ and tシャツ. */
export function formKey(text: string): string {
  return toHiragana(plainText(text));
}

/** What a key leaves out: whether a form has no katakana (0), no other kana (1) or both kinds (2). */
export function katakanaUse(text: string): number {
  if (!hasKatakana(text)) return 0;
  return /[ぁ-ゖ]/.test(text) ? 2 : 1;
}

/** SQL for the end of the range of keys that start with the given one. */
export const endOfPrefix = (key: string): string => `${key} || char(0x10FFFF)`;

/** A whole spelling or reading has root 0. The stem of a word that conjugates has its root's number. */
export function rootNumber(root: Root): number {
  return ROOTS.indexOf(root) + 1;
}

export function rootNumbered(number: number): Root {
  return ROOTS[number - 1];
}

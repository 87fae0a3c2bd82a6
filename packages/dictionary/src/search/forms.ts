/** The rows of `word_forms`, as the build writes them and search reads them. */
import { ROOTS, toHiragana, type Root } from '@fudemichi/japanese';

/**
 * Everything is ranked by cost, which is about 10 × ln(rank): 46 for する, 70 for the thousandth
 * word, 100 for the last common one. Ten more means about three times as rare.
 */
export const EVERYDAY_COST = 74;
export const COMMON_COST = 104;

/** One key for ネコ, ﾈｺ and ねこ, and one for Ｔシャツ and tシャツ. */
export function formKey(text: string): string {
  return toHiragana(text.normalize('NFKC').toLowerCase());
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

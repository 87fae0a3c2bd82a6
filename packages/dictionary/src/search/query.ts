/** From what was typed or pasted to what is looked up. */
import { plainText, withLongVowelMarks } from './forms';
import { MAX_QUERY_LENGTH } from './results';

/** 「猫」, "cat" and 猫🐈 ask for what is inside. The last hyphen of "su-pa-" is a letter. */
const FIRST_TO_LAST_LETTER = /[\p{L}\p{N}](.*[\p{L}\p{N}])?((?<=[aiueo])-)?/u;

/** A Japanese keyboard shows ともd on the way to ともだち. */
const HALF_TYPED_KANA = /([ぁ-ゖ])[b-df-hj-np-tv-z]{1,2}$/;

/** A character is one or two code units, so a pasted book is refused without being counted. */
export function isTooLong(typed: string): boolean {
  return typed.length > 2 * MAX_QUERY_LENGTH || [...typed].length > MAX_QUERY_LENGTH;
}

export function queryIn(typed: string): string {
  const text = withLongVowelMarks(plainText(typed)).replace(/\s+/g, ' ');
  const [letters = ''] = text.match(FIRST_TO_LAST_LETTER) ?? [];
  return letters.replace(HALF_TYPED_KANA, '$1');
}

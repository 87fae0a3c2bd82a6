import { hasKanji, toHiragana } from '@fudemichi/japanese';
import { plainText, withLongVowelMarks } from '../forms';

/** A text made ready for look-up, with the way back to what was typed. */
export interface FoldedText {
  /** As `plainText` gives it. */
  text: string;
  /** The same, with katakana as hiragana: what the dictionary's keys are compared with. */
  key: string;
  /** For each index of `text`, and for its end, the code point of the input that it came from. */
  offsets: number[];
  usesKanji: boolean;
}

export function foldText(input: string): FoldedText {
  let text = '';
  let offset = 0;
  const offsets: number[] = [];
  // A voicing mark folds together with its kana: ｶﾞ is two code points and ガ is one.
  for (const cluster of input.match(/[^][ﾞﾟ\u3099-\u309c]?/gu) ?? []) {
    text += plainText(cluster);
    while (offsets.length < text.length) offsets.push(offset);
    offset += cluster.length === 1 ? 1 : [...cluster].length;
  }
  offsets.push(offset);
  text = withLongVowelMarks(text);
  return { text, key: toHiragana(text), offsets, usesKanji: hasKanji(text) };
}

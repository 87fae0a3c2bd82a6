import { conjugatedFurigana, type FuriganaPart } from '@fudemichi/japanese';
import type { Word } from '../../entries';

/** A word as it stands in a sentence, with a little of the text on each side. */
interface Setting {
  before: string;
  text: string;
  after: string;
}

const NUMBER_END = /[\d一二三四五六七八九十百千万何]$/;
const MAKES_NAN = /^(で[すし]|[だのと])/;

/** A word's own furigana, except where its neighbours change its sound. */
export function chipFurigana(word: Word | null, { before, text, after }: Setting): FuriganaPart[] {
  if (text === '何' && MAKES_NAN.test(after)) return [{ text, reading: 'なん' }];
  // After a number 本 may be ほん, ぼん or ぽん, and no reading is better than a wrong one.
  if (!word || (/^[はひふへほ]/.test(word.reading) && NUMBER_END.test(before))) return [{ text }];
  return conjugatedFurigana(word.furigana, text);
}

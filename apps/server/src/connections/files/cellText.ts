/** Finds the words in one field of a card, or one cell of a list. */
import { hasJapanese, hasKanji, isKana } from '@fudemichi/japanese';
import { Parser } from 'htmlparser2';

export interface Headword {
  text: string;
  /** A hint only: the brackets of 勉強（する） look just like a reading. */
  reading?: string;
}

/** A word or a sentence fits well within these. A pasted dictionary entry need not be read out. */
const MAX_MARKUP_LENGTH = 5000;
const MAX_LINE_LENGTH = 300;

const HIDDEN_TAGS = new Set(['rp', 'style', 'script']);
const LINE_TAGS = new Set(['br', 'div', 'p', 'li', 'tr', 'hr']);

const SOUND = /\[sound:[^\]]*\]/g;
/** The parts of `{{c1::text::hint}}` around its text. */
const CLOZE_MARKS = /\{\{c[\d,]+::|(::[^{}]*)?\}\}/g;
/** Zero-width spaces, and the selectors that choose a kanji's glyph. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** `読[よ]み 切[き]る` or `食(た)べる`. A space before the kanji only marks where they start. */
const FURIGANA = / ?([\p{Script=Han}ヶ\d]+)(?:\[([^\]\p{Script=Han}]*)\]|\(([ぁ-ゖァ-ー]+)\))/gu;
const NOT_PART_OF_A_WORD = /[^\p{Letter}\p{Number}]+/u;

function withoutHtml(html: string): string {
  let text = '';
  let hidden = false;
  const parser = new Parser({
    onopentagname(tag) {
      hidden ||= HIDDEN_TAGS.has(tag);
      if (LINE_TAGS.has(tag)) text += '\n';
      // Ruby is rewritten as Anki's bracket furigana, so that one rule reads both.
      if (tag === 'rt') text += '[';
    },
    ontext(chunk) {
      if (!hidden) text += chunk;
    },
    onclosetag(tag) {
      if (HIDDEN_TAGS.has(tag)) hidden = false;
      if (LINE_TAGS.has(tag)) text += '\n';
      if (tag === 'rt') text += ']';
    },
  });
  parser.end(html);
  return text;
}

/** The first line with Japanese in it, as plain text. Notes and examples stand below the word. */
export function japaneseLine(cell: string): string {
  const plain = withoutHtml(cell.slice(0, MAX_MARKUP_LENGTH))
    .replace(SOUND, '')
    .replace(CLOZE_MARKS, '')
    .replace(INVISIBLE, '')
    .normalize('NFKC');
  const [first = '', second = ''] = plain.split('\n').filter(hasJapanese);
  // A spelling is no longer than the reading above it, and an example is.
  const isReadingAbove =
    !hasKanji(first) && hasKanji(second) && second.trim().length <= first.length;
  return (isReadingAbove ? `${first};${second}` : first).slice(0, MAX_LINE_LENGTH);
}

function japaneseRuns(line: string): string[] {
  return line.split(NOT_PART_OF_A_WORD).filter(hasJapanese);
}

/** `足; 脚` is two words. Kana beside kanji is their reading, as in `さむい (寒い)`. */
export function headwordsIn(cell: string): Headword[] {
  const line = japaneseLine(cell);
  const written = japaneseRuns(line.replace(FURIGANA, '$1'));
  if (!written.some(hasKanji)) return written.map(text => ({ text }));

  const spoken = japaneseRuns(line.replace(FURIGANA, '$2$3'));
  const beside = written.find(isKana);
  return written
    .map((text, index) => ({ text, reading: isKana(spoken[index] ?? '') ? spoken[index] : beside }))
    .filter(({ text }) => hasKanji(text));
}

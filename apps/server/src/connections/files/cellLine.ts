/** Finds where a field of a card, or a cell of a list, names its words, and gives it as plain text. */
import { hasJapanese, hasKanji, isKana } from '@fudemichi/japanese';
import { Parser } from 'htmlparser2';

const HIDDEN_TAGS = new Set(['rp', 'style', 'script']);
const LINE_TAGS = new Set(['br', 'div', 'p', 'li', 'tr', 'hr']);

const SOUND = /\[sound:[^\]]*\]/g;
/** The parts of `{{c1::text::hint}}` around its text. */
const CLOZE_MARKS = /\{\{c[\d,]+::|(::[^{}]*)?\}\}/g;
/** Zero-width spaces, and the selectors that choose a kanji's glyph. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** An entry's number or a pitch accent. Normalising would glue it to the word as a digit. */
const CIRCLED_NUMBER = /[①-⑳⓪]/g;
/** No word or name is this long, so it is a list of kanji with nothing between them. */
const RUN_OF_KANJI = /\p{sc=Han}{20,}/gu;
/** 第3課 on its own, and not within a sentence. */
const LESSON = /(?<![\p{Letter}\d])(第 ?\d+ ?|第[一二三四五六七八九十]+|\d+)[課章](?!\p{Letter})/gu;
/** A dash or a colon sets off a meaning or an example, as a new line does. Not so in 田中：「…」. */
const PART_BREAK = /\n| [-–—=→]+ |:(?!\d| ?「)/;
/** The meaning between two entries on one line: `犬 - dog, 猫 - cat`. */
const MEANING_BEFORE_AN_ENTRY = /(?: -|:)[a-z ]+[,;、](?= ?[^ -~]+(?: -|:))/gi;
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

export function japaneseRuns(line: string): string[] {
  return line.split(NOT_PART_OF_A_WORD).filter(hasJapanese);
}

/** A spelling is no longer than its reading, and an example is. */
function couldSpell(spelling: string, reading: string): boolean {
  const [written, spoken] = [spelling, reading].map(part => japaneseRuns(part).join(''));
  return hasKanji(written) && isKana(spoken) && written.length <= spoken.length;
}

/** The first part with Japanese in it. Of what follows, only its spelling or reading is kept. */
export function japaneseLine(cell: string): string {
  const [first = '', second = ''] = withoutHtml(cell)
    .replace(SOUND, '')
    .replace(CLOZE_MARKS, '')
    .replace(INVISIBLE, '')
    .replace(CIRCLED_NUMBER, ' ')
    .normalize('NFKC')
    .replace(RUN_OF_KANJI, run => [...run].join(' '))
    .replace(LESSON, '')
    .replace(MEANING_BEFORE_AN_ENTRY, ',')
    .split(PART_BREAK)
    .filter(hasJapanese);
  return couldSpell(first, second) || couldSpell(second, first) ? `${first} (${second})` : first;
}

/** Finds the dictionary's words for what a tool or a file names. */
import {
  type Chip,
  type Database,
  matchWords,
  splitSentence,
  type Word,
} from '@fudemichi/dictionary';
import { hasKanji } from '@fudemichi/japanese';
import type { Term } from '../studied';

/** Texts are split many at a time, since they share most of their look-ups. */
const TEXTS_IN_A_SPLIT = 2000;

/** An ending or a particle is hiragana. Without any, 太宰治 is a name and not three words. */
const HIRAGANA = /\p{Script=Hiragana}/u;

async function chipsOfEach(db: Database, texts: string[]): Promise<Chip[][]> {
  const textAt = texts.flatMap((text, index) => Array.from(`${text}。`, () => index));
  const chips = texts.map((): Chip[] => []);
  for (const chip of await splitSentence(db, texts.join('。'))) {
    chips[textAt[chip.offset]].push(chip);
  }
  return chips;
}

/** たべます is one word. Of a sentence, only the words in kanji are worth writing. */
function wordsWorthWriting(chips: Chip[]): Word[] {
  return chips.flatMap(({ text, word }) =>
    word && (chips.length === 1 || hasKanji(text)) ? word : [],
  );
}

async function wordsWithin(db: Database, texts: string[]): Promise<Map<string, Word[]>> {
  const words = new Map<string, Word[]>();
  for (let start = 0; start < texts.length; start += TEXTS_IN_A_SPLIT) {
    const batch = texts.slice(start, start + TEXTS_IN_A_SPLIT);
    const chips = await chipsOfEach(db, batch);
    batch.forEach((text, index) => words.set(text, wordsWorthWriting(chips[index])));
  }
  return words;
}

/** The words of each term: one as a rule, several for a sentence, none if the dictionary lacks it. */
export async function wordsOfTerms(db: Database, terms: Term[]): Promise<Word[][]> {
  const entries = await matchWords(
    db,
    terms.map(({ text, reading, jmdictId }) => ({ spelling: text, reading, jmdictId })),
  );
  const toSplit = terms.filter(
    ({ kind, text }, index) => !entries[index] && kind === 'text' && HIRAGANA.test(text),
  );
  const split = await wordsWithin(db, [...new Set(toSplit.map(({ text }) => text))]);
  return entries.map((entry, index) => (entry ? [entry] : (split.get(terms[index].text) ?? [])));
}

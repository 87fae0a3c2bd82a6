import type { FuriganaPart } from '@fudemichi/japanese';
import type { Database } from '../database';
import type { Phrase, Word } from '../entries';
import { selectPhrases, toPhrase } from '../phrases';
import { furiganaWithin, unpackWordSpans } from '../spans';
import { wordsByNumber } from '../words';

/** A word as it stands in a phrase: 待っています for 待つ. */
export interface PhraseWord {
  text: string;
  furigana: FuriganaPart[];
  word: Word;
}

export interface PhrasePage {
  phrase: Phrase;
  words: PhraseWord[];
}

export async function phrasePage(db: Database, id: string): Promise<PhrasePage | null> {
  const [row] = await selectPhrases(db, 'id', [id]);
  if (!row) return null;

  const phrase = toPhrase(row);
  const spans = unpackWordSpans(row.word_spans);
  const numbers = spans.map(span => span.wordNumber);
  const words = await wordsByNumber(db, numbers);
  return {
    phrase,
    words: spans.flatMap(span => {
      const word = words.get(span.wordNumber);
      const text = phrase.text.slice(span.start, span.end);
      return word ? [{ text, furigana: furiganaWithin(span, phrase.furigana), word }] : [];
    }),
  };
}

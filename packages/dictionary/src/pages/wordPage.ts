import { kanjiIn, wordClassOf, type WordClass } from '@fudemichi/japanese';
import { findCharacters } from '../characters';
import type { Database } from '../database';
import type { Character, Phrase, Word } from '../entries';
import { inOrder } from '../inOrder';
import { selectPhrases, toPhrase } from '../phrases';
import { unpackWordSpans } from '../spans';
import { resolveWordIds, wordId } from '../wordIds';
import { wordsByNumber } from '../words';
import {
  readingsOf,
  sensesOf,
  spellingsOf,
  type WordEntry,
  type WordReading,
  type WordSense,
  type WordSpelling,
} from './wordEntry';

export interface WordExample {
  phrase: Phrase;
  /** The word is `phrase.text.slice(start, end)`. */
  start: number;
  end: number;
}

export interface WordPage {
  word: Word;
  /** The ids that resolve to this word, its own first. Progress may be stored under any of them. */
  ids: string[];
  senses: WordSense[];
  readings: WordReading[];
  otherSpellings: WordSpelling[];
  /** What `conjugationTable` needs. Null for a word that does not conjugate. */
  wordClass: WordClass | null;
  compounds: Word[];
  related: Word[];
  /** 1 for the word that is in the most phrases. Null for a word that is in none. */
  rank: number | null;
  kanji: Character[];
  /** Always written by AI. */
  summary: string | null;
  examples: WordExample[];
}

type DetailsRow = Record<keyof WordEntry, string> &
  Record<'summary' | 'compounds' | 'related' | 'phrases', string | null> & { rank: number | null };

export async function wordPage(db: Database, id: string): Promise<WordPage | null> {
  const number = (await resolveWordIds(db, [id])).get(id);
  if (!number) return null;

  const [details] = await db.select<DetailsRow>(
    `SELECT spellings, readings, senses, summary, compounds, related, rank, phrases
     FROM words LEFT JOIN word_examples ON word = number WHERE number = ?`,
    [number],
  );
  const entry: WordEntry = {
    spellings: JSON.parse(details.spellings),
    readings: JSON.parse(details.readings),
    senses: JSON.parse(details.senses),
  };
  const compounds: number[] = JSON.parse(details.compounds ?? '[]');
  const related: number[] = JSON.parse(details.related ?? '[]');
  const words = await wordsByNumber(db, [number, ...compounds, ...related]);
  const [word] = inOrder([number], words);
  const spellings = spellingsOf(entry);

  const [ids, kanji, examples] = await Promise.all([
    idsOf(db, number, word, entry),
    // A word that is usually in kana still shows the kanji that it has: 林 and 檎 for りんご.
    findCharacters(db, kanjiIn(spellings[0]?.text ?? '').join('')),
    examplesOf(db, number, JSON.parse(details.phrases ?? '[]')),
  ]);
  return {
    word,
    ids,
    senses: sensesOf(entry),
    readings: readingsOf(entry),
    otherSpellings: spellings.filter(spelling => spelling.text !== word.text),
    wordClass: wordClassOf(entry.senses.flatMap(([, partsOfSpeech = []]) => partsOfSpeech)),
    compounds: inOrder(compounds, words),
    related: inOrder(related, words),
    rank: details.rank,
    kanji,
    summary: details.summary,
    examples,
  };
}

/** Tries every id that the entry could have had, since another word may own some of them. */
async function idsOf(
  db: Database,
  number: number,
  word: Word,
  entry: WordEntry,
): Promise<string[]> {
  const [[glosses]] = entry.senses;
  const spellings = entry.spellings.map(([text]) => text);
  const candidates = entry.readings.flatMap(([reading]) =>
    [...spellings, reading].flatMap(spelling => [
      wordId(spelling, reading),
      ...glosses.map(gloss => wordId(spelling, reading, gloss)),
    ]),
  );
  const resolved = await resolveWordIds(db, [word.id, ...candidates]);
  return [...resolved.keys()].filter(id => resolved.get(id) === number);
}

async function examplesOf(
  db: Database,
  wordNumber: number,
  phraseNumbers: number[],
): Promise<WordExample[]> {
  const rows = await selectPhrases(db, 'number', phraseNumbers);
  return inOrder(phraseNumbers, new Map(rows.map(row => [row.number, row]))).flatMap(row => {
    const span = unpackWordSpans(row.word_spans).find(each => each.wordNumber === wordNumber);
    return span ? [{ phrase: toPhrase(row), start: span.start, end: span.end }] : [];
  });
}

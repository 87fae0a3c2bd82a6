import type { FuriganaPart } from '@fudemichi/japanese';
import type { Character, Phrase, Word } from '../entries';

/** In characters. */
export const MAX_QUERY_LENGTH = 2000;

/** One word of a sentence, as it stands there: 待っています. */
export interface Chip {
  text: string;
  /** In code points from the start of the text. */
  offset: number;
  furigana: FuriganaPart[];
  /** Null for what the dictionary lacks, such as a name or a number. */
  word: Word | null;
}

export interface WordResult {
  /** With the spelling, the reading and the sense that matched. */
  word: Word;
  /** The name of the form that was typed, such as "polite, past". Null for the dictionary form. */
  conjugation: string | null;
}

export interface SearchResults {
  /** The query is past `MAX_QUERY_LENGTH`, and nothing was looked up. */
  tooLong: boolean;
  /** What romaji spells: いく for "iku". */
  spelledKana: string | null;
  /** Empty unless the query is a sentence. */
  chips: Chip[];
  characters: Character[];
  words: WordResult[];
  phrases: Phrase[];
}

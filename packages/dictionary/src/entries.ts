/** The things that a learner can write, with as much as a list row or a prompt needs. */
import type { FuriganaPart } from '@fudemichi/japanese';

export interface Character {
  kind: 'char';
  id: string;
  literal: string;
  type: 'hiragana' | 'katakana' | 'kanji';
  /** SVG paths in a box of 109 × 109. Empty for the rare kanji that have no stroke data. */
  strokes: string[];
  /** Where each stroke's number stands, in the same box. */
  numberPositions: [x: number, y: number][];
  meanings: string[];
  onReadings: string[];
  kunReadings: string[];
  /** Hepburn for a kana, null for a kanji. */
  romaji: string | null;
  /** Look-alikes, closest first. */
  similarIds: string[];
}

export interface Word {
  kind: 'word';
  id: string;
  /** The main form: kana when the word is usually written so. */
  text: string;
  reading: string;
  furigana: FuriganaPart[];
  /** The glosses of its first sense. */
  meanings: string[];
  common: boolean;
}

export interface Phrase {
  kind: 'phrase';
  id: string;
  text: string;
  reading: string;
  furigana: FuriganaPart[];
  translation: string;
  writtenByAi: boolean;
}

export type Item = Character | Word | Phrase;

export interface PathUnit {
  id: string;
  title: string;
  /** The heading that it stands under, such as "Hiragana". */
  section: string;
  /** Its characters. The words and phrases that it offers are read apart. */
  itemIds: string[];
}

export interface Path {
  id: string;
  kind: 'kana' | 'kanji';
  series: 'kana' | 'jlpt' | 'school';
  title: string;
  units: PathUnit[];
}

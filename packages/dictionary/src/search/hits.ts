import type { Database } from '../database';
import { unpackFurigana } from '../spans';
import { toWord, type WordRow } from '../words';
import type { WordResult } from './results';

export const MAX_HITS = 40;

/** A word, and the way that it was found. */
export interface Hit {
  word: number;
  /** The spelling and reading that matched, as a row of `word_variants`. 0 for the main ones. */
  variant: number;
  sense: number;
  /** The names of its endings. */
  endings?: string[];
}

export interface RankedHit extends Hit {
  /** A lower tier always comes first. Cost orders the hits within one. */
  tier: number;
  cost: number;
}

/** The best hits, one for each word. */
export function bestFirst(hits: RankedHit[]): RankedHit[] {
  const sorted = [...hits].sort((a, b) => a.tier - b.tier || a.cost - b.cost || a.word - b.word);
  return firstOfEach(sorted, hit => hit.word).slice(0, MAX_HITS);
}

export function firstOfEach<Value>(values: Value[], keyOf: (value: Value) => unknown): Value[] {
  const seen = new Set();
  return values.filter(value => !seen.has(keyOf(value)) && seen.add(keyOf(value)));
}

interface HitRow extends WordRow {
  variant_text: string | null;
  variant_reading: string;
  variant_furigana: string;
}

/** One result for each hit, in one statement. A particle that comes fifty times is read once. */
export async function resultsOf(db: Database, hits: Hit[]): Promise<WordResult[]> {
  if (hits.length === 0) return [];
  const keys = hits.map(({ word, variant, sense }) => `[${word},${variant},${sense}]`);
  const asked = [...new Set(keys)];
  const rows = await db.select<HitRow>(
    `SELECT words.id, words.text, words.reading, words.furigana, common,
            senses -> (asked.value ->> 2) -> 0 AS glosses, variant.text AS variant_text,
            variant.reading AS variant_reading, variant.furigana AS variant_furigana
     FROM json_each(?) AS asked
     JOIN words ON words.number = asked.value ->> 0
     LEFT JOIN word_variants AS variant ON variant.number = asked.value ->> 1
     ORDER BY asked.key`,
    [`[${asked.join()}]`],
  );
  const words = Object.fromEntries(rows.map((row, index) => [asked[index], asMatched(row)]));
  return hits.map(({ endings }, index) => ({
    word: words[keys[index]],
    conjugation: endings?.join(', ') || null,
  }));
}

function asMatched(row: HitRow): WordResult['word'] {
  const { variant_text: text, variant_reading: reading, variant_furigana: furigana } = row;
  const word = toWord(row);
  return text ? { ...word, text, reading, furigana: unpackFurigana(text, furigana) } : word;
}

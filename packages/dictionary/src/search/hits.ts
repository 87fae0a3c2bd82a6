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
  variant: [text: string, reading: string, furigana: string] | [null, null, null];
}

// One JSON value, since a pasted page has hundreds of words and each cell of a row is slow to hand over.
const WORDS_AS_MATCHED = `
  SELECT json_group_object(asked.value, json_object(
    'id', words.id, 'text', words.text, 'reading', words.reading, 'furigana', words.furigana,
    'common', common, 'glosses', senses ->> format('$[%d][0]', asked.value ->> 2),
    'variant', json_array(variant.text, variant.reading, variant.furigana)
  )) AS answers
  FROM json_each(?) AS asked
  CROSS JOIN words ON words.number = asked.value ->> 0
  LEFT JOIN word_variants AS variant ON variant.number = asked.value ->> 1`;

/** One result for each hit, in one statement. A particle that comes fifty times is read once. */
export async function resultsOf(db: Database, hits: Hit[]): Promise<WordResult[]> {
  if (hits.length === 0) return [];
  const keys = hits.map(({ word, variant, sense }) => `[${word},${variant},${sense}]`);
  const asked = [...new Set(keys)];
  const [{ answers }] = await db.select<{ answers: string }>(WORDS_AS_MATCHED, [`[${asked}]`]);
  const rows: Record<string, HitRow> = JSON.parse(answers);
  const words: Record<string, WordResult['word']> = {};
  return hits.map(({ endings }, index) => ({
    word: (words[keys[index]] ??= asMatched(rows[keys[index]])),
    conjugation: endings?.join(', ') || null,
  }));
}

function asMatched(row: HitRow): WordResult['word'] {
  const [text, reading, furigana] = row.variant;
  if (text === null) return toWord(row);
  return { ...toWord(row), text, reading, furigana: unpackFurigana(text, furigana) };
}

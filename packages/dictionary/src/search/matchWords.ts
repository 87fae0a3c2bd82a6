import type { Database } from '../database';
import type { Word } from '../entries';
import { wordsByNumber } from '../words';
import { formKey, katakanaUse } from './forms';

/** A word as another study tool names it. */
export interface WantedWord {
  spelling: string;
  /** Chooses among the entries with that spelling. One that fits none of them is ignored. */
  reading?: string;
  /** JMdict's `ent_seq`. It too only chooses among the entries with that spelling. */
  jmdictId?: number;
}

/** Word lists add these to a noun to show how it is used: 勉強する, 静かな. */
const USAGE_ENDING = /(?<=..)(をする|する|な)$/;

const BEST_ENTRIES = `
  WITH wanted(position, key, is_shortened, katakana, reading, sequence) AS MATERIALIZED (
    SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    FROM json_each(?)
  )
  SELECT position, word FROM (
    SELECT position, form.word, row_number() OVER (
      PARTITION BY position
      ORDER BY
        is_shortened,
        EXISTS (SELECT 1 FROM word_sequences WHERE sequence = wanted.sequence AND word = form.word) DESC,
        EXISTS (SELECT 1 FROM word_forms WHERE key = wanted.reading AND word = form.word AND root = 0) DESC,
        form.katakana != wanted.katakana,
        form.cost,
        form.word
    ) AS place
    FROM wanted CROSS JOIN word_forms AS form ON form.key = wanted.key AND form.root = 0
  )
  WHERE place = 1`;

/** The best entry for each wanted word, or null, in two statements however many there are. */
export async function matchWords(
  db: Database,
  wanted: readonly WantedWord[],
): Promise<(Word | null)[]> {
  const questions = wanted.flatMap(({ spelling, reading = '', jmdictId = null }, position) => {
    const keys = [spelling, reading].map(text => formKey(text).replace(/[~〜\s]/g, ''));
    const tries = USAGE_ENDING.test(keys[0])
      ? [keys, keys.map(key => key.replace(USAGE_ENDING, ''))]
      : [keys];
    const katakana = katakanaUse(spelling.normalize('NFKC'));
    return tries.map(([key, sound], turn) => [position, key, turn, katakana, sound, jmdictId]);
  });
  const rows = await db.select<{ position: number; word: number }>(BEST_ENTRIES, [
    JSON.stringify(questions),
  ]);
  const words = await wordsByNumber(
    db,
    rows.map(row => row.word),
  );
  const found = new Map(rows.map(row => [row.position, words.get(row.word)]));
  return wanted.map((_, position) => found.get(position) ?? null);
}

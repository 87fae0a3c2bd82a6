import type { Database } from '../../database';
import { endOfPrefix } from '../forms';

/** A word that a stretch of text can be, or be the stem of. */
export type Candidate = [
  word: number,
  variant: number,
  sense: number,
  root: number,
  role: number,
  katakana: number,
  cost: number,
];

/** Longer entries are titles and proverbs, which a learner wants taken apart. */
const MAX_WORD_LENGTH = 14;

/**
 * From each place in the text, takes one more character for as long as some key starts that way.
 * The answer is a single JSON value, since handing over thousands of rows costs more than finding them.
 */
const WALK = `
  WITH RECURSIVE walk(rest, prefix) AS (
    SELECT value, substr(value, 1, 1) FROM json_each(?)
    UNION ALL
    SELECT rest, substr(rest, 1, length(prefix) + 1) AS longer FROM walk
    WHERE prefix != rest
      AND EXISTS (SELECT 1 FROM word_forms WHERE key >= longer AND key < ${endOfPrefix('longer')})
  )
  SELECT json_group_array(json_array(prefix, (
    SELECT json_group_array(json_array(word, variant, sense, root, role, katakana, sentence_cost))
    FROM word_forms WHERE key = prefix AND sentence_cost IS NOT NULL
  ))) AS found
  FROM (SELECT DISTINCT prefix FROM walk)`;

/** Has every stretch of the text that a key starts with, the empty stem of する included. */
export async function findCandidates(db: Database, key: string): Promise<Map<string, Candidate[]>> {
  const rests = new Set(['']);
  for (const run of key.match(/[\p{L}\p{N}・]+/gu) ?? []) {
    const characters = [...run];
    characters.forEach((_, at) => rests.add(characters.slice(at, at + MAX_WORD_LENGTH).join('')));
  }
  const [{ found }] = await db.select<{ found: string }>(WALK, [JSON.stringify([...rests])]);
  return new Map(JSON.parse(found));
}

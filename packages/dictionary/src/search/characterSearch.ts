import type { Database } from '../database';

/** The kanji that have each of these readings (in hiragana) or meanings, the most common first. */
export async function findKanjiByKeys(db: Database, keys: string[]): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await db.select<{ literals: string }>(
    `SELECT literals FROM json_each(?) AS asked JOIN kanji_keys ON kanji_keys.key = asked.value
     ORDER BY asked.key`,
    [JSON.stringify(keys)],
  );
  return rows.flatMap(({ literals }) => [...literals]);
}

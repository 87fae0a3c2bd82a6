import type { Database } from './database';

const TIE_BREAKER_WORDS = 3;

/**
 * An id is built from what a dictionary update leaves alone: `w_行く_いく`. Words that are spelt and
 * read alike add the start of a gloss: `w_ソース_ソース_sauce`.
 */
export function wordId(spelling: string, reading: string, gloss?: string): string {
  const id = `w_${spelling}_${reading}`;
  if (gloss === undefined) return id;
  const glossWords = gloss.toLowerCase().match(/[a-z0-9]+/g) ?? [];
  return `${id}_${glossWords.slice(0, TIE_BREAKER_WORDS).join('-')}`;
}

function withoutTieBreaker(id: string): string {
  return id.split('_', 3).join('_');
}

/** The number of the word that each id stands for in this edition. */
export async function resolveWordIds(
  db: Database,
  ids: readonly string[],
): Promise<Map<string, number>> {
  if (ids.length === 0) return new Map();
  const rows = await db.select<{ id: string; word: number }>(
    'SELECT id, word FROM word_ids WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...new Set([...ids, ...ids.map(withoutTieBreaker)])])],
  );
  const stored = new Map(rows.map(row => [row.id, row.word]));

  const numbers = new Map<string, number>();
  for (const id of ids) {
    // An update may reword the gloss, or remove the other word that made a tie-breaker necessary.
    const number = stored.get(id) ?? stored.get(withoutTieBreaker(id));
    if (number) numbers.set(id, number);
  }
  return numbers;
}

import { characterId } from '@fudemichi/study';
import type { Database } from '../database';

/** Two to six characters that are easily confused. There are hundreds, so it holds no strokes. */
export interface SimilarGroup {
  kind: 'kana' | 'kanji';
  itemIds: string[];
}

/** Kana first, then common kanji first. No character is in two groups. */
export async function similarGroups(db: Database): Promise<SimilarGroup[]> {
  const rows = await db.select<{ kind: SimilarGroup['kind']; literals: string }>(
    'SELECT kind, literals FROM similar_groups ORDER BY number',
  );
  return rows.map(({ kind, literals }) => ({ kind, itemIds: [...literals].map(characterId) }));
}

import { findItems, type Database, type Item } from '@fudemichi/dictionary';

/** How many ids stand ready for a list of a few dozen, since the dictionary may lack some. */
export const SHORTLIST = 200;

/**
 * The first `count` of these items that the dictionary has. Those that it lacks stay stored, but
 * hidden. Each keeps the id that it was asked by, which is the one that the learner's rows have.
 */
export async function firstItems(
  db: Database,
  ids: readonly string[],
  count: number,
): Promise<Item[]> {
  const found: Item[] = [];
  for (let start = 0; start < ids.length && found.length < count; start += count) {
    const batch = ids.slice(start, start + count);
    const items = await findItems(db, batch);
    for (const id of batch) {
      const item = items.get(id);
      if (item) found.push({ ...item, id });
    }
  }
  return found.slice(0, count);
}

import { itemKindOf, literalOf, type ItemKind } from '@fudemichi/study';
import { findCharacters } from './characters';
import type { Database } from './database';
import type { Item } from './entries';
import { selectPhrases, toPhrase } from './phrases';
import { resolveWordIds } from './wordIds';
import { wordsByNumber } from './words';

function byKind(ids: readonly string[]): Record<ItemKind, string[]> {
  const sorted: Record<ItemKind, string[]> = { char: [], word: [], phrase: [] };
  for (const id of ids) sorted[itemKindOf(id)].push(id);
  return sorted;
}

/**
 * The item for each id that this dictionary knows, in the order asked. A word's own id differs from
 * the asked one when that came from another edition or names another of its spellings.
 */
export async function findItems(db: Database, ids: readonly string[]): Promise<Map<string, Item>> {
  const asked = byKind(ids);
  const wordNumbers = await resolveWordIds(db, asked.word);
  const [characters, words, phrases] = await Promise.all([
    findCharacters(db, asked.char.map(literalOf).join('')),
    wordsByNumber(db, [...wordNumbers.values()]),
    selectPhrases(db, 'id', asked.phrase),
  ]);
  const others = new Map([...characters, ...phrases.map(toPhrase)].map(item => [item.id, item]));

  const items = new Map<string, Item>();
  for (const id of ids) {
    const wordNumber = wordNumbers.get(id);
    const item = wordNumber ? words.get(wordNumber) : others.get(id);
    if (item) items.set(id, item);
  }
  return items;
}

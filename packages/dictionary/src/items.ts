import { characterId, itemKindOf, literalOf, type ItemKind } from '@fudemichi/study';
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

/** Which of the ids `findItems` would find, without reading the items. */
export async function knownIds(db: Database, ids: readonly string[]): Promise<Set<string>> {
  const asked = byKind(ids);
  const wordNumbers = await resolveWordIds(db, asked.word);
  const [known] = await db.select<{ literals: string; phraseIds: string }>(
    `SELECT
       (SELECT json_group_array(literal) FROM characters
        WHERE literal IN (SELECT value FROM json_each(?))) AS literals,
       (SELECT json_group_array(id) FROM phrases
        WHERE id IN (SELECT value FROM json_each(?))) AS phraseIds`,
    [JSON.stringify(asked.char.map(literalOf)), JSON.stringify(asked.phrase)],
  );
  const literals: string[] = JSON.parse(known.literals);
  const phraseIds: string[] = JSON.parse(known.phraseIds);
  return new Set([...literals.map(characterId), ...wordNumbers.keys(), ...phraseIds]);
}

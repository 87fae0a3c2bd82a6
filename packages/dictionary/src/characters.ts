import { characterId } from '@fudemichi/study';
import type { Database } from './database';
import type { Character } from './entries';

type StoredCharacter = Omit<Character, 'kind' | 'id' | 'similarIds'>;

/** The kana and kanji of a text, each once, in the order met. */
export async function findCharacters(db: Database, text: string): Promise<Character[]> {
  if (!text) return [];
  const rows = await db.select<{ stored: string; look_alikes: string }>(
    `SELECT look_alikes, json_object(
       'literal', literal, 'type', characters.type, 'romaji', romaji, 'meanings', json(meanings),
       'strokes', json(strokes), 'numberPositions', json(number_positions),
       'onReadings', json(on_readings), 'kunReadings', json(kun_readings)
     ) AS stored
     FROM json_each(?) AS asked JOIN characters ON literal = asked.value
     ORDER BY asked.key`,
    [JSON.stringify([...new Set(text)])],
  );
  return rows.map(row => {
    const stored: StoredCharacter = JSON.parse(row.stored);
    const similarIds = [...row.look_alikes].map(characterId);
    return { kind: 'char', id: characterId(stored.literal), ...stored, similarIds };
  });
}

import { characterId } from '@fudemichi/study';
import type { Database } from './database';
import type { Character } from './entries';

interface CharacterRow {
  literal: string;
  type: Character['type'];
  strokes: string;
  number_positions: string;
  meanings: string;
  on_readings: string;
  kun_readings: string;
  romaji: string | null;
  look_alikes: string;
}

/** The kana and kanji of a text, each once, in the order met. */
export async function findCharacters(db: Database, text: string): Promise<Character[]> {
  if (!text) return [];
  const rows = await db.select<CharacterRow>(
    `SELECT literal, characters.type, strokes, number_positions, meanings,
            on_readings, kun_readings, romaji, look_alikes
     FROM json_each(?) AS asked JOIN characters ON literal = asked.value
     ORDER BY asked.key`,
    [JSON.stringify([...new Set(text)])],
  );
  return rows.map(toCharacter);
}

function toCharacter(row: CharacterRow): Character {
  return {
    kind: 'char',
    id: characterId(row.literal),
    literal: row.literal,
    type: row.type,
    strokes: JSON.parse(row.strokes),
    numberPositions: JSON.parse(row.number_positions),
    meanings: JSON.parse(row.meanings),
    onReadings: JSON.parse(row.on_readings),
    kunReadings: JSON.parse(row.kun_readings),
    romaji: row.romaji,
    similarIds: [...row.look_alikes].map(characterId),
  };
}

import type { Database } from './database';
import type { Phrase } from './entries';
import { unpackFurigana } from './spans';

export interface PhraseRow {
  number: number;
  id: string;
  text: string;
  furigana: string;
  translation: string;
  written_by_ai: number;
  word_spans: string;
}

export async function selectPhrases(
  db: Database,
  column: 'number' | 'id',
  values: readonly (number | string)[],
): Promise<PhraseRow[]> {
  if (values.length === 0) return [];
  return db.select(`SELECT * FROM phrases WHERE ${column} IN (SELECT value FROM json_each(?))`, [
    JSON.stringify(values),
  ]);
}

export async function phrasesByNumber(
  db: Database,
  numbers: readonly number[],
): Promise<Map<number, Phrase>> {
  const rows = await selectPhrases(db, 'number', numbers);
  return new Map(rows.map(row => [row.number, toPhrase(row)]));
}

export function toPhrase(row: PhraseRow): Phrase {
  const furigana = unpackFurigana(row.text, row.furigana);
  return {
    kind: 'phrase',
    id: row.id,
    text: row.text,
    reading: furigana.map(part => part.reading ?? part.text).join(''),
    furigana,
    translation: row.translation,
    writtenByAi: row.written_by_ai === 1,
  };
}

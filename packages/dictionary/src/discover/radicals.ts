import { findCharacters } from '../characters';
import type { Database } from '../database';
import type { Character } from '../entries';

export interface Radical {
  /** `r_1` to `r_214`. */
  id: string;
  literal: string;
  strokeCount: number;
  meaning: string;
  /** SVG paths that fill a box of 109 × 109. */
  strokes: string[];
}

type RadicalRow = Record<'id' | 'literal' | 'meaning' | 'strokes', string>;

const SELECT_RADICALS = 'SELECT id, literal, meaning, strokes FROM radicals';

/** All 214, fewest strokes first. */
export async function listRadicals(db: Database): Promise<Radical[]> {
  const rows = await db.select<RadicalRow>(
    `${SELECT_RADICALS} ORDER BY json_array_length(strokes), number`,
  );
  return rows.map(toRadical);
}

export async function findRadical(db: Database, number: number): Promise<Radical> {
  const [row] = await db.select<RadicalRow>(`${SELECT_RADICALS} WHERE number = ?`, [number]);
  return toRadical(row);
}

/** The kanji filed under a radical that have strokes, common first. */
export async function kanjiWithRadical(db: Database, radicalId: string): Promise<Character[]> {
  const [radical] = await db.select<{ kanji: string }>('SELECT kanji FROM radicals WHERE id = ?', [
    radicalId,
  ]);
  return findCharacters(db, radical?.kanji ?? '');
}

function toRadical(row: RadicalRow): Radical {
  const strokes: string[] = JSON.parse(row.strokes);
  return { ...row, strokes, strokeCount: strokes.length };
}

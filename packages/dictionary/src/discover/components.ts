import { findCharacters } from '../characters';
import type { Database } from '../database';
import type { Character } from '../entries';

export interface Component {
  /** Fonts lack many of these, so draw the strokes. */
  literal: string;
  strokeCount: number;
  meaning: string | null;
  /** SVG paths that fill a box of 109 × 109. */
  strokes: string[];
}

export interface ComponentMatches {
  /** Common first, and no more than `MOST_MATCHES`. */
  kanji: Character[];
  /** How many there are in all. */
  total: number;
  /** The other components that would still leave a kanji if chosen too. */
  narrowing: Set<string>;
}

interface ComponentRow {
  literal: string;
  meaning: string | null;
  strokes: string;
}

/** 口 alone is in about 1,500 kanji, and each comes with its strokes. */
const MOST_MATCHES = 200;

/** The components that are worth browsing by, fewest strokes first. */
export async function listComponents(db: Database): Promise<Component[]> {
  const rows = await db.select<ComponentRow>(
    `SELECT literal, meaning, strokes FROM components WHERE browsable
     ORDER BY json_array_length(strokes), length(kanji) DESC`,
  );
  return rows.map(toComponent);
}

/** The main parts of a kanji, in writing order: 彳 and 寺 for 待. */
export async function componentsOf(db: Database, literal: string): Promise<Component[]> {
  const rows = await db.select<ComponentRow>(
    `SELECT components.literal, part.value ->> 'meaning' AS meaning, strokes
     FROM kanji_parts, json_each(main_parts) AS part
     JOIN components ON components.literal = part.value ->> 'literal'
     WHERE kanji_parts.literal = ? ORDER BY part.key`,
    [literal],
  );
  return rows.map(toComponent);
}

/** The kanji that have all of these components, at any depth: 待 has 寺, and so 土 and 寸. */
export async function kanjiWithComponents(
  db: Database,
  literals: readonly string[],
): Promise<ComponentMatches> {
  const chosen = await db.select<{ kanji: string | null }>(
    'SELECT kanji FROM json_each(?) AS asked LEFT JOIN components ON literal = asked.value',
    [JSON.stringify(literals)],
  );
  const [first = [], ...others] = chosen.map(component => new Set(component.kanji));
  const matches = [...first].filter(kanji => others.every(other => other.has(kanji)));

  const [{ parts }] = await db.select<{ parts: string | null }>(
    `SELECT group_concat(all_parts, '') AS parts FROM kanji_parts
     WHERE literal IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(matches)],
  );
  return {
    kanji: await findCharacters(db, matches.slice(0, MOST_MATCHES).join('')),
    total: matches.length,
    narrowing: new Set([...new Set(parts)].filter(part => !literals.includes(part))),
  };
}

function toComponent(row: ComponentRow): Component {
  const strokes: string[] = JSON.parse(row.strokes);
  return { ...row, strokes, strokeCount: strokes.length };
}

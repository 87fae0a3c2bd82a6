import { wordId, type Database } from '@fudemichi/dictionary';
import {
  characterId,
  HOUR_MS,
  timestamp,
  type Exposure,
  type LearnerRows,
  type Level,
  type Session,
} from '@fudemichi/study';
import { madeUpExposure, madeUpProgress } from './madeUpRows';

/** Ten times what a keen learner gathers. */
export const LARGE = { items: 20_000, exposures: 10_000, sessions: 5_000 };

const CHARACTERS = 3_000;
const TURNS_A_SESSION = 10;

const SOURCES: Partial<Exposure>[] = [
  { tool: 'wanikani', source: 'srs_kanji', source_status: 'wrong_recent' },
  { tool: 'anki', source: 'flashcards', source_status: 'learning' },
  {},
];

/** From 0 to 1, evenly and in no order, and the same each time. */
const scattered = (index: number): number => ((index + 1) * Math.SQRT2) % 1;

export async function commonItemIds(db: Database): Promise<string[]> {
  const characters = await db.select<{ literal: string }>(
    'SELECT literal FROM characters ORDER BY number LIMIT ?',
    [CHARACTERS],
  );
  const words = await db.select<{ id: string | null; text: string; reading: string }>(
    'SELECT id, text, reading FROM words ORDER BY number LIMIT ?',
    [LARGE.items - CHARACTERS],
  );
  return [
    ...characters.map(({ literal }) => characterId(literal)),
    ...words.map(({ id, text, reading }) => id ?? wordId(text, reading)),
  ];
}

function finishedSession(itemIds: string[], at: number): Session {
  return {
    id: crypto.randomUUID(),
    started_at: timestamp(at),
    finished_at: timestamp(at),
    source: 'fading',
    item_ids: itemIds,
    results: itemIds.map(item_id => ({ item_id, correct: true, level: 1 })),
    device: 'phone',
  };
}

export function largeLearner(itemIds: string[], now: number): LearnerRows {
  const withinAMonth = (index: number): number => Math.round(scattered(index) * 720) * HOUR_MS;
  return {
    progress: itemIds.map((id, index) =>
      madeUpProgress(id, (index % 4) as Level, scattered(index), now),
    ),
    exposures: itemIds.slice(0, LARGE.exposures).map((id, index) =>
      madeUpExposure(id, now - withinAMonth(3 * index), {
        ...SOURCES[index % SOURCES.length],
        due_at: timestamp(now + withinAMonth(7 * index)),
      }),
    ),
    sessions: Array.from({ length: LARGE.sessions }, (_, index) =>
      finishedSession(itemIds.slice(index, index + TURNS_A_SESSION), now - index * HOUR_MS),
    ),
  };
}

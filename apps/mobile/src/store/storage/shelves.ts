import { KEY_OF, type Exposure, type ItemProgress, type Session } from '@fudemichi/study';
import type { Cabinet, Check } from './cabinet';
import { Shelf } from './shelf';

export interface Shelves {
  progress: Shelf<ItemProgress>;
  exposures: Shelf<Exposure>;
  sessions: Shelf<Session>;
}

/**
 * A row met its full schema before it was stored, and running the schemas again at each launch
 * would cost a large learner a second. So reading looks only for damage to the fields in use.
 */
function having<Row>(
  types: Partial<Record<keyof Row, 'string' | 'number' | 'object'>>,
): Check<Row> {
  const names = Object.keys(types) as (keyof Row)[];
  return value => {
    const row = value as Row;
    if (names.every(name => row[name] !== null && typeof row[name] === types[name])) return row;
    throw new TypeError('A stored row is damaged');
  };
}

const checkProgress = having<ItemProgress>({
  item_id: 'string',
  level: 'number',
  run: 'number',
  stability_days: 'number',
  correct: 'number',
  wrong: 'number',
  updated_at: 'string',
});
const checkExposure = having<Exposure>({
  item_id: 'string',
  seen_at: 'string',
  updated_at: 'string',
});
const checkSession = having<Session>({ id: 'string', started_at: 'string', results: 'object' });

export function shelvesIn(cabinet: Cabinet): Shelves {
  return {
    progress: new Shelf(cabinet, 'progress/', KEY_OF.progress, checkProgress),
    exposures: new Shelf(cabinet, 'exposure/', KEY_OF.exposures, checkExposure),
    sessions: new Shelf(cabinet, 'session/', KEY_OF.sessions, checkSession),
  };
}

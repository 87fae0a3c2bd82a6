/** The usual test rows, dated long ago: the server runs on the real clock and caps later times. */
import { exposureRow, progressRow, sessionRow } from '../../../packages/study/test/rows';

export const MONDAY = '2025-01-06T08:00:00.000Z';
export const TUESDAY = '2025-01-07T08:00:00.000Z';
export const WEDNESDAY = '2025-01-08T08:00:00.000Z';

const ONE_RESULT = [{ item_id: 'k_一', correct: true, level: 0 }];

export const aProgressRow = (fields = {}) =>
  progressRow('k_行', { last_reviewed: MONDAY, updated_at: MONDAY, ...fields });

export const anExposure = (fields = {}) =>
  exposureRow('k_行', { seen_at: MONDAY, updated_at: MONDAY, ...fields });

export const aSession = (fields = {}) =>
  sessionRow({ started_at: MONDAY, results: ONE_RESULT, ...fields });

/** Rows for that many different kanji, from 一 on. */
export const manyProgressRows = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    aProgressRow({ item_id: `k_${String.fromCodePoint(0x4e00 + index)}` }),
  );

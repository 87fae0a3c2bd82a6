import type { Exposure, ItemProgress, Session } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';

export const MONDAY = '2025-01-06T08:00:00.000Z';
export const TUESDAY = '2025-01-07T08:00:00.000Z';
export const WEDNESDAY = '2025-01-08T08:00:00.000Z';

export function aProgressRow(fields: Partial<ItemProgress> = {}): ItemProgress {
  return {
    item_id: 'k_行',
    item_kind: 'char',
    level: 0,
    run: 1,
    stability_days: 1.8,
    last_reviewed: MONDAY,
    correct: 1,
    wrong: 0,
    updated_at: MONDAY,
    ...fields,
  };
}

/** Rows for that many different kanji, from 一 on. */
export function manyProgressRows(count: number): ItemProgress[] {
  return Array.from({ length: count }, (_, index) =>
    aProgressRow({ item_id: `k_${String.fromCodePoint(0x4e00 + index)}` }),
  );
}

export function anExposure(fields: Partial<Exposure> = {}): Exposure {
  return {
    id: randomUUID(),
    item_id: 'k_行',
    source: 'manual',
    tool: null,
    seen_at: MONDAY,
    source_status: 'new',
    wrong_at: null,
    due_at: null,
    word_id: null,
    removed: false,
    updated_at: MONDAY,
    ...fields,
  };
}

export function aSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    started_at: MONDAY,
    finished_at: null,
    source: 'path',
    item_ids: ['k_行', 'k_来'],
    results: [{ item_id: 'k_行', correct: true, level: 0 }],
    device: 'phone',
    ...fields,
  };
}

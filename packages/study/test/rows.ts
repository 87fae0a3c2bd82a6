import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  itemKindOf,
  timestamp,
  type Exposure,
  type ItemProgress,
  type Session,
} from '../src';

export const NOON = Date.parse('2027-03-10T12:00:00Z');

export const daysAgo = (days: number) => timestamp(NOON - days * DAY_MS);

export const progressRow = (item_id: string, fields = {}): ItemProgress => ({
  item_id,
  item_kind: itemKindOf(item_id),
  level: 0,
  run: 0,
  stability_days: 1,
  last_reviewed: daysAgo(0),
  correct: 1,
  wrong: 0,
  updated_at: daysAgo(0),
  ...fields,
});

export const exposureRow = (item_id: string, fields = {}): Exposure => ({
  id: randomUUID(),
  item_id,
  source: 'manual',
  tool: null,
  seen_at: daysAgo(0),
  source_status: 'new',
  wrong_at: null,
  due_at: null,
  word_id: null,
  removed: false,
  updated_at: daysAgo(0),
  ...fields,
});

export const sessionRow = (fields = {}): Session => ({
  id: randomUUID(),
  started_at: daysAgo(0),
  finished_at: null,
  source: 'path',
  item_ids: ['k_一', 'k_二'],
  results: [],
  device: 'phone',
  ...fields,
});

export const fadingRow = (item_id: string, days = 2) =>
  progressRow(item_id, { last_reviewed: daysAgo(days), updated_at: daysAgo(days) });

export const progressAmong = (rows: ItemProgress[]) => (id: string) =>
  rows.find(row => row.item_id === id);

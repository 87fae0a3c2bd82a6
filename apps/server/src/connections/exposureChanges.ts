/** Which of a tool's stored exposures change, given what the tool now reports. */
import { type Exposure, SEEN_AT_UNKNOWN, stampAfter, timestamp, type Tool } from '@fudemichi/study';
import { randomUUID } from 'node:crypto';
import type { Sighting } from './importing/sightings';
import { TOOLS } from './tools';

/**
 * The `seen_at` of a row that we removed, as against one that the learner did. It is earlier than
 * any time a tool can report, so the row is back as soon as the tool names the item again.
 */
const WITHDRAWN = timestamp(-1);

/** A damaged card can be due in the year 300,000, which no device could read. */
const LAST_TIME = Date.UTC(9999, 0);

function moment(time: number | undefined, limit: number): string | null {
  return time !== undefined && time > 0 ? timestamp(Math.min(time, limit)) : null;
}

function revised(
  tool: Tool,
  stored: Exposure | undefined,
  sighting: Sighting,
  now: number,
): Exposure | null {
  const seenAt = moment(sighting.seenAt, now) ?? SEEN_AT_UNKNOWN;
  const seenAgain = !stored || seenAt > stored.seen_at;
  const facts = {
    seen_at: seenAgain ? seenAt : stored.seen_at,
    removed: !seenAgain && stored.removed,
    source_status: sighting.status,
    wrong_at: moment(sighting.wrongAt, now),
    due_at: moment(sighting.dueAt, LAST_TIME),
    word_id: sighting.wordId,
  };
  const fields = Object.keys(facts) as (keyof typeof facts)[];
  if (stored && fields.every(field => stored[field] === facts[field])) return null;
  return {
    id: stored?.id ?? randomUUID(),
    item_id: sighting.itemId,
    source: TOOLS[tool].source,
    tool,
    ...facts,
    updated_at: stampAfter(stored, now),
  };
}

function byItem(stored: Exposure[]): Map<string, Exposure> {
  return new Map(stored.map(row => [row.item_id, row]));
}

/** The rows that the sightings add or change. */
export function* sightedChanges(
  tool: Tool,
  stored: Exposure[],
  sightings: Sighting[],
  now: number,
): Generator<Exposure> {
  const storedOf = byItem(stored);
  for (const sighting of sightings) {
    const row = revised(tool, storedOf.get(sighting.itemId), sighting, now);
    if (row) yield row;
  }
}

/**
 * Yesterday's miss in one deck is not undone by another deck that last showed the item in May, nor
 * by a card made today and never studied.
 */
export function withoutOutdated(stored: Exposure[], sightings: Sighting[]): Sighting[] {
  const storedOf = byItem(stored);
  return sightings.filter(({ itemId, status, seenAt = 0 }) => {
    const row = storedOf.get(itemId);
    if (!row) return true;
    const [isStudied, wasStudied] = [status !== 'new', row.source_status !== 'new'];
    return isStudied === wasStudied || row.removed ? seenAt >= Date.parse(row.seen_at) : isStudied;
  });
}

/** Removes the rows that are not among the sightings, such as those that a level reset locked. */
export function* withdrawals(
  stored: Exposure[],
  sightings: Sighting[],
  now: number,
): Generator<Exposure> {
  const sighted = new Set(sightings.map(({ itemId }) => itemId));
  for (const row of stored) {
    if (row.removed || sighted.has(row.item_id)) continue;
    yield {
      ...row,
      removed: true,
      seen_at: WITHDRAWN,
      source_status: 'new',
      wrong_at: null,
      due_at: null,
      updated_at: stampAfter(row, now),
    };
  }
}

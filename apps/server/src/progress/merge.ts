/** What to keep when a device sends a row. Each rule gives back `stored` or `sent` itself if it can. */
import { capExposure, capProgress } from '@fudemichi/protocol';
import {
  betterPractised,
  type Exposure,
  fullerSession,
  type ItemProgress,
  laterOf,
  type Session,
  stampAfter,
} from '@fudemichi/study';

export type MergeRule<Row> = (stored: Row | undefined, sent: Row, now: number) => Row;

export const mergeProgress: MergeRule<ItemProgress> = (stored, sent, now) => {
  const capped = capProgress(sent, stampAfter(stored, now));
  return stored ? laterOf(stored, capped) : capped;
};

const answersIn = (row: ItemProgress): number => row.correct + row.wrong;

export const mergeFirstProgress: MergeRule<ItemProgress> = (stored, sent, now) => {
  const capped = capProgress(sent, stampAfter(stored, now));
  if (!stored) return capped;
  // It wins everywhere as it is. A new stamp would only beat an answer waiting on an offline phone.
  const leadsBothWays = laterOf(stored, capped) === stored && answersIn(stored) > answersIn(capped);
  return leadsBothWays ? stored : betterPractised(stored, capped, now);
};

/** A tool may change a row, say its due time, while the row's removal waits on an offline phone. */
function isRemovalOverdue(stored: Exposure, sent: Exposure): boolean {
  return sent.tool !== null && sent.removed && !stored.removed && stored.seen_at <= sent.seen_at;
}

export const mergeExposure: MergeRule<Exposure> = (stored, sent, now) => {
  const capped = capExposure(sent, stampAfter(stored, now));
  const later = stored ? laterOf(stored, capped) : capped;
  if (!isRemovalOverdue(later, sent)) return later;
  return { ...later, removed: true, updated_at: stampAfter(later, now) };
};

export const mergeSession: MergeRule<Session> = (stored, sent) =>
  stored ? fullerSession(stored, sent) : sent;

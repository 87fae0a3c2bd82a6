/** A device whose clock is ahead sends times from the future. Both sides cap them the same way. */
import type { Exposure, ItemProgress } from '@fudemichi/study';

function capTimes<Field extends string, Row extends Record<Field, string | null>>(
  row: Row,
  fields: Field[],
  latest: string,
): Row {
  const ahead = fields.filter(field => (row[field] ?? latest) > latest);
  if (ahead.length === 0) return row;
  return { ...row, ...Object.fromEntries(ahead.map(field => [field, latest])) };
}

/** Gives back the row itself when it has no time after `latest`. */
export function capProgress(row: ItemProgress, latest: string): ItemProgress {
  return capTimes(row, ['updated_at', 'last_reviewed'], latest);
}

/** The same for an exposure, whose `due_at` does belong in the future. */
export function capExposure(row: Exposure, latest: string): Exposure {
  return capTimes(row, ['updated_at', 'seen_at', 'wrong_at'], latest);
}

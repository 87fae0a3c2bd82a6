/** Which of two copies of a row to keep. Each rule gives back `ours` itself when nothing changes. */
import { exposureKey } from './exposures';
import type { ItemProgress, LearnerRows, RowKind, RowOf, Session } from './records';
import { stampAfter } from './time';

/** Two rows of a kind with the same key are copies of one row. */
export const KEY_OF: { [Kind in RowKind]: (row: RowOf<Kind>) => string } = {
  progress: row => row.item_id,
  exposures: exposureKey,
  sessions: row => row.id,
};

export function laterOf<Row extends { updated_at: string }>(ours: Row, theirs: Row): Row {
  return theirs.updated_at > ours.updated_at ? theirs : ours;
}

export function fullerSession(ours: Session, theirs: Session): Session {
  if (theirs.results.length !== ours.results.length) {
    return theirs.results.length > ours.results.length ? theirs : ours;
  }
  return theirs.finished_at && !ours.finished_at ? theirs : ours;
}

/**
 * For two histories that never met: a first sign-in, or a backup. The row with more answers is
 * kept, so tracing 行 once on a new tablet does not replace a year of it. It is stamped later than
 * both, so that it also wins on every other device.
 */
export function betterPractised(
  ours: ItemProgress,
  theirs: ItemProgress,
  now: number,
): ItemProgress {
  const lead = ours.correct + ours.wrong - (theirs.correct + theirs.wrong);
  const later = laterOf(ours, theirs);
  if (lead === 0) return later;
  return { ...(lead > 0 ? ours : theirs), updated_at: stampAfter(later, now) };
}

function changedBy<Row>(
  ours: Row[],
  theirs: Row[],
  keyOf: (row: Row) => string,
  keep: (ours: Row, theirs: Row) => Row,
): Row[] {
  const stored = new Map(ours.map(row => [keyOf(row), row]));
  const changed = new Map<string, Row>();
  for (const row of theirs) {
    const key = keyOf(row);
    const own = changed.get(key) ?? stored.get(key);
    const kept = own ? keep(own, row) : row;
    if (kept !== own) changed.set(key, kept);
  }
  return [...changed.values()];
}

/** The rows to store so that `ours` takes in a history that it never met. */
export function rowsToTakeIn(ours: LearnerRows, theirs: LearnerRows, now: number): LearnerRows {
  return {
    progress: changedBy(ours.progress, theirs.progress, KEY_OF.progress, (own, other) =>
      betterPractised(own, other, now),
    ),
    exposures: changedBy(ours.exposures, theirs.exposures, KEY_OF.exposures, laterOf),
    sessions: changedBy(ours.sessions, theirs.sessions, KEY_OF.sessions, fullerSession),
  };
}

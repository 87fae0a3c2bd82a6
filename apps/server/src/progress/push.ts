import type { PushReply, PushRequest } from '@fudemichi/protocol';
import { DAY_MS, KEY_OF, type RowKind, type RowOf } from '@fudemichi/study';
import type { Dependencies } from '../dependencies';
import { enforceLimit } from '../limits/rateLimit';
import {
  mergeExposure,
  mergeFirstProgress,
  mergeProgress,
  type MergeRule,
  mergeSession,
} from './merge';
import { findRows, type LockedRows, lockRows, saveRows } from './rows';

/** A million rows a day. They are counted by the thousand, so that a small sync pays nothing. */
const THOUSANDS_PER_ACCOUNT = { name: 'rows per account', max: 1000, windowMs: DAY_MS };

const thousandsIn = (cursor: string): number => Math.floor(Number(cursor) / 1000);

interface Merged<Row> {
  /** What the server has yet to store. */
  changed: Row[];
  /** What the device has yet to learn. */
  corrections: Row[];
}

async function mergeRows<Kind extends RowKind>(
  locked: LockedRows,
  kind: Kind,
  sent: RowOf<Kind>[],
  rule: MergeRule<RowOf<Kind>>,
  now: number,
): Promise<Merged<RowOf<Kind>>> {
  const keyOf = KEY_OF[kind];
  const stored = await findRows(locked, kind, sent.map(keyOf));
  const kept = new Map(stored);
  for (const row of sent) kept.set(keyOf(row), rule(kept.get(keyOf(row)), row, now));

  const asSent = new Set(sent);
  return {
    changed: [...kept.values()].filter(row => row !== stored.get(keyOf(row))),
    corrections: [...kept.values()].filter(row => !asSent.has(row)),
  };
}

/** Merges one page from a device into the account: all of it, or none. */
export function acceptPush(
  dependencies: Dependencies,
  accountId: string,
  sent: PushRequest,
): Promise<PushReply> {
  const now = dependencies.now();
  return dependencies.db.transaction().execute(async trx => {
    const locked = await lockRows(trx, accountId);
    const progressRule = sent.first_sync ? mergeFirstProgress : mergeProgress;
    const progress = await mergeRows(locked, 'progress', sent.progress, progressRule, now);
    const exposures = await mergeRows(locked, 'exposures', sent.exposures, mergeExposure, now);
    const sessions = await mergeRows(locked, 'sessions', sent.sessions, mergeSession, now);
    const cursorAfter = await saveRows(locked, {
      progress: progress.changed,
      exposures: exposures.changed,
      sessions: sessions.changed,
    });
    if (thousandsIn(cursorAfter) > thousandsIn(locked.cursor)) {
      await enforceLimit({ ...dependencies, db: trx }, THOUSANDS_PER_ACCOUNT, accountId);
    }
    return {
      corrections: {
        progress: progress.corrections,
        exposures: exposures.corrections,
        sessions: sessions.corrections,
      },
      cursor: sent.since === locked.cursor ? cursorAfter : sent.since,
    };
  });
}

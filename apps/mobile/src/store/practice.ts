import {
  allowanceOn,
  applyAnswer,
  kanjiToRecord,
  localDate,
  timestamp,
  type Allowance,
  type Level,
  type Session,
  type WrittenKanji,
} from '@fudemichi/study';
import { saveChanges, selectProgressOf } from './learner';
import { sessionCounted } from './sessionsByDate';
import type { AppState, AppThunk } from './store';
import { toastHidden } from './toast';

/** A session that is asked for: its turns in order. */
export interface SessionPlan {
  source: Session['source'];
  itemIds: string[];
}

export interface OpenSession {
  row: Session;
  /** The items, and the kanji inside them, that have an answer in this session. */
  recordedIds: string[];
}

export function selectAllowance(state: AppState, now: number, timeZone: string): Allowance {
  return allowanceOn(state.sessionsByDate, localDate(now, timeZone), state.entitlement.unlimited);
}

/** Called as the first item is shown, which is when a session counts towards the day. */
export function beginSession({ source, itemIds }: SessionPlan): AppThunk<OpenSession> {
  return (dispatch, _getState, { services: { clock, deviceKind, newUuid } }) => {
    const now = clock.now();
    const row: Session = {
      id: newUuid(),
      started_at: timestamp(now),
      finished_at: null,
      source,
      item_ids: itemIds,
      results: [],
      device: deviceKind,
    };
    // A toast would lie over the canvas.
    dispatch(toastHidden());
    dispatch(sessionCounted({ id: row.id, date: localDate(now, clock.timeZone()) }));
    dispatch(saveChanges({ sessions: [row] }));
    return { row, recordedIds: [] };
  };
}

/** Stores an answer at once, so that a session left halfway keeps what was written. */
export function recordResult(
  session: OpenSession,
  result: Session['results'][number],
): AppThunk<OpenSession> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const { item_id: itemId, correct } = result;
    const before = selectProgressOf(getState())(itemId);
    const progress = applyAnswer(before, { itemId, correct, at: now }, now);

    const results = [...session.row.results, result];
    const finished = results.length === session.row.item_ids.length;
    const row = { ...session.row, results, finished_at: finished ? timestamp(now) : null };

    dispatch(saveChanges({ progress: [progress], sessions: [row] }));
    return { row, recordedIds: [...session.recordedIds, itemId] };
  };
}

/** Gives the kanji of a word or phrase the answers that they earned inside it. */
export function recordKanji(
  session: OpenSession,
  written: WrittenKanji[],
  level: Level,
): AppThunk<OpenSession> {
  return (dispatch, getState, { services }) => {
    const now = services.clock.now();
    const progressOf = selectProgressOf(getState());
    const progress = kanjiToRecord(written, level, session.recordedIds, progressOf).map(kanji =>
      applyAnswer(progressOf(kanji.itemId), { ...kanji, at: now }, now),
    );
    dispatch(saveChanges({ progress }));
    return {
      ...session,
      recordedIds: [...session.recordedIds, ...progress.map(row => row.item_id)],
    };
  };
}

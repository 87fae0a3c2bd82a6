import { watchSessionSchema, type WatchSession } from '@fudemichi/protocol';
import { applyAnswer, LEVEL, timestamp, type Session } from '@fudemichi/study';
import { saveChanges, selectProgressOf } from '../learner';
import { sessionCounted } from '../sessionsByDate';
import type { AppThunk } from '../store';
import { watchSessionReceived } from './receipts';

/** What cannot be read gets no receipt, so the watch keeps it and sends it again. */
function readSession(json: string): WatchSession | null {
  try {
    return watchSessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The watch's clock may be ahead of the phone's, so no moment is put later than `now`. */
function sessionRow({ id, startedAt, itemIds, answers }: WatchSession, now: number): Session {
  const finalAnswer = answers.at(itemIds.length - 1);
  return {
    id,
    started_at: timestamp(Math.min(startedAt, now)),
    finished_at: finalAnswer ? timestamp(Math.min(finalAnswer.at, now)) : null,
    source: 'fading',
    item_ids: itemIds,
    results: answers.map(({ itemId, correct }) => ({
      item_id: itemId,
      correct,
      level: LEVEL.recall,
    })),
    device: 'watch',
  };
}

/** Reports repeat and overtake each other, so only answers that the stored row lacks are applied. */
function applySession(session: WatchSession): AppThunk {
  return (dispatch, getState, { services, shelves }) => {
    const { id, date, epoch, answers } = session;
    // Deleting all data drops earlier practice, but it does not give the day's sessions back.
    dispatch(sessionCounted({ id, date }));
    if (epoch < getState().watch.epoch) return;

    const now = services.clock.now();
    const stored = shelves.sessions.get(id);
    const applied = stored?.results.length ?? 0;
    for (const answer of answers.slice(applied)) {
      const before = selectProgressOf(getState())(answer.itemId);
      dispatch(saveChanges({ progress: [applyAnswer(before, answer, now)] }));
    }
    if (!stored || answers.length > applied) {
      dispatch(saveChanges({ sessions: [sessionRow(session, now)] }));
    }
    dispatch(watchSessionReceived({ id, answers: Math.max(applied, answers.length) }));
  };
}

/** Applies what the watch has sent, oldest first. */
export function receiveFromWatch(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, cabinet }) => {
    const arrivals = await services.watch.arrivals();
    const sessions = arrivals.flatMap(({ json }) => readSession(json) ?? []);
    for (const session of sessions.sort((a, b) => a.startedAt - b.startedAt)) {
      dispatch(applySession(session));
    }
    // On a full disk the native side's copy is the only one that outlives this launch.
    if (cabinet.flush()) await services.watch.discard(arrivals.map(({ key }) => key));
  };
}

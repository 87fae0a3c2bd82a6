import { capExposure, capProgress, PAGE_ROWS } from '@fudemichi/protocol';
import { ROW_KINDS, timestamp, type LearnerRows } from '@fudemichi/study';
import { pushPage } from '../../api/progress';
import { inRowsOf } from '../../lib/lists';
import { letScreensRun } from '../../lib/turnTaking';
import { cursorMoved, type Account } from '../account/account';
import { storeRows } from '../learner';
import type { Shelf } from '../storage/shelf';
import type { Shelves } from '../storage/shelves';
import type { AppThunk } from '../store';
import { requireSameSignIn } from './sameSignIn';

interface Mark {
  kind: keyof LearnerRows;
  key: string;
}

function rowsMarked(shelves: Shelves, marks: Mark[]): LearnerRows {
  const keysOf = (kind: Mark['kind']): string[] =>
    marks.filter(mark => mark.kind === kind).map(mark => mark.key);
  return {
    progress: shelves.progress.getEach(keysOf('progress')),
    exposures: shelves.exposures.getEach(keysOf('exposures')),
    sessions: shelves.sessions.getEach(keysOf('sessions')),
  };
}

/**
 * The server caps a time from the future too, but anew at each try. After a lost reply, the second
 * try would then beat an answer given on another device in between. So the first cap is stored.
 */
function capTimes(rows: LearnerRows, serverTime: string): AppThunk<LearnerRows> {
  return dispatch => {
    const progress = rows.progress.map(row => capProgress(row, serverTime));
    const exposures = rows.exposures.map(row => capExposure(row, serverTime));
    dispatch(
      storeRows({
        progress: progress.filter((row, index) => row !== rows.progress[index]),
        exposures: exposures.filter((row, index) => row !== rows.exposures[index]),
      }),
    );
    return { ...rows, progress, exposures };
  };
}

/** A row that changed while it was on its way is not settled. It keeps the change, and its mark. */
function settled<Row>(
  shelf: Shelf<Row>,
  sent: Row[],
  corrections: Row[],
): { keys: Set<string>; corrections: Row[] } {
  const keys = new Set(sent.filter(row => shelf.holds(row)).map(shelf.keyOf));
  return { keys, corrections: corrections.filter(row => keys.has(shelf.keyOf(row))) };
}

function takeReply(sent: LearnerRows, corrections: LearnerRows): AppThunk {
  return (dispatch, _getState, { cabinet, shelves }) => {
    const progress = settled(shelves.progress, sent.progress, corrections.progress);
    const exposures = settled(shelves.exposures, sent.exposures, corrections.exposures);
    const sessions = settled(shelves.sessions, sent.sessions, corrections.sessions);
    dispatch(
      storeRows({
        progress: progress.corrections,
        exposures: exposures.corrections,
        sessions: sessions.corrections,
      }),
    );
    // On a full disk the marks stay, so that the server is asked again.
    if (!cabinet.flush()) throw new Error('The corrections could not be stored');
    progress.keys.forEach(key => shelves.progress.markSent(key));
    exposures.keys.forEach(key => shelves.exposures.markSent(key));
    sessions.keys.forEach(key => shelves.sessions.markSent(key));
  };
}

/** Sends the rows that are unsent at this moment, a page at a time. */
export function pushChanges(account: Account, serverLeadMs: number): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services, shelves }) => {
    const marks = ROW_KINDS.flatMap(kind => shelves[kind].unsentKeys().map(key => ({ kind, key })));
    for (const page of inRowsOf(PAGE_ROWS, marks)) {
      await letScreensRun();
      requireSameSignIn(getState(), account);
      const serverTime = timestamp(services.clock.now() + serverLeadMs);
      const sent = dispatch(capTimes(rowsMarked(shelves, page), serverTime));
      const { cursor, grewApart } = getState().account;

      const reply = await pushPage(api, { ...sent, since: cursor, first_sync: grewApart });
      requireSameSignIn(getState(), account);
      dispatch(takeReply(sent, reply.corrections));
      dispatch(cursorMoved(reply.cursor));
    }
  };
}

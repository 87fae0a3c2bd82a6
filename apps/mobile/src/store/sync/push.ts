import { capExposure, capProgress, PAGE_ROWS } from '@fudemichi/protocol';
import { timestamp, type LearnerRows } from '@fudemichi/study';
import { pushPage } from '../../api/progress';
import { inRowsOf } from '../../lib/lists';
import { cursorMoved, type Account } from '../account/account';
import { storeRows } from '../learner';
import type { Shelf } from '../storage/shelf';
import type { AppThunk } from '../store';
import { requireSameSignIn } from './sameSignIn';

type RowKind = keyof LearnerRows;
type RowOf<Kind extends RowKind> = LearnerRows[Kind][number];
type ShelvesByKind = { [Kind in RowKind]: Shelf<RowOf<Kind>> };

const ROW_KINDS: RowKind[] = ['progress', 'exposures', 'sessions'];

const CAP: { [Kind in RowKind]: (row: RowOf<Kind>, latest: string) => RowOf<Kind> } = {
  progress: capProgress,
  exposures: capExposure,
  sessions: row => row,
};

/**
 * The server caps a time from the future too, but anew at each try. After a lost reply, the second
 * try would then beat an answer given on another device in between. So the first cap is stored.
 */
function capTimes<Kind extends RowKind>(
  kind: Kind,
  rows: RowOf<Kind>[],
  serverLeadMs: number,
): AppThunk<RowOf<Kind>[]> {
  return (dispatch, _getState, { services }) => {
    const serverTime = timestamp(services.clock.now() + serverLeadMs);
    const capped = rows.map(row => CAP[kind](row, serverTime));
    dispatch(storeRows({ [kind]: capped.filter((row, index) => row !== rows[index]) }));
    return capped;
  };
}

function pushRows<Kind extends RowKind>(
  account: Account,
  kind: Kind,
  keys: string[],
  serverLeadMs: number,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, cabinet, shelves }) => {
    const shelf = (shelves as ShelvesByKind)[kind];
    const sent = dispatch(capTimes(kind, shelf.getEach(keys), serverLeadMs));
    const { cursor, grewApart } = getState().account;
    const reply = await pushPage(api, { [kind]: sent, since: cursor, first_sync: grewApart });
    requireSameSignIn(getState(), account);

    // A row that changed while it was on its way keeps the change, and its mark.
    const settled = new Set(sent.filter(row => shelf.holds(row)).map(shelf.keyOf));
    const corrections: RowOf<Kind>[] = reply.corrections[kind];
    dispatch(storeRows({ [kind]: corrections.filter(row => settled.has(shelf.keyOf(row))) }));
    dispatch(cursorMoved(reply.cursor));
    if (!cabinet.flush()) throw new Error('The corrections could not be stored');
    settled.forEach(key => shelf.markSent(key));
  };
}

/** Sends the rows that are unsent at this moment, a page at a time. */
export function pushChanges(account: Account, serverLeadMs: number): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { shelves }) => {
    for (const kind of ROW_KINDS) {
      for (const keys of inRowsOf(PAGE_ROWS, shelves[kind].unsentKeys())) {
        await dispatch(pushRows(account, kind, keys, serverLeadMs));
      }
    }
  };
}

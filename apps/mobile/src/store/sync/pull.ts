import type { PullReply } from '@fudemichi/protocol';
import { pullPage } from '../../api/progress';
import { letScreensRun } from '../../lib/turnTaking';
import { cursorMoved, type Account } from '../account/account';
import { storeRows } from '../learner';
import type { Shelf } from '../storage/shelf';
import type { AppThunk } from '../store';
import { requireSameSignIn } from './sameSignIn';

/** A change made here stays until it is pushed. The server then says which copy is kept. */
function notChangedHere<Row>(shelf: Shelf<Row>, pulled: Row[]): Row[] {
  return pulled.filter(row => !shelf.isUnsent(shelf.keyOf(row)));
}

/** Stores what changed since the last pull. Gives how far the server's clock leads this one. */
export function pullChanges(account: Account): AppThunk<Promise<number>> {
  return async (dispatch, getState, { api, services, shelves }) => {
    let page: PullReply;
    do {
      page = await pullPage(api, getState().account.cursor);
      // Reading a page and storing it each take a frame or two.
      await letScreensRun();
      requireSameSignIn(getState(), account);
      dispatch(
        storeRows({
          progress: notChangedHere(shelves.progress, page.progress),
          exposures: notChangedHere(shelves.exposures, page.exposures),
          sessions: notChangedHere(shelves.sessions, page.sessions),
        }),
      );
      // After its rows, so that a kill in between repeats the page and does not skip it.
      dispatch(cursorMoved(page.cursor));
    } while (page.more);
    return Date.parse(page.server_time) - services.clock.now();
  };
}

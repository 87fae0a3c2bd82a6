import { PAGE_ROWS } from '@fudemichi/protocol';
import { mailCode, revokeToken } from '../../api/accounts';
import { TOKEN_KEY } from '../../api/client';
import { inRowsOf } from '../../lib/lists';
import { letScreensRun } from '../../lib/turnTaking';
import { clearLearner } from '../learner';
import type { Shelf } from '../storage/shelf';
import type { AppThunk } from '../store';
import { ownerForgotten, signedIn, signedOut, type Account } from './account';
import { finishDeletion } from './deletion';

/** What a right code gives. The device is not signed in until it is used. */
export interface Admission {
  account: Account;
  token: string;
}

/** What becomes of the rows on a device that joins an account. */
export type DeviceRows = 'merge' | 'remove';

/** A waiting deletion goes first, or it would delete the account that is about to be opened. */
export function askForCode(email: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(finishDeletion());
    await mailCode(api, email);
  };
}

/** The account whose rows are on this device, if it is not the one that is signing in. */
export function otherOwner(account: Account): AppThunk<Account | null> {
  return (_dispatch, getState, { shelves }) => {
    const { owner } = getState().account;
    if (!owner || owner.id === account.id) return null;
    return Object.values(shelves).some(shelf => shelf.keys().length > 0) ? owner : null;
  };
}

/** A new account lacks even the rows that the earlier one was sent. */
async function markAllUnsent<Row>(shelf: Shelf<Row>): Promise<void> {
  const unsent = new Set(shelf.unsentKeys());
  const sent = shelf.keys().filter(key => !unsent.has(key));
  for (const keys of inRowsOf(PAGE_ROWS, sent)) {
    shelf.getEach(keys).forEach(row => shelf.markUnsent(row));
    await letScreensRun();
  }
}

export function signIn({ account, token }: Admission, rows: DeviceRows): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, shelves }) => {
    await services.secureStore.set(TOKEN_KEY, token);
    if (rows === 'remove') {
      dispatch(ownerForgotten());
      dispatch(clearLearner());
    }
    if (getState().account.owner?.id !== account.id) {
      await markAllUnsent(shelves.progress);
      await markAllUnsent(shelves.exposures);
      await markAllUnsent(shelves.sessions);
    }
    dispatch(signedIn(account));
  };
}

/** The rows stay, and so do their marks: signing in again goes on from here. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services: { secureStore } }) => {
    dispatch(signedOut());
    const token = await secureStore.get(TOKEN_KEY);
    await secureStore.remove(TOKEN_KEY);
    if (token) await revokeToken(api, token);
  };
}

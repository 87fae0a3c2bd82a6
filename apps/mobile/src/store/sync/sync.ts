import { timestamp } from '@fudemichi/study';
import { reasonFor } from '../../api/client';
import { caughtUp, selectAccount, type Account } from '../account/account';
import { finishDeletion } from '../account/deletion';
import type { AppThunk } from '../store';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { syncEnded, syncStarted } from './status';

/** Goes round again for an answer given meanwhile, which belongs to a first sync as well. */
function catchUp(account: Account): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    let changesBefore: number;
    do {
      changesBefore = getState().sync.changeCount;
      const serverLeadMs = await dispatch(pullChanges(account));
      await dispatch(pushChanges(account, serverLeadMs));
    } while (getState().sync.changeCount !== changesBefore);
    dispatch(caughtUp(timestamp(services.clock.now())));
  };
}

function syncOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const account = selectAccount(getState());
    dispatch(syncStarted());
    try {
      await dispatch(account ? catchUp(account) : finishDeletion());
      dispatch(syncEnded(null));
    } catch (error) {
      dispatch(syncEnded(reasonFor(error)));
    }
  };
}

/**
 * Brings the server up to date with this device, and the device with it. With no account it does
 * nothing. It never rejects: a failure is in `state.sync`, and all that was unsent stays so.
 */
export function syncNow(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncLine }) => {
    const { standing } = getState().account;
    if (standing === 'signedIn' || standing === 'deleting') {
      await syncLine(() => dispatch(syncOnce()));
    }
  };
}

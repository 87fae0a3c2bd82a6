import { deleteAccount } from '../../api/accounts';
import { TOKEN_KEY } from '../../api/client';
import { clearLearner } from '../learner';
import type { AppState, AppThunk } from '../store';
import { toastShown } from '../toast';
import { deletionAsked, ownerForgotten, selectAccount, signedOut } from './account';

export const selectIsDeleting = (state: AppState): boolean => state.account.standing === 'deleting';

/** Empties the device at once. The account's token is kept only for `finishDeletion`. */
export function deleteAllData(): AppThunk {
  return (dispatch, getState) => {
    const account = selectAccount(getState());
    dispatch(account ? deletionAsked() : ownerForgotten());
    dispatch(clearLearner());
    if (!account) dispatch(toastShown({ message: 'Your data was deleted from this device.' }));
  };
}

/** Has the server delete the account, if that is still owed. Rejects when it could not. */
export function finishDeletion(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    if (!selectIsDeleting(getState())) return;
    await deleteAccount(api);
    // A quicker try may have finished meanwhile, and the token may be a new account's by now.
    if (!selectIsDeleting(getState())) return;
    dispatch(signedOut());
    dispatch(toastShown({ message: 'Your account and all its data were deleted.' }));
    await services.secureStore.remove(TOKEN_KEY);
  };
}

import { selectAccount, type Account } from '../account/account';
import type { AppState } from '../store';

/** Called after each wait, so that a late reply never refills a device that was emptied. */
export function requireSameSignIn(state: AppState, account: Account): void {
  if (selectAccount(state) !== account) throw new Error('The sign-in ended during a sync');
}

import { selectAccount, type Account } from '../store/account/account';
import { signOut } from '../store/account/signIn';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

/** Null when the learner is not signed in. */
export function useAccount(): Account | null {
  return useAppSelector(selectAccount);
}

/** A build with no server offers no account, and nothing that needs one. */
export function useHasServer(): boolean {
  return useServices().apiUrl !== null;
}

/** The address that this device last signed in with, also after signing out. */
export function useLastEmail(): string | undefined {
  return useAppSelector(state => state.account.owner?.email);
}

export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(signOut());
}

import { useEffect } from 'react';
import { syncNow } from '../store/sync/sync';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useOnline } from './useOnline';
import { useServices } from './useServices';

/** Syncs on open, on signing in, on coming online, after a change made here, and after a pause. */
export function useAutomaticSync({ paused }: { paused: boolean }): void {
  const dispatch = useAppDispatch();
  const { lifecycle } = useServices();
  const online = useOnline();
  const standing = useAppSelector(state => state.account.standing);
  const changeCount = useAppSelector(state => state.sync.changeCount);

  useEffect(() => {
    if (paused || !online) return undefined;
    void dispatch(syncNow());
    return lifecycle.onForeground(() => dispatch(syncNow()));
  }, [dispatch, lifecycle, paused, online, standing, changeCount]);
}

interface Sync {
  running: boolean;
  failure: string | null;
  lastSync: string | null;
  syncNow(): Promise<void>;
}

export function useSync(): Sync {
  const dispatch = useAppDispatch();
  return {
    running: useAppSelector(state => state.sync.running),
    failure: useAppSelector(state => state.sync.failure),
    lastSync: useAppSelector(state => state.account.lastSync),
    syncNow: () => dispatch(syncNow()),
  };
}

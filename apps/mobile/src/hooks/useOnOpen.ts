import { useEffect } from 'react';
import { useServices } from './useServices';

/** Runs now, each time the app returns to the foreground, and when `task` itself changes. */
export function useOnOpen(task: () => void): void {
  const { lifecycle } = useServices();
  useEffect(() => {
    task();
    return lifecycle.onForeground(task);
  }, [lifecycle, task]);
}

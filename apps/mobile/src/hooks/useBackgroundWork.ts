import { useConnectivity } from './useOnline';

/** What goes on for as long as the app is open, whichever screen is in view. */
export function useBackgroundWork(): void {
  useConnectivity();
}

import { useConnectivity } from './useOnline';
import { useReminderUpkeep } from './useReminder';
import { useUnlockUpkeep } from './useUnlock';
import { useWatchLink } from './useWatchLink';

/** What goes on for as long as the app is open, whichever screen is in view. */
export function useBackgroundWork(): void {
  useConnectivity();
  useReminderUpkeep();
  useUnlockUpkeep();
  useWatchLink();
}

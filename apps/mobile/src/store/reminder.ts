import type { AppThunk } from './store';
import { toastShown } from './toast';

const MESSAGE = { title: 'Fudemichi', body: 'A quiet moment to write, if you feel like it.' };

/** Has the system's schedule match the setting as it now stands. */
export function renewReminder(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { reminder } }) => {
    const time = getState().settings.reminder_time;
    try {
      if (time === null) await reminder.cancel();
      else if (await reminder.isAllowed()) await reminder.schedule(time, MESSAGE);
    } catch {
      dispatch(
        toastShown({ message: 'The reminder could not be changed. Try again in Settings.' }),
      );
    }
  };
}

import {
  BackupError,
  localDate,
  MAX_BACKUP_BYTES,
  readBackup,
  rowsToTakeIn,
  writeBackup,
  type LearnerRows,
} from '@fudemichi/study';
import { backupImported } from './account/account';
import { saveChanges, selectAllProgress, selectExposures } from './learner';
import { settingsChanged } from './settings';
import type { Shelves } from './storage/shelves';
import type { AppState, AppThunk } from './store';

function allRows(state: AppState, shelves: Shelves): LearnerRows {
  return {
    progress: selectAllProgress(state),
    exposures: selectExposures(state),
    sessions: shelves.sessions.all(),
  };
}

/** False when the learner cancels the file dialog. */
export function exportBackup(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, { services: { clock, files }, shelves }) => {
    const now = clock.now();
    const backup = { settings: getState().settings, ...allRows(getState(), shelves) };
    const name = `fudemichi-${localDate(now, clock.timeZone())}.json`;
    return files.save(name, writeBackup(backup, now));
  };
}

/** False when the learner cancels. Nothing changes unless the whole file can be read. */
export function importBackup(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services: { clock, files }, shelves }) => {
    const file = await files.pick();
    if (!file) return false;
    if ((file.size ?? 0) > MAX_BACKUP_BYTES) {
      throw new BackupError(
        `This file is over ${MAX_BACKUP_BYTES / 1e6} MB, too large for a backup.`,
      );
    }
    const { settings, ...rows } = readBackup(await file.readText());
    dispatch(backupImported());
    dispatch(saveChanges(rowsToTakeIn(allRows(getState(), shelves), rows, clock.now())));
    dispatch(settingsChanged(settings));
    return true;
  };
}

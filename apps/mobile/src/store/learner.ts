/** Progress and exposures, which screens read. Past sessions stay on their shelf. */
import {
  KEY_OF,
  type Exposure,
  type ItemProgress,
  type LearnerRows,
  type ProgressOf,
} from '@fudemichi/study';
import { createAction, createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { SET_ASIDE } from './storage/cabinet';
import type { AppState, AppThunk } from './store';
import { emptyTable, rowAt, rowsOf, withRows, type Table } from './table';

interface LearnerState {
  progress: Table<ItemProgress>;
  exposures: Table<Exposure>;
}

const NEW_LEARNER: LearnerState = { progress: emptyTable(), exposures: emptyTable() };

export const rowsStored = createAction<Partial<LearnerRows>>('learner/rowsStored');
export const changesSaved = createAction('learner/changesSaved');
export const learnerCleared = createAction('learner/cleared');

/** Written without Immer, which would walk all of a learner's rows to freeze them. */
export function learnerReducer(state = NEW_LEARNER, action: UnknownAction): LearnerState {
  if (learnerCleared.match(action)) return NEW_LEARNER;
  if (!rowsStored.match(action)) return state;
  const { progress = [], exposures = [] } = action.payload;
  return {
    progress: withRows(state.progress, progress, KEY_OF.progress),
    exposures: withRows(state.exposures, exposures, KEY_OF.exposures),
  };
}

const selectProgressTable = (state: AppState): Table<ItemProgress> => state.learner.progress;

export const selectProgressOf = createSelector(
  selectProgressTable,
  (table): ProgressOf =>
    itemId =>
      rowAt(table, itemId),
);

export const selectAllProgress = createSelector(selectProgressTable, table => rowsOf(table));

export const selectExposures = createSelector(
  (state: AppState) => state.learner.exposures,
  table => rowsOf(table),
);

/** Keeps rows that the server has already. */
export function storeRows(rows: Partial<LearnerRows>): AppThunk {
  return (dispatch, _getState, { shelves }) => {
    rows.progress?.forEach(row => shelves.progress.put(row));
    rows.exposures?.forEach(row => shelves.exposures.put(row));
    rows.sessions?.forEach(row => shelves.sessions.put(row));
    dispatch(rowsStored(rows));
  };
}

/** Keeps changes made on this device. They are marked first, so a kill leaves none unsent. */
export function saveChanges(rows: Partial<LearnerRows>): AppThunk {
  return (dispatch, _getState, { shelves }) => {
    rows.progress?.forEach(row => shelves.progress.markUnsent(row));
    rows.exposures?.forEach(row => shelves.exposures.markUnsent(row));
    rows.sessions?.forEach(row => shelves.sessions.markUnsent(row));
    dispatch(storeRows(rows));
    dispatch(changesSaved());
  };
}

/** Empties this device. Today's count, the purchase and the settings stay. */
export function clearLearner(): AppThunk {
  return (dispatch, _getState, { cabinet, shelves }) => {
    shelves.progress.clear();
    shelves.exposures.clear();
    shelves.sessions.clear();
    cabinet.removeAll(SET_ASIDE);
    dispatch(learnerCleared());
  };
}

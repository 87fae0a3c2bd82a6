import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { changesSaved } from '../learner';

interface SyncStatus {
  running: boolean;
  /** Why the last sync stopped short, in a learner's words. */
  failure: string | null;
  /** Rises with each change made on this device. */
  changeCount: number;
}

const initialState: SyncStatus = { running: false, failure: null, changeCount: 0 };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted: status => ({ ...status, running: true, failure: null }),
    syncEnded: (status, { payload: failure }: PayloadAction<string | null>) => ({
      ...status,
      running: false,
      failure,
    }),
  },
  extraReducers: builder =>
    builder.addCase(changesSaved, status => {
      status.changeCount += 1;
    }),
});

export const { syncStarted, syncEnded } = syncSlice.actions;

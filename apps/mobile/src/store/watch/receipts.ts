import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { learnerCleared } from '../learner';

/** A watch that missed an older receipt sends that session again, and so gets a new one. */
const RECEIPTS_KEPT = 100;

export const watchSchema = z.object({ epoch: z.int(), received: z.record(z.string(), z.int()) });

const initialState: z.infer<typeof watchSchema> = { epoch: 0, received: {} };

export const watchSlice = createSlice({
  name: 'watch',
  initialState,
  reducers: {
    watchSessionReceived(watch, { payload }: PayloadAction<{ id: string; answers: number }>) {
      if (watch.received[payload.id] === payload.answers) return;
      const received = { ...watch.received, [payload.id]: payload.answers };
      watch.received = Object.fromEntries(Object.entries(received).slice(-RECEIPTS_KEPT));
    },
  },
  extraReducers: builder =>
    builder.addCase(learnerCleared, ({ epoch }) => ({ epoch: epoch + 1, received: {} })),
});

export const { watchSessionReceived } = watchSlice.actions;

import { countSession, type SessionsByDate } from '@fudemichi/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

export const sessionsByDateSchema = z.record(z.iso.date(), z.array(z.string()));

const initialState: SessionsByDate = {};

export const sessionsByDateSlice = createSlice({
  name: 'sessionsByDate',
  initialState,
  reducers: {
    sessionCounted: (counted, { payload }: PayloadAction<{ date: string; id: string }>) =>
      countSession(counted, payload.date, payload.id),
  },
});

export const { sessionCounted } = sessionsByDateSlice.actions;

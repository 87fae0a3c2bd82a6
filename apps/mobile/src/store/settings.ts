import type { Settings } from '@fudemichi/study';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Settings = {
  furigana: true,
  reminder_time: null,
  theme: 'system',
  left_handed: false,
  path_id: null,
  session_size: 10,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface News {
  message: string;
  undo?: () => void;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as News | null,
  reducers: {
    toastShown: (_previous, { payload }: PayloadAction<News>) => payload,
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;

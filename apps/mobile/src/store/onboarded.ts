import { createSlice } from '@reduxjs/toolkit';

export const onboardedSlice = createSlice({
  name: 'onboarded',
  initialState: false,
  reducers: { onboardingFinished: () => true },
});

export const { onboardingFinished } = onboardedSlice.actions;

import { createSlice } from '@reduxjs/toolkit';

const initialState = { isRestored: false, token: null, isOnboarded: false, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: { token, isOnboarded = false } }) => ({
      ...initialState,
      isRestored: true,
      token,
      isOnboarded,
    }),
    sessionEnded: (_state, { payload: { hasExpired = false } = {} }) => ({
      ...initialState,
      isRestored: true,
      hasExpired,
    }),
    onboardingCompleted(state) {
      state.isOnboarded = true;
    },
  },
  selectors: {
    selectSession: (state) => state,
    selectToken: (state) => state.token,
  },
});

export const { onboardingCompleted, sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectSession, selectToken } = sessionSlice.selectors;

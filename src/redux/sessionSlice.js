import { createSelector, createSlice } from '@reduxjs/toolkit';
import { jwtDecode } from 'jwt-decode';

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
    selectAccountId: createSelector([(state) => state.token], (token) =>
      token ? jwtDecode(token).uid : undefined,
    ),
  },
});

export const { onboardingCompleted, sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectAccountId, selectSession, selectToken } = sessionSlice.selectors;

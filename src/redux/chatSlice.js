import { createSlice } from '@reduxjs/toolkit';

export const chatSlice = createSlice({
  name: 'chat',
  initialState: { draftsByConversationId: {} },
  reducers: {
    draftChanged(state, { payload: { conversationId, text } }) {
      state.draftsByConversationId[conversationId] = text;
    },
  },
  selectors: {
    selectDraft: (state, conversationId) => state.draftsByConversationId[conversationId] ?? '',
  },
});

export const { draftChanged } = chatSlice.actions;
export const { selectDraft } = chatSlice.selectors;

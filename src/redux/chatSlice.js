import { createSlice } from '@reduxjs/toolkit';

import { contactDeleted, unsentMessagesRestored } from './actions';

export const chatSlice = createSlice({
  name: 'chat',
  initialState: { draftsByConversationId: {} },
  reducers: {
    draftChanged(state, { payload: { conversationId, text } }) {
      if (text) {
        state.draftsByConversationId[conversationId] = text;
      } else {
        delete state.draftsByConversationId[conversationId];
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(unsentMessagesRestored, (state, { payload: { drafts } }) => {
        state.draftsByConversationId = { ...drafts, ...state.draftsByConversationId };
      })
      .addCase(contactDeleted, (state, { payload: { conversationIds } }) => {
        for (const conversationId of conversationIds) {
          delete state.draftsByConversationId[conversationId];
        }
      }),
  selectors: {
    selectDrafts: (state) => state.draftsByConversationId,
    selectDraft: (state, conversationId) => state.draftsByConversationId[conversationId] ?? '',
  },
});

export const { draftChanged } = chatSlice.actions;
export const { selectDraft, selectDrafts } = chatSlice.selectors;

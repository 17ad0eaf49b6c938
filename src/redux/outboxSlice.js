import { createSelector, createSlice } from '@reduxjs/toolkit';

import { contactDeleted, unsentMessagesRestored } from './actions';

/**
 * An owner's message that the server has not confirmed yet.
 *
 * @typedef {object} OutboxEntry
 * @property {string} clientId The idempotency key.
 * @property {string} conversationId
 * @property {string} createdAt
 * @property {string} [text]
 * @property {{ name: string, type: string, size: number }} [file] Kept in attachmentStorage.
 * @property {'queued' | 'sending' | 'interrupted' | 'refused'} status An interrupted entry failed
 *   temporarily and blocks the later entries of its conversation. A refused entry does not.
 * @property {string} [errorMessage]
 */

function updateEntry(state, clientId, changes) {
  const entry = state.entries.find((candidate) => candidate.clientId === clientId);
  // The message's socket event can remove the entry before its request settles.
  if (entry) {
    Object.assign(entry, changes);
  }
  delete state.progressByClientId[clientId];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], progressByClientId: {}, isRestored: false },
  reducers: {
    entryAdded(state, { payload: entry }) {
      state.entries.push({ ...entry, status: 'queued' });
    },
    entryRequeued(state, { payload: clientId }) {
      updateEntry(state, clientId, { status: 'queued' });
    },
    entryRemoved(state, { payload: clientId }) {
      state.entries = state.entries.filter((entry) => entry.clientId !== clientId);
      delete state.progressByClientId[clientId];
    },
    sendStarted(state, { payload: clientId }) {
      updateEntry(state, clientId, { status: 'sending' });
    },
    sendFailed(state, { payload: { clientId, status, errorMessage } }) {
      updateEntry(state, clientId, { status, errorMessage });
    },
    uploadProgressed(state, { payload: { clientId, progress } }) {
      state.progressByClientId[clientId] = progress;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(unsentMessagesRestored, (state, { payload: { outboxEntries } }) => {
        // A request that was in flight ended with the process.
        const restoredEntries = outboxEntries.map((entry) =>
          entry.status === 'refused' ? entry : { ...entry, status: 'queued' },
        );
        state.entries = [...restoredEntries, ...state.entries];
        state.isRestored = true;
      })
      .addCase(contactDeleted, (state, { payload: { conversationIds } }) => {
        state.entries = state.entries.filter(
          ({ conversationId }) => !conversationIds.includes(conversationId),
        );
      }),
  selectors: {
    selectIsOutboxRestored: (state) => state.isRestored,
    selectOutboxEntries: (state) => state.entries,
    selectConversationOutbox: createSelector(
      [(state) => state.entries, (_state, conversationId) => conversationId],
      (entries, conversationId) =>
        entries.filter((entry) => entry.conversationId === conversationId),
    ),
    selectUploadProgress: (state, clientId) => state.progressByClientId[clientId] ?? 0,
  },
});

export const {
  entryAdded,
  entryRemoved,
  entryRequeued,
  sendFailed,
  sendStarted,
  uploadProgressed,
} = outboxSlice.actions;
export const {
  selectConversationOutbox,
  selectIsOutboxRestored,
  selectOutboxEntries,
  selectUploadProgress,
} = outboxSlice.selectors;

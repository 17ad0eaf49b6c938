// Actions that several slices handle.
import { createAction } from '@reduxjs/toolkit';

/** Payload: `{ id, conversationIds }`. */
export const contactDeleted = createAction('contactDeleted');

/** Payload: `{ outboxEntries, drafts }`, as read from the offline database. */
export const unsentMessagesRestored = createAction('unsentMessagesRestored');

import { randomUUID } from 'expo-crypto';

import { getErrorMessage, isTemporaryError } from '../api/errors';
import { api } from '../api/generated/endpoints';
import { MultipartBody } from '../api/MultipartBody';
import {
  entryAdded,
  entryRemoved,
  entryRequeued,
  selectConversationOutbox,
  selectOutboxEntries,
  sendFailed,
  sendStarted,
  uploadProgressed,
} from '../redux/outboxSlice';
import { storeNewMessage } from './cache/messages';

const TOO_MANY_REQUESTS = 429;

function postEntry({ clientId, conversationId, text, file }) {
  return async (dispatch, _getState, { attachmentStorage }) => {
    const sendBody = (endpoint, body) =>
      dispatch(endpoint.initiate({ body }, { track: false })).unwrap();

    if (!file) {
      return sendBody(api.endpoints.sendMessage, { conversationId, clientId, text });
    }
    const body = new MultipartBody(
      { conversationId, clientId, file: await attachmentStorage.getFormDataPart(clientId, file) },
      (progress) => dispatch(uploadProgressed({ clientId, progress })),
    );
    return sendBody(api.endpoints.sendAttachment, body);
  };
}

/** Returns the oldest entry that was not refused, or undefined while one is being sent. */
function selectNextEntry(state, conversationId) {
  const entries = selectConversationOutbox(state, conversationId);
  const isSending = entries.some(({ status }) => status === 'sending');
  return isSending ? undefined : entries.find(({ status }) => status !== 'refused');
}

/** Sends a conversation's entries one at a time, in order, until one is interrupted. */
function sendEntries(conversationId) {
  return async (dispatch, getState) => {
    const entry = selectNextEntry(getState(), conversationId);
    if (!entry) {
      return;
    }
    const { clientId } = entry;
    dispatch(sendStarted(clientId));
    try {
      dispatch(storeNewMessage(await dispatch(postEntry(entry))));
      dispatch(entryRemoved(clientId));
    } catch (error) {
      const isInterrupted = isTemporaryError(error) || error.status === TOO_MANY_REQUESTS;
      const status = isInterrupted ? 'interrupted' : 'refused';
      dispatch(sendFailed({ clientId, status, errorMessage: getErrorMessage(error) }));
    }
    if (selectNextEntry(getState(), conversationId)?.status === 'queued') {
      await dispatch(sendEntries(conversationId));
    }
  };
}

function queueEntry(entry) {
  return (dispatch) => {
    dispatch(entryAdded({ ...entry, createdAt: new Date().toISOString() }));
    dispatch(sendEntries(entry.conversationId));
  };
}

export function queueText(conversationId, text) {
  return queueEntry({ clientId: randomUUID(), conversationId, text });
}

/** Rejects if `pickedFile` cannot be copied to durable storage. */
export function queueFile(conversationId, pickedFile) {
  return async (dispatch, _getState, { attachmentStorage }) => {
    const clientId = randomUUID();
    const { name, type, size } = pickedFile;
    await attachmentStorage.saveFile(clientId, pickedFile);
    dispatch(queueEntry({ clientId, conversationId, file: { name, type, size } }));
  };
}

export function retryEntry({ clientId, conversationId }) {
  return (dispatch) => {
    dispatch(entryRequeued(clientId));
    dispatch(sendEntries(conversationId));
  };
}

export function discardEntry({ clientId, conversationId }) {
  return (dispatch) => {
    dispatch(entryRemoved(clientId));
    dispatch(sendEntries(conversationId));
  };
}

/** Retries interrupted entries. `clientId` makes that safe if the first request did arrive. */
export function resumeOutbox() {
  return (dispatch, getState) => {
    for (const { conversationId } of selectOutboxEntries(getState())) {
      dispatch(sendEntries(conversationId));
    }
  };
}

import { createApi } from './api';
import { createHistory } from './history';
import { createOutbox } from './outbox';
import { createSocket } from './socket';

const POLL_INTERVAL_MS = 10_000;
// Hides the typing indicator if the event that ends it is lost.
const TYPING_TIMEOUT_MS = 45_000;
// The channel was disconnected, or no longer allows this domain.
const UNAVAILABLE_STATUSES = [403, 404];

/** The chat's state and actions. `onChange` is called after every change of the state. */
export function createChat(context, onChange) {
  const { storage } = context;
  // `connectionError` is null, 'offline' or 'unavailable'.
  const status = { isTyping: false, isLoadingOlder: false, connectionError: null };
  const api = createApi(context, handleSessionChange);
  const outbox = createOutbox({ api, storage, onSent: receiveMessage, onChange });
  const socket = createSocket(context, {
    connect: syncMessages,
    disconnect: () => setTyping(false),
    'message.new': receiveMessage,
    'messages.read': ({ sequence }) => setReadSequence(sequence),
    typing: ({ isTyping }) => setTyping(isTyping),
  });
  let history = createHistory(api);
  let readSequence = 0;
  let typingTimeoutId;

  const hasSession = () => Boolean(storage.getValue('token'));

  function publishChange(changes) {
    Object.assign(status, changes);
    history.listMessages().forEach((message) => outbox.removeEntry(message.clientId));
    onChange();
  }

  function handleSessionChange() {
    if (!hasSession()) {
      history = createHistory(api);
      readSequence = 0;
    }
    socket.syncConnection();
    publishChange();
  }

  function receiveMessage(message) {
    history.addMessage(message);
    publishChange({ connectionError: null });
  }

  function setTyping(isTyping) {
    clearTimeout(typingTimeoutId);
    if (isTyping) typingTimeoutId = setTimeout(() => setTyping(false), TYPING_TIMEOUT_MS);
    publishChange({ isTyping });
  }

  function setReadSequence(sequence) {
    readSequence = Math.max(readSequence, sequence);
    publishChange();
  }

  /** Runs a request that the visitor did not type, and records its outcome in the state. */
  async function trackConnection(requestPromise) {
    try {
      await requestPromise;
      publishChange({ connectionError: null });
    } catch (error) {
      reportConnectionError(
        UNAVAILABLE_STATUSES.includes(error.status) ? 'unavailable' : 'offline',
      );
    }
  }

  function reportConnectionError(connectionError) {
    // Without a session there is no later request that would clear the error.
    publishChange({ connectionError: hasSession() ? connectionError : null });
  }

  async function syncMessages() {
    if (hasSession()) await trackConnection(history.fetchNewMessages());
  }

  function syncIfVisible() {
    if (!document.hidden) syncMessages();
  }

  function listUnreadMessages() {
    return history
      .listMessages()
      .filter(({ author, readAt }) => author !== 'customer' && !readAt)
      .filter(({ sequence }) => sequence > readSequence);
  }

  return {
    sendText: outbox.addText,
    sendFile: outbox.addFile,
    retryMessage: outbox.retryEntry,
    setDisplayName: api.setDisplayName,
    syncMessages,

    startSync() {
      socket.syncConnection();
      syncMessages();
      document.addEventListener('visibilitychange', syncIfVisible);
      window.addEventListener('online', syncMessages);
      window.addEventListener('offline', () => reportConnectionError('offline'));
      window.addEventListener('storage', handleSessionChange);
      setInterval(() => {
        if (status.connectionError || !socket.isConnected()) syncIfVisible();
      }, POLL_INTERVAL_MS);
    },

    getState() {
      const messages = [...history.listMessages(), ...outbox.listEntries()];
      return {
        ...status,
        messages,
        isLoading: hasSession() && !history.isLoaded() && messages.length === 0,
        hasOlderMessages: history.hasOlderMessages(),
        unreadMessages: listUnreadMessages(),
      };
    },

    async loadOlderMessages() {
      if (status.isLoadingOlder || !history.hasOlderMessages()) return;
      publishChange({ isLoadingOlder: true });
      await trackConnection(history.fetchOlderMessages());
      publishChange({ isLoadingOlder: false });
    },

    discardMessage(message) {
      outbox.removeEntry(message.clientId);
      publishChange();
    },

    markMessagesRead() {
      const sequence = listUnreadMessages().at(-1)?.sequence;
      if (!sequence) return;
      setReadSequence(sequence);
      trackConnection(api.markRead(sequence));
    },
  };
}

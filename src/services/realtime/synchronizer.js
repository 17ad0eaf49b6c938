import { api } from '../../api/generated/endpoints';
import { storeConversation } from '../cache/conversations';
import { polledTags } from './handlers';

const MAX_CHANGED_CONVERSATIONS = 100;
// updatedAt is set before its transaction commits, so changes become visible slightly out of order.
const OVERLAP_MS = 60_000;

/** Refetches what the socket may have missed. */
export function createSynchronizer(dispatch, socket) {
  // The server time up to which every change of a conversation is in the cache.
  let lastEventTime = null;
  let hasMissedEvents = true;

  function advanceEventTime(conversation) {
    lastEventTime = Math.max(lastEventTime ?? 0, Date.parse(conversation.updatedAt));
  }

  function fetchChangedConversations() {
    // With no event time yet, the newest conversation supplies one.
    const queryArguments = lastEventTime
      ? {
          updatedSince: new Date(lastEventTime - OVERLAP_MS).toISOString(),
          limit: MAX_CHANGED_CONVERSATIONS,
        }
      : { limit: 1 };
    const options = { forceRefetch: true, subscribe: false };
    return dispatch(api.endpoints.listConversations.initiate(queryArguments, options));
  }

  socket.on('conversation.updated', (conversation) => {
    if (!hasMissedEvents) {
      advanceEventTime(conversation);
    }
  });
  socket.on('disconnect', () => {
    hasMissedEvents = true;
  });

  return async function refetchMissedChanges() {
    if (!hasMissedEvents) {
      return;
    }
    const socketId = socket.id;
    const { data: page, error } = await fetchChangedConversations();
    if (error || !page) {
      return;
    }
    for (const conversation of page.items) {
      dispatch(storeConversation(conversation));
      advanceEventTime(conversation);
    }
    const tags = page.nextCursor ? ['Conversations', ...polledTags] : polledTags;
    dispatch(api.util.invalidateTags(tags));
    // The gap is closed only if one connection lasted from before the request until now.
    if (socket.connected && socket.id === socketId) {
      hasMissedEvents = false;
    }
  };
}

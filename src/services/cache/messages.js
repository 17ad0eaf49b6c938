import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { updateCacheEntries } from './cacheEntries';
import { findItem, upsertItem } from './pages';

export const messagePages = injectPagedEndpoint('listMessages', {
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (oldestPage) => oldestPage.nextCursor,
    getPreviousPageParam: (newestPage) => newestPage.previousCursor,
  },
});

/** True if pages that are not loaded lie between `message` and the newest loaded page. */
function isBeyondLoadedPages([{ items, previousCursor }], message) {
  return Boolean(previousCursor) && message.sequence > items[0].sequence;
}

function storeMessage(message, { replacesCached }) {
  return updateCacheEntries(messagePages.name, ({ pages }, { conversationId }) => {
    if (conversationId !== message.conversationId || isBeyondLoadedPages(pages, message)) {
      return;
    }
    if (replacesCached || !findItem(pages, message.id)) {
      upsertItem(pages, message, ({ sequence }) => sequence);
    }
  });
}

/** Stores a message's first version. A cached copy is kept, because it can only be as new or newer. */
export function storeNewMessage(message) {
  return storeMessage(message, { replacesCached: false });
}

export function storeChangedMessage(message) {
  return storeMessage(message, { replacesCached: true });
}

/** Requests another delivery of a message that the provider did not accept. */
export function retryDelivery(message) {
  return async (dispatch) => {
    // The response is not stored: the event with the outcome can arrive before it.
    dispatch(storeChangedMessage({ ...message, status: 'pending', failureReason: null }));
    const request = api.endpoints.retryMessage.initiate(
      { messageId: message.id },
      { track: false },
    );
    try {
      await dispatch(request).unwrap();
    } catch (error) {
      dispatch(storeChangedMessage(message));
      dispatch(api.util.invalidateTags(['Messages']));
      throw error;
    }
  };
}

import { api } from '../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../api/pagination';
import { isSuperseded, updateCacheEntries } from './cacheEntries';
import { findItem, removeItem, upsertItem } from './pages';

export const conversationPages = injectPagedEndpoint('listConversations');

api.enhanceEndpoints({
  endpoints: {
    getConversation: {
      // With an id, an event refetches only its own conversation.
      providesTags: (_result, _error, { conversationId }) => [
        { type: 'Conversation', id: conversationId },
        'Blacklist',
        'Business',
        'Channels',
        'Contacts',
      ],
    },
  },
});

function matchesFilter(conversation, { channelKind, needsAttention, unread }) {
  return (
    (!channelKind || conversation.channel.kind === channelKind) &&
    (!needsAttention || conversation.needsAttention) &&
    (!unread || conversation.unread)
  );
}

/** Writes `conversation` to every cached list and detail, unless they hold a later version. */
export function storeConversation(conversation) {
  function updateList({ pages }, filter) {
    if (isSuperseded(conversation, findItem(pages, conversation.id))) {
      return;
    }
    if (matchesFilter(conversation, filter)) {
      upsertItem(pages, conversation, ({ lastMessageAt }) => Date.parse(lastMessageAt));
    } else {
      removeItem(pages, conversation.id);
    }
  }

  function updateDetail(detail) {
    if (detail.id === conversation.id && !isSuperseded(conversation, detail)) {
      Object.assign(detail, conversation);
    }
  }

  return (dispatch, getState) => {
    // A filtered list that dropped the conversation has no version of its own to compare.
    if (!isSuperseded(conversation, selectListedConversation(getState(), conversation.id))) {
      dispatch(updateCacheEntries(conversationPages.name, updateList));
    }
    dispatch(updateCacheEntries('getConversation', updateDetail));
  };
}

/** Returns the conversation from the first cached list that has it. */
export function selectListedConversation(state, conversationId) {
  const pages = api.util
    .selectCachedArgsForQuery(state, conversationPages.name)
    .flatMap((filter) => conversationPages.select(filter)(state).data?.pages ?? []);
  return findItem(pages, conversationId);
}

/** Shows `changes` at once, and restores `conversation` and throws if `request` fails. */
async function applyOptimistically(dispatch, conversation, changes, request) {
  dispatch(storeConversation({ ...conversation, ...changes }));
  try {
    return await dispatch(request).unwrap();
  } catch (error) {
    dispatch(storeConversation(conversation));
    throw error;
  }
}

/** @param {{ unread?: boolean, mode?: 'bot' | 'human', needsAttention?: false }} changes */
export function changeConversation(conversation, changes) {
  return async (dispatch) => {
    const request = api.endpoints.updateConversation.initiate(
      { conversationId: conversation.id, body: changes },
      { track: false },
    );
    const response = await applyOptimistically(dispatch, conversation, changes, request);
    dispatch(storeConversation(response));
  };
}

export function setContactBlocked(conversation, blocked) {
  return async (dispatch) => {
    const request = api.endpoints.updateContact.initiate(
      { contactId: conversation.contactId, body: { blocked } },
      { track: false },
    );
    const changes = { contact: { ...conversation.contact, blocked } };
    await applyOptimistically(dispatch, conversation, changes, request);
  };
}

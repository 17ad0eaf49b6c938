import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse, createPageResponse } from '../support/api';
import { buildMessage } from '../support/chatFactories';

const MESSAGE_PAGE_SIZE = 30;

/** The stored rows, reset before each test. Conversations are newest first, messages oldest first. */
export const inbox = { conversations: [], messages: [] };

function findConversation(conversationId) {
  return inbox.conversations.find(({ id }) => id === conversationId);
}

function updateConversation(conversation, changes) {
  return Object.assign(conversation, changes, { updatedAt: new Date().toISOString() });
}

function listConversations({ request }) {
  const query = Object.fromEntries(new URL(request.url).searchParams);
  const items = inbox.conversations.filter(
    (conversation) =>
      (!query.unread || conversation.unread) &&
      (!query.needsAttention || conversation.needsAttention) &&
      (!query.channelKind || conversation.channel.kind === query.channelKind) &&
      (!query.updatedSince || conversation.updatedAt >= query.updatedSince),
  );
  return createPageResponse(request, items);
}

/** A cursor is the index of its page's first item, and is negative for a partial newest page. */
function listMessages({ params, request }) {
  const { cursor, aroundMessageId } = Object.fromEntries(new URL(request.url).searchParams);
  const items = inbox.messages
    .filter(({ conversationId }) => conversationId === params.id)
    .reverse();
  const centerIndex = aroundMessageId ? items.findIndex(({ id }) => id === aroundMessageId) : 0;
  if (centerIndex === -1) {
    return createErrorResponse(404, 'not_found', 'Not found.');
  }
  const startIndex = Number(cursor ?? Math.max(centerIndex - MESSAGE_PAGE_SIZE / 2, 0));
  const endIndex = startIndex + MESSAGE_PAGE_SIZE;
  return HttpResponse.json({
    items: items.slice(Math.max(startIndex, 0), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
    previousCursor: startIndex > 0 ? String(startIndex - MESSAGE_PAGE_SIZE) : null,
  });
}

function storeOwnerMessage(fields) {
  let message = inbox.messages.find(({ clientId }) => clientId === fields.clientId);
  if (!message) {
    message = buildMessage({ ...fields, author: 'owner', status: 'pending' });
    inbox.messages.push(message);
    updateConversation(findConversation(fields.conversationId), { mode: 'human' });
  }
  return HttpResponse.json(message, { status: 201 });
}

export function createHandlers() {
  Object.assign(inbox, { conversations: [], messages: [] });
  return [
    http.get(buildApiUrl('/conversations'), listConversations),
    http.get(buildApiUrl('/conversations/summary'), () =>
      HttpResponse.json({
        unreadCount: inbox.conversations.filter((row) => row.unread).length,
        needsAttentionCount: inbox.conversations.filter((row) => row.needsAttention).length,
        botReplyCountToday: inbox.messages.filter((row) => row.author === 'bot').length,
      }),
    ),
    http.get(buildApiUrl('/conversations/:id'), ({ params }) => {
      const conversation = findConversation(params.id);
      return conversation
        ? HttpResponse.json(conversation)
        : createErrorResponse(404, 'not_found', 'Not found.');
    }),
    http.patch(buildApiUrl('/conversations/:id'), async ({ params, request }) =>
      HttpResponse.json(updateConversation(findConversation(params.id), await request.json())),
    ),
    http.get(buildApiUrl('/conversations/:id/messages'), listMessages),
    http.post(buildApiUrl('/messages'), async ({ request }) =>
      storeOwnerMessage(await request.json()),
    ),
    http.post(buildApiUrl('/messages/:id/retry'), ({ params }) => {
      const message = inbox.messages.find(({ id }) => id === params.id);
      return HttpResponse.json(Object.assign(message, { status: 'pending', failureReason: null }));
    }),
    http.patch(buildApiUrl('/contacts/:id'), async ({ params, request }) => {
      const conversation = inbox.conversations.find(({ contactId }) => contactId === params.id);
      const contact = { ...conversation.contact, ...(await request.json()) };
      updateConversation(conversation, { contact });
      return HttpResponse.json(contact);
    }),
  ];
}

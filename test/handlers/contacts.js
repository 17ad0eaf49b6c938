import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse, createPageResponse } from '../support/api';
import { buildChannelSummary } from '../support/chatFactories';

/** The stored rows, reset before each test. Every search of messages finds all `messageMatches`. */
export const contactStore = {};

export function buildContact(overrides) {
  return {
    id: 'contact-of-conversation-1',
    conversationId: 'conversation-1',
    channel: buildChannelSummary(),
    displayName: 'Lucía Moreno',
    handle: null,
    phone: '+12025550114',
    language: 'es',
    notes: '',
    isSavedContact: false,
    blocked: false,
    isBlacklisted: false,
    followUpsStopped: false,
    orderCount: 0,
    appointmentCount: 0,
    totalSpent: [],
    firstSeen: new Date().toISOString(),
    lastSeen: new Date().toISOString(),
    ...overrides,
  };
}

const findContact = (contactId) => contactStore.contacts.find(({ id }) => id === contactId);

function deleteRow(collectionName, rowId) {
  contactStore[collectionName] = contactStore[collectionName].filter(({ id }) => id !== rowId);
  return new HttpResponse(null, { status: 204 });
}

function createAddressBookResponse() {
  const numberCount = contactStore.phoneNumbers.length;
  const uploadedAt = numberCount > 0 ? new Date().toISOString() : null;
  return HttpResponse.json({ numberCount, uploadedAt });
}

export function createHandlers() {
  Object.assign(contactStore, {
    contacts: [],
    blacklistEntries: [],
    messageMatches: [],
    phoneNumbers: [],
  });

  return [
    http.get(buildApiUrl('/contacts'), ({ request }) => {
      const search = new URL(request.url).searchParams.get('search') ?? '';
      const items = contactStore.contacts.filter(({ displayName }) => displayName.includes(search));
      return createPageResponse(request, items);
    }),
    http.get(buildApiUrl('/contacts/:id'), ({ params }) => {
      const contact = findContact(params.id);
      return contact
        ? HttpResponse.json(contact)
        : createErrorResponse(404, 'not_found', 'Not found.');
    }),
    // Other contacts fall through to the handler in inbox.js.
    http.patch(buildApiUrl('/contacts/:id'), async ({ params, request }) => {
      const contact = findContact(params.id);
      return contact && HttpResponse.json(Object.assign(contact, await request.json()));
    }),
    http.delete(buildApiUrl('/contacts/:id'), ({ params }) => deleteRow('contacts', params.id)),
    http.get(buildApiUrl('/messages/search'), ({ request }) =>
      createPageResponse(request, contactStore.messageMatches),
    ),
    http.get(buildApiUrl('/blacklist-entries'), ({ request }) =>
      createPageResponse(request, contactStore.blacklistEntries),
    ),
    http.post(buildApiUrl('/blacklist-entries'), async ({ request }) => {
      const fields = await request.json();
      const entry = { id: fields.identifier, contactId: null, displayName: null, ...fields };
      contactStore.blacklistEntries.unshift(entry);
      return HttpResponse.json(entry, { status: 201 });
    }),
    http.delete(buildApiUrl('/blacklist-entries/:id'), ({ params }) =>
      deleteRow('blacklistEntries', params.id),
    ),
    http.get(buildApiUrl('/address-book'), createAddressBookResponse),
    http.put(buildApiUrl('/address-book'), async ({ request }) => {
      contactStore.phoneNumbers = (await request.json()).phoneNumbers;
      return createAddressBookResponse();
    }),
    http.delete(buildApiUrl('/address-book'), () => {
      contactStore.phoneNumbers = [];
      return new HttpResponse(null, { status: 204 });
    }),
  ];
}

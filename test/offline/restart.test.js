import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { inbox } from '../handlers/inbox';
import {
  advanceTime,
  buildApiUrl,
  createToken,
  fillField,
  pauseRequests,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderApp,
  server,
  setNetworkConnected,
} from '../support';
import { emitEvent, sendText } from '../support/chat';
import { buildConversation, buildMessage } from '../support/chatFactories';
import {
  createFakeAttachmentStorage,
  createFakeOfflineDatabase,
} from '../support/fakes/offlineStorage';

const CHAT_URL = 'shopbell://chats/conversation-1';
const ACCOUNT_URL = 'shopbell://account';
const CACHE_WRITE_DELAY_MS = 1000;
const PHOTO = { uri: 'file:///tart.jpg', name: 'tart.jpg', type: 'image/jpeg', size: 2048 };
const mediaPicker = { pickFromLibrary: async () => ({ status: 'picked', file: PHOTO }) };

let storage;
let isOnline;

async function setOnline(value) {
  isOnline = value;
  await setNetworkConnected(value);
}

async function restartApp(options) {
  await cleanupAsync();
  jest.clearAllTimers();
  return renderApp({ services: { ...storage, mediaPicker }, ...options });
}

async function openAndCacheChat() {
  const result = await restartApp({ url: CHAT_URL });
  await screen.findByTestId('message-list');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  return result;
}

async function queueTextOffline(text) {
  const { user } = await openAndCacheChat();
  await setOnline(false);
  await sendText(user, text);
  return user;
}

async function signOut() {
  const { user } = await restartApp({ url: ACCOUNT_URL });
  await pressButton(user, 'Sign out');
  await pressDialogButton(user, 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
}

const createSession = (tokenOptions) => ({ token: createToken(tokenOptions), isOnboarded: true });
const listOwnerTexts = () =>
  inbox.messages.filter(({ author }) => author === 'owner').map(({ text }) => text);

beforeEach(() => {
  storage = {
    attachmentStorage: createFakeAttachmentStorage(),
    offlineDatabase: createFakeOfflineDatabase(),
  };
  isOnline = true;
  server.use(http.all(buildApiUrl('/*'), () => (isOnline ? undefined : HttpResponse.error())));
  inbox.conversations.push(buildConversation());
  inbox.messages.push(buildMessage({ text: 'Are you open?' }));
});

describe('the cache', () => {
  test('is shown until the response replaces it', async () => {
    await openAndCacheChat();
    inbox.conversations = [buildConversation({ name: 'Tom Becker' })];
    const resumeRequests = pauseRequests('get', '/conversations');

    await restartApp();
    expect(await screen.findByText('Lucía Moreno')).toBeOnTheScreen();

    resumeRequests();
    expect(await screen.findByText('Tom Becker')).toBeOnTheScreen();
  });

  test('includes a message that arrived on the socket', async () => {
    const { services } = await openAndCacheChat();
    await emitEvent(services, 'message.new', buildMessage({ text: 'Hello again' }));
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await setOnline(false);

    await restartApp({ url: CHAT_URL });

    expect(await screen.findByText('Hello again')).toBeOnTheScreen();
  });

  test("drops a deleted contact's messages", async () => {
    const { services } = await openAndCacheChat();
    Object.assign(inbox, { conversations: [], messages: [] });
    const deletion = { id: 'contact-of-conversation-1', conversationIds: ['conversation-1'] };

    await emitEvent(services, 'contact.deleted', deletion);
    await advanceTime(CACHE_WRITE_DELAY_MS);

    const storedText = JSON.stringify([...storage.offlineDatabase.responses]);
    expect(storedText).not.toMatch(/Lucía|Are you open/);
  });

  test('that cannot be read does not stop the app', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const rejectRead = () => Promise.reject(new Error('disk I/O error'));
    Object.assign(storage.offlineDatabase, {
      readResponse: rejectRead,
      readUnsentMessages: rejectRead,
    });
    const { user } = await openAndCacheChat();

    await sendText(user, 'Yes');

    await waitFor(() => expect(listOwnerTexts()).toEqual(['Yes']));
    warn.mockRestore();
  });
});

test('an action that needs the server says that the phone is offline', async () => {
  const { user } = await openAndCacheChat();
  await setOnline(false);

  await pressButton(user, 'More options');
  await pressButton(user, /^Take over/);

  expect(await screen.findByText(/^You’re offline, and this needs/)).toBeOnTheScreen();
});

test('a chat that was never opened can be answered offline', async () => {
  const { user } = await restartApp();
  await screen.findByText('Lucía Moreno');
  await setOnline(false);
  await pressButton(user, /^Lucía Moreno/);
  await sendText(user, 'Yes');
  await screen.findByText('Waiting to send');

  await setOnline(true);

  await waitFor(() => expect(listOwnerTexts()).toEqual(['Yes']));
});

describe('after a restart', () => {
  test('queued messages are sent once and in order', async () => {
    await sendText(await queueTextOffline('First'), 'Second');
    await restartApp({ url: CHAT_URL });
    await screen.findByText('Second');
    const requests = recordRequests('post', '/messages');

    await setOnline(true);
    await waitFor(() => expect(listOwnerTexts()).toEqual(['First', 'Second']));
    await advanceTime(CACHE_WRITE_DELAY_MS);
    await openAndCacheChat();

    expect(requests).toHaveLength(2);
  });

  test('a draft is in the composer', async () => {
    const { user } = await openAndCacheChat();
    await fillField(user, 'Message', 'Bring the photo');

    await restartApp({ url: CHAT_URL });

    expect(await screen.findByDisplayValue('Bring the photo')).toBeOnTheScreen();
  });
});

describe('a message that was queued when the session expired', () => {
  beforeEach(async () => {
    await queueTextOffline('First');
    await restartApp({ session: createSession({ lifetimeSeconds: -3600 }) });
    await screen.findByRole('button', { name: 'Sign in' });
    await setOnline(true);
  });

  test('is sent when the same account signs in', async () => {
    await restartApp();

    await waitFor(() => expect(listOwnerTexts()).toEqual(['First']));
  });

  test('is deleted when another account signs in', async () => {
    await restartApp({ session: createSession({ subject: 'user-2' }) });
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(listOwnerTexts()).toEqual([]);
    expect([...storage.offlineDatabase.unsentMessages.keys()]).toEqual(['user-2']);
  });
});

describe('a sign-out without a connection', () => {
  test('deletes the cache, the queued messages and their files', async () => {
    const user = await queueTextOffline('First');
    await pressButton(user, 'Attach');
    await pressButton(user, /^Photo library/);
    await pressButton(user, 'Send file');
    expect(storage.attachmentStorage.sourceUris.size).toBe(1);

    await signOut();
    await advanceTime(CACHE_WRITE_DELAY_MS);

    expect(storage.offlineDatabase.responses.size).toBe(0);
    expect(storage.offlineDatabase.unsentMessages.size).toBe(0);
    expect(storage.attachmentStorage.sourceUris.size).toBe(0);
  });

  test('warns about queued messages', async () => {
    await queueTextOffline('First');
    const { user } = await restartApp({ url: ACCOUNT_URL });

    await pressButton(user, 'Sign out');

    expect(await screen.findByText(/^One of your messages hasn’t been sent/)).toBeOnTheScreen();
  });

  test('revokes the token once, at the next connection', async () => {
    await setOnline(false);
    await signOut();
    await restartApp({ session: null });
    const requests = recordRequests('post', '/auth/logout');

    await setOnline(true);
    await advanceTime(90_000);

    expect(requests).toMatchObject([{ authorization: expect.stringMatching(/^Bearer /) }]);
  });
});

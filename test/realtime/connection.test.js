import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { selectToken, sessionEnded } from '../../src/redux/sessionSlice';
import { inbox } from '../handlers/inbox';
import { advanceTime, failNextRequest, recordRequests, renderScreen } from '../support';
import { renderChat } from '../support/chat';
import { buildConversation, buildMessage } from '../support/chatFactories';
import { emitToListeners } from '../support/nativeModules';

async function renderConnectedInbox() {
  inbox.conversations.push(buildConversation());
  const result = await renderScreen('Inbox');
  await screen.findByText('Lucía Moreno');
  await act(async () => result.services.socket.acceptHandshake());
  await advanceTime(1000);
  return { ...result, socket: result.services.socket };
}

function addConversationWithoutEvent() {
  inbox.conversations.unshift(buildConversation({ id: 'maya', name: 'Maya' }));
}

test('the handshake carries the session’s token', async () => {
  const { services, store } = await renderConnectedInbox();
  const token = selectToken(store.getState());

  const [[url, options]] = services.createSocket.mock.calls;

  expect(url).toBe(services.apiUrl);
  expect(options.auth).toEqual({ token });
  expect(options.extraHeaders.Authorization).toBe(`Bearer ${token}`);
});

test('nothing is polled while the socket is connected', async () => {
  await renderConnectedInbox();
  const requests = recordRequests('get', '/conversations');

  await advanceTime(61_000);

  expect(requests).toEqual([]);
});

test('the Inbox is polled every 30 s while the socket is down', async () => {
  const { socket } = await renderConnectedInbox();
  const requests = recordRequests('get', '/conversations');
  socket.dropConnection();
  addConversationWithoutEvent();

  await advanceTime(61_000);

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
  expect(requests).toHaveLength(2);
});

test('an open chat is polled while the socket is down', async () => {
  await renderChat();
  inbox.messages.push(buildMessage({ text: 'To the centre?' }));

  await advanceTime(31_000);

  expect(await screen.findByText('To the centre?')).toBeOnTheScreen();
});

test('a reconnection requests only the conversations that changed', async () => {
  const { socket } = await renderConnectedInbox();
  const requests = recordRequests('get', '/conversations');
  socket.dropConnection();
  addConversationWithoutEvent();

  await act(async () => socket.acceptHandshake());

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ query: { updatedSince: expect.any(String) } }]);
});

test('a failed refetch after a reconnection is repeated', async () => {
  const { socket } = await renderConnectedInbox();
  socket.dropConnection();
  addConversationWithoutEvent();
  failNextRequest('get', '/conversations');

  await act(async () => socket.acceptHandshake());
  await advanceTime(31_000);

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('returning to the foreground reconnects at once', async () => {
  const { socket } = await renderConnectedInbox();
  socket.disconnect();

  await act(async () => emitToListeners(AppState, 'active'));

  expect(socket.active).toBe(true);
});

test('returning to the foreground refetches at once', async () => {
  await renderConnectedInbox();
  addConversationWithoutEvent();

  await act(async () => emitToListeners(AppState, 'active'));

  expect(await screen.findByText('Maya')).toBeOnTheScreen();
});

test('a disconnection by the server is followed by a new handshake', async () => {
  const { socket } = await renderConnectedInbox();

  socket.dropConnection('io server disconnect');
  await advanceTime(2000);

  expect(socket.active).toBe(true);
});

test('a handshake refused as unauthorized signs out', async () => {
  const { socket } = await renderConnectedInbox();

  await act(async () => socket.refuseHandshake('unauthorized'));

  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});

test('a handshake that fails for another reason is retried', async () => {
  const { socket } = await renderConnectedInbox();

  socket.refuseHandshake('internal_error');
  await advanceTime(30_000);

  expect(socket.active).toBe(true);
});

test('the end of the session closes the socket', async () => {
  const { socket, store } = await renderConnectedInbox();

  await act(async () => store.dispatch(sessionEnded()));

  expect(socket.connected).toBe(false);
});

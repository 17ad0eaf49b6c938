import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getInitialRowIndex } from '../../src/screens/chat/messageRows';
import { inbox } from '../handlers/inbox';
import { advanceTime, pressButton, renderScreen } from '../support';
import { emitEvent, sendText } from '../support/chat';
import { buildConversation, buildMessage } from '../support/chatFactories';

const MESSAGE_COUNT = 200;

function listLoadedTexts() {
  return screen.UNSAFE_getByType(FlashList.type).props.data.map(({ message }) => message.text);
}

async function renderChatAt(messageId) {
  inbox.conversations.push(buildConversation());
  inbox.messages = Array.from({ length: MESSAGE_COUNT }, (_, index) =>
    buildMessage({ id: `note-${index + 1}`, text: `Note ${index + 1}` }),
  );
  const params = { conversationId: 'conversation-1', messageId };
  const result = await renderScreen('Chat', { params });
  await screen.findByTestId('message-list');
  await advanceTime(1000);
  return result;
}

test('an old message is shown highlighted', async () => {
  await renderChatAt('note-50');

  expect(within(screen.getByTestId('highlighted-message')).getByText('Note 50')).toBeOnTheScreen();
});

test.each([
  ['a short text', { text: 'Hi' }, 0],
  ['a long text', { text: 'x'.repeat(200) }, 1],
  ['a photo', { type: 'image' }, 1],
])('after %s, the message is on the first screen', (_description, overrides, expectedIndex) => {
  const rows = [buildMessage(overrides), buildMessage()].map((message) => ({ message }));

  expect(getInitialRowIndex(rows, rows[1].message.id)).toBe(expectedIndex);
});

test('the end of the list loads newer messages without a gap', async () => {
  await renderChatAt('note-1');
  const initialCount = listLoadedTexts().length;

  fireEvent(screen.getByTestId('message-list'), 'endReached');

  await waitFor(() => expect(listLoadedTexts().length).toBeGreaterThan(initialCount));
  expect(listLoadedTexts()).toEqual(listLoadedTexts().map((_, index) => `Note ${index + 1}`));
});

test('a new message is not appended to an old page', async () => {
  const { services } = await renderChatAt('note-50');

  await emitEvent(services, 'message.new', buildMessage({ text: 'Hello again' }));

  expect(listLoadedTexts()).not.toContain('Hello again');
});

test('the jump button loads the newest messages', async () => {
  const { user } = await renderChatAt('note-50');

  await pressButton(user, 'Go to the newest message');

  await waitFor(() => expect(listLoadedTexts().at(-1)).toBe('Note 200'));
});

test('a sent message follows the newest message', async () => {
  const { user } = await renderChatAt('note-50');

  await sendText(user, 'Sorry for the wait');

  await waitFor(() =>
    expect(listLoadedTexts().slice(-2)).toEqual(['Note 200', 'Sorry for the wait']),
  );
});

test('an unknown message opens the newest messages', async () => {
  await renderChatAt('missing');

  expect(listLoadedTexts().at(-1)).toBe('Note 200');
});

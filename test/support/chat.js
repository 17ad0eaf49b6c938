import { act, screen } from '@testing-library/react-native';

import { inbox } from '../handlers/inbox';
import { buildConversation, buildMessage } from './chatFactories';
import { advanceTime, fillField, pressButton } from './interactions';
import { renderScreen } from './render';

/** Stores one conversation with `messages`, opens its chat and waits until it has loaded. */
export async function renderChat({ messages = [buildMessage()], services, ...overrides } = {}) {
  const conversation = buildConversation(overrides);
  inbox.conversations.push(conversation);
  inbox.messages.push(...messages);
  const result = await renderScreen('Chat', {
    params: { conversationId: conversation.id },
    services,
  });
  await screen.findByTestId('message-list');
  await advanceTime(200);
  return { ...result, conversation };
}

export async function sendText(user, text) {
  await fillField(user, 'Message', text);
  await pressButton(user, 'Send');
}

/** Delivers a copy of `payload`, because the store freezes what it receives. */
export async function emitEvent({ socket }, eventName, payload) {
  await act(async () => socket.emit(eventName, JSON.parse(JSON.stringify(payload))));
  // The store notifies its subscribers of cache updates at the next animation frame.
  await advanceTime(50);
}

/** Returns the contact names of the Inbox's rows, from the top. */
export function listRowNames() {
  const getTop = (element) => element.props.style?.top ?? getTop(element.parent);
  return screen
    .queryAllByLabelText(/, (Bot|You|Blocked), /)
    .sort((first, second) => getTop(first) - getTop(second))
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

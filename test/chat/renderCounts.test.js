import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { MessageBubble } from '../../src/screens/chat/components/MessageBubble';
import { advanceTime, buildApiUrl, server } from '../support';
import { emitEvent, renderChat } from '../support/chat';
import { buildMessage } from '../support/chatFactories';

jest.mock('../../src/screens/chat/components/MessageBubble', () => ({
  MessageBubble: jest.fn(
    jest.requireActual('../../src/screens/chat/components/MessageBubble').MessageBubble,
  ),
}));

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) => buildMessage({ text: `Text ${index + 1}` }));
}

const listRenderedTexts = () => MessageBubble.mock.calls.map(([{ message }]) => message.text);

test('typing renders no bubble', async () => {
  const { user } = await renderChat({ messages: buildMessages(5) });
  MessageBubble.mockClear();

  await user.type(screen.getByLabelText('Message'), 'Yes');
  await advanceTime(1000);

  expect(screen.getByDisplayValue('Yes')).toBeOnTheScreen();
  expect(listRenderedTexts()).toEqual([]);
});

test('a reply renders only its own bubble', async () => {
  const { services } = await renderChat({ messages: buildMessages(5) });
  MessageBubble.mockClear();

  await emitEvent(services, 'message.new', buildMessage({ author: 'bot', text: 'We do.' }));

  expect(listRenderedTexts()).toEqual(['We do.']);
});

test('a chat with 10,000 loaded messages renders only a window of them', async () => {
  const items = buildMessages(10_000).reverse();
  server.use(
    http.get(buildApiUrl('/conversations/:id/messages'), () =>
      HttpResponse.json({ items, nextCursor: null, previousCursor: null }),
    ),
  );

  await renderChat();

  expect(screen.getByText('Text 10000')).toBeOnTheScreen();
  expect(new Set(listRenderedTexts()).size).toBeLessThan(50);
});

import { screen } from '@testing-library/react-native';

import { report, topicChats } from '../handlers/report';
import {
  advanceTime,
  createErrorResponse,
  failNextRequest,
  pressButton,
  recordRequests,
  renderScreen,
} from '../support';
import { emitEvent } from '../support/chat';
import { buildConversation } from '../support/chatFactories';

test('the figures are shown with their change', async () => {
  await renderScreen('Report');

  expect(await screen.findByLabelText(/^Chats, 118, 18% more/)).toHaveTextContent('118+18%');
  expect(screen.getByLabelText(/^Bookings, 9/)).toHaveTextContent('9−1');
  expect(screen.getByLabelText('Revenue, $412.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue, €30.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chats handled without you, 82%')).toBeOnTheScreen();
  expect(screen.getByLabelText('WhatsApp, 118 · 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Today: 23. Highest: 95 on Thursday/)).toBeOnTheScreen();
});

test('the 90-day report lists questions and complaints', async () => {
  const { user } = await renderScreen('Report');
  await screen.findByText('342');
  const requests = recordRequests('get', '/reports');

  await user.press(screen.getByLabelText('90 days'));

  expect(await screen.findByLabelText('Do you deliver?, 31 chats')).toBeOnTheScreen();
  expect(screen.getByLabelText('My order is late, 2 chats')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ query: { days: '90' } }]);
});

test("a period that fails to load offers Retry and hides the other period's figures", async () => {
  const { user } = await renderScreen('Report');
  await screen.findByText('342');
  const requests = recordRequests('get', '/reports');
  failNextRequest('get', '/reports');

  await user.press(screen.getByLabelText('30 days'));
  await screen.findByText('Retry');
  expect(screen.queryByText('342')).toBeNull();
  await pressButton(user, 'Retry');

  expect(await screen.findByText('342')).toBeOnTheScreen();
  expect(requests).toMatchObject([{ query: { days: '30' } }]);
});

test('a business without activity is offered to connect a channel', async () => {
  const zeroCount = { count: 0, previousCount: 0 };
  Object.assign(report, { chats: zeroCount, botReplies: zeroCount, revenue: [] });
  Object.assign(report, { orders: zeroCount, bookings: zeroCount });

  await renderScreen('Report');

  expect(await screen.findByText('Connect a channel')).toBeOnTheScreen();
});

test("the snapshot's age advances", async () => {
  await renderScreen('Report');
  await screen.findAllByText('Updated just now');

  await advanceTime(61_000);

  expect(screen.getAllByText('Updated 1 minute ago')).toHaveLength(2);
});

test('a new snapshot replaces the lists', async () => {
  const { services } = await renderScreen('Report');
  await screen.findByText('My order is late');
  report.topComplaints = [];

  await emitEvent(services, 'report.updated', { generatedAt: report.generatedAt });

  expect(await screen.findByText('No complaints in the last 7 days.')).toBeOnTheScreen();
});

test('a question lists its chats, and a row opens the chat', async () => {
  for (const name of ['Lucía', 'Tom']) {
    const conversation = buildConversation({ id: `chat-${name}`, name });
    topicChats.push({
      conversation,
      messageId: `message-${name}`,
      text: 'Can you deliver?',
      sentAt: report.generatedAt,
    });
  }
  const { user, navigation } = await renderScreen('Report');

  await pressButton(user, 'Do you deliver?, 31 chats');
  await pressButton(user, /^Tom, WhatsApp, Can you deliver/);

  expect(navigation.getCurrentRoute().params).toEqual({
    conversationId: 'chat-Tom',
    messageId: 'message-Tom',
  });
});

test('a question becomes the title of a knowledge entry', async () => {
  const params = { topicId: 'question-1', days: 7 };
  const { user } = await renderScreen('ReportTopic', { params });

  await pressButton(user, 'Teach your bot the answer');

  expect(await screen.findByDisplayValue('Do you deliver?')).toBeOnTheScreen();
});

test('a topic that no longer exists leads back to the report', async () => {
  const response = createErrorResponse(404, 'not_found', 'Not found.');
  failNextRequest('get', '/reports/topics/:topicId/chats', response);
  const { user } = await renderScreen('ReportTopic', { params: { topicId: 'deleted', days: 7 } });

  await pressButton(user, 'Back to Report');

  expect(await screen.findByText('Top questions')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { previewReply } from '../handlers/bot';
import { buildKnowledgeItem, knowledgeItems } from '../handlers/training';
import {
  advanceTime,
  createErrorResponse,
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  recordRequests,
  renderScreen,
} from '../support';

async function sendSuggestion() {
  const { user } = await renderScreen('TryBot');
  await pressButton(user, 'Do you deliver?');
  return user;
}

async function sendNextMessage(user) {
  previewReply.text = 'Delivery is $5.';
  await fillField(user, 'Message', 'How much?');
  await pressButton(user, 'Send');
  await screen.findByText('Delivery is $5.');
}

test('the second message continues the same preview', async () => {
  const requests = recordRequests('post', '/bot/previews');
  const user = await sendSuggestion();
  await screen.findByText(previewReply.text);

  await sendNextMessage(user);

  expect(requests.map(({ body }) => body.previewId)).toEqual([undefined, 'preview-1']);
});

test('the typing indicator shows until the reply arrives', async () => {
  pauseRequests('post', '/bot/previews');

  await sendSuggestion();

  expect(screen.getByLabelText('Your bot is typing')).toBeOnTheScreen();
});

test('Start over discards a reply that is in flight', async () => {
  const resumeRequests = pauseRequests('post', '/bot/previews');
  const user = await sendSuggestion();

  await pressButton(user, 'Start over');
  resumeRequests();
  await advanceTime(500);
  const requests = recordRequests('post', '/bot/previews');
  await sendNextMessage(user);

  expect(screen.queryByText('We deliver across town.')).not.toBeOnTheScreen();
  expect(requests[0].body.previewId).toBeUndefined();
});

test('an expired preview restarts and still answers', async () => {
  const user = await sendSuggestion();
  await screen.findByText(previewReply.text);
  failNextRequest('post', '/bot/previews', createErrorResponse(404, 'not_found', 'Not found.'));

  await sendNextMessage(user);

  expect(screen.getByText(/started a new chat/)).toBeOnTheScreen();
});

test('Retry sends a failed message again', async () => {
  failNextRequest('post', '/bot/previews');
  const user = await sendSuggestion();

  await pressButton(user, 'Retry');

  expect(await screen.findByText(previewReply.text)).toBeOnTheScreen();
  expect(screen.getAllByText('Do you deliver?')).toHaveLength(1);
});

test('the chosen channel is sent with the message', async () => {
  const requests = recordRequests('post', '/bot/previews');
  const { user } = await renderScreen('TryBot');

  await pressButton(user, 'As Alex on WhatsApp');
  await user.press(screen.getByRole('radio', { name: 'Instagram' }));
  await sendNextMessage(user);

  expect(requests[0].body.channelKind).toBe('instagram');
});

test("a reply's source opens its editor", async () => {
  knowledgeItems.push(buildKnowledgeItem());
  previewReply.sources = [{ type: 'knowledge', id: 'item-1', title: 'Delivery' }];
  const user = await sendSuggestion();

  await pressButton(user, 'Why this reply?');
  await pressButton(user, /^Delivery/);

  expect(await screen.findByLabelText('Topic or question')).toHaveDisplayValue('Delivery');
});

test('an unsure reply leads to a new entry for its question', async () => {
  Object.assign(previewReply, { needsAttention: true, attentionReason: 'unsure' });
  const user = await sendSuggestion();

  await pressButton(user, 'Teach it');

  expect(await screen.findByLabelText('Topic or question')).toHaveDisplayValue('Do you deliver?');
});

test('a reply without text says that the bot would not answer', async () => {
  previewReply.text = '';

  await sendSuggestion();

  expect(await screen.findByText(/leave this question to you/)).toBeOnTheScreen();
});

test('a file that the customer would receive is shown', async () => {
  previewReply.files = [
    { assetId: 'asset-1', name: 'Menu', mime: 'application/pdf', sizeBytes: 2048 },
  ];

  await sendSuggestion();

  expect(await screen.findByText('Menu')).toBeOnTheScreen();
});

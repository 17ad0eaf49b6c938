import { screen, waitFor } from '@testing-library/react-native';

import { inbox } from '../handlers/inbox';
import {
  advanceTime,
  failNextRequest,
  fillField,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';
import { emitEvent, renderChat } from '../support/chat';
import { buildConversation } from '../support/chatFactories';

const MERCADO_LIBRE = { kind: 'marketplace', provider: 'mercado_libre' };

describe('unread', () => {
  test('opening a chat marks it as read', async () => {
    const { conversation } = await renderChat({ unread: true });

    await waitFor(() => expect(conversation.unread).toBe(false));
  });

  test('a message that arrives in the open chat is marked as read', async () => {
    const { conversation, services } = await renderChat();

    Object.assign(conversation, { unread: true, updatedAt: new Date().toISOString() });
    await emitEvent(services, 'conversation.updated', conversation);

    await waitFor(() => expect(conversation.unread).toBe(false));
  });

  test('a failed request to mark it as read is not repeated in a loop', async () => {
    failNextRequest('patch', '/conversations/:id');
    const requests = recordRequests('patch', '/conversations/:id');

    await renderChat({ unread: true });
    await advanceTime(2000);

    expect(requests).toHaveLength(1);
  });

  test('Mark unread leaves the chat and keeps it unread', async () => {
    const { user, conversation, navigation } = await renderChat();

    await pressButton(user, 'More options');
    await pressButton(user, 'Mark unread');
    await advanceTime(2000);

    expect(navigation.getCurrentRoute().name).not.toBe('Chat');
    expect(conversation.unread).toBe(true);
  });
});

describe('the bot’s state', () => {
  test('a takeover shows when the bot returns', async () => {
    jest.setSystemTime(new Date('2027-01-08T09:24:00Z'));

    await renderChat({ mode: 'human', botResumesAt: '2027-01-08T10:24:00Z' });

    expect(screen.getByText('Bot paused until 10:24')).toBeOnTheScreen();
  });

  test('Resume bot returns the chat to the bot', async () => {
    const { user, conversation } = await renderChat({ mode: 'human' });

    await pressButton(user, 'Resume bot');

    expect(screen.getByText('Bot is replying')).toBeOnTheScreen();
    await waitFor(() => expect(conversation.mode).toBe('bot'));
  });

  test.each([
    ['blacklisted', 'The bot doesn’t answer people on your blacklist'],
    ['channel_paused', 'The bot is paused on WhatsApp'],
  ])('the skip reason %s is explained', async (replySkipReason, expectedText) => {
    await renderChat({ replySkipReason });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Block', true],
    ['Cancel', false],
  ])('answering "%s" to Block contact sets blocked to %s', async (answer, expectedBlocked) => {
    const { user, conversation } = await renderChat();
    await pressButton(user, 'More options');
    await pressButton(user, 'Block contact');

    await pressDialogButton(user, answer);

    expect(conversation.contact.blocked).toBe(expectedBlocked);
  });

  test('Done clears the reason that the chat needs the owner', async () => {
    const { user, conversation } = await renderChat({ attentionReason: 'person_requested' });
    expect(screen.getByText('This customer asked for a person')).toBeOnTheScreen();

    await pressButton(user, 'Done');

    await screen.findByText('Marked as done');
    expect(conversation.needsAttention).toBe(false);
  });
});

describe('send rules', () => {
  test('a messaging window that closes while the chat is open replaces the composer', async () => {
    const windowClosesAt = new Date(Date.now() + 10_000).toISOString();
    const { conversation } = await renderChat({ sendRules: { windowClosesAt } });

    conversation.sendRules.refusalReason = 'window_closed';
    await advanceTime(13_000);

    expect(await screen.findByText('The time to reply has run out')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a disconnected channel links to Channels', async () => {
    const { user, navigation } = await renderChat({
      sendRules: { refusalReason: 'channel_unavailable' },
    });

    await pressButton(user, 'Open Channels');

    expect(navigation.getCurrentRoute().name).toBe('Channels');
  });

  test('an answered marketplace question shows its listing and takes no more', async () => {
    await renderChat({
      channel: MERCADO_LIBRE,
      listing: { title: 'Box of 12 cookies', price: '24.00', currency: 'USD', url: null },
      sendRules: { refusalReason: 'reply_limit_reached', acceptsSingleAnswer: true },
    });

    expect(screen.getByText('$24.00 · Mercado Libre')).toBeOnTheScreen();
    expect(screen.getByText('This question is answered')).toBeOnTheScreen();
  });

  test('a single answer over the marketplace’s limit cannot be sent', async () => {
    const { user } = await renderChat({
      channel: MERCADO_LIBRE,
      sendRules: { acceptsSingleAnswer: true, textLimit: 10 },
    });

    await fillField(user, 'Message', 'Yes, we do.');

    expect(screen.getByText('11 / 10')).toBeOnTheScreen();
    expect(screen.getByLabelText('Send')).toBeDisabled();
  });

  test('a channel that carries no files has no Attach button', async () => {
    await renderChat({ sendRules: { mediaLimits: {} } });

    expect(screen.getByLabelText('Message')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Attach')).toBeNull();
  });
});

test('a drag in a chat without messages dismisses the keyboard', async () => {
  inbox.conversations.push(buildConversation());

  await renderScreen('Chat', { params: { conversationId: 'conversation-1' } });

  const placeholder = await screen.findByTestId('chat-placeholder');
  expect(placeholder).toHaveProp('keyboardDismissMode', 'interactive');
});

test('a link to a missing chat leads back to the Inbox', async () => {
  const { user, navigation } = await renderScreen('Chat', { params: { conversationId: 'other' } });

  await pressButton(user, 'Back to Inbox');

  expect(navigation.getCurrentRoute().name).toBe('Inbox');
});

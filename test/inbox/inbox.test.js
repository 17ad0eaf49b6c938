import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import { buildChannel, channels } from '../handlers/channels';
import { inbox } from '../handlers/inbox';
import { failNextRequest, pauseRequests, pressButton, renderScreen } from '../support';
import { listRowNames } from '../support/chat';
import { buildConversation, buildMessage } from '../support/chatFactories';

const findRow = (name) => screen.findByLabelText(new RegExp(`^${name}`));

describe('with no chats', () => {
  test.each([
    ['Connect a channel', 'Channels'],
    ['Try your bot first', 'TryBot'],
  ])('"%s" opens %s', async (label, expectedRouteName) => {
    const { user, navigation } = await renderScreen('Inbox');
    await screen.findByText('No chats yet. Connect a channel.');

    await pressButton(user, label);

    expect(navigation.getCurrentRoute().name).toBe(expectedRouteName);
  });

  test('an owner with a connected channel is not told to connect one', async () => {
    channels.push(buildChannel({ status: 'connected' }));

    await renderScreen('Inbox');

    expect(await screen.findByText('No chats yet. Your bot is ready.')).toBeOnTheScreen();
  });
});

describe('with chats', () => {
  beforeEach(() => {
    inbox.conversations.push(
      buildConversation({ id: 'lucia', name: 'Lucía', unread: true }),
      buildConversation({ id: 'daniel', name: 'Daniel', attentionReason: 'unsure' }),
      buildConversation({ id: 'tom', name: 'Tom', mode: 'human', channel: { kind: 'messenger' } }),
    );
  });

  test('the subtitle counts today’s bot replies', async () => {
    inbox.messages.push(buildMessage({ author: 'bot' }), buildMessage({ author: 'bot' }));

    await renderScreen('Inbox');

    expect(await screen.findByText('Your bot answered 2 messages today')).toBeOnTheScreen();
  });

  test('a row names its channel, unread state and who is replying', async () => {
    await renderScreen('Inbox');

    expect(await findRow('Lucía')).toHaveAccessibleName(/WhatsApp, Unread, Bot, Do you deliver/);
    expect(await findRow('Tom')).toHaveAccessibleName(/Messenger, You, /);
  });

  test.each([
    ['Unread 1', ['Lucía']],
    ['Needs you 1', ['Daniel']],
  ])('the filter "%s" lists %j', async (label, expectedNames) => {
    const { user } = await renderScreen('Inbox');

    await pressButton(user, label);

    await waitFor(() => expect(listRowNames()).toEqual(expectedNames));
  });

  test('a channel filter with no results offers to show all chats', async () => {
    const { user } = await renderScreen('Inbox');
    await pressButton(user, 'Channel');
    await user.press(screen.getByRole('radio', { name: 'TikTok' }));

    await pressButton(user, 'Show all chats');

    expect(listRowNames()).toEqual(['Lucía', 'Daniel', 'Tom']);
  });

  test('Retry loads the list after a failure', async () => {
    failNextRequest('get', '/conversations');
    const { user } = await renderScreen('Inbox');

    await pressButton(user, 'Retry');

    expect(await findRow('Lucía')).toBeOnTheScreen();
  });

  test('a swipe action applies before the server responds', async () => {
    const { user } = await renderScreen('Inbox');
    await findRow('Lucía');
    pauseRequests('patch', '/conversations/:id');

    fireEvent(screen.UNSAFE_getAllByType(SwipeRow)[0], 'swipeGestureBegan');
    await pressButton(user, 'Mark read');

    expect(await findRow('Lucía')).toHaveAccessibleName(/WhatsApp, Bot/);
  });

  test('a failed action is rolled back and reported', async () => {
    const { user } = await renderScreen('Inbox');
    failNextRequest('patch', '/conversations/:id');

    await user.longPress(await findRow('Tom'));
    await pressButton(user, /^Resume bot/);

    expect(await screen.findByText(/Can’t reach Shopbell/)).toBeOnTheScreen();
    expect(await findRow('Tom')).toHaveAccessibleName(/Messenger, You/);
  });

  test('Undo reverses a takeover', async () => {
    const { user } = await renderScreen('Inbox');
    await user.longPress(await findRow('Lucía'));
    await pressButton(user, /^Take over/);
    await screen.findByText('The bot is paused in this chat');

    await pressButton(user, 'Undo');

    await waitFor(() => expect(inbox.conversations[0].mode).toBe('bot'));
  });

  test('a screen reader action clears the flag', async () => {
    await renderScreen('Inbox');

    fireEvent(await findRow('Daniel'), 'accessibilityAction', {
      nativeEvent: { actionName: 'done' },
    });

    await screen.findByText('Marked as done');
    expect(inbox.conversations[1].needsAttention).toBe(false);
  });
});

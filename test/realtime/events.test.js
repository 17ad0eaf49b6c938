import { screen, waitFor } from '@testing-library/react-native';

import { api } from '../../src/api/generated/endpoints';
import { buildPreview } from '../../src/screens/inbox/conversationPreview';
import { inbox } from '../handlers/inbox';
import { advanceTime, pauseRequests, pressButton, recordRequests, renderScreen } from '../support';
import { emitEvent, listRowNames, renderChat } from '../support/chat';
import { buildConversation, buildMessage } from '../support/chatFactories';

// Each render of an Inbox row calls buildPreview once.
jest.mock('../../src/screens/inbox/conversationPreview', () => ({
  buildPreview: jest.fn(
    jest.requireActual('../../src/screens/inbox/conversationPreview').buildPreview,
  ),
}));

function buildUpdate(conversation, changes) {
  const timestamp = new Date(Date.now() + 1000).toISOString();
  return { ...conversation, lastMessageAt: timestamp, updatedAt: timestamp, ...changes };
}

describe('in the Inbox', () => {
  beforeEach(() => {
    for (const name of ['Lucía', 'Daniel', 'Tom']) {
      inbox.conversations.push(buildConversation({ id: name, name, unread: true }));
    }
  });

  async function renderInbox() {
    const result = await renderScreen('Inbox');
    await screen.findByText('Tom');
    await advanceTime(200);
    return result;
  }

  test('a conversation with a new message moves to the top', async () => {
    const { services } = await renderInbox();

    await emitEvent(services, 'conversation.updated', buildUpdate(inbox.conversations[2]));

    expect(listRowNames()).toEqual(['Tom', 'Lucía', 'Daniel']);
  });

  test('a new message renders one row and refetches no list', async () => {
    const { services } = await renderInbox();
    const requests = recordRequests('get', '/conversations');
    buildPreview.mockClear();

    await emitEvent(services, 'message.new', buildMessage({ conversationId: 'Tom' }));
    await emitEvent(services, 'conversation.updated', buildUpdate(inbox.conversations[2]));
    await advanceTime(1000);

    expect(buildPreview.mock.calls.map(([{ id }]) => id)).toEqual(['Tom']);
    expect(requests).toEqual([]);
  });

  test('an older version that arrives late is ignored', async () => {
    const { services } = await renderInbox();
    const [conversation] = inbox.conversations;

    await emitEvent(services, 'conversation.updated', buildUpdate(conversation, { mode: 'human' }));
    await emitEvent(services, 'conversation.updated', conversation);

    expect(screen.getByText('You')).toBeOnTheScreen();
  });

  test('an event survives a response that was already in flight', async () => {
    const resumeRequests = pauseRequests('get', '/conversations');
    const { services } = await renderScreen('Inbox');

    await emitEvent(services, 'conversation.updated', buildConversation({ name: 'Maya' }));
    resumeRequests();

    await waitFor(() => expect(listRowNames()).toEqual(['Maya', 'Lucía', 'Daniel', 'Tom']));
  });

  test('a conversation leaves a filter that it no longer matches', async () => {
    const { user, services } = await renderInbox();
    await pressButton(user, 'Unread 3');
    await screen.findByText('Tom');

    const update = buildUpdate(inbox.conversations[1], { unread: false });
    await emitEvent(services, 'conversation.updated', update);

    expect(listRowNames()).toEqual(['Lucía', 'Tom']);
  });

  test('a burst of events refetches the counts once', async () => {
    const { services } = await renderInbox();
    const requests = recordRequests('get', '/conversations/summary');

    for (const conversation of inbox.conversations) {
      await emitEvent(services, 'conversation.updated', buildUpdate(conversation));
    }
    await advanceTime(2000);

    expect(requests).toHaveLength(1);
  });
});

test('an open chat shows its own new messages only', async () => {
  const { services } = await renderChat();

  await emitEvent(services, 'message.new', buildMessage({ text: 'To the centre?' }));
  await emitEvent(services, 'message.new', buildMessage({ text: 'Hi', conversationId: 'other' }));

  expect(await screen.findByText('To the centre?')).toBeOnTheScreen();
  expect(screen.queryByText('Hi')).toBeNull();
});

test.each([
  ['channel.status', 'listChannels', '/channels'],
  ['crawl.status', 'getWebsiteCrawl', '/website-crawl'],
  ['asset.updated', 'listAssets', '/assets'],
])('%s refetches %s', async (eventName, endpointName, path) => {
  const { services, store } = await renderScreen('More');
  store.dispatch(api.endpoints[endpointName].initiate({}));
  await advanceTime(200);
  const requests = recordRequests('get', path);

  await emitEvent(services, eventName, {});

  await waitFor(() => expect(requests).toHaveLength(1));
});

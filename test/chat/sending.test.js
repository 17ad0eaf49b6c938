import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { sessionEnded } from '../../src/redux/sessionSlice';
import { inbox } from '../handlers/inbox';
import {
  advanceTime,
  createErrorResponse,
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  pressDialogButton,
  recordRequests,
  setNetworkConnected,
} from '../support';
import { emitEvent, renderChat, sendText } from '../support/chat';
import { buildConversation, buildMediaMessage, buildMessage } from '../support/chatFactories';

function listOwnerTexts() {
  return inbox.messages.filter(({ author }) => author === 'owner').map(({ text }) => text);
}

test('sending a message clears the composer and takes the chat over', async () => {
  const { user } = await renderChat();

  await sendText(user, ' Yes, we do. ');

  expect(await screen.findByText('You are replying')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  expect(listOwnerTexts()).toEqual(['Yes, we do.']);
});

test('each chat keeps its own draft', async () => {
  inbox.conversations.push(buildConversation({ id: 'other' }));
  const { user, navigation, conversation } = await renderChat();
  const switchChat = async (conversationId) => {
    await act(async () => navigation.goBack());
    await act(async () => navigation.navigate('Chat', { conversationId }));
  };
  await fillField(user, 'Message', 'We open at');

  await switchChat('other');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');

  await switchChat(conversation.id);
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('We open at');
});

test('a response that arrives after the message’s events adds no copy and no old status', async () => {
  const { user, services } = await renderChat();
  const resumeRequests = pauseRequests('post', '/messages');
  const requests = recordRequests('post', '/messages');
  await sendText(user, 'Yes');
  await waitFor(() => expect(requests).toHaveLength(1));
  const message = buildMessage({ ...requests[0].body, author: 'owner', status: 'pending' });
  inbox.messages.push(message);

  await emitEvent(services, 'message.new', message);
  await emitEvent(services, 'message.status', {
    ...message,
    status: 'sent',
    readAt: message.sentAt,
  });
  resumeRequests();
  await advanceTime(1000);

  expect(screen.getAllByText('Yes')).toHaveLength(1);
  expect(screen.getByLabelText('Read')).toBeOnTheScreen();
});

describe('failures', () => {
  test('Retry repeats an interrupted send with the same clientId', async () => {
    const { user } = await renderChat();
    failNextRequest('post', '/messages');
    const requests = recordRequests('post', '/messages');
    await sendText(user, 'Yes');
    await screen.findByText(/^Not sent. Can’t reach Shopbell/);

    await pressButton(user, 'Retry');

    await screen.findByText('You are replying');
    expect(requests.map(({ body }) => body)).toEqual([requests[0].body, requests[0].body]);
  });

  test('messages written offline wait, then are sent in order', async () => {
    const { user } = await renderChat();
    await setNetworkConnected(false);
    for (const text of ['First', 'Second']) {
      failNextRequest('post', '/messages');
      await sendText(user, text);
      await advanceTime(100);
    }
    expect(screen.getAllByText('Waiting to send')).toHaveLength(2);

    await setNetworkConnected(true);

    await waitFor(() => expect(listOwnerTexts()).toEqual(['First', 'Second']));
  });

  test('a refused message shows the server’s reason and does not block the next', async () => {
    const { user } = await renderChat();
    failNextRequest('post', '/messages', createErrorResponse(422, 'invalid', 'It is too short.'));

    await sendText(user, 'Yes');
    await sendText(user, 'Yes, we deliver.');

    await waitFor(() => expect(listOwnerTexts()).toEqual(['Yes, we deliver.']));
    expect(screen.getByText('Not sent. It is too short.')).toBeOnTheScreen();
  });

  test('a deleted unsent message is not retried', async () => {
    const { user } = await renderChat();
    failNextRequest('post', '/messages');
    await sendText(user, 'Yes');

    await pressButton(user, 'Delete');
    await pressDialogButton(user, 'Delete');
    await advanceTime(31_000);

    expect(listOwnerTexts()).toEqual([]);
  });

  test('unsent messages do not outlive the session', async () => {
    const { user, store } = await renderChat();
    failNextRequest('post', '/messages');
    await sendText(user, 'Yes');
    await screen.findByText(/^Not sent/);

    await act(async () => store.dispatch(sessionEnded()));

    expect(store.getState().outbox.entries).toEqual([]);
  });

  test('a message that the provider rejected shows why and can be retried', async () => {
    const message = buildMessage({
      author: 'owner',
      status: 'failed',
      failureReason: 'provider_unavailable',
    });
    const { user } = await renderChat({ messages: [message] });
    expect(screen.getByText('Not sent. WhatsApp wasn’t responding.')).toBeOnTheScreen();

    await pressButton(user, 'Retry');

    expect(screen.getByText('Sending')).toBeOnTheScreen();
    await waitFor(() => expect(message.status).toBe('pending'));
  });
});

describe('attachments', () => {
  function renderChatWithPicker(pickResult) {
    const mediaPicker = {
      pickFromLibrary: async () => pickResult,
    };
    return renderChat({ services: { mediaPicker } });
  }

  test('a photo shows its upload progress, then the stored picture', async () => {
    const file = { uri: 'file:///tart.jpg', name: 'tart.jpg', type: 'image/jpeg', size: 2048 };
    const { user } = await renderChatWithPicker({ status: 'picked', file });
    await pressButton(user, 'Attach');
    await pressButton(user, /^Photo library/);
    let upload;
    // The in-memory API reports no upload progress.
    jest.spyOn(axios, 'request').mockImplementationOnce(
      (config) =>
        new Promise((resolve) => {
          upload = { ...config, resolve };
        }),
    );

    await pressButton(user, 'Send file');
    await act(async () => upload.onUploadProgress({ progress: 0.4 }));
    expect(upload.data.get('file')).toBe(file.uri);
    expect(screen.getByLabelText('Uploading tart.jpg')).toHaveAccessibilityValue({ now: 40 });

    const clientId = upload.data.get('clientId');
    const data = buildMediaMessage('image', { author: 'owner', clientId });
    await act(async () => upload.resolve({ data, headers: {} }));
    expect(await screen.findByLabelText('Open photo')).toBeOnTheScreen();
  });

  test('a denied photo permission offers Settings', async () => {
    const { user } = await renderChatWithPicker({ status: 'denied' });

    await pressButton(user, 'Attach');
    await pressButton(user, /^Photo library/);

    expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { useVideoPlayer } from 'expo-video';
import { Linking } from 'react-native';

import { pressButton } from '../support';
import { emitEvent, renderChat } from '../support/chat';
import { buildMediaMessage, buildMessage } from '../support/chatFactories';
import { audioPlayers } from '../support/fakes/audio';

function buildVoiceNote(playbackUrl, overrides) {
  return buildMediaMessage('audio', {
    mediaFile: { playbackUrl, durationSeconds: 7 },
    ...overrides,
  });
}

describe('text', () => {
  test('a web address opens, and another scheme stays text', async () => {
    const messages = [buildMessage({ text: 'See example.com/menu or file:///menu.pdf' })];
    const { user } = await renderChat({ messages });

    await user.press(screen.getByRole('link'));

    expect(Linking.openURL.mock.calls).toEqual([['https://example.com/menu']]);
  });

  test('a long press copies a message', async () => {
    const { user } = await renderChat();

    await user.longPress(screen.getByText('Do you deliver?'));

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith('Do you deliver?');
  });

  test('a message that the customer deletes loses its content', async () => {
    const message = buildMessage();
    const { services } = await renderChat({ messages: [message] });

    await emitEvent(services, 'message.status', {
      ...message,
      text: null,
      deletedAt: message.sentAt,
    });

    expect(screen.getByText('This message was deleted')).toBeOnTheScreen();
    expect(screen.queryByText(message.text)).toBeNull();
  });
});

const CART_ITEMS = [{ name: 'Lemon tart', qty: 2, unitPrice: '28.00', currency: 'USD' }];

test.each([
  ['an edit', buildMessage({ editedAt: '2027-01-08T09:00:00Z' }), /^Edited/],
  ['a quote', buildMessage({ context: { kind: 'quote', text: 'It is $28.' } }), 'It is $28.'],
  ['a cart', buildMessage({ text: null, context: { kind: 'cart', items: CART_ITEMS } }), '$56.00'],
  ['a file', buildMediaMessage('file'), '240 KB'],
  ['an expired file', buildMessage({ type: 'file', mediaStatus: 'failed' }), 'No longer available'],
  ['silence', buildVoiceNote('a.m4a', { mediaStatus: 'unintelligible' }), /make out any words/],
])('%s is shown', async (_description, message, expectedText) => {
  await renderChat({ messages: [message] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['image', 'Open photo', 'Photo'],
  ['video', 'Play video', 'Video'],
])('a message of type %s opens full screen', async (type, label, expectedTitle) => {
  const { user } = await renderChat({ messages: [buildMediaMessage(type)] });

  await pressButton(user, label);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a video pauses when another screen opens', async () => {
  const { user, navigation } = await renderChat({ messages: [buildMediaMessage('video')] });
  await pressButton(user, 'Play video');
  const player = useVideoPlayer.mock.results.at(-1).value;

  await act(async () => navigation.navigate('ChangePassword'));

  expect(player.pause).toHaveBeenCalledTimes(1);
});

describe('voice notes', () => {
  test('the transcript appears when it is ready', async () => {
    const message = buildVoiceNote('a.m4a', { mediaStatus: 'pending' });
    const { services } = await renderChat({ messages: [message] });

    await emitEvent(services, 'message.status', {
      ...message,
      mediaStatus: 'ready',
      transcript: 'Two tarts, please',
    });

    expect(screen.getByText('“Two tarts, please”')).toBeOnTheScreen();
  });

  test('playing a second voice note stops the first', async () => {
    const messages = [buildVoiceNote('first.m4a'), buildVoiceNote('second.m4a')];
    const { user } = await renderChat({ messages });
    await user.press(screen.getAllByLabelText('Play voice note')[0]);
    const previousSource = audioPlayers.at(-1).source;

    await pressButton(user, 'Play voice note');

    expect(audioPlayers.at(-1).source).not.toEqual(previousSource);
    expect(screen.getAllByLabelText('Pause voice note')).toHaveLength(1);
  });

  test('an audio session that cannot be activated is reported', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { user } = await renderChat({ messages: [buildVoiceNote('a.m4a')] });
    audioPlayers.at(-1).play = () => {
      throw new Error('Session activation failed');
    };

    await pressButton(user, 'Play voice note');

    expect(await screen.findByText(/^Couldn’t play this/)).toBeOnTheScreen();
  });

  test('a playback error is reported and the note can be played again', async () => {
    const { user } = await renderChat({ messages: [buildVoiceNote('a.m4a')] });
    await pressButton(user, 'Play voice note');

    await act(async () => audioPlayers.at(-1).updateStatus({ error: 'Source error' }));

    expect(screen.getByText(/^Couldn’t play this/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Play voice note')).toBeOnTheScreen();
  });
});

describe('Why this reply?', () => {
  async function openTrace(traceOverrides) {
    const trace = { engine: 'built_in', sources: [], latencyMs: 2100, ...traceOverrides };
    const result = await renderChat({ messages: [buildMessage({ author: 'bot', trace })] });
    await pressButton(result.user, 'Why this reply?');
    return result;
  }

  test.each([
    ['knowledge', { name: 'KnowledgeItem', params: { knowledgeItemId: 'source-1' } }],
    ['asset', { name: 'Asset', params: { assetId: 'source-1' } }],
  ])('a source of type %s opens its editor', async (type, expectedRoute) => {
    const { user, navigation } = await openTrace({
      sources: [{ type, id: 'source-1', title: 'Delivery' }],
    });

    await pressButton(user, /^Delivery/);

    expect(navigation.getCurrentRoute()).toMatchObject(expectedRoute);
  });

  test('a fallback from the model is explained', async () => {
    await openTrace({ fallbackReason: 'timeout' });

    expect(screen.getByText(/the built-in bot stepped in/)).toBeOnTheScreen();
  });
});

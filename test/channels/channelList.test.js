import { act, screen, waitFor } from '@testing-library/react-native';

import { buildChannel, channels, findProvider } from '../handlers/channels';
import {
  failNextRequest,
  pauseRequests,
  pressButton,
  pressDialogButton,
  renderScreen,
} from '../support';

const findSwitch = () => screen.findByRole('switch', { name: 'Answer on WhatsApp, Lemon Tree' });

test.each([
  [{}, 'Connected · Lemon Tree'],
  [{ paused: true }, 'Paused · Lemon Tree'],
  [{ status: 'connecting' }, 'Connecting… · Lemon Tree'],
  [{ status: 'error', lastError: 'access_revoked' }, 'Access was removed'],
  [{ status: 'disconnected' }, 'Disconnected · Lemon Tree'],
])('a channel with %j shows "%s"', async (overrides, expectedText) => {
  channels.push(buildChannel(overrides));

  await renderScreen('Channels');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('each account of a provider has its own switch', async () => {
  channels.push(buildChannel(), buildChannel({ id: 'channel-2', displayName: 'Lime Tree' }));

  await renderScreen('Channels');

  expect(await screen.findAllByRole('switch', { name: /WhatsApp/ })).toHaveLength(2);
});

test('Retry loads the list after a failure', async () => {
  failNextRequest('get', '/providers');
  const { user } = await renderScreen('Channels');

  await pressButton(user, 'Retry');

  expect(await screen.findByText('WhatsApp')).toBeOnTheScreen();
});

test('a provider that is not configured has no Connect button', async () => {
  findProvider('tiktok').isConfigured = false;

  await renderScreen('Channels');

  expect(await screen.findByText('Not available yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Connect TikTok')).not.toBeOnTheScreen();
});

test('the switch turns off before the server pauses the channel', async () => {
  channels.push(buildChannel());
  const resumeRequests = pauseRequests('patch', '/channels/:id');
  const { user } = await renderScreen('Channels');

  await user.press(await findSwitch());

  expect(await findSwitch()).not.toBeChecked();
  resumeRequests();
  await waitFor(() => expect(channels[0].paused).toBe(true));
});

test('a failed pause is rolled back', async () => {
  channels.push(buildChannel());
  const { user } = await renderScreen('Channels');
  const channelSwitch = await findSwitch();
  failNextRequest('patch', '/channels/:id');
  pauseRequests('get', '/channels');

  await user.press(channelSwitch);

  expect(await screen.findByText(/Can’t reach Shopbell/)).toBeOnTheScreen();
  expect(channelSwitch).toBeChecked();
});

test('a channel.status event replaces the switch with Reconnect', async () => {
  channels.push(buildChannel());
  const { services } = await renderScreen('Channels');
  await findSwitch();

  Object.assign(channels[0], { status: 'error', lastError: 'access_revoked' });
  act(() => services.socket.emit('channel.status', { ...channels[0] }));

  expect(await screen.findByLabelText('Reconnect WhatsApp')).toBeOnTheScreen();
});

test.each([
  ['Disconnect', 'disconnected'],
  ['Cancel', 'connected'],
])('%s in the confirmation leaves the channel %s', async (buttonName, expectedStatus) => {
  channels.push(buildChannel());
  const { user } = await renderScreen('Channel', { params: { channelId: channels[0].id } });

  await pressButton(user, 'Disconnect');
  await pressDialogButton(user, buttonName);

  await waitFor(() => expect(channels[0].status).toBe(expectedStatus));
});

test("a connector's channel shows its webhook address", async () => {
  const webhookUrl = 'https://api.shopbell.test/webhooks/other_marketplace';
  channels.push(buildChannel({ provider: 'other_marketplace', webhookUrl }));

  await renderScreen('Channel', { params: { channelId: channels[0].id } });

  expect(await screen.findByText(webhookUrl)).toBeOnTheScreen();
});

test("a Meta channel warns about the platform's own automatic replies", async () => {
  channels.push(buildChannel());

  await renderScreen('Channel', { params: { channelId: channels[0].id } });

  expect(await screen.findByText(/WhatsApp’s own greetings/)).toBeOnTheScreen();
});

test('an unknown channel id shows a message', async () => {
  await renderScreen('Channel', { params: { channelId: 'unknown' } });

  expect(await screen.findByText('This channel is no longer here')).toBeOnTheScreen();
});

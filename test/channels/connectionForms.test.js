import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { buildWebsiteChannel, channels } from '../handlers/channels';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  recordRequests,
  renderScreen,
} from '../support';

async function submitCredentials(sellerId) {
  const { user } = await renderScreen('ConnectProvider', { params: { providerId: 'trendyol' } });
  await fillField(user, 'Seller ID', sellerId);
  await fillField(user, 'API key', 'key');
  await fillField(user, 'API secret', 'secret');
  await pressButton(user, 'Check and connect');
}

function renderBubble() {
  channels.push(buildWebsiteChannel('lemon.example'));
  return renderScreen('Channel', { params: { channelId: channels[0].id } });
}

test('credentials are trimmed and connect the marketplace', async () => {
  const requests = recordRequests('post', '/connections');

  await submitCredentials(' 1234 ');

  expect(await screen.findByText('Connected · Lemon Tree')).toBeOnTheScreen();
  expect(requests[0].body.fields).toEqual({ sellerId: '1234', apiKey: 'key', apiSecret: 'secret' });
});

test("a value must match the whole of its field's pattern", async () => {
  await submitCredentials('12a');

  expect(await screen.findByText('Enter your seller ID, in digits only.')).toBeOnTheScreen();
});

test("the server's field error appears and the input is kept", async () => {
  const details = [{ field: 'fields.apiKey', message: 'Trendyol refused this key.' }];
  failNextRequest(
    'post',
    '/connections',
    createErrorResponse(422, 'invalid_input', 'Check.', details),
  );

  await submitCredentials('1234');

  expect(await screen.findByText('Trendyol refused this key.')).toBeOnTheScreen();
  expect(screen.getByLabelText('API secret')).toHaveDisplayValue('secret');
});

test('the chosen country is sent as its code', async () => {
  const requests = recordRequests('post', '/connections');
  const { user } = await renderScreen('ConnectProvider', {
    params: { providerId: 'mercado_libre' },
  });

  await pressButton(user, 'Country, Choose');
  await user.press(screen.getByRole('radio', { name: 'Mexico' }));
  await pressButton(user, 'Continue to Mercado Libre');

  await waitFor(() => expect(requests[0]?.body.fields).toEqual({ country: 'MX' }));
});

test('a new website bubble shows its embed snippet', async () => {
  const { user } = await renderScreen('BubbleDomain');

  await fillField(user, 'Your website', 'lemon.example');
  await pressButton(user, 'Get my code');

  expect(await screen.findByText(/data-widget-key/)).toBeOnTheScreen();
});

test('Copy puts the snippet on the clipboard', async () => {
  const { user } = await renderBubble();

  await pressButton(user, 'Copy: Code for your website');

  expect(setStringAsync).toHaveBeenCalledWith(channels[0].embedSnippet);
});

test('Share passes the snippet to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });
  const { user } = await renderBubble();

  await pressButton(user, 'Share: Code for your website');

  expect(Share.share).toHaveBeenCalledWith({ message: channels[0].embedSnippet });
});

test("a bubble's allowed domain can be changed", async () => {
  const { user } = await renderBubble();

  await pressButton(user, /Allowed website/);
  await fillField(user, 'Your website', 'lime.example');
  await pressButton(user, 'Save');

  expect(await screen.findByText('lime.example')).toBeOnTheScreen();
  expect(channels).toMatchObject([{ allowedDomain: 'lime.example' }]);
});

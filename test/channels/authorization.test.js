import { act, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import {
  AUTHORIZATION_URL,
  buildAccount,
  buildChannel,
  channels,
  CONFIRMATION_CODE,
  connection,
} from '../handlers/channels';
import {
  createErrorResponse,
  failNextRequest,
  pressButton,
  recordRequests,
  renderApp,
  renderScreen,
} from '../support';

const RETURN_URL = 'shopbell://connections/return';
const REDIRECT_URL = `${RETURN_URL}?connectionId=connection-1&code=${CONFIRMATION_CODE}`;
const COMPLETION_PATH = '/connections/:connectionId/complete';

function renderResult(params) {
  return renderScreen('ConnectionResult', {
    params: { connectionId: connection.id, code: CONFIRMATION_CODE, ...params },
  });
}

test('Connect authorizes in the browser and returns to the connected channel', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: REDIRECT_URL });
  const { user } = await renderScreen('Channels');

  await user.press(await screen.findByLabelText('Connect Instagram'));

  expect(await screen.findByText('Connected · Lemon Tree')).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, RETURN_URL);
});

test('a redirect that also arrives as a link completes the connection once', async () => {
  const completions = recordRequests('post', COMPLETION_PATH);
  let resolveSession;
  openAuthSessionAsync.mockReturnValueOnce(new Promise((resolve) => (resolveSession = resolve)));
  const { user } = await renderApp({ url: 'shopbell://channels' });
  await user.press(await screen.findByLabelText('Connect Instagram'));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  await act(async () => {
    const [, onUrlEvent] = Linking.addEventListener.mock.lastCall;
    onUrlEvent({ url: REDIRECT_URL });
    resolveSession({ type: 'success', url: REDIRECT_URL });
  });

  expect(await screen.findByText('Connected · Lemon Tree')).toBeOnTheScreen();
  expect(completions).toHaveLength(1);
});

test.each(['', '#_=_'])(
  'the return link with suffix "%s" connects after a cold start',
  async (suffix) => {
    await renderApp({ url: `${REDIRECT_URL}${suffix}` });

    expect(await screen.findByText('Connected · Lemon Tree')).toBeOnTheScreen();
  },
);

test('closing the browser enables Connect again', async () => {
  const { user } = await renderScreen('Channels');

  await user.press(await screen.findByLabelText('Connect Instagram'));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());

  await waitFor(() => expect(screen.getByLabelText('Connect Instagram')).toBeEnabled());
});

test('an abandoned authorization is cancelled only when the owner leaves the screen', async () => {
  const { user } = await renderApp({ url: 'shopbell://channels' });
  await user.press(await screen.findByLabelText('Connect Instagram'));
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByLabelText('Connect Instagram')).toBeEnabled());
  expect(connection.failureReason).toBeNull();

  await pressButton(user, 'Back');

  await waitFor(() => expect(connection.failureReason).toBe('cancelled'));
});

test('leaving without choosing an account cancels the attempt', async () => {
  connection.accounts.push(buildAccount('Lime Tree'));
  const { user } = await renderApp({ url: REDIRECT_URL });
  await screen.findByText('Choose an account');

  await pressButton(user, 'Back');

  await waitFor(() => expect(connection.failureReason).toBe('cancelled'));
});

test("a refused start shows the server's message", async () => {
  const message = 'You can connect up to 30 channels.';
  failNextRequest(
    'post',
    '/connections',
    createErrorResponse(409, 'channel_limit_reached', message),
  );
  const { user } = await renderScreen('Channels');

  await user.press(await screen.findByLabelText('Connect Instagram'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the chosen account is connected', async () => {
  connection.accounts.push(buildAccount('Lime Tree'));
  const { user } = await renderResult();

  await user.press(await screen.findByRole('radio', { name: 'Lime Tree' }));
  await pressButton(user, 'Connect');

  expect(await screen.findByText('Connected · Lime Tree')).toBeOnTheScreen();
  expect(connection.failureReason).toBeNull();
});

test('an account that is already connected is marked in the list of accounts', async () => {
  connection.accounts.push(buildAccount('Lime Tree'));
  channels.push(buildChannel({ provider: 'instagram', externalAccountId: 'id-Lime Tree' }));

  await renderResult();

  expect(await screen.findByRole('radio', { name: /Lime Tree/ })).toHaveTextContent(/Connected/);
});

test("another business's account cannot be chosen", async () => {
  connection.accounts.push(buildAccount('Lime Tree', { isAvailable: false }));

  await renderResult();

  expect(await screen.findByRole('radio', { name: /Lime Tree/ })).toBeDisabled();
});

test('Try again reopens the authorization after a denial', async () => {
  Object.assign(connection, { status: 'failed', failureReason: 'denied' });
  const { user } = await renderResult({ code: undefined });
  await screen.findByText('Access wasn’t allowed');

  await pressButton(user, 'Try again');

  await waitFor(() =>
    expect(openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, RETURN_URL),
  );
});

test.each([{ connectionId: 'unknown' }, { connectionId: undefined }, { code: 'wrong' }])(
  'a link with %p shows as expired',
  async (params) => {
    await renderResult(params);

    expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
  },
);

test('an attempt that expires before its completion shows as expired', async () => {
  failNextRequest(
    'post',
    COMPLETION_PATH,
    createErrorResponse(409, 'connection_closed', 'Expired.'),
  );

  await renderResult();

  expect(await screen.findByText('This link has expired')).toBeOnTheScreen();
});

test('a failed completion can be repeated', async () => {
  failNextRequest('post', COMPLETION_PATH);
  const { user } = await renderResult();

  await pressButton(user, 'Connect');

  expect(await screen.findByText('Instagram is connected')).toBeOnTheScreen();
});

test('the link of a completed attempt opens the list', async () => {
  channels.push(buildChannel({ provider: 'instagram' }));
  Object.assign(connection, { status: 'completed', accounts: [], channel: channels[0] });

  await renderResult();

  expect(await screen.findByText('Connected · Lemon Tree')).toBeOnTheScreen();
});

test("Telegram's authorization opens in its own app", async () => {
  const { user } = await renderScreen('ConnectProvider', { params: { providerId: 'telegram' } });

  await pressButton(user, 'Open Telegram');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(AUTHORIZATION_URL));
});

test("Telegram's confirmation link leads to the last step", async () => {
  connection.provider = 'telegram';

  await renderResult();

  expect(await screen.findByText('One step left')).toBeOnTheScreen();
});

test('during onboarding, Skip becomes Continue once a channel is connected', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: REDIRECT_URL });
  const { user } = await renderScreen('Channels', { params: { isOnboarding: true } });
  await screen.findByText('Skip for now');

  await user.press(await screen.findByLabelText('Connect Instagram'));

  expect(await screen.findByText('Continue')).toBeOnTheScreen();
});

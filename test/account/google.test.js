import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { buildGoogleConnection, GOOGLE_AUTHORIZATION_URL, googleStatus } from '../handlers/account';
import {
  failNextRequest,
  pressButton,
  pressDialogButton,
  renderApp,
  renderScreen,
} from '../support';

const RETURN_URL = 'shopbell://account/google/spreadsheet';
const REDIRECT_URL = `${RETURN_URL}?connectionId=attempt-1&code=code-1`;
const CONNECTED_TEXT = 'Connected bakery@gmail.example';

test('Connect authorizes in the browser and returns to Account', async () => {
  openAuthSessionAsync.mockResolvedValueOnce({ type: 'success', url: REDIRECT_URL });
  const { user } = await renderScreen('Account');

  await pressButton(user, 'Connect Google Sheets');

  expect(await screen.findByText(CONNECTED_TEXT)).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(GOOGLE_AUTHORIZATION_URL, RETURN_URL);
});

test('a link whose completion request fails can be retried', async () => {
  failNextRequest('post', '/google/connections/:connectionId/complete');
  const { user } = await renderApp({ url: REDIRECT_URL });

  await pressButton(user, 'Retry');

  expect(await screen.findByText(CONNECTED_TEXT)).toBeOnTheScreen();
});

test('a denied authorization is explained', async () => {
  await renderApp({ url: `${RETURN_URL}?connectionId=attempt-1&error=denied` });

  expect(await screen.findByText(/Access wasn’t allowed/)).toBeOnTheScreen();
});

test('a revoked connection names the cause and offers Reconnect', async () => {
  googleStatus.calendar = buildGoogleConnection({ status: 'error', errorReason: 'access_revoked' });

  await renderScreen('Account');

  expect(await screen.findByText('Access was removed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reconnect Google Calendar')).toBeOnTheScreen();
});

test('disconnecting the calendar keeps the spreadsheet', async () => {
  googleStatus.calendar = buildGoogleConnection();
  googleStatus.spreadsheet = buildGoogleConnection();
  const { user } = await renderScreen('Account');

  await pressButton(user, /^Google Calendar/);
  await pressButton(user, /^Disconnect/);
  await pressDialogButton(user, 'Disconnect');

  expect(await screen.findByLabelText('Connect Google Calendar')).toBeOnTheScreen();
  expect(screen.getByText(CONNECTED_TEXT)).toBeOnTheScreen();
});

test('a server without a Google client offers no Connect button', async () => {
  googleStatus.isConfigured = false;

  await renderScreen('Account');

  expect(await screen.findByText(/Google isn’t set up/)).toBeOnTheScreen();
  expect(screen.queryByText('Connect')).toBeNull();
});

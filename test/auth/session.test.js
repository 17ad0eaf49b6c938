import { screen } from '@testing-library/react-native';

import { loadSession } from '../../src/services/sessionStorage';
import {
  createErrorResponse,
  createToken,
  failNextRequest,
  pauseRequests,
  renderApp,
} from '../support';

const SIGNED_OUT_NOTICE = 'You were signed out. Please sign in again.';

const findSignInButton = () => screen.findByRole('button', { name: 'Sign in' });

test('the first launch opens Sign-in without a notice', async () => {
  await renderApp({ session: null });
  await findSignInButton();

  expect(screen.queryByText(SIGNED_OUT_NOTICE)).toBeNull();
});

test('a stored session opens the Inbox without waiting for the server', async () => {
  pauseRequests('get', '/*');

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Inbox' })).toBeSelected();
});

test('an expired token opens Sign-in with a notice', async () => {
  await renderApp({ session: { token: createToken({ lifetimeSeconds: -1 }), isOnboarded: true } });

  expect(await screen.findByText(SIGNED_OUT_NOTICE)).toBeOnTheScreen();
});

test('a malformed stored token opens Sign-in', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await renderApp({ session: { token: 'malformed', isOnboarded: true } });

  expect(await findSignInButton()).toBeOnTheScreen();
});

test('a 401 clears the stored token and returns to Sign-in', async () => {
  const refusal = createErrorResponse(401, 'unauthorized', 'Please sign in again.');
  failNextRequest('get', '/conversations/summary', refusal);

  await renderApp();

  expect(await screen.findByText(SIGNED_OUT_NOTICE)).toBeOnTheScreen();
  expect(await loadSession()).toBeNull();
});

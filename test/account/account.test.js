import { screen } from '@testing-library/react-native';

import { version } from '../../package.json';
import { loadSession } from '../../src/services/sessionStorage';
import { account } from '../handlers/account';
import { OWNER } from '../handlers/auth';
import {
  failNextRequest,
  pressButton,
  pressDialogButton,
  recordRequests,
  renderScreen,
} from '../support';

async function renderAndSignOut() {
  const { user, store } = await renderScreen('Account');
  const { token } = store.getState().session;
  await screen.findByText(OWNER.email);
  await pressButton(user, 'Sign out');
  await pressDialogButton(user, 'Sign out');
  await screen.findByRole('button', { name: 'Sign in' });
  return { store, token };
}

test('the email, the version and the independence statement are shown', async () => {
  await renderScreen('Account');

  expect(await screen.findByText(OWNER.email)).toBeOnTheScreen();
  expect(screen.getByText(version)).toBeOnTheScreen();
  expect(screen.getByText(/Shopbell is independent of the platforms/)).toBeOnTheScreen();
});

test('the plan is shown with its status, end and usage', async () => {
  account.plan = { name: 'Growth', status: 'past_due', endsOn: '2027-02-01' };

  await renderScreen('Account');

  expect(await screen.findByText('Growth')).toBeOnTheScreen();
  expect(screen.getByText('Payment overdue')).toBeOnTheScreen();
  expect(screen.getByText('Until Feb 1, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Knowledge, 42 of 1,000')).toBeOnTheScreen();
});

test('signing out revokes the token on the server', async () => {
  const requests = recordRequests('post', '/auth/logout');

  const { token } = await renderAndSignOut();

  expect(requests).toMatchObject([{ authorization: `Bearer ${token}` }]);
});

test("signing out removes the account's cached responses", async () => {
  const { store } = await renderAndSignOut();

  expect(store.getState().api.queries).toEqual({});
});

test('signing out clears the stored token even if the server is unreachable', async () => {
  failNextRequest('post', '/auth/logout');

  await renderAndSignOut();

  expect(await loadSession()).toBeNull();
});

test('cancelling the dialog keeps the session', async () => {
  const { user } = await renderScreen('Account');

  await pressButton(user, 'Sign out');
  await pressDialogButton(user, 'Cancel');

  expect(await loadSession()).not.toBeNull();
});

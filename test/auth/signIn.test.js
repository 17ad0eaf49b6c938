import { screen, waitFor } from '@testing-library/react-native';

import { loadSession } from '../../src/services/sessionStorage';
import { OWNER } from '../handlers/auth';
import {
  advanceTime,
  createErrorResponse,
  failNextRequest,
  fillField,
  pauseRequests,
  pressButton,
  recordRequests,
  renderApp,
} from '../support';

async function submitSignIn({ email, password } = OWNER) {
  const { user } = await renderApp({ session: null });
  await fillField(user, 'Email', email);
  await fillField(user, 'Password', password);
  await pressButton(user, 'Sign in');
  return { user };
}

async function pressGoogleButton(requestIdToken) {
  const services = { googleSignIn: { isAvailable: true, requestIdToken } };
  const { user } = await renderApp({ session: null, services });
  await pressButton(user, 'Continue with Google');
}

const findInboxTab = () => screen.findByRole('tab', { name: /^Inbox/ });

describe('with a password', () => {
  test('correct credentials open the Inbox', async () => {
    await submitSignIn();

    expect(await findInboxTab()).toBeSelected();
  });

  test('the session is stored for the next launch', async () => {
    await submitSignIn();
    await findInboxTab();

    expect(await loadSession()).toEqual({ token: expect.any(String), isOnboarded: true });
  });

  test('whitespace around the email is ignored', async () => {
    await submitSignIn({ ...OWNER, email: ` ${OWNER.email} ` });

    expect(await findInboxTab()).toBeOnTheScreen();
  });

  test("a wrong password shows the server's message and keeps the input", async () => {
    await submitSignIn({ ...OWNER, password: 'wrong password' });

    expect(await screen.findByText("That email or password isn't right.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER.email);
  });

  test('invalid fields show their errors and send no request', async () => {
    const requests = recordRequests('post', '/auth/login');

    await submitSignIn({ email: 'owner@', password: '' });

    expect(await screen.findByText(/Enter an email address like/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('Retry signs in after the server was unreachable', async () => {
    failNextRequest('post', '/auth/login');
    const { user } = await submitSignIn();
    await screen.findByText(/Can’t reach Shopbell/);

    await pressButton(user, 'Retry');

    expect(await findInboxTab()).toBeOnTheScreen();
  });

  test('a slow server times out with Retry', async () => {
    pauseRequests('post', '/auth/login');
    await submitSignIn();

    await advanceTime(15_000);

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('the return key does not submit again during a request', async () => {
    const resumeRequests = pauseRequests('post', '/auth/login');
    const requests = recordRequests('post', '/auth/login');
    const { user } = await submitSignIn();

    await user.type(screen.getByLabelText('Password'), '', { submitEditing: true });
    resumeRequests();
    await findInboxTab();

    expect(requests).toHaveLength(1);
  });

  test('the password can be revealed', async () => {
    const { user } = await renderApp({ session: null });
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton(user, 'Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('with Google', () => {
  test('the ID token is exchanged for a session', async () => {
    const requests = recordRequests('post', '/auth/google');

    await pressGoogleButton(async () => 'signed-id-token');
    await findInboxTab();

    expect(requests[0].body).toEqual({ idToken: 'signed-id-token' });
  });

  test('cancelling the account chooser sends no request', async () => {
    const requests = recordRequests('post', '/auth/google');

    await pressGoogleButton(async () => null);

    await waitFor(() => expect(screen.getByLabelText('Continue with Google')).toBeEnabled());
    expect(requests).toEqual([]);
  });

  test("a refusal shows the server's message", async () => {
    const refusal = createErrorResponse(409, 'email_taken', 'Sign in with your password.');
    failNextRequest('post', '/auth/google', refusal);

    await pressGoogleButton(async () => 'signed-id-token');

    expect(await screen.findByText('Sign in with your password.')).toBeOnTheScreen();
  });

  test('an SDK failure is reported without its technical message', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pressGoogleButton(() => Promise.reject(new Error('DEVELOPER_ERROR')));

    expect(await screen.findByText(/Google sign-in didn’t work/)).toBeOnTheScreen();
  });

  test('a build without Google client ids has no Google button', async () => {
    await renderApp({ session: null, services: { googleSignIn: { isAvailable: false } } });
    await screen.findByLabelText('Email');

    expect(screen.queryByLabelText('Continue with Google')).toBeNull();
  });
});

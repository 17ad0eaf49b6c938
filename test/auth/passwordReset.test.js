import { screen } from '@testing-library/react-native';

import { OWNER, RESET_CODE } from '../handlers/auth';
import {
  createErrorResponse,
  failNextRequest,
  fillField,
  pressButton,
  recordRequests,
  renderApp,
} from '../support';

async function requestCode() {
  const { user } = await renderApp({ session: null });
  await pressButton(user, 'Forgot password?');
  await fillField(user, 'Email', OWNER.email);
  await pressButton(user, 'Send code');
  return { user };
}

async function submitCode(code) {
  const { user } = await requestCode();
  await fillField(user, 'Code', code);
  await fillField(user, 'New password', 'a new password');
  await pressButton(user, 'Save password');
}

test('the emailed code and a new password sign the owner in', async () => {
  await submitCode(RESET_CODE);

  expect(await screen.findByRole('tab', { name: /^Inbox/ })).toBeOnTheScreen();
});

test('spaces and punctuation in a pasted code are ignored', async () => {
  const requests = recordRequests('post', '/auth/password-resets');

  await submitCode(` ${RESET_CODE}.`);
  await screen.findByText('Your password was changed.');

  expect(requests[0].body).toEqual({
    email: OWNER.email,
    code: RESET_CODE,
    password: 'a new password',
  });
});

test('a wrong code is reported at its field and the password is kept', async () => {
  await submitCode('111111');

  expect(await screen.findByHintText('That code is wrong.')).toHaveAccessibleName('Code');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('an incomplete code is refused before it uses an attempt', async () => {
  const requests = recordRequests('post', '/auth/password-resets');

  await submitCode('123');

  expect(await screen.findByText('Enter the 6 digits from the email.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a new code can be requested for the same email', async () => {
  const requests = recordRequests('post', '/auth/password-reset-codes');
  const { user } = await requestCode();

  await pressButton(user, 'Send a new code');
  await screen.findByText('A new code is on its way.');

  expect(requests.map((request) => request.body.email)).toEqual([OWNER.email, OWNER.email]);
});

test("a rate limit shows the server's message without Retry", async () => {
  const refusal = createErrorResponse(429, 'rate_limited', 'Too many attempts.');
  failNextRequest('post', '/auth/password-reset-codes', refusal);

  await requestCode();

  expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

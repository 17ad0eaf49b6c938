import { screen } from '@testing-library/react-native';

import { OWNER } from '../handlers/auth';
import { business } from '../handlers/business';
import { fillField, pressButton, recordRequests, renderApp } from '../support';

async function submitRegistration({ email = 'new@shop.example', password = 'long enough' } = {}) {
  const { user } = await renderApp({ session: null });
  await pressButton(user, 'Create an account');
  await fillField(user, 'Email', email);
  await fillField(user, 'Password', password);
  await pressButton(user, 'Create account');
}

test('a new account opens Onboarding', async () => {
  business.onboardingCompleted = false;

  await submitRegistration();

  expect(await screen.findByRole('heading', { name: 'Set up your business' })).toBeOnTheScreen();
});

test("a taken email shows the server's message at the email field", async () => {
  await submitRegistration({ email: OWNER.email });

  const invalidField = await screen.findByHintText('This email has an account.');
  expect(invalidField).toHaveAccessibleName('Email');
});

test("a password below the server's minimum length sends no request", async () => {
  const requests = recordRequests('post', '/auth/register');

  await submitRegistration({ password: 'short' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('the email typed on Sign-in is carried over', async () => {
  const { user } = await renderApp({ session: null });
  await fillField(user, 'Email', 'new@shop.example');

  await pressButton(user, 'Create an account');
  await screen.findByRole('heading', { name: 'Create your account' });

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('new@shop.example');
});

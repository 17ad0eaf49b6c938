import { test } from '@playwright/test';

import { closeSheet, locateButton, locateField, signIn } from '../support/app';
import { generateCredentials, registerOwner } from '../support/owner';
import { captureLoadingAndError, captureOffline, captureState } from './capture';

test('Sign-in', async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto('/');
  await locateButton(page, 'Sign in').waitFor();
  await captureState(page, 'sign-in');
  await captureOffline(page, 'sign-in');
  await locateButton(page, 'Sign in').click();
  await captureState(page, 'sign-in-errors');

  await locateField(page, 'Email').fill(email);
  await locateField(page, 'Password').fill(password);
  await locateButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await captureState(page, 'sign-in-refused');
});

test('a revoked session', async ({ page }) => {
  const owner = await registerOwner();
  await owner.api.post('/auth/logout');
  await signIn(page, owner);
  await locateButton(page, 'Sign in').waitFor();
  await captureState(page, 'sign-in-expired');
});

test('password reset', async ({ page }) => {
  await page.goto('/');
  await locateButton(page, 'Forgot password?').click();
  await captureState(page, 'forgot-password');

  await locateField(page, 'Email').fill(generateCredentials().email);
  await locateButton(page, 'Send code').click();
  await locateField(page, 'Code').waitFor();
  await captureState(page, 'reset-password');
  await locateButton(page, 'Save password').click();
  await captureState(page, 'reset-password-errors');
});

test('Register and Onboarding', async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto('/');
  await locateButton(page, 'Create an account').click();
  await captureState(page, 'register');
  await locateButton(page, 'Create account').click();
  await captureState(page, 'register-errors');

  await locateField(page, 'Email').fill(email);
  await page.getByPlaceholder('Choose a password').fill(password);
  await locateButton(page, 'Create account').click();
  await locateField(page, 'Business name').waitFor();
  await captureState(page, 'onboarding');

  await locateButton(page, /^Time zone/).click();
  await captureState(page, 'onboarding-time-zones');
  await closeSheet(page);
  await locateButton(page, 'Continue').click();
  await captureState(page, 'onboarding-errors');
  await captureLoadingAndError(page, 'onboarding', /\/locale-options$/);
});

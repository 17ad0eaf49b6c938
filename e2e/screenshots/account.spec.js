import { test } from '@playwright/test';

import { locateButton, locateField } from '../support/app';
import { generateCredentials } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Sign-in and password reset', async ({ page }) => {
  await page.goto('/');
  await locateButton(page, 'Sign in').waitFor();
  await captureState(page, 'sign-in');
  await locateButton(page, 'Sign in').click();
  await captureState(page, 'sign-in-errors');

  await page.getByText('Forgot password?').click();
  await captureState(page, 'forgot-password');
  await locateField(page, 'Email').fill(generateCredentials().email);
  await locateButton(page, 'Send code').click();
  await locateField(page, 'Code').waitFor();
  await captureState(page, 'reset-password');
});

test('Register and Onboarding', async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto('/');
  await page.getByText('Create an account').click();
  await captureState(page, 'register');

  await locateField(page, 'Email').fill(email);
  await page.getByPlaceholder('Choose a password').fill(password);
  await locateButton(page, 'Create account').click();
  await locateField(page, 'Business name').waitFor();
  await captureState(page, 'onboarding');
});

test('More and Account', async ({ page }) => {
  await signInAsDemoOwner(page, '/more');
  await locateButton(page, /^Account/).waitFor();
  await captureState(page, 'more');

  await locateButton(page, /^Account/).click();
  await captureState(page, 'account');
  await locateButton(page, 'Sign out').click();
  await captureState(page, 'account-sign-out');
});

test('Business details', async ({ page }) => {
  await signInAsDemoOwner(page, '/more');
  await locateButton(page, /^Business details/).click();
  await locateField(page, 'Business name').waitFor();
  await captureState(page, 'business-details');
  await captureLoadingAndError(page, 'business-details', /\/locale-options$/);
});

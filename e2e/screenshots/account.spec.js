import { test } from '@playwright/test';

import { locateButton, locateField, signIn } from '../support/app';
import { generateCredentials, registerOwner } from '../support/owner';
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

test('Google connections', async ({ page }) => {
  await signInAsDemoOwner(page, '/account');
  await locateButton(page, /^Google Sheets/).click();
  await captureState(page, 'account-spreadsheet');

  await page.goto('/account/google/calendar?error=denied');
  await locateButton(page, 'Try again').waitFor();
  await captureState(page, 'account-google-denied');
});

test('Account of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/account');
  await locateButton(page, 'Connect Google Sheets').waitFor();
  await captureState(page, 'account-new');
  await captureLoadingAndError(page, 'account', /\/api\/v1\/(account|google)$/);
});

test('Change password and Delete account', async ({ page }) => {
  await signIn(page, await registerOwner(), '/account/password');
  await locateButton(page, 'Save password').waitFor();
  await captureState(page, 'change-password');

  await page.goto('/account/delete');
  await locateButton(page, 'Delete my account').waitFor();
  await captureState(page, 'delete-account');
  await locateField(page, 'Current password').fill('any password');
  await locateButton(page, 'Delete my account').click();
  await captureState(page, 'delete-account-dialog');
});

test('Business details', async ({ page }) => {
  await signInAsDemoOwner(page, '/more');
  await locateButton(page, /^Business details/).click();
  await locateField(page, 'Business name').waitFor();
  await captureState(page, 'business-details');
  await captureLoadingAndError(page, 'business-details', /\/locale-options$/);
});

import { test } from '@playwright/test';

import { locateButton, locateField, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Account', async ({ page }) => {
  await signInAsDemoOwner(page, '/account');
  await locateButton(page, 'Change password').waitFor();
  await captureState(page, 'account');

  await locateButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureState(page, 'account-end');
  await locateButton(page, 'Sign out').click();
  await captureState(page, 'account-sign-out');
});

test('Google connections', async ({ page }) => {
  await signInAsDemoOwner(page, '/account');
  await locateButton(page, /^Google Sheets/).click();
  await captureState(page, 'account-spreadsheet');
  await locateButton(page, /^Disconnect/).click();
  await captureState(page, 'account-disconnect-dialog');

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
  await locateButton(page, 'Save password').click();
  await captureState(page, 'change-password-errors');

  await page.goto('/account/delete');
  await locateButton(page, 'Delete my account').waitFor();
  await captureState(page, 'delete-account');
  await locateField(page, 'Current password').fill('any password');
  await locateButton(page, 'Delete my account').click();
  await captureState(page, 'delete-account-dialog');
});

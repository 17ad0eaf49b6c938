import { test } from '@playwright/test';

import { locateButton, signIn } from '../support/app';
import { relaunchWithPermission } from '../support/notifications';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Alerts', async ({ page }) => {
  await signInAsDemoOwner(page, '/alerts');
  await locateButton(page, /mentioned/).waitFor();
  await captureState(page, 'alerts');

  await page.getByRole('tab', { name: 'Keywords' }).click();
  await locateButton(page, /^Remove /).waitFor();
  await captureState(page, 'alerts-keywords');
  await captureLoadingAndError(page, 'alerts-keywords', /\/alert-keywords/);

  await page.getByRole('tab', { name: 'Activity' }).click();
  await captureLoadingAndError(page, 'alerts', /\/v1\/alerts(\?|$)/);
});

test('the notification permission', async ({ page }) => {
  await signInAsDemoOwner(page);
  await relaunchWithPermission(page, 'askable');
  await locateButton(page, 'Turn on').waitFor();
  await captureState(page, 'notifications-prompt');

  await relaunchWithPermission(page, 'denied');
  await locateButton(page, 'Settings').waitFor();
  await captureState(page, 'inbox-notifications-denied');
  await locateButton(page, /^Alerts/).click();
  await locateButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Bookings' }).waitFor();
  await captureState(page, 'notifications-denied');
  await captureLoadingAndError(page, 'notifications', /\/v1\/device$/);
});

test('Alerts of a new account', async ({ page }) => {
  await signIn(page, await registerOwner(), '/alerts');
  await locateButton(page, 'Add a keyword').waitFor();
  await captureState(page, 'alerts-empty');

  await locateButton(page, 'Add a keyword').click();
  await locateButton(page, 'Add refund').waitFor();
  await captureState(page, 'alerts-keywords-empty');
  await locateButton(page, 'Add keyword').click();
  await captureState(page, 'alerts-keywords-errors');
});

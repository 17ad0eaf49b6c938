import { test } from '@playwright/test';

import { closeSheet, locateButton, locateInboxRow, signIn, swipeRow } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Inbox', async ({ page }) => {
  await signInAsDemoOwner(page);
  const row = locateInboxRow(page, 'Daniel Okafor');
  await row.waitFor();
  await captureState(page, 'inbox');

  await swipeRow(page, row, -200);
  await captureState(page, 'inbox-swipe');

  await locateButton(page, 'Channel').click();
  await captureState(page, 'inbox-channel-filter');
  await page.getByRole('radio', { name: 'TikTok' }).click();
  await captureState(page, 'inbox-no-results');

  await captureLoadingAndError(page, 'inbox', /\/conversations(\?|$)/);
});

test('Comments', async ({ page }) => {
  await signInAsDemoOwner(page, '/inbox?segment=comments');
  const editButton = page.getByRole('button', { name: 'Edit' }).first();
  await editButton.waitFor();
  await captureState(page, 'comments');

  await locateButton(page, 'Post').click();
  await captureState(page, 'comments-post-filter');
  await closeSheet(page);

  await page.getByRole('button', { name: 'Hide' }).first().click();
  await captureState(page, 'comments-hide');
  await locateButton(page, 'Cancel').click();

  await editButton.click();
  await captureState(page, 'comments-edit');
  await locateButton(page, 'Back').click();
  await editButton.waitFor();

  await captureLoadingAndError(page, 'comments', /\/v1\/comments$/);
});

test('a new account', async ({ page }) => {
  await signIn(page, await registerOwner());
  await locateButton(page, 'Connect a channel').waitFor();
  await captureState(page, 'inbox-empty');

  await page.getByRole('tab', { name: 'Comments' }).click();
  await captureState(page, 'comments-empty');
});

import { test } from '@playwright/test';

import { closeSheet, locateButton, locateField, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

const COMMENTS_PATH = '/inbox?segment=comments';

const locateFirstButton = (page, name) => page.getByRole('button', { name }).first();

test('Comments', async ({ page }) => {
  await signInAsDemoOwner(page, COMMENTS_PATH);
  await locateFirstButton(page, 'Edit').waitFor();
  await captureState(page, 'comments');

  await locateButton(page, 'Post').click();
  await captureState(page, 'comments-post-filter');
  await closeSheet(page);

  await locateFirstButton(page, 'Hide').click();
  await captureState(page, 'comments-hide');
  await locateButton(page, 'Cancel').click();

  await locateButton(page, /^Needs you/).click();
  await captureState(page, 'comments-needs-you');
  await captureLoadingAndError(page, 'comments', /\/v1\/comments$/);
});

test('editing a reply', async ({ page }) => {
  await signInAsDemoOwner(page, COMMENTS_PATH);
  await locateFirstButton(page, 'Edit').click();
  await locateField(page, 'Your reply').waitFor();
  await captureState(page, 'comments-edit');

  await locateField(page, 'Your reply').clear();
  await locateButton(page, /^(Save|Delete and repost)$/).click();
  await captureState(page, 'comments-edit-errors');
  await captureLoadingAndError(page, 'comments-edit', /\/v1\/comments\/[\w-]{36}$/);
});

test('Comments of a new account', async ({ page }) => {
  await signIn(page, await registerOwner(), COMMENTS_PATH);
  await locateButton(page, 'Open Channels').waitFor();
  await captureState(page, 'comments-empty');
});

import { test } from '@playwright/test';

import { closeSheet, locateButton, locateText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Report', async ({ page }) => {
  await signInAsDemoOwner(page, '/report');
  for (const days of [90, 30, 7]) {
    await page.getByRole('tab', { name: `${days} days` }).click();
    await locateText(page, 'Chats per day').waitFor();
    await captureState(page, `report-${days}-days`);
  }
  await locateButton(page, 'About these numbers').click();
  await captureState(page, 'report-definitions');
  await closeSheet(page);

  await page.route(/\/contacts\/export$/, () => {});
  await locateButton(page, 'Export contacts (.xlsx)').click();
  await locateText(page, 'Top complaints').scrollIntoViewIfNeeded();
  await captureState(page, 'report-exporting');
  await captureLoadingAndError(page, 'report', /\/reports\?/);
});

test('Chats of a question', async ({ page }) => {
  await signInAsDemoOwner(page, '/report');
  await page
    .getByRole('button', { name: /\d chats?$/ })
    .first()
    .click();
  await locateButton(page, 'Teach your bot the answer').waitFor();
  await captureState(page, 'report-topic');
  await captureLoadingAndError(page, 'report-topic', /\/v1\/reports\/topics\//);
});

test('Report of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/report');
  await locateText(page, 'No chats in the last 7 days').waitFor();
  await captureState(page, 'report-empty');
});

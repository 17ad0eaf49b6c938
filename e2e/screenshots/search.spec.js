import { test } from '@playwright/test';

import { locateButton, locateField, locateText } from '../support/app';
import { captureState, signInAsDemoOwner } from './capture';

test.beforeEach(({ page }) => signInAsDemoOwner(page, '/search'));

test('Search', async ({ page }) => {
  const field = locateField(page, 'Search chats');
  await field.waitFor();
  await captureState(page, 'search');

  await field.fill('zzz');
  await locateText(page, 'No matches').waitFor();
  await captureState(page, 'search-no-results');

  await field.fill('tom');
  await locateText(page, 'Messages').waitFor();
  await captureState(page, 'search-results');

  await locateButton(page, /^Tom Becker/).click();
  await page.getByTestId('highlighted-message').waitFor();
  await captureState(page, 'search-chat');
});

test('a search that does not complete', async ({ page }) => {
  await page.route(/search=tart/, () => {});
  await locateField(page, 'Search chats').fill('tart');
  await page.getByRole('progressbar').last().waitFor();
  await captureState(page, 'search-loading');

  await page.route(/search=cake/, (route) => route.abort());
  await locateField(page, 'Search chats').fill('cake');
  await locateButton(page, 'Retry').waitFor();
  await captureState(page, 'search-error');
});

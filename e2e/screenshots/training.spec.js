import { test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { crawlWebsite, uploadTextFile } from '../support/training';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

const MENU_TEXT = 'Lemon tart, serves eight: $28.\nCarrot cake, serves ten: $38.';

test('Entries', async ({ page }) => {
  await signInAsDemoOwner(page, '/training');
  await locateButton(page, /^See all \d+ entries/).click();
  await locateButton(page, /^Payment methods/).waitFor();
  await captureState(page, 'training-entries');

  await locateButton(page, /^Payment methods/).click();
  await locateButton(page, 'Delete entry').waitFor();
  await captureState(page, 'training-entry');
});

test('Website and files', async ({ page }) => {
  await signIn(page, await registerOwner(), '/training');
  await locateText(page, 'Add a file').waitFor();
  await captureState(page, 'training-empty');

  await crawlWebsite(page);
  await locateText(page, 'Read just now').waitFor();
  await uploadTextFile(page, 'Cake menu.txt', MENU_TEXT);
  await locateText(page, 'Read').waitFor();
  await captureState(page, 'training');

  await locateButton(page, /^Cake menu/).click();
  await locateField(page, 'Keywords').fill('menu, cakes, price list');
  await locateButton(page, 'Add keyword').click();
  await captureState(page, 'training-file');
});

test('Training failures', async ({ page }) => {
  await signIn(page, await registerOwner(), '/training');
  await crawlWebsite(page, '/bakery/missing');
  await locateText(page, 'Couldn’t read it').waitFor();
  await page.route(/\/assets$/, (route) => route.abort());
  await uploadTextFile(page, 'Cake menu.txt', MENU_TEXT);
  await locateText(page, 'Not added').waitFor();
  await captureState(page, 'training-failures');

  await captureLoadingAndError(page, 'training', /\/website-crawl$/);
});

import { test } from '@playwright/test';

import { closeSheet, locateButton, locateField, locateText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { crawlWebsite, uploadTextFile } from '../support/training';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Entries', async ({ page }) => {
  await signInAsDemoOwner(page, '/training');
  await locateButton(page, /^Price list/).waitFor();
  await captureState(page, 'training');

  await locateButton(page, /^See all \d+ entries/).click();
  await locateButton(page, /^Opening hours/).waitFor();
  await captureState(page, 'training-entries');

  await locateButton(page, /^Opening hours/).click();
  await locateButton(page, 'Delete entry').waitFor();
  await captureState(page, 'training-entry');
});

test('Entries of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/training/entries');
  await locateText(page, 'No entries yet').waitFor();
  await captureState(page, 'training-entries-empty');

  await locateButton(page, 'Add an entry').click();
  await locateButton(page, 'Save').click();
  await captureState(page, 'training-entry-errors');
  await locateButton(page, /^Use it on/).click();
  await captureState(page, 'training-entry-scope');
});

test('Files', async ({ page }) => {
  await signInAsDemoOwner(page, '/training/files');
  await locateButton(page, /^Price list/).waitFor();
  await locateButton(page, 'Add a file').click();
  await captureState(page, 'training-files-add');
  await closeSheet(page);

  await locateButton(page, /^Price list/).click();
  await locateField(page, 'Keywords').waitFor();
  await captureState(page, 'training-file');
});

test('Website', async ({ page }) => {
  await signIn(page, await registerOwner(), '/training');
  await locateText(page, 'Add a file').waitFor();
  await captureState(page, 'training-empty');
  await locateButton(page, /^Add your website/).click();
  await captureState(page, 'training-website-address');
  await locateButton(page, 'Back').click();

  await crawlWebsite(page);
  await locateText(page, 'Read just now').waitFor();
  await locateButton(page, 'Website options').click();
  await captureState(page, 'training-website-menu');
  await closeSheet(page);

  await locateButton(page, /^\d+ pages/).click();
  await locateButton(page, /^Catering/).waitFor();
  await captureState(page, 'training-pages');
  await locateButton(page, /^Catering/).click();
  await locateButton(page, 'Delete page').waitFor();
  await captureState(page, 'training-page');
});

test('Training failures', async ({ page }) => {
  await signIn(page, await registerOwner(), '/training');
  await crawlWebsite(page, '/bakery/missing');
  await locateText(page, 'Couldn’t read it').waitFor();
  const upload = new Promise((resolve) => page.route(/\/assets$/, resolve));
  await uploadTextFile(page, 'Christmas and New Year catering menu, final.txt', 'Stollen: $18.');
  await captureState(page, 'training-uploading');

  await (await upload).abort();
  await locateText(page, 'Not added').waitFor();
  await captureState(page, 'training-failures');
  await captureLoadingAndError(page, 'training', /\/website-crawl$/);
});

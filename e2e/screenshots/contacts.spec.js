import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { locateButton, locateField, locateText, openChat, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { test } from '../support/shop';
import { connectChannel } from '../support/simulator';
import { captureLoadingAndError, captureState, LONG_NAME, signInAsDemoOwner } from './capture';

test('Contacts', async ({ page }) => {
  await signInAsDemoOwner(page, '/contacts');
  const row = locateButton(page, /^Lucía Moreno/);
  await row.waitFor();
  await captureState(page, 'contacts');

  await row.click();
  await locateButton(page, 'Open chat').waitFor();
  await captureState(page, 'contact');

  await locateButton(page, 'Delete contact').scrollIntoViewIfNeeded();
  await captureState(page, 'contact-end');

  await captureLoadingAndError(page, 'contact', /\/v1\/contacts\//);
});

test('the list without results', async ({ page }) => {
  await signInAsDemoOwner(page, '/contacts');
  await locateField(page, 'Search by name or phone').fill('zzz');
  await locateText(page, 'No matches').waitFor();
  await captureState(page, 'contacts-no-results');
  await captureLoadingAndError(page, 'contacts', /\/v1\/contacts(\?|$)/);
});

test('the next page of the list', async ({ page }) => {
  const pageRequest = new Promise((resolve) => page.route(/\/contacts\?.*cursor=/, resolve));
  await signInAsDemoOwner(page, '/contacts');
  await locateButton(page, /^Lucía Moreno/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByLabel('Loading more')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureState(page, 'contacts-next-page');

  await (await pageRequest).abort();
  await locateButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureState(page, 'contacts-next-page-failed');
});

test('a first contact with a long name', async ({ page, messenger }) => {
  await page.goto('/contacts');
  await locateText(page, 'No contacts yet').waitFor();
  await captureState(page, 'contacts-empty');

  await locateButton(page, 'Back').click();
  await messenger.sendCustomerMessage(LONG_NAME, 'Hello');
  await openChat(page, LONG_NAME);
  await page.getByRole('heading', { name: LONG_NAME }).click();
  await locateButton(page, 'Open chat').waitFor();
  await captureState(page, 'contact-long-name');

  await locateButton(page, /^Add a note/).click();
  await captureState(page, 'contact-notes');
  await locateButton(page, 'Back').click();
  await locateButton(page, 'Delete contact').click();
  await captureState(page, 'contact-delete-dialog');

  await page.goto(`/contacts/${randomUUID()}`);
  await locateButton(page, 'Go back').waitFor();
  await captureState(page, 'contact-missing');
});

test('follow-ups and saved contacts', async ({ page }) => {
  const owner = await registerOwner();
  await connectChannel(owner, 'messenger');
  await owner.api.patch('/business', { followUpMinutes: 2880, skipSavedContacts: true });
  await signIn(page, owner, '/bot');
  await locateButton(page, /^Bot settings/).click();
  const uploadRow = locateButton(page, /^Use this phone’s contacts/);
  await uploadRow.scrollIntoViewIfNeeded();
  await captureState(page, 'follow-up-settings');

  await uploadRow.click();
  await captureState(page, 'address-book-consent');

  await locateButton(page, 'Continue').click();
  await locateButton(page, /^Phone contacts/).click();
  await captureState(page, 'address-book-menu');
});

import { test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { connectChannel } from '../support/simulator';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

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

test('Search', async ({ page }) => {
  await signInAsDemoOwner(page, '/search');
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

test('Blacklist', async ({ page }) => {
  const owner = await registerOwner();
  await signIn(page, owner, '/blacklist');
  await locateButton(page, 'Add someone').waitFor();
  await captureState(page, 'blacklist-empty');

  await locateButton(page, 'Add someone').click();
  await locateField(page, 'Phone number').fill('(202) 555-0188');
  await captureState(page, 'blacklist-form');

  await owner.api.post('/blacklist-entries', {
    channelKind: 'instagram',
    identifier: '@flourmill',
  });
  await locateButton(page, 'Add').click();
  await locateButton(page, 'Remove @flourmill').waitFor();
  await captureState(page, 'blacklist');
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

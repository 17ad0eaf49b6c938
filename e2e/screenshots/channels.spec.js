import { test } from '@playwright/test';

import { locateButton, locateText, signIn } from '../support/app';
import { allowAccess, openAuthorization } from '../support/connections';
import { registerOwner } from '../support/owner';
import { connectChannel } from '../support/simulator';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Connected channels', async ({ page }) => {
  await signInAsDemoOwner(page, '/channels');
  await locateButton(page, /^WhatsApp/).waitFor();
  await captureState(page, 'channels');

  await locateButton(page, /^Chat bubble/).click();
  await captureState(page, 'channel-bubble');
  await locateButton(page, 'Back').click();

  await locateButton(page, /^WhatsApp/).click();
  await captureState(page, 'channel');
  await locateButton(page, 'Disconnect').click();
  await captureState(page, 'channel-disconnect');
  await locateButton(page, 'Cancel').click();
  await locateButton(page, 'Back').click();

  await captureLoadingAndError(page, 'channels', /\/providers$/);
});

test('Connection forms', async ({ page }) => {
  await signIn(page, await registerOwner(), '/channels');
  await locateButton(page, /^WhatsApp/).waitFor();
  await captureState(page, 'channels-empty');

  for (const name of ['TikTok', 'Telegram', 'Chat', 'Trendyol']) {
    await locateButton(page, new RegExp(`^${name}`)).click();
    await captureState(page, `connect-${name.toLowerCase()}`);
    await locateButton(page, 'Back').click();
  }

  await locateButton(page, /^Other marketplace/).click();
  await locateButton(page, 'Check and connect').click();
  await captureState(page, 'connect-errors');
});

test('Authorization results', async ({ page }) => {
  await signIn(page, await registerOwner(), '/channels');
  await locateButton(await openAuthorization(page, 'Connect Messenger'), 'Deny').click();
  await locateButton(page, 'Try again').waitFor();
  await captureState(page, 'connect-denied');

  await allowAccess(
    await openAuthorization(page, 'Try again'),
    'Lime Tree Café',
    'Lime Tree Catering',
    'Lemon Tree Bakery',
  );
  await page.getByRole('radio', { name: 'Lime Tree Café' }).click();
  await captureState(page, 'connect-accounts');
});

test('Revoked channel', async ({ page }) => {
  const owner = await registerOwner();
  const account = await connectChannel(owner, 'instagram');
  await account.sendCustomerMessage('Maya', 'Hello');
  await account.revokeAccess();
  await signIn(page, owner, '/channels');
  // The server detects the revocation when it sends the reply.
  await locateText(page, 'Access was removed').waitFor();
  await captureState(page, 'channels-revoked');

  await locateButton(page, /^Instagram/).click();
  await captureState(page, 'channel-revoked');
});

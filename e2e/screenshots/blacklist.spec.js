import { test } from '@playwright/test';

import { locateButton, locateField, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState } from './capture';

test('Blacklist', async ({ page }) => {
  const owner = await registerOwner();
  await signIn(page, owner, '/blacklist');
  await locateButton(page, 'Add someone').waitFor();
  await captureState(page, 'blacklist-empty');

  await locateButton(page, 'Add someone').click();
  await locateButton(page, 'Add').click();
  await captureState(page, 'blacklist-form-errors');
  await locateField(page, 'Phone number').fill('(202) 555-0188');
  await captureState(page, 'blacklist-form');

  await owner.api.post('/blacklist-entries', {
    channelKind: 'instagram',
    identifier: '@riverside.stoneground.flour',
  });
  await locateButton(page, 'Add').click();
  await locateButton(page, /^Remove @riverside/).waitFor();
  await captureState(page, 'blacklist');
  await captureLoadingAndError(page, 'blacklist', /\/blacklist-entries/);
});

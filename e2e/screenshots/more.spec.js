import { test } from '@playwright/test';

import { locateButton, locateField, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('More', async ({ page }) => {
  const { email } = await signInAsDemoOwner(page, '/more');
  await page.getByText(email).waitFor();
  await captureState(page, 'more');
  await captureLoadingAndError(page, 'more', /\/v1\/business$/);
});

test('More of a new business with a long name', async ({ page }) => {
  const owner = await registerOwner();
  await owner.api.patch('/business', {
    name: 'Panadería y Pastelería Nuestra Señora de Guadalupe',
  });
  await signIn(page, owner, '/more');
  await page.getByText(owner.email).waitFor();
  await captureState(page, 'more-long-name');
});

test('Business details', async ({ page }) => {
  await signInAsDemoOwner(page, '/business');
  await locateField(page, 'Business name').waitFor();
  await captureState(page, 'business-details');

  await locateField(page, 'Business name').clear();
  await locateButton(page, 'Save').click();
  await captureState(page, 'business-details-errors');

  await locateField(page, 'Business name').fill('Lime Tree Bakery');
  await page.route(/\/v1\/business$/, (route) => route.abort(), { times: 1 });
  await locateButton(page, 'Save').click();
  await captureState(page, 'business-details-save-failed');

  await locateButton(page, 'Back').click();
  await captureState(page, 'business-details-discard');
  await captureLoadingAndError(page, 'business-details', /\/locale-options$/);
});

import { test } from '@playwright/test';

import { closeSheet, locateButton, locateField, signIn } from '../support/app';
import { pickValue } from '../support/commerce';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Services', async ({ page }) => {
  await signInAsDemoOwner(page, '/agenda?segment=services');
  await locateButton(page, /^Bread class/).waitFor();
  await captureState(page, 'services');

  await locateButton(page, /^Bread class/).click();
  await locateField(page, 'Price').waitFor();
  await captureState(page, 'service');

  await locateField(page, 'Name').clear();
  await locateField(page, 'Duration in minutes').fill('2');
  await locateButton(page, 'Save').click();
  await captureState(page, 'service-errors');
});

test('Availability', async ({ page }) => {
  await signInAsDemoOwner(page, '/agenda?segment=availability');
  await locateButton(page, /^Tuesday/).waitFor();
  await captureState(page, 'availability');

  await locateButton(page, /^Buffer/).click();
  await captureState(page, 'availability-buffer');
  await closeSheet(page);
  await locateButton(page, /^Add time off/).scrollIntoViewIfNeeded();
  await captureState(page, 'availability-rules');
  await captureLoadingAndError(page, 'availability', /\/v1\/availability$/);
});

test('Availability of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/agenda?segment=availability');
  await locateButton(page, /^Tuesday/).waitFor();
  await captureState(page, 'availability-empty');
});

test('the hours of a day', async ({ page }) => {
  await signInAsDemoOwner(page, '/availability/1');
  await locateButton(page, 'Copy to Wednesday').click();
  await captureState(page, 'day-hours');

  await locateButton(page, /^Opens/).click();
  await pickValue(page, 'Opens', '11:00');
  await captureState(page, 'day-hours-errors');
});

test('Time off', async ({ page }) => {
  await signInAsDemoOwner(page, '/availability/time-off');
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureState(page, 'time-off');
});

import { test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Agenda', async ({ page }) => {
  await signInAsDemoOwner(page, '/agenda');
  await locateButton(page, /, Unpaid$/).waitFor();
  await captureState(page, 'agenda');

  await locateButton(page, /, Unpaid$/).click();
  await locateButton(page, 'Confirm').waitFor();
  await captureState(page, 'appointment-unpaid');
  await locateButton(page, 'Back').click();

  await captureLoadingAndError(page, 'agenda', /\/appointments\?/);
});

test('Reschedule', async ({ page }) => {
  await signInAsDemoOwner(page, '/agenda');
  await locateButton(page, /, Confirmed$/).click();
  await locateButton(page, 'Reschedule').waitFor();
  await captureState(page, 'appointment');

  await locateButton(page, 'Reschedule').click();
  await captureState(page, 'reschedule');
});

test('New appointment', async ({ page }) => {
  await signInAsDemoOwner(page, '/appointments/new');
  await locateField(page, 'Customer').fill('Noor Haddad');
  await page
    .getByRole('radio')
    .or(locateButton(page, /^Next free day/))
    .first()
    .click();
  await page.getByRole('radio').first().click();
  await captureState(page, 'appointment-new');
});

test('Services and availability', async ({ page }) => {
  await signInAsDemoOwner(page, '/agenda?segment=services');
  await locateButton(page, /Prepaid$/).waitFor();
  await captureState(page, 'services');
  await locateButton(page, /Prepaid$/).click();
  await captureState(page, 'service');
  await locateButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Availability' }).click();
  await captureState(page, 'availability');
  await locateButton(page, /^Add time off/).scrollIntoViewIfNeeded();
  await captureState(page, 'availability-rules');

  await locateButton(page, /^Tuesday/).click();
  await locateButton(page, 'Add hours').click();
  await locateButton(page, 'Copy to Wednesday').click();
  await captureState(page, 'day-hours');
  await locateButton(page, 'Back').click();
  await locateButton(page, 'Discard').click();

  await locateButton(page, 'New time off').click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await captureState(page, 'time-off');
});

test('Agenda of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/agenda');
  await locateText(page, 'No services yet').waitFor();
  await captureState(page, 'agenda-empty');
});

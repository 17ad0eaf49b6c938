import { test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from '../support/app';
import { pickValue } from '../support/commerce';
import { registerOwner } from '../support/owner';
import {
  captureLoadingAndError,
  captureOffline,
  captureState,
  LONG_NAME,
  signInAsDemoOwner,
} from './capture';

const ONE_DAY_MS = 86_400_000;

async function openDemoAppointment(page, status) {
  const { api } = await signInAsDemoOwner(page, '/agenda');
  const { items } = await api.get('/appointments', { params: { status } });
  await page.goto(`/appointments/${items[0].id}`);
  await locateButton(page, 'Reschedule').waitFor();
}

test('Agenda', async ({ page }) => {
  const { api } = await signInAsDemoOwner(page, '/agenda');
  await locateButton(page, /^Cake tasting/).waitFor();
  await captureState(page, 'agenda');
  await captureOffline(page, 'agenda');

  const [timeOff] = (await api.get('/time-off')).items;
  await locateButton(page, 'Go to a date').click();
  await pickValue(page, 'Date', timeOff.start.split('T')[0]);
  await locateText(page, 'Nothing booked').waitFor();
  await captureState(page, 'agenda-time-off');
  await captureLoadingAndError(page, 'agenda', /\/appointments\?/);
});

test('an unpaid appointment', async ({ page }) => {
  await openDemoAppointment(page, 'pending_payment');
  await captureState(page, 'appointment-unpaid');
  await locateButton(page, 'Cancel').click();
  await captureState(page, 'appointment-cancel');
  await locateButton(page, 'Not now').click();
  await locateButton(page, 'Edit note').click();
  await captureState(page, 'appointment-note');
});

test('a confirmed appointment', async ({ page }) => {
  await openDemoAppointment(page, 'confirmed');
  await captureState(page, 'appointment');

  await locateButton(page, 'Reschedule').click();
  await page
    .getByRole('radio')
    .or(locateButton(page, /^Next free day/))
    .first()
    .waitFor();
  await captureState(page, 'reschedule');
  await captureLoadingAndError(page, 'reschedule', /\/slots\?/);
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

  await locateButton(page, /^Another time/).click();
  await pickValue(page, 'Start time', '18:10');
  await captureState(page, 'appointment-new-custom-time');
});

test('an appointment with long names', async ({ page }) => {
  const owner = await registerOwner();
  const { id: serviceId } = await owner.api.post('/services', {
    name: 'Balayage with toner, deep conditioning and blow-dry',
    durationMin: 210,
    price: '1250',
    prepaid: true,
  });
  const [day] = new Date(Date.now() + ONE_DAY_MS).toISOString().split('T');
  await owner.api.post('/appointments', {
    serviceId,
    customerName: LONG_NAME,
    start: `${day}T10:30`,
    ignoreHours: true,
  });
  await signIn(page, owner, '/agenda');
  await locateButton(page, /^Balayage/).waitFor();
  await captureState(page, 'agenda-long-names');

  await locateButton(page, /^Balayage/).click();
  await locateButton(page, 'Confirm').waitFor();
  await captureState(page, 'appointment-long-names');
});

test('Agenda of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/agenda');
  await locateText(page, 'No services yet').waitFor();
  await captureState(page, 'agenda-empty');
});

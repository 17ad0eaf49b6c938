import { expect, test } from '@playwright/test';
import { addDays, format, nextMonday } from 'date-fns';

import { locateButton, locateField, locateText, signIn } from './support/app';
import { pickValue } from './support/commerce';
import { registerOwner } from './support/owner';

test('hours, a booking and its new time are in the time zone of the business', async ({ page }) => {
  // Beyond the initial pages of the week strip.
  const monday = nextMonday(addDays(new Date(), 200));
  const day = format(monday, 'yyyy-MM-dd');
  const owner = await registerOwner();
  await owner.api.patch('/business', { timeZone: 'Asia/Tokyo' });
  await owner.api.post('/services', { name: 'Cake tasting', durationMin: 30, price: '0' });
  await signIn(page, owner, '/agenda');

  await locateButton(page, 'Set your hours').click();
  await locateButton(page, /^Opens/).click();
  await pickValue(page, 'Opens', '10:00');
  await locateButton(page, 'Save').click();

  await locateButton(page, 'Go to a date').click();
  await pickValue(page, 'Date', day);
  await expect(locateButton(page, format(monday, 'EEEE, MMMM d'))).toBeInViewport();
  await locateButton(page, 'New appointment').click();
  await locateField(page, 'Customer').fill('Noor Haddad');
  await page.getByRole('radio').first().click();
  await locateButton(page, /^Book /).click();

  await locateButton(page, /^Cake tasting, Noor Haddad, 10:00\sAM/).click();
  await locateButton(page, 'Reschedule').click();
  await page.getByRole('radio', { name: /^11:30/ }).click();
  await locateButton(page, /^Move to /).click();

  await expect(locateText(page, /^11:30\sAM – 12:00\sPM$/)).toBeVisible();
  const [appointment] = (await owner.api.get('/appointments')).items;
  expect(new Date(appointment.start)).toEqual(new Date(`${day}T11:30+09:00`));
});

test('a walk-in is booked at the current time, outside the weekly hours', async ({ page }) => {
  const owner = await registerOwner();
  // An appointment cannot cross midnight, so the business is in a zone where it is daytime.
  const timeZone = new Date().getUTCHours() < 12 ? 'Asia/Tokyo' : 'America/New_York';
  await owner.api.patch('/business', { timeZone });
  await owner.api.post('/services', { name: 'Fringe trim', durationMin: 10, price: '8' });
  await signIn(page, owner, '/appointments/new');

  await locateField(page, 'Customer').fill('Noor Haddad');
  await locateButton(page, /^Another time/).click();
  await locateButton(page, 'Done').click();
  await locateButton(page, /^Book /).click();

  await expect(locateText(page, /^Booked for /)).toBeVisible();
});

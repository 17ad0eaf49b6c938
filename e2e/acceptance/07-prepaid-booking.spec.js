import { expect } from '@playwright/test';

import { locateText } from '../support/app';
import { bookCakeTasting, openCakeTasting } from '../support/bookings';
import { connectGoogleFeature, listCalendarEvents } from '../support/commerce';
import { test } from '../support/shop';

test('an unpaid booking stays pending and has no calendar event', async ({
  page,
  owner,
  messenger,
}) => {
  await owner.api.patch('/business', { paymentInstructions: 'Transfer to account 0123 4567.' });
  await connectGoogleFeature(page, owner, 'Google Calendar');

  const appointment = await bookCakeTasting(owner, messenger, { prepaid: true });
  await openCakeTasting(page);

  expect(appointment.status).toBe('pending_payment');
  await expect(locateText(page, 'Only confirmed appointments get an event')).toBeVisible();
  await expect(locateText(page, 'Unpaid')).toBeVisible();
  expect(await listCalendarEvents(owner.email)).toEqual([]);
});

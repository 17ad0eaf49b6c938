import { expect } from '@playwright/test';
import { differenceInMinutes } from 'date-fns';

import { locateText } from '../support/app';
import { bookCakeTasting, openCakeTasting } from '../support/bookings';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';
import { advanceTime } from '../support/time';

test('a confirmed appointment gets one reminder', async ({ page, owner, messenger }) => {
  await owner.api.patch('/business', { reminderLeadMinutes: 60 });
  const { start } = await bookCakeTasting(owner, messenger, { prepaid: false });
  await openCakeTasting(page);
  await expect(locateText(page, /^Goes out tomorrow.*10:00/)).toBeVisible();

  await advanceTime(owner, differenceInMinutes(start, new Date()) - 59);
  await expect(locateText(page, /^Sent today/)).toBeVisible();
  await advanceTime(owner, 30);
  // A second reminder would be delivered before the reply to this message.
  await messenger.sendCustomerMessage('Tom Becker', 'How much is the lemon tart?');

  await expect
    .poll(async () => (await listReplyTexts(messenger)).slice(2))
    .toEqual([expect.stringMatching(/reminder.*Cake tasting/), expect.stringContaining('$28.00')]);
});

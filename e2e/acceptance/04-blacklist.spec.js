import { expect } from '@playwright/test';

import { locateText, openChat } from '../support/app';
import { test } from '../support/shop';
import { connectChannel, listReplyTexts, waitPastReplyDeadline } from '../support/simulator';

test('a blacklisted contact’s message is stored and not answered', async ({ page, owner }) => {
  const instagram = await connectChannel(owner, 'instagram');
  await owner.api.post('/blacklist-entries', { channelKind: 'instagram', identifier: '@Greg' });

  // The simulator derives a customer's handle from their name.
  await instagram.sendCustomerMessage('Greg', 'How much is the lemon tart?');
  await openChat(page, 'Greg');
  await waitPastReplyDeadline(page);

  await expect(locateText(page, 'How much is the lemon tart?')).toBeVisible();
  await expect(locateText(page, 'On your blacklist')).toBeVisible();
  expect(await listReplyTexts(instagram)).toEqual([]);
});

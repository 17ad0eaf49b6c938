import { expect } from '@playwright/test';

import { locateButton, locateField, locateText } from '../support/app';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';

test('a sold-out product is refused and creates no order', async ({ page, owner, messenger }) => {
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Products & stock' }).click();
  await locateButton(page, /^Lemon tart/).click();
  await locateField(page, 'In stock').fill('0');
  await locateButton(page, 'Save').click();
  await expect(locateText(page, 'Sold out')).toBeVisible();

  await messenger.sendCustomerMessage('Tom Becker', 'I want to buy a lemon tart');

  await expect
    .poll(() => listReplyTexts(messenger))
    .toEqual([expect.stringMatching(/unavailable/)]);
  expect((await owner.api.get('/orders')).items).toEqual([]);
});

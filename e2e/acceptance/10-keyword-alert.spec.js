import { expect } from '@playwright/test';

import { locateButton, locateField } from '../support/app';
import { listPushes } from '../support/notifications';
import { test } from '../support/shop';

test('a keyword sends a push and adds an alert', async ({ page, owner, messenger }) => {
  const expectedAlert = { title: 'Tom Becker mentioned “refund”', body: 'I want a Refund' };
  await locateButton(page, 'Alerts').click();
  await page.getByRole('tab', { name: 'Keywords' }).click();
  await locateField(page, 'Alert me when a customer says').fill('refund');
  await locateButton(page, 'Add keyword').click();
  await expect(locateButton(page, 'Remove refund')).toBeVisible();
  await page.getByRole('tab', { name: 'Activity' }).click();

  await messenger.sendCustomerMessage('Tom Becker', expectedAlert.body);

  await expect.poll(() => listPushes(owner)).toContainEqual(expectedAlert);
  await locateButton(page, new RegExp(`^${expectedAlert.title}`)).click();
  await expect(page.getByTestId('highlighted-message')).toContainText(expectedAlert.body);
});

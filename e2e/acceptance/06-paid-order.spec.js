import { createReadStream } from 'node:fs';

import { expect } from '@playwright/test';

import { locateButton, locateField, locateInboxRow, locateText, openChat } from '../support/app';
import { connectGoogleFeature, listSpreadsheetRows } from '../support/commerce';
import { generateAccountName } from '../support/connections';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';

const PAYMENT_INSTRUCTIONS = 'Transfer to account 0123 4567.';

test('an order is confirmed only after the owner approves its receipt', async ({
  page,
  owner,
  messenger,
}) => {
  const customerName = generateAccountName('Maya');
  const getReplyText = async () => (await listReplyTexts(messenger)).join('\n');
  const [product] = (await owner.api.get('/products')).items;
  await owner.api.patch(`/products/${product.id}`, { stock: 5 });
  await owner.api.patch('/business', { paymentInstructions: PAYMENT_INSTRUCTIONS });
  await connectGoogleFeature(page, owner, 'Google Sheets');

  await messenger.sendCustomerMessage(customerName, 'I would like 2 lemon tarts');
  await expect.poll(getReplyText).toContain('$56.00');
  await messenger.sendCustomerMessage(customerName, 'yes');
  await expect.poll(getReplyText).toContain(PAYMENT_INSTRUCTIONS);
  await messenger.sendCustomerFile(customerName, createReadStream('assets/icon.png'));

  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(locateInboxRow(page, customerName)).toContainText('Receipt to check · $56.00');
  await openChat(page, customerName);
  expect(await getReplyText()).not.toContain('is confirmed');
  expect(await listSpreadsheetRows(customerName)).toEqual([]);

  await locateButton(page, 'Approve').click();
  await locateButton(page, 'Yes, approve').click();

  await expect.poll(getReplyText).toContain('#1001 is confirmed');
  expect(await listSpreadsheetRows(customerName)).toEqual([
    expect.arrayContaining(['2 × Lemon tart']),
  ]);
  await locateButton(page, /^Receipt for order #1001/).click();
  await expect(locateText(page, /^Paid today/)).toBeVisible();
  await expect(locateText(page, 'Row added')).toBeVisible();
  await page.goto('/orders?segment=products');
  await expect(locateField(page, 'Lemon tart: 3')).toBeVisible();
});

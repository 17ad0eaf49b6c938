import { expect } from '@playwright/test';

import { locateButton } from '../support/app';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';
import { readWorkbookRows } from '../support/workbook';

const CONTACT_NAMES = ['=1+1', 'Lucía Moreno', 'Tom Becker'];

test('Export shares a workbook with one row per contact', async ({ page, messenger }) => {
  for (const name of CONTACT_NAMES) {
    await messenger.sendCustomerMessage(name, 'How much is the lemon tart?');
  }
  await expect.poll(() => listReplyTexts(messenger)).toHaveLength(CONTACT_NAMES.length);
  await page.getByRole('tab', { name: 'More' }).click();
  await locateButton(page, /^Report/).click();
  await expect(locateButton(page, 'How much is the lemon tart?, 3 chats')).toBeVisible();

  const downloadEvent = page.waitForEvent('download');
  await locateButton(page, 'Export contacts (.xlsx)').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^contacts-[\d-]+\.xlsx$/);
  const rows = await readWorkbookRows(await download.path());
  expect(rows.map((row) => row.Name).sort()).toEqual(CONTACT_NAMES);
});

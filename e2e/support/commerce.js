import { expect } from '@playwright/test';

import { simulatorUrl } from './addresses';
import { locateButton, locateField, locateText } from './app';
import { openAuthorization } from './connections';

export async function chooseCsvFile(page, buttonName, lines) {
  const fileChooser = page.waitForEvent('filechooser');
  await locateButton(page, buttonName).click();
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'Products.csv', mimeType: 'text/csv', buffer });
}

/** Enters `value` in the open date or time picker titled `title`. */
export async function pickValue(page, title, value) {
  await locateField(page, title).fill(value);
  await locateButton(page, 'Done').click();
  await expect(locateButton(page, 'Done')).toBeHidden();
}

/**
 * Connects a feature from Account, and returns to the More tab.
 *
 * @param {'Google Sheets' | 'Google Calendar'} featureName
 */
export async function connectGoogleFeature(page, { email }, featureName) {
  await page.getByRole('tab', { name: 'More' }).click();
  await locateButton(page, /^Account/).click();
  const consentPage = await openAuthorization(page, `Connect ${featureName}`);
  await consentPage.getByLabel('Google account').fill(email);
  await locateButton(consentPage, 'Allow').click();
  await locateText(page, `Connected ${email}`).waitFor();
  await locateButton(page, 'Back').click();
}

async function listConsoleRows(tableTitle, cellText) {
  const { tables } = await (await fetch(`${simulatorUrl}/api/state`)).json();
  const { rows } = tables.find(({ title }) => title === tableTitle);
  return rows.filter((cells) => cells.includes(cellText));
}

export function listSpreadsheetRows(customerName) {
  return listConsoleRows('Spreadsheet rows', customerName);
}

export function listCalendarEvents(googleEmail) {
  return listConsoleRows('Calendar events', googleEmail);
}

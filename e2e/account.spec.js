import { expect, test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from './support/app';
import { openAuthorization } from './support/connections';
import { logInOwner, registerOwner } from './support/owner';

test('the spreadsheet is connected in the browser and disconnected again', async ({ page }) => {
  const owner = await registerOwner();
  await signIn(page, owner, '/account');

  const popup = await openAuthorization(page, 'Connect Google Sheets');
  await popup.getByLabel('Google account').fill(owner.email);
  await locateButton(popup, 'Allow').click();
  await locateText(page, `Connected ${owner.email}`).click();
  await locateButton(page, /^Disconnect/).click();
  await locateButton(page.getByTestId('confirm-dialog'), 'Disconnect').click();

  await expect(locateButton(page, 'Connect Google Sheets')).toBeVisible();
  expect((await owner.api.get('/google')).spreadsheet.status).toBe('disconnected');
});

test('the account can be deleted with a password that was just changed', async ({ page }) => {
  const owner = await registerOwner();
  const password = `new ${owner.password}`;
  await signIn(page, owner, '/account');
  await locateButton(page, 'Change password').click();
  await locateField(page, 'Current password').fill(owner.password);
  await locateField(page, 'New password').fill(password);
  await locateButton(page, 'Save password').click();

  await locateButton(page, 'Delete account').click();
  await locateField(page, 'Current password').fill(password);
  await locateButton(page, 'Delete my account').click();
  await locateButton(page, 'Delete').click();

  await expect(locateButton(page, 'Sign in')).toBeVisible();
  await expect(logInOwner({ email: owner.email, password })).rejects.toMatchObject({ status: 401 });
});

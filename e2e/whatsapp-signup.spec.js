import { expect, test } from '@playwright/test';

import { apiUrl } from './support/addresses';

test('the signup page reports the selected WhatsApp Business Account', async ({ page }) => {
  await page.goto(`${apiUrl}/meta/whatsapp-signup?state=unknown`);

  await page.getByRole('button', { name: 'Continue with Facebook' }).click();
  await page.frameLocator('iframe').getByRole('button', { name: 'Allow' }).click();

  await expect(page).toHaveURL(/\/connections\/whatsapp\/callback\/\?.*&waba_id=\d+$/);
});

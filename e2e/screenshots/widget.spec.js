import { expect } from '@playwright/test';

import { test } from '../support/website';

const PHONE = { hasTouch: true, isMobile: true, viewport: { width: 390, height: 844 } };
const DESKTOP = { viewport: { width: 900, height: 800 } };
const VARIANTS = {
  'desktop-light': DESKTOP,
  'desktop-dark': { ...DESKTOP, colorScheme: 'dark' },
  'phone-arabic': { ...PHONE, colorScheme: 'dark', locale: 'ar-EG' },
  'small-phone-german': { ...PHONE, locale: 'de-DE', viewport: { width: 320, height: 568 } },
};

for (const [variant, options] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(options);

    test('website bubble', async ({ page, website, bubble }) => {
      const saveScreenshot = (state) =>
        page.screenshot({
          path: `screenshots/widget-${variant}-${state}.png`,
          animations: 'disabled',
        });
      const body = 'Delivery costs $5 across town. See https://example.com/delivery for the map.';
      await website.api.post('/knowledge-items', { title: 'Delivery', body });
      await saveScreenshot('empty');

      await page.locator('#name').fill('Maya');
      await saveScreenshot('name');

      await bubble.sendText('How much is delivery?');
      await expect(bubble.texts).toHaveCount(2);
      await website.sendOwnerFile({ name: 'Price list.txt', buffer: Buffer.from('Tart $28') });
      await expect(page.getByRole('link', { name: /Price list/ })).toBeVisible();
      await saveScreenshot('chat');

      await page.keyboard.press('Escape');
      await website.sendOwnerTexts(['We can deliver on Saturday morning. Does ten suit you?']);
      await expect(bubble.preview).toBeVisible();
      await saveScreenshot('unread');
      await bubble.launcher.click();

      await bubble.attachFile('assets/icon.png');
      await expect(page.getByAltText('icon.png')).toHaveJSProperty('complete', true);
      await page.context().setOffline(true);
      await bubble.submitText('Can you put this logo on a cake?');
      await expect(page.locator('[data-status=failed]')).toBeVisible();
      await saveScreenshot('offline');
    });
  });
}

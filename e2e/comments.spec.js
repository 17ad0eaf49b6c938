import { expect } from '@playwright/test';

import { locateButton, locateField, locateText } from './support/app';
import { test } from './support/shop';
import { connectChannel } from './support/simulator';

test('the owner replaces the bot’s reply to an Instagram comment', async ({ page, owner }) => {
  const instagram = await connectChannel(owner, 'instagram');
  await page.getByRole('tab', { name: 'Comments' }).click();
  await instagram.sendComment('Priya Raman', 'How much is the lemon tart?');
  await expect(locateText(page, 'Bot replied')).toBeVisible();

  await locateButton(page, 'Edit').click();
  await locateField(page, 'Your reply').fill('It is on offer today!');
  await locateButton(page, 'Delete and repost').click();

  await expect(locateText(page, 'You replied')).toBeVisible();
  expect(await instagram.listCommentReplies()).toMatchObject([{ text: 'It is on offer today!' }]);
});

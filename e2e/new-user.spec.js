import { expect, test } from '@playwright/test';

import { simulatorUrl } from './support/addresses';
import { locateButton, locateField, locateInboxRow } from './support/app';
import { generateCredentials } from './support/owner';
import { locateBubble } from './support/website';

const ANSWER = 'There is free parking behind the shop.';

test('a new owner trains the bot and sees it answer a website visitor', async ({
  page,
  context,
}) => {
  await test.step('register', async () => {
    const { email, password } = generateCredentials();
    await page.goto('/');
    await page.getByText('Create an account').click();
    await locateField(page, 'Email').last().fill(email);
    await page.getByPlaceholder('Choose a password').fill(password);
    await locateButton(page, 'Create account').click();
    await locateField(page, 'Business name').fill('Fig & Flour');
    await locateButton(page, 'Continue').click();
  });

  const { widgetKey } = await test.step('add the chat bubble', async () => {
    await locateButton(page, 'Connect Chat bubble').click();
    await locateField(page, 'Your website').fill('localhost');
    const response = page.waitForResponse((candidate) => candidate.status() === 201);
    await locateButton(page, 'Get my code').click();
    const channel = await (await response).json();
    await expect(page.getByText(channel.widgetKey)).toBeVisible();
    return channel;
  });

  await test.step('add a knowledge entry', async () => {
    await locateButton(page, 'Back').click();
    await locateButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Bot' }).click();
    await locateButton(page, /^Training/).click();
    await locateButton(page, /^Add an entry/).click();
    await locateField(page, 'Topic or question').fill('Parking');
    await locateField(page, 'What your bot should know').fill(ANSWER);
    await locateButton(page, 'Save').click();
    await expect(locateField(page, 'Topic or question')).toBeHidden();
    await locateButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Inbox' }).click();
    await expect(page.getByText('No chats yet.')).toBeVisible();
  });

  await test.step('ask in the bubble', async () => {
    const shopPage = await context.newPage();
    await shopPage.goto(`${simulatorUrl}/shop?widgetKey=${widgetKey}`);
    const bubble = locateBubble(shopPage);
    await bubble.launcher.click();
    await bubble.sendText('Do you have parking?');
    await expect(bubble.texts.last()).toContainText(ANSWER);
  });

  await expect(locateInboxRow(page, 'Website visitor')).toHaveAccessibleName(
    /Unread, Bot, .*free parking/,
  );
});

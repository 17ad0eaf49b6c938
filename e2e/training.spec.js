import { expect } from '@playwright/test';

import { locateButton, locateField, locateText, sendChatText } from './support/app';
import { test } from './support/shop';
import { listReplyTexts } from './support/simulator';
import { crawlWebsite, uploadTextFile } from './support/training';

async function askBot(page, text) {
  await locateButton(page, 'Try your bot').click();
  await sendChatText(page, text);
}

test.beforeEach(async ({ page, owner: _owner }) => {
  await page.getByRole('tab', { name: 'Bot' }).click();
});

test('the bot answers from a crawled website', async ({ page }) => {
  await locateButton(page, /^Training/).click();
  await crawlWebsite(page);
  await expect(locateText(page, 'Read just now')).toBeVisible({ timeout: 30_000 });

  await askBot(page, 'When is the sourdough class?');

  await expect(locateText(page, /Thursdays at 6:30 pm/)).toBeVisible();
});

test('the bot answers from an uploaded file', async ({ page }) => {
  await locateButton(page, /^Training/).click();
  await uploadTextFile(page, 'Visiting.txt', 'There is free parking behind the bakery.');
  await expect(locateText(page, 'Read')).toBeVisible();

  await askBot(page, 'Is there free parking?');

  await expect(locateText(page, /parking behind the bakery/)).toBeVisible();
});

test('the bot sends a file that is requested by its keyword', async ({ page }) => {
  await locateButton(page, /^Training/).click();
  await uploadTextFile(page, 'Spring.txt', 'Our spring collection has six new cakes.');
  await locateButton(page, 'Add keywords').click();
  await locateField(page, 'Keywords').fill('brochure');
  await locateButton(page, 'Save').click();

  await askBot(page, 'Can you send me the brochure?');

  await expect(locateButton(page, /^Spring 1 KB/)).toBeVisible();
});

test('a question that the owner answers once is answered for the next customer', async ({
  page,
  messenger,
}) => {
  const question = 'Can I bring my dog inside?';
  await messenger.sendCustomerMessage('Maya', question);
  await locateButton(page, /^1 question it couldn’t answer/).click();
  await locateButton(page, `Answer: ${question}`).click();
  await locateField(page, 'Your answer').fill('Dogs are welcome on a lead.');
  await locateButton(page, 'Save answer').click();
  await expect(locateText(page, 'Nothing left to answer')).toBeVisible();

  await messenger.sendCustomerMessage('Tom', question);

  await expect
    .poll(() => listReplyTexts(messenger))
    .toContainEqual(expect.stringContaining('Dogs are welcome'));
});

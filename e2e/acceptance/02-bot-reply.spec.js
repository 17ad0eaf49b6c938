import { expect } from '@playwright/test';

import { locateInboxRow, locateText, openChat } from '../support/app';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';

test('the bot answers in Spanish by name and leaves the chat unread', async ({
  page,
  messenger,
}) => {
  await messenger.sendCustomerMessage('Lucía Moreno', 'Hola, ¿precio?');

  await expect.poll(() => listReplyTexts(messenger)).toHaveLength(1);
  const [replyText] = await listReplyTexts(messenger);
  expect(replyText).toMatch(/Hola,? Lucía/);
  const row = locateInboxRow(page, 'Lucía Moreno');
  await expect(row).toHaveAccessibleName(/Unread, Bot, .*Hola,? Lucía/);

  await openChat(page, 'Lucía Moreno');
  await expect(locateText(page, replyText)).toBeVisible();
});

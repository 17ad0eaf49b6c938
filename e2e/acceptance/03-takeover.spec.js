import { expect } from '@playwright/test';

import { locateButton, locateInboxRow, locateText, openChat, sendChatText } from '../support/app';
import { test } from '../support/shop';
import { listReplyTexts, waitPastReplyDeadline } from '../support/simulator';

test('the bot stops replying once the owner writes', async ({ page, messenger }) => {
  await messenger.sendCustomerMessage('Tom Becker', 'How much is the lemon tart?');
  await expect.poll(() => listReplyTexts(messenger)).toHaveLength(1);
  await openChat(page, 'Tom Becker');

  await sendChatText(page, 'I can keep one for you.');
  await expect.poll(() => listReplyTexts(messenger)).toContain('I can keep one for you.');
  await messenger.sendCustomerMessage('Tom Becker', 'Is the lemon tart in stock?');
  await expect(locateText(page, 'Is the lemon tart in stock?')).toBeVisible();
  await waitPastReplyDeadline(page);

  expect(await listReplyTexts(messenger)).toHaveLength(2);
  await locateButton(page, 'Back').click();
  await expect(locateText(locateInboxRow(page, 'Tom Becker'), 'You')).toBeVisible();
});

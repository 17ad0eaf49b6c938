import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { locateButton, locateField, locateInboxRow, locateText } from './support/app';
import { relaunchFromPush } from './support/notifications';
import { test } from './support/shop';

const MESSAGE_COUNT = 40;
const MATCH_NUMBER = 18;
const MATCH_TEXT = 'El envío es gratis';

let matchingMessage;

const locateHighlightedMessage = (page) => page.getByTestId('highlighted-message');

async function scrollUntilVisible(page, distance, text) {
  await page.getByTestId('message-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(locateText(page, text)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
}

test.beforeEach(async ({ page, owner, messenger }) => {
  await owner.api.patch('/business', { botPaused: true });
  await messenger.sendCustomerMessage('Tom Becker', 'Hello');
  await expect(locateInboxRow(page, 'Tom Becker')).toBeVisible();
  const [{ id: conversationId }] = (await owner.api.get('/conversations')).items;
  const messages = [];
  for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
    const text = number === MATCH_NUMBER ? MATCH_TEXT : `Note ${number}`;
    messages.push(
      await owner.api.post('/messages', { conversationId, clientId: randomUUID(), text }),
    );
  }
  matchingMessage = messages[MATCH_NUMBER - 1];
});

test('a search result opens the chat at the match, and pages both ways', async ({ page }) => {
  await locateButton(page, 'Search').click();
  await locateField(page, 'Search chats').fill('ENVIO');

  await locateButton(page, new RegExp(MATCH_TEXT)).click();

  await expect(locateHighlightedMessage(page)).toContainText(MATCH_TEXT);
  await expect(locateText(page, `Note ${MATCH_NUMBER - 2}`)).toBeInViewport();
  await expect(locateText(page, `Note ${MATCH_NUMBER + 2}`)).toBeInViewport();
  await scrollUntilVisible(page, 600, `Note ${MESSAGE_COUNT}`);
  await scrollUntilVisible(page, -600, 'Hello');
});

test('a push that launches the app opens the chat at its message', async ({ page, owner }) => {
  const { id: businessId } = await owner.api.get('/business');
  const { conversationId, id: messageId } = matchingMessage;
  const target = { type: 'conversation', id: conversationId, messageId };

  await relaunchFromPush(page, { alertId: randomUUID(), businessId, target });

  await expect(locateHighlightedMessage(page)).toContainText(MATCH_TEXT);
  await expect(locateHighlightedMessage(page)).toBeInViewport();
});

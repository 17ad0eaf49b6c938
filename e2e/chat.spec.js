import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import {
  locateButton,
  locateField,
  locateInboxRow,
  locateText,
  openChat,
  pickChatFile,
  sendChatText,
  setOffline,
  swipeRow,
} from './support/app';
import { test } from './support/shop';
import { listReplyTexts } from './support/simulator';

const CUSTOMER_NAME = 'Tom Becker';

test.beforeEach(async ({ page, owner, messenger }) => {
  await owner.api.patch('/business', { botPaused: true });
  await messenger.sendCustomerMessage(CUSTOMER_NAME, 'Hello');
  await expect(locateInboxRow(page, CUSTOMER_NAME)).toBeVisible();
});

test('a swipe reveals Mark read without opening the chat', async ({ page }) => {
  const row = locateInboxRow(page, CUSTOMER_NAME);

  await swipeRow(page, row, 150);
  await locateButton(page, 'Mark read').click();

  await expect(row).toHaveAccessibleName(/Messenger, Bot, Hello/);
});

test('messages written offline are delivered once and in order', async ({ page, messenger }) => {
  await openChat(page, CUSTOMER_NAME);
  await setOffline(page, true);
  await sendChatText(page, 'First');
  await sendChatText(page, 'Second');
  await expect(locateText(page, 'Waiting to send')).toHaveCount(2);

  await setOffline(page, false);

  await expect.poll(() => listReplyTexts(messenger)).toEqual(['First', 'Second']);
});

test('an attached photo reaches the customer', async ({ page, messenger }) => {
  await openChat(page, CUSTOMER_NAME);

  await pickChatFile(page, 'assets/icon.png');
  await locateButton(page, 'Send file').click();

  await expect(locateButton(page, 'Open photo')).toBeVisible();
  await expect.poll(messenger.listReplies).toMatchObject([{ media: { mime: 'image/png' } }]);
});

test.describe('a long chat', () => {
  const MESSAGE_COUNT = 40;

  const scrollListTo = (page, offset) =>
    page.getByTestId('message-list').evaluate((list, scrollTop) => {
      Object.assign(list, { scrollTop });
    }, offset);

  test.beforeEach(async ({ page, owner }) => {
    const [{ id: conversationId }] = (await owner.api.get('/conversations')).items;
    for (let number = 1; number <= MESSAGE_COUNT; number += 1) {
      const text = `Note ${number}`;
      await owner.api.post('/messages', { conversationId, clientId: randomUUID(), text });
    }
    await openChat(page, CUSTOMER_NAME);
    await expect(locateText(page, `Note ${MESSAGE_COUNT}`)).toBeInViewport();
    await expect
      .poll(() => owner.api.get(`/conversations/${conversationId}`), { timeout: 40_000 })
      .toMatchObject({ lastMessage: { status: 'sent' } });
    await expect(locateText(page, 'Sending')).toHaveCount(0);
  });

  test('loads older messages without moving the visible ones', async ({ page }) => {
    const olderPageRequest = new Promise((resolve) => page.route(/messages\?cursor=/, resolve));
    await scrollListTo(page, 0);
    const route = await olderPageRequest;
    const olderPage = await (await route.fetch()).json();
    const newestOlderNumber = Number(olderPage.items[0].text.replace('Note ', ''));
    const visibleMessage = locateText(page, `Note ${newestOlderNumber + 1}`);
    const getPosition = async () => (await visibleMessage.boundingBox()).y;
    const expectedPosition = await getPosition();

    await route.continue();

    await expect(locateText(page, `Note ${newestOlderNumber}`)).toBeVisible();
    await expect.poll(getPosition).toBeCloseTo(expectedPosition, 0);
  });

  test('keeps the newest message above a growing composer', async ({ page }) => {
    await locateField(page, 'Message').fill('One\nTwo\nThree\nFour\nFive');

    await expect(locateText(page, `Note ${MESSAGE_COUNT}`)).toBeInViewport({ ratio: 1 });
  });

  test('announces a new message instead of scrolling to it', async ({ page, messenger }) => {
    await scrollListTo(page, 400);
    await expect(locateButton(page, 'Go to the newest message')).toBeVisible();

    await messenger.sendCustomerMessage(CUSTOMER_NAME, 'Are you there?');
    await locateButton(page, '1 new message').click();

    await expect(locateText(page, 'Are you there?')).toBeInViewport();
  });
});

import { expect } from '@playwright/test';

import {
  locateField,
  locateText,
  openChat,
  pickChatFile,
  locateButton,
  sendChatText,
} from './support/app';
import { disconnectApp, restartApp, trackDatabaseCalls } from './support/offline';
import { test } from './support/shop';

test.beforeEach(({ page }) => trackDatabaseCalls(page));

test('messages written offline survive a restart and are delivered once', async ({
  page,
  owner,
  messenger,
}) => {
  // The app is launched four times.
  test.slow();
  await owner.api.patch('/business', { botPaused: true });
  await messenger.sendCustomerMessage('Tom Becker', 'Hello');
  await openChat(page, 'Tom Becker');
  await expect(locateField(page, 'Message')).toBeVisible();
  const reconnectApp = await disconnectApp(page);
  await sendChatText(page, 'First');
  await pickChatFile(page, 'assets/splash.png');
  await locateButton(page, 'Send file').click();
  await expect(locateText(page, 'Waiting to send')).toHaveCount(2);
  await sendChatText(page, 'Third');
  await locateField(page, 'Message').fill('A draft');

  await restartApp(page);
  await expect(locateText(page, 'Waiting to send')).toHaveCount(3);
  await expect(locateField(page, 'Message')).toHaveValue('A draft');
  await reconnectApp();

  const expectedReplies = [{ text: 'First' }, { media: { mime: 'image/png' } }, { text: 'Third' }];
  await expect.poll(messenger.listReplies).toMatchObject(expectedReplies);
  await restartApp(page);
  await expect(locateText(page, 'Third')).toHaveCount(1);
  expect(await messenger.listReplies()).toMatchObject(expectedReplies);
});

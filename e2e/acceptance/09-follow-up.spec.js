import { expect } from '@playwright/test';

import { locateInboxRow } from '../support/app';
import { test } from '../support/shop';
import { listReplyTexts } from '../support/simulator';
import { advanceTime } from '../support/time';

const FOLLOW_UP_TEXT = 'Are you still interested?';
const QUESTION = 'How much is the lemon tart?';

test('a silent customer gets exactly one follow-up', async ({ page, owner, messenger }) => {
  const expectedAnswer = expect.stringContaining('$28.00');
  await owner.api.patch('/business', { followUpMinutes: 30, followUpText: FOLLOW_UP_TEXT });
  await messenger.sendCustomerMessage('Tom Becker', QUESTION);
  await expect.poll(() => listReplyTexts(messenger)).toEqual([expectedAnswer]);

  await advanceTime(owner, 30);
  await expect(locateInboxRow(page, 'Tom Becker')).toContainText(FOLLOW_UP_TEXT);
  await advanceTime(owner, 120);
  // A second follow-up would be delivered before the reply to this message.
  await messenger.sendCustomerMessage('Maya Singh', QUESTION);

  await expect
    .poll(() => listReplyTexts(messenger))
    .toEqual([expectedAnswer, FOLLOW_UP_TEXT, expectedAnswer]);
});

import { test } from '@playwright/test';

import { locateButton, locateText, sendChatText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureState, signInAsDemoOwner } from './capture';

test('Bot tab', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot');
  await locateButton(page, 'Try your bot').waitFor();
  await captureState(page, 'bot');

  await locateButton(page, /^Bot settings/).click();
  await captureState(page, 'bot-settings');
  await locateButton(page, 'Back').click();

  await captureLoadingAndError(page, 'bot', /\/bot\/status$/);
});

test('Bot tab of a new business', async ({ page }) => {
  await signIn(page, await registerOwner(), '/bot');
  await locateText(page, 'No replies yet').waitFor();
  await captureState(page, 'bot-new');

  await page.getByRole('switch').click();
  await captureState(page, 'bot-paused');

  await locateButton(page, /^No unanswered/).click();
  await captureState(page, 'questions-empty');
});

test('Try your bot', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot/try');
  await locateButton(page, 'Do you deliver?').waitFor();
  await captureState(page, 'try-bot-empty');

  await locateButton(page, 'Do you deliver?').click();
  await sendChatText(page, 'Do you rent bicycles?');
  await locateButton(page, 'Teach it').waitFor();
  await captureState(page, 'try-bot');
});

test('Unanswered questions', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot/questions');
  await locateButton(page, /^Answer:/).waitFor();
  await captureState(page, 'questions');

  await locateButton(page, /^Answer:/).click();
  await captureState(page, 'question-answer');
});

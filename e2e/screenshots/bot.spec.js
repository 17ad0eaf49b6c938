import { test } from '@playwright/test';

import { closeSheet, locateButton, locateText, sendChatText, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { captureLoadingAndError, captureOffline, captureState, signInAsDemoOwner } from './capture';

test('Bot tab', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot');
  await locateButton(page, 'Try your bot').waitFor();
  await captureState(page, 'bot');
  await captureOffline(page, 'bot');
  await locateButton(page, 'Your bot uses built-in answers').click();
  await captureState(page, 'bot-built-in');
  await captureLoadingAndError(page, 'bot', /\/bot\/status$/);
});

test('Bot settings', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot/settings');
  await page.getByLabel(/^Sample reply/).waitFor();
  await captureState(page, 'bot-settings');

  await locateButton(page, /^Appointment reminder/).click();
  await captureState(page, 'bot-settings-reminder');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Playful' }).click();
  await locateButton(page, 'Back').click();
  await captureState(page, 'bot-settings-discard');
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
  await locateButton(page, 'Why this reply?').waitFor();
  await sendChatText(page, 'Do you rent bicycles?');
  await locateButton(page, 'Teach it').waitFor();
  await captureState(page, 'try-bot');

  await sendChatText(page, 'Can you send your price list?');
  await locateButton(page, /^Price list/).waitFor();
  const preview = new Promise((resolve) => page.route(/\/bot\/preview/, resolve));
  await sendChatText(page, 'Thanks!');
  await captureState(page, 'try-bot-typing');
  await (await preview).abort();
  await captureState(page, 'try-bot-error');
});

test('Unanswered questions', async ({ page }) => {
  await signInAsDemoOwner(page, '/bot/questions');
  await locateButton(page, /^Answer:/).waitFor();
  await captureState(page, 'questions');

  await locateButton(page, /^Answer:/).click();
  await captureState(page, 'question-answer');
  await locateButton(page, 'Back').click();
  await locateButton(page, /^Answer:/).waitFor();
  await captureLoadingAndError(page, 'questions', /\/v1\/.*unanswered/);
});

import { expect, test } from '@playwright/test';

import { locateButton, locateField, locateText, signIn } from './support/app';
import { generateCredentials, registerOwner } from './support/owner';
import { connectChannel } from './support/simulator';

const CARD_NAME = /^Set up your bot/;

test('the checklist leads from sign-up to a correct reply', async ({ page }) => {
  const { email, password } = generateCredentials();
  await page.goto('/');
  await locateButton(page, 'Create an account').click();
  await locateField(page, 'Email').last().fill(email);
  await page.getByPlaceholder('Choose a password').fill(password);
  await locateButton(page, 'Create account').click();
  await locateField(page, 'Business name').fill('Fig & Flour');
  await locateButton(page, 'Continue').click();
  await locateButton(page, 'Skip for now').click();

  await locateButton(page, CARD_NAME).click();
  await locateButton(page, /^Opening hours/).click();
  await locateButton(page, 'Mon–Sat, 9 am to 6 pm').click();
  await locateButton(page, 'Save').click();
  await locateButton(page, 'When are you open?').click();

  await expect(locateButton(page, 'Why this reply?')).toBeVisible();
  await expect(locateText(page, /Monday to Saturday, 9 am to 6 pm/)).toBeVisible();
  await expect(locateText(page, '2 of 4 done')).toBeVisible();
});

test('the checklist disappears after its last step', async ({ page }) => {
  const owner = await registerOwner();
  await owner.api.post('/knowledge-items', { title: 'Parking', body: 'Parking is free.' });
  await owner.api.post('/bot/previews', { text: 'Do you have parking?' });
  await connectChannel(owner, 'messenger');
  await signIn(page, owner);
  await locateButton(page, CARD_NAME).click();

  await locateButton(page, 'Add instructions').click();
  await page.getByRole('textbox').fill('Transfer to account 0123 4567');
  await locateButton(page, 'Save').click();
  await locateButton(page, 'Done').click();

  await expect(locateText(page, /^No chats yet/)).toBeVisible();
  await expect(locateButton(page, CARD_NAME)).toBeHidden();
});

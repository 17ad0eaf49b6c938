import { test } from '@playwright/test';

import { locateButton, signIn } from '../support/app';
import { registerOwner } from '../support/owner';
import { connectChannel } from '../support/simulator';
import { captureLoadingAndError, captureState } from './capture';

test('the set-up checklist', async ({ page }) => {
  const owner = await registerOwner();
  await signIn(page, owner);
  await locateButton(page, /^Set up your bot/).waitFor();
  await captureState(page, 'setup-card');

  await locateButton(page, /^Set up your bot/).click();
  await captureState(page, 'setup-training');
  await locateButton(page, /^Opening hours/).click();
  await locateButton(page, /^Mon–Sat/).click();
  await captureState(page, 'setup-hours');

  await locateButton(page, 'Save').click();
  await locateButton(page, 'When are you open?').waitFor();
  await captureState(page, 'setup-question');
  await locateButton(page, 'When are you open?').click();
  await locateButton(page, 'Next: connect a channel').waitFor();
  await captureState(page, 'setup-reply');

  await locateButton(page, 'Next: connect a channel').click();
  await captureState(page, 'setup-channel');
  await locateButton(page, 'Say how to pay you').click();
  await captureState(page, 'setup-payment');

  await owner.api.patch('/business', { paymentInstructions: 'Account 0123 4567' });
  await connectChannel(owner, 'messenger');
  await locateButton(page, 'Done').waitFor();
  await captureState(page, 'setup-complete');
  await captureLoadingAndError(page, 'setup', /\/v1\/setup$/);
});

test('the address form', async ({ page }) => {
  await signIn(page, await registerOwner(), '/setup/address');
  await locateButton(page, 'Save').click();
  await captureState(page, 'setup-address-errors');
});

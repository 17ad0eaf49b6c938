import { randomUUID } from 'node:crypto';

import { locateButton } from './app';

/** An account belongs to one business, so every test needs a name of its own. */
export function generateAccountName(prefix = 'Lemon Tree') {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

/** Presses the button that opens an authorization session, and returns its window. */
export async function openAuthorization(page, buttonName) {
  const popup = page.waitForEvent('popup');
  await locateButton(page, buttonName).click();
  return popup;
}

/** Submits the simulator's consent form in `container`, a page or a frame. */
export async function allowAccess(container, ...accountNames) {
  await container.getByLabel('Account names').fill(accountNames.join(', '));
  await locateButton(container, 'Allow').click();
}

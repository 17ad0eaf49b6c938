import { expect, test } from '@playwright/test';

import { locateButton, signIn } from '../support/app';
import { registerOwner } from '../support/owner';

test('a new account has an empty Inbox that links to Channels', async ({ page }) => {
  await signIn(page, await registerOwner());

  await expect(page.getByText('No chats yet. Connect a channel.')).toBeVisible();
  await locateButton(page, 'Connect a channel').click();

  await expect(page.getByRole('heading', { name: 'Channels', exact: true })).toBeVisible();
});

import { test as base } from '@playwright/test';

import { signIn } from './app';
import { registerOwner } from './owner';
import { connectChannel } from './simulator';

/** Adds `owner`, a new business with one product, signed in on `page`, and its `messenger` account. */
export const test = base.extend({
  owner: async ({ page }, runTest) => {
    const owner = await registerOwner();
    await owner.api.post('/products', {
      name: 'Lemon tart',
      price: '28.00',
      currency: 'USD',
      stock: 6,
      unlimited: false,
    });
    await signIn(page, owner);
    await runTest(owner);
  },

  messenger: async ({ owner }, runTest) => {
    await runTest(await connectChannel(owner, 'messenger'));
  },
});

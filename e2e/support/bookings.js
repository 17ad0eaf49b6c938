import { expect } from '@playwright/test';

import { locateButton } from './app';
import { listReplyTexts } from './simulator';

const DAILY_HOURS = Array.from({ length: 7 }, (_, weekday) => ({
  weekday,
  start: '09:00',
  end: '17:00',
  bufferMin: 0,
}));

/** Creates a service, books it as a customer of `account`, and returns the appointment. */
export async function bookCakeTasting({ api }, account, { prepaid }) {
  await api.post('/services', { name: 'Cake tasting', durationMin: 30, price: '15.00', prepaid });
  await api.put('/availability', { items: DAILY_HOURS });
  const texts = ['Can I book a cake tasting tomorrow at 11?', 'Yes please'];
  for (const [index, text] of texts.entries()) {
    await account.sendCustomerMessage('Tom Becker', text);
    await expect.poll(() => listReplyTexts(account)).toHaveLength(index + 1);
  }
  return (await api.get('/appointments')).items[0];
}

export async function openCakeTasting(page) {
  await page.getByRole('tab', { name: 'Agenda' }).click();
  await locateButton(page, /^Cake tasting, Tom Becker/).click();
}

import axios from 'axios';

import { simulatorUrl } from './addresses';

async function relaunchWithSetting(page, name, value) {
  await page.evaluate(
    (entry) => globalThis.localStorage.setItem(...entry),
    [`shopbell.dev.${name}`, value],
  );
  await page.reload();
}

/** @param {'granted' | 'askable' | 'denied'} permission */
export function relaunchWithPermission(page, permission) {
  return relaunchWithSetting(page, 'notificationPermission', permission);
}

export function relaunchFromPush(page, pushData) {
  return relaunchWithSetting(page, 'tappedPush', JSON.stringify(pushData));
}

/** The pushes that the simulated Expo service delivered to the owner's phone. */
export async function listPushes(owner) {
  const { pushToken } = await owner.api.get('/device');
  const { data } = await axios.get(`${simulatorUrl}/api/state`);
  const { rows } = data.tables.find(({ title }) => title === 'Pushes');
  return rows.filter((row) => row.at(-1) === pushToken).map(([, title, body]) => ({ title, body }));
}

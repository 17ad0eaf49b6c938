import demoAccount from '../../dev/demo-account.json';
import { signIn } from '../support/app';
import { reloadWithoutCache } from '../support/offline';
import { logInOwner } from '../support/owner';

// Sheets and lists animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 700;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };

async function emulatePhone(page, session, { width, height, insets }) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/** Writes screenshots/<name>-390x844.png and screenshots/<name>-320x568.png. */
export async function captureState(page, name) {
  const session = await page.context().newCDPSession(page);
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, session, phone);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${name}-${phone.width}x${phone.height}.png` });
  }
  await emulatePhone(page, session, LARGE_PHONE);
}

/** Reloads the page twice, to capture `<name>-loading` and `<name>-error` for one request. */
export async function captureLoadingAndError(page, name, urlPattern) {
  await page.route(urlPattern, () => {});
  await reloadWithoutCache(page);
  await page.getByRole('progressbar').last().waitFor();
  await captureState(page, `${name}-loading`);

  await page.route(urlPattern, (route) => route.abort());
  await reloadWithoutCache(page);
  await page.getByRole('button', { name: 'Retry' }).last().waitFor();
  await captureState(page, `${name}-error`);
  await page.unroute(urlPattern);
}

export async function signInAsDemoOwner(page, path) {
  const owner = await logInOwner(demoAccount);
  await signIn(page, owner, path);
  return owner;
}

import demoAccount from '../../dev/demo-account.json';
import { setOffline, signIn } from '../support/app';
import { reloadWithoutCache } from '../support/offline';
import { logInOwner } from '../support/owner';

export const LONG_NAME = 'Maximiliana Featherstonehaugh de la Cruz';

// Sheets and lists animate in JavaScript, which Playwright cannot fast-forward.
const ANIMATION_DURATION_MS = 700;
const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
const { SCREENSHOT_LOCALE, SCREENSHOT_TEXT_SCALE } = process.env;
const OUTPUT_DIRECTORY = ['screenshots', SCREENSHOT_LOCALE, SCREENSHOT_TEXT_SCALE]
  .filter(Boolean)
  .join('/');
// A browser has no text size setting. Unlike a phone's, this also scales texts that set a limit.
const TEXT_SCALE_STYLE = `[dir='auto'] { zoom: ${SCREENSHOT_TEXT_SCALE ?? 1} }`;

async function emulatePhone(page, session, { width, height, insets }) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

function emulateLocale(page, locale) {
  return page.evaluate((languageTag) => {
    const descriptor = { value: [languageTag], configurable: true };
    Object.defineProperty(globalThis.navigator, 'languages', descriptor);
    globalThis.dispatchEvent(new Event('languagechange'));
  }, locale);
}

async function captureEachPhone(page, name) {
  const session = await page.context().newCDPSession(page);
  await page.addStyleTag({ content: TEXT_SCALE_STYLE });
  for (const phone of [LARGE_PHONE, SMALL_PHONE]) {
    await emulatePhone(page, session, phone);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const path = `${OUTPUT_DIRECTORY}/${name}-${phone.width}x${phone.height}.png`;
    await page.screenshot({ path });
  }
  await emulatePhone(page, session, LARGE_PHONE);
}

/** Writes <name>-390x844.png and <name>-320x568.png to OUTPUT_DIRECTORY. */
export async function captureState(page, name) {
  if (!SCREENSHOT_LOCALE) {
    await captureEachPhone(page, name);
    return;
  }
  // The specs locate elements by their English texts, so the locale changes only for the capture.
  await emulateLocale(page, SCREENSHOT_LOCALE);
  await captureEachPhone(page, name);
  await emulateLocale(page, await page.evaluate(() => globalThis.navigator.language));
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

/** Captures the current screen as `<name>-offline`. */
export async function captureOffline(page, name) {
  await setOffline(page, true);
  await captureState(page, `${name}-offline`);
  await setOffline(page, false);
}

export async function signInAsDemoOwner(page, path) {
  const owner = await logInOwner(demoAccount);
  await signIn(page, owner, path);
  // A sheet keeps the height that it opened with, so the insets must be set before it opens.
  await emulatePhone(page, await page.context().newCDPSession(page), LARGE_PHONE);
  return owner;
}

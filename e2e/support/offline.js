import { apiUrl } from './addresses';

const OFFLINE_KEY = 'isOffline';
const API_URL_PATTERN = `${apiUrl}/**`;

/**
 * Disconnects the app from the server across reloads. Unlike with setOffline, the app's own files
 * still load, as they do on a phone.
 *
 * @returns {Promise<() => Promise<void>>} Reconnects the app.
 */
export async function disconnectApp(page) {
  let isOffline = true;
  await page.route(API_URL_PATTERN, (route) => route.abort('internetdisconnected'));
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isOffline ? socket.close() : socket.connectToServer(),
  );
  await page.addInitScript((key) => {
    const get = () => !globalThis.sessionStorage.getItem(key);
    Object.defineProperty(globalThis.navigator, 'onLine', { get });
  }, OFFLINE_KEY);
  await page.evaluate((key) => globalThis.sessionStorage.setItem(key, 'true'), OFFLINE_KEY);
  await restartApp(page);

  return async function reconnectApp() {
    isOffline = false;
    await page.unroute(API_URL_PATTERN);
    await page.evaluate((key) => {
      globalThis.sessionStorage.removeItem(key);
      globalThis.navigator.connection.dispatchEvent(new Event('change'));
    }, OFFLINE_KEY);
  };
}

// The app writes its cache at most twice a second, and shows no sign of it.
const CACHE_WRITE_DELAY_MS = 1500;

export async function restartApp(page) {
  await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
  await page.reload();
}

/** Reloads the page with an empty offline database. */
export async function reloadWithoutCache(page) {
  const url = page.url();
  await page.goto('about:blank');
  const session = await page.context().newCDPSession(page);
  const { origin } = new URL(url);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'file_systems' });
  await page.goto(url);
}

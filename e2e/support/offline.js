import { apiUrl } from './addresses';

const OFFLINE_KEY = 'isOffline';
const API_URL_PATTERN = `${apiUrl}/**`;
// Longer than the interval at which the app writes its cache.
const DATABASE_IDLE_MS = 700;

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

/** Counts the messages of expo-sqlite's worker. Call it before the app loads, for restartApp. */
export function trackDatabaseCalls(page) {
  return page.addInitScript(() => {
    const calls = { startedCount: 0, finishedCount: 0 };
    globalThis.databaseCalls = calls;
    const countResponse = () => {
      calls.finishedCount += 1;
    };
    const { postMessage } = globalThis.Worker.prototype;
    globalThis.Worker.prototype.postMessage = function (...messageArguments) {
      calls.startedCount += 1;
      this.addEventListener('message', countResponse);
      postMessage.apply(this, messageArguments);
    };
  });
}

/** Reloads the page once the app has finished writing to its database. */
export async function restartApp(page) {
  await page.evaluate(async (idleDurationMs) => {
    const calls = globalThis.databaseCalls;
    let finishedCount;
    do {
      finishedCount = calls.finishedCount;
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    } while (calls.startedCount > finishedCount);
  }, DATABASE_IDLE_MS);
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

import { expect } from '@playwright/test';

/** Opens the app at `path` with the owner's session already stored. */
export async function signIn(page, owner, path = '/') {
  const session = JSON.stringify({ token: owner.token, isOnboarded: true });
  await page.addInitScript((storedSession) => {
    // Only once, so that a reload after sign-out stays signed out.
    if (!globalThis.sessionStorage.getItem('hasSession')) {
      globalThis.sessionStorage.setItem('hasSession', 'true');
      globalThis.localStorage.setItem('shopbell.session', storedSession);
    }
  }, session);
  await page.goto(path);
}

/** A string must match the whole name. Of several matches, the last is in the topmost layer. */
export function locateButton(page, name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Excludes the screens under the current one, which stay mounted. */
export function locateText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function locateField(page, label) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function locateInboxRow(page, contactName) {
  return locateButton(page, new RegExp(`^${contactName},`));
}

export async function openChat(page, contactName) {
  await locateInboxRow(page, contactName).click();
  await expect(page.getByTestId('message-list')).toBeVisible();
}

export async function sendChatText(page, text) {
  await locateField(page, 'Message').fill(text);
  await locateButton(page, 'Send').click();
}

/** @param {{ name: string, mimeType: string, buffer: Buffer } | string} file */
export async function pickChatFile(page, file) {
  await locateButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await locateButton(page, /^Files/).click();
  await (await fileChooser).setFiles(file);
}

export async function closeSheet(page) {
  await locateButton(page, 'Close').click();
  await expect(locateButton(page, 'Close')).toBeHidden();
}

/** Drags `row` horizontally by `distance` points. */
export async function swipeRow(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2 - distance / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance / 2, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

export async function setOffline(page, isOffline) {
  await page.context().setOffline(isOffline);
  // NetInfo listens for this event, which Chromium's network emulation does not reliably dispatch.
  await page.evaluate(() => globalThis.navigator.connection.dispatchEvent(new Event('change')));
}

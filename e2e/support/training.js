import { simulatorUrl } from './addresses';
import { locateButton, locateField, locateText } from './app';

export async function crawlWebsite(page, path = '/bakery') {
  await locateButton(page, /^Add your website/).click();
  await locateField(page, 'Website address').fill(`${simulatorUrl}${path}`);
  await locateButton(page, 'Read my website').click();
}

export async function uploadTextFile(page, name, text) {
  await locateButton(page, /^Add a file/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await locateText(page, /^A PDF, Word/).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

// Draws the app icon, Android's adaptive and notification icons and the splash image into assets/.
// Usage: node scripts/generate-icons.mjs CHROMIUM_PATH
import { chromium } from '@playwright/test';
import path from 'node:path';

const ASSETS_DIRECTORY = path.resolve(import.meta.dirname, '../assets');
const IMAGE_SIZE = 1024;
// Lucide's concierge-bell on its 24-unit grid, which <BrandMark> also shows.
const BELL_PATH =
  'M3 20a1 1 0 0 1-1-1v-1a2 2 0 0 1 2-2h16a2 2 0 0 1 2 2v1a1 1 0 0 1-1 1Z' +
  'M20 16a8 8 0 1 0-16 0M12 4v4M10 4h4';

const BACKGROUND = `
  <radialGradient id="glow" cy="0.45" r="0.75">
    <stop offset="0" stop-color="#12505F" />
    <stop offset="0.6" stop-color="#08202B" />
    <stop offset="1" stop-color="#03090E" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)" />`;

/** @param {number} scale The bell's size as a fraction of the image's. */
function renderBell(scale) {
  const size = IMAGE_SIZE * scale;
  const offset = (IMAGE_SIZE - size) / 2;
  // The view box shifts the bottom-heavy bell up to its optical centre.
  return `
    <svg x="${offset}" y="${offset}" width="${size}" height="${size}" viewBox="0 0.8 24 24">
      <path d="${BELL_PATH}" fill="none" stroke="#17CBE8" stroke-width="1.9"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>`;
}

const IMAGES = {
  'icon.png': BACKGROUND + renderBell(0.66),
  // Launchers mask everything outside the central 61%.
  'adaptive-icon.png': renderBell(0.44),
  'adaptive-icon-background.png': BACKGROUND,
  // Android draws only its alpha channel.
  'notification-icon.png': renderBell(0.96),
  'splash.png': renderBell(0.62),
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, content] of Object.entries(IMAGES)) {
  await page.setContent(
    `<svg style="position: fixed; inset: 0" width="100%" height="100%">${content}</svg>`,
  );
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();

// Bundles the website bubble into the server's static directory and enforces its size limits.
import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

const OUTPUT_DIRECTORY = new URL('../server/shopbell/static/widget/', import.meta.url);
const MAX_LOADER_GZIP_BYTES = 5000;
const MAX_TOTAL_GZIP_BYTES = 35_000;
const COMMON_OPTIONS = {
  absWorkingDir: fileURLToPath(new URL('.', import.meta.url)),
  bundle: true,
  charset: 'utf8',
  legalComments: 'none',
  minify: true,
  target: ['chrome111', 'firefox115', 'safari16.4'],
  write: false,
};

// A shadow root takes its styles as a string, so a stylesheet is imported as minified text.
const stylesheetTextPlugin = {
  name: 'stylesheet-text',
  setup(bundler) {
    bundler.onLoad({ filter: /\.css$/ }, async ({ path }) => ({
      contents: await bundleEntryPoint(path),
      loader: 'text',
    }));
  },
};

async function bundleEntryPoint(path, options) {
  const { outputFiles } = await build({ ...COMMON_OPTIONS, entryPoints: [path], ...options });
  return outputFiles[0].text;
}

/** Writes the script with its compressed variants and returns its gzipped size in bytes. */
function writeScript(fileName, code) {
  const gzippedCode = gzipSync(code, { level: 9 });
  writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), code);
  writeFileSync(new URL(`${fileName}.gz`, OUTPUT_DIRECTORY), gzippedCode);
  writeFileSync(new URL(`${fileName}.br`, OUTPUT_DIRECTORY), brotliCompressSync(code));
  return gzippedCode.length;
}

const plugins = [stylesheetTextPlugin];
const panelCode = await bundleEntryPoint('panel/index.js', { format: 'esm', plugins });
// The server computes the same hash before it marks the panel's URL as immutable.
const panelHash = createHash('sha256').update(panelCode).digest('hex');
const loaderCode = await bundleEntryPoint('loader/index.js', {
  define: { PANEL_HASH: JSON.stringify(panelHash) },
  plugins,
});

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const loaderBytes = writeScript('loader.js', loaderCode);
const totalBytes = loaderBytes + writeScript('panel.js', panelCode);
const summary =
  `${loaderBytes} of ${MAX_LOADER_GZIP_BYTES} gzipped bytes until opened, ` +
  `${totalBytes} of ${MAX_TOTAL_GZIP_BYTES} in total`;
if (loaderBytes > MAX_LOADER_GZIP_BYTES || totalBytes > MAX_TOTAL_GZIP_BYTES) {
  throw new Error(`The website bubble exceeds its size limit: ${summary}`);
}
console.log(`Website bubble: ${summary}`);

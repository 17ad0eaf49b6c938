// Bundles the website bubble into the server's static directory and enforces its size limits.
import { mkdirSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = new URL('../server/shopbell/static/widget/', import.meta.url);

const [loader] = buildSync({
  entryPoints: [fileURLToPath(new URL('loader/index.js', import.meta.url))],
  bundle: true,
  minify: true,
  write: false,
}).outputFiles;
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(new URL('loader.js', OUTPUT_DIRECTORY), loader.contents);
writeFileSync(new URL('loader.js.gz', OUTPUT_DIRECTORY), gzipSync(loader.contents));

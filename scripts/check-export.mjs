// Exports the production entry for iOS and Android. Fails if a bundle has a module from dev/ or is
// too large.
import { execFileSync } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PLATFORMS = ['ios', 'android'];
const APP_MODULE_PATTERN = /^\/?src\/App\.js$/;
const DEV_MODULE_PATTERN = /^\/?(dev|test|e2e|node_modules\/shopbell-dev)\//;
const MAX_BYTECODE_BYTES = 7_000_000;
// The Hermes compiler has no Linux Arm binary.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles(outputDirectory) {
  const options = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://shopbell.example',
      ...process.env,
    },
  });
}

async function checkBundle(outputDirectory, platform) {
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));

  // Guards against a change of path format, under which DEV_MODULE_PATTERN would match nothing.
  if (!sources.some((source) => APP_MODULE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map has no source that matches ${APP_MODULE_PATTERN}`);
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle has development modules: ${devModules.join(', ')}`);
  }

  const { size } = await stat(bundlePath);
  if (HAS_HERMES_COMPILER && size > MAX_BYTECODE_BYTES) {
    throw new Error(`The ${platform} bytecode has ${size} bytes, above ${MAX_BYTECODE_BYTES}`);
  }

  const sizeText = `${(size / 1e6).toFixed(2)} MB of ${HAS_HERMES_COMPILER ? 'bytecode' : 'JavaScript'}`;
  console.log(`${platform}: ${sizeText}, ${sources.length} modules, none from dev/`);
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'shopbell-export-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    await checkBundle(outputDirectory, platform);
  }
} finally {
  await rm(outputDirectory, { recursive: true, force: true });
}

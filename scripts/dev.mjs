// Starts the API, workers, beat, the provider simulator and, without --server-only, Expo.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { buildEnvironment } from './dev-environment.mjs';

const CELERY = 'celery --app dev.worker --quiet';
const WORKER = `${CELERY} worker --without-gossip --without-mingle --without-heartbeat`;
const SERVER_COMMANDS = [
  { name: 'simulator', command: 'python -m dev.simulator' },
  { name: 'api', command: 'gunicorn dev.wsgi:app --log-level warning' },
  { name: 'replies', command: `${WORKER} -n replies@%h -Q replies --pool gevent -c 50` },
  // Threads replace the deployment's two prefork pools, to start faster and use less memory.
  {
    name: 'background',
    command: `${WORKER} -n background@%h -Q media,background --pool threads -c 4`,
  },
  { name: 'beat', command: `${CELERY} beat --scheduler celery.beat:Scheduler` },
];
const HEALTH_POLL_INTERVAL_MS = 300;

function runStep(command, commandArguments, options) {
  const { status } = spawnSync(command, commandArguments, { stdio: 'inherit', ...options });
  if (status !== 0) process.exit(status ?? 1);
}

async function waitUntilHealthy(port) {
  const isHealthy = () =>
    fetch(`http://127.0.0.1:${port}/health`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isHealthy())) await sleep(HEALTH_POLL_INTERVAL_MS);
}

function printAddresses(env, isServerOnly) {
  const { email, password } = JSON.parse(readFileSync('dev/demo-account.json', 'utf8'));
  const appLines = [
    `  Phone      scan Expo's QR code, or open exp://${env.DEV_HOST}:${env.EXPO_PORT}`,
    `  Preview    http://localhost:${env.EXPO_PORT}`,
  ];
  const lines = [
    '\nShopbell is running. Ctrl-C stops everything.',
    ...(isServerOnly ? [] : appLines),
    `  Sign in    ${email} / ${password}`,
    `  Customers  http://localhost:${env.SIMULATOR_PORT} (provider simulator)`,
    `  API        http://${env.DEV_HOST}:${env.PORT}\n`,
  ];
  console.log(lines.join('\n'));
}

const { values: flags } = parseArgs({
  options: { 'server-only': { type: 'boolean' }, reset: { type: 'boolean' } },
});
const isServerOnly = flags['server-only'];
const env = await buildEnvironment(isServerOnly);

runStep('node', ['widget/build.mjs']);
runStep('python', ['-m', 'dev.prepare', ...(flags.reset ? ['--reset'] : [])], {
  cwd: 'server',
  env,
});

const server = concurrently(
  SERVER_COMMANDS.map((command) => ({ ...command, cwd: 'server', env })),
  { killOthersOn: ['failure', 'success'], killTimeout: 10_000, prefixColors: ['auto'] },
);
let expo;
server.result
  .then(
    () => 0,
    () => 1,
  )
  .then((exitCode) => {
    expo?.kill();
    process.exit(exitCode);
  });

await waitUntilHealthy(env.PORT);
printAddresses(env, isServerOnly);

if (!isServerOnly) {
  // Expo needs the terminal for its QR code and shortcuts, so it receives Ctrl-C alone.
  expo = spawn('expo', ['start', 'dev', '--port', env.EXPO_PORT], { stdio: 'inherit', env });
  await once(expo, 'exit');
  server.commands.forEach((command) => command.kill());
}

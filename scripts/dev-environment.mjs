// Checks the prerequisites of `npm run dev` and builds the environment of its processes.
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

function findPythonBinDirectory() {
  const result = spawnSync('poetry', ['-C', 'server', 'env', 'info', '--path'], {
    encoding: 'utf8',
  });
  if (result.error) exitWithMessage('Poetry is not installed: run `pipx install poetry`.');
  const binDirectory = path.resolve('server', result.stdout.trim(), 'bin');
  if (!existsSync(path.join(binDirectory, 'gunicorn'))) {
    exitWithMessage("The server's packages are not installed: run `poetry -C server install`.");
  }
  return binDirectory;
}

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

/** Returns the port that `variable` selects, after checking that it is free. */
async function selectPort(variable, defaultPort) {
  const requestedPort = Number(process.env[variable] ?? defaultPort);
  const listener = createServer().listen(requestedPort);
  await once(listener, 'listening').catch(() =>
    exitWithMessage(`Port ${requestedPort} is in use: free it, or set ${variable}.`),
  );
  const { port } = listener.address();
  listener.close();
  return String(port);
}

export async function buildEnvironment(isServerOnly) {
  const apiPort = await selectPort('PORT', 8000);
  const simulatorPort = await selectPort('SIMULATOR_PORT', 8001);
  return {
    ...process.env,
    PATH: [findPythonBinDirectory(), process.env.PATH].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DEV_HOST: process.env.DEV_HOST ?? findLanAddress() ?? 'localhost',
    PORT: apiPort,
    SIMULATOR_PORT: simulatorPort,
    // An ephemeral port could be taken by an outgoing connection before the simulator binds it.
    SMTP_PORT: await selectPort('SMTP_PORT', Number(simulatorPort) + 1000),
    EXPO_PORT: isServerOnly ? '' : await selectPort('EXPO_PORT', 8081),
    EXPO_PUBLIC_API_PORT: apiPort,
    EXPO_PUBLIC_SIMULATOR_PORT: simulatorPort,
  };
}

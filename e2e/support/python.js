import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { databaseUrl } from './addresses';

/** Runs Python with the server's packages and the tests' database, and returns its output. */
export async function runPython(...pythonArguments) {
  const commandArguments = ['-C', 'server', 'run', 'python', ...pythonArguments];
  const options = { encoding: 'buffer', env: { ...process.env, DATABASE_URL: databaseUrl } };
  const { stdout } = await promisify(execFile)('poetry', commandArguments, options);
  return stdout;
}

// Serves the exported app, answering deep links with its index page.
import { context } from 'esbuild';

const [directory, port] = process.argv.slice(2);

const server = await context({});
await server.serve({
  servedir: directory,
  fallback: `${directory}/index.html`,
  host: 'localhost',
  port: Number(port),
});

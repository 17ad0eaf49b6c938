import { getResponse, http, HttpResponse } from 'msw';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { buildApiUrl } from './api';

const HANDLERS_DIRECTORY = path.join(__dirname, '../handlers');
const handlerModules = readdirSync(HANDLERS_DIRECTORY).map((fileName) =>
  require(path.join(HANDLERS_DIRECTORY, fileName)),
);

function getResourceName(url) {
  return url.slice(buildApiUrl('/').length).split(/[/?]/)[0];
}

function createAllHandlers() {
  const { stackTraceLimit } = Error;
  // msw reads a stack trace for every handler, and Jest applies source maps to each frame.
  Error.stackTraceLimit = 0;
  try {
    return handlerModules.flatMap((module) => module.createHandlers());
  } finally {
    Error.stackTraceLimit = stackTraceLimit;
  }
}

/**
 * Resets the data in test/handlers, and returns one handler for all of their routes. msw parses the
 * URL and cookies again for each handler it tries, so only the requested resource's are tried.
 */
export function createDefaultHandler() {
  const handlers = createAllHandlers();

  return http.all(buildApiUrl('/*'), async ({ request }) => {
    const resourceName = getResourceName(request.url);
    const candidates = handlers.filter(({ info }) => getResourceName(info.path) === resourceName);
    const response = await getResponse(candidates, request);
    if (!response) {
      console.error(`test/handlers has no handler for ${request.method} ${request.url}`);
    }
    return response ?? HttpResponse.error();
  });
}

import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/native';

export const API_URL = 'https://api.shopbell.test';

/** The in-memory API. Before each test, it gets fresh handlers from every file in test/handlers. */
export const server = setupServer();

export function buildApiUrl(path) {
  return `${API_URL}/api/v1${path}`;
}

export function createErrorResponse(status, code, message, details = []) {
  return HttpResponse.json(
    { error: { code, message, details, requestId: 'request-1' } },
    { status },
  );
}

/** Responds with the page of `items` that the request's `cursor` and `limit` select. */
export function createPageResponse(request, items, defaultLimit = 30) {
  const { searchParams } = new URL(request.url);
  const startIndex = Number(searchParams.get('cursor') ?? 0);
  const endIndex = startIndex + Number(searchParams.get('limit') ?? defaultLimit);
  return HttpResponse.json({
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  });
}

/** Overrides the next matching request with `response`, by default a network error. */
export function failNextRequest(method, path, response = HttpResponse.error()) {
  server.use(http[method](buildApiUrl(path), () => response, { once: true }));
}

/** Delays matching requests until the returned function is called. */
export function pauseRequests(method, path) {
  let resumeRequests;
  const resumed = new Promise((resolve) => {
    resumeRequests = () => resolve();
  });
  server.use(http[method](buildApiUrl(path), () => resumed));
  return resumeRequests;
}

/** Returns an array that collects matching requests. Earlier handlers still respond to them. */
export function recordRequests(method, path) {
  const requests = [];
  server.use(
    http[method](buildApiUrl(path), async ({ request, params }) => {
      const isJson = request.headers.get('Content-Type') === 'application/json';
      requests.push({
        params,
        query: Object.fromEntries(new URL(request.url).searchParams),
        authorization: request.headers.get('Authorization'),
        body: isJson ? await request.clone().json() : undefined,
      });
    }),
  );
  return requests;
}

import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse } from './api';

/** Creates the handlers that add, read, change and delete one of `records` under `path`. */
export function createRecordHandlers(path, records, buildRecord, serialize = (record) => record) {
  const createHandler = (method, respond) =>
    http[method](buildApiUrl(`${path}/:id`), ({ params, request }) => {
      const record = records.find(({ id }) => id === params.id);
      return record
        ? respond(record, request)
        : createErrorResponse(404, 'not_found', 'Not found.');
    });

  return [
    http.post(buildApiUrl(path), async ({ request }) => {
      const record = buildRecord({ id: `created-${records.length}`, ...(await request.json()) });
      records.push(record);
      return HttpResponse.json(serialize(record), { status: 201 });
    }),
    createHandler('get', (record) => HttpResponse.json(serialize(record))),
    createHandler('patch', async (record, request) =>
      HttpResponse.json(serialize(Object.assign(record, await request.json()))),
    ),
    createHandler('delete', (record) => {
      records.splice(records.indexOf(record), 1);
      return new HttpResponse(null, { status: 204 });
    }),
  ];
}

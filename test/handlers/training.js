import { http, HttpResponse } from 'msw';

import { buildApiUrl, createErrorResponse, createPageResponse } from '../support/api';

const NO_WEBSITE = {
  url: null,
  status: null,
  pageCount: 0,
  readPageCount: 0,
  crawledAt: null,
  failureReason: null,
  limitReached: null,
  updatedAt: null,
};

/** The stored knowledge items, assets and crawl. They are reset before each test. */
export const knowledgeItems = [];
export const assets = [];
export const websiteCrawl = {};

export function buildKnowledgeItem(overrides) {
  return {
    id: 'item-1',
    source: 'manual',
    title: 'Delivery',
    body: 'We deliver across town.',
    channelKind: null,
    url: null,
    updatedAt: '2027-01-02T09:00:00Z',
    ...overrides,
  };
}

export function buildAsset(overrides) {
  const file = { mime: 'application/pdf', sizeBytes: 245_760, url: 'https://media.test/menu.pdf' };
  return {
    id: 'asset-1',
    name: 'Menu',
    tags: [],
    readStatus: 'ready',
    extractedText: 'Lemon tart 28.00',
    mediaFile: { ...file, id: 'file-1', fileName: 'menu.pdf', thumbnailUrl: null },
    createdAt: '2027-01-02T09:00:00Z',
    updatedAt: '2027-01-02T09:00:00Z',
    ...file,
    ...overrides,
  };
}

/** Handles GET, PATCH and DELETE of one of `records`. */
function createRecordHandler(path, records) {
  return http.all(buildApiUrl(`${path}/:id`), async ({ request, params }) => {
    const index = records.findIndex(({ id }) => id === params.id);
    if (index === -1) {
      return createErrorResponse(404, 'not_found', 'Not found.');
    }
    if (request.method === 'DELETE') {
      records.splice(index, 1);
      return new HttpResponse(null, { status: 204 });
    }
    const changes = request.method === 'PATCH' ? await request.json() : {};
    return HttpResponse.json(Object.assign(records[index], changes));
  });
}

function listKnowledgeItems({ request }) {
  const { source, search = '' } = Object.fromEntries(new URL(request.url).searchParams);
  const items = knowledgeItems.filter(
    (item) => item.source === source && item.title.includes(search),
  );
  return createPageResponse(request, items);
}

function updateCrawl(changes) {
  return HttpResponse.json(Object.assign(websiteCrawl, changes));
}

export function createHandlers() {
  knowledgeItems.length = 0;
  assets.length = 0;
  Object.assign(websiteCrawl, NO_WEBSITE);

  return [
    http.get(buildApiUrl('/knowledge-items'), listKnowledgeItems),
    http.post(buildApiUrl('/knowledge-items'), async ({ request }) => {
      knowledgeItems.unshift(buildKnowledgeItem({ id: 'item-new', ...(await request.json()) }));
      return HttpResponse.json(knowledgeItems[0]);
    }),
    createRecordHandler('/knowledge-items', knowledgeItems),
    http.get(buildApiUrl('/assets'), ({ request }) => createPageResponse(request, assets)),
    http.post(buildApiUrl('/assets'), () => {
      assets.unshift(buildAsset({ id: 'asset-new', readStatus: 'pending' }));
      return HttpResponse.json(assets[0]);
    }),
    createRecordHandler('/assets', assets),
    http.get(buildApiUrl('/website-crawl'), () => HttpResponse.json(websiteCrawl)),
    http.put(buildApiUrl('/website-crawl'), async ({ request }) =>
      updateCrawl({ ...(await request.json()), status: 'queued' }),
    ),
    http.post(buildApiUrl('/website-crawl/refresh'), () =>
      updateCrawl({ status: 'queued', failureReason: null }),
    ),
    http.delete(buildApiUrl('/website-crawl'), () => updateCrawl(NO_WEBSITE)),
  ];
}

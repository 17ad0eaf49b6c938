export const polledTags = ['Assets', 'Knowledge'];

export const handlers = {
  'asset.updated': (_asset, { invalidateTags }) => invalidateTags(['Assets']),
  'crawl.status': (_crawl, { invalidateTags }) => invalidateTags(['Knowledge']),
};

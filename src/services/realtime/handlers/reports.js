export const polledTags = ['Reports'];

export const handlers = {
  'report.updated': (_snapshot, { invalidateTags }) => invalidateTags(['Reports']),
};

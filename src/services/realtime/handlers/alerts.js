export const polledTags = ['Alerts'];

export const handlers = {
  'alert.new': (_alert, { invalidateTags }) => invalidateTags(['Alerts']),
  'alert.seen': (_summary, { invalidateTags }) => invalidateTags(['Alerts']),
};

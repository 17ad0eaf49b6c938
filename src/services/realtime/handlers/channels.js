export const polledTags = ['Channels'];

export const handlers = {
  'channel.status': (_channel, { invalidateTags }) => invalidateTags(['Channels']),
};

import { api } from '../../api/generated/endpoints';

/** Returns a thunk that adds or replaces `channel` in the cached list. Its result has `undo`. */
export function upsertCachedChannel(channel) {
  return api.util.updateQueryData('listChannels', undefined, ({ items }) => {
    const cachedChannel = items.find(({ id }) => id === channel.id);
    if (cachedChannel) {
      Object.assign(cachedChannel, channel);
    } else {
      items.push(channel);
    }
  });
}

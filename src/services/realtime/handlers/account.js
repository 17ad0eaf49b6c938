export const polledTags = ['Google'];

export const handlers = {
  'alert.new': (notification, { invalidateTags }) => {
    if (notification.type === 'google_error') {
      invalidateTags(['Google']);
    }
  },
};

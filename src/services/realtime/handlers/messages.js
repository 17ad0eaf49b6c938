import { entryRemoved } from '../../../redux/outboxSlice';
import { storeChangedMessage, storeNewMessage } from '../../cache/messages';

export const polledTags = ['Messages', 'BotStatus'];

export const handlers = {
  'message.new': (message, { dispatch, invalidateTags }) => {
    dispatch(storeNewMessage(message));
    if (message.author === 'owner' && message.clientId) {
      dispatch(entryRemoved(message.clientId));
    }
    if (message.author === 'bot') {
      invalidateTags(['BotStatus']);
    }
  },
  'message.status': (message, { dispatch }) => dispatch(storeChangedMessage(message)),
};

import { storeConversation } from '../../cache/conversations';

// The lists are missing here because synchronizer.js requests only their changed rows.
export const polledTags = ['Conversation', 'InboxSummary', 'UnansweredQuestions'];

export const handlers = {
  'conversation.updated': (conversation, { dispatch, invalidateTags }) => {
    dispatch(storeConversation(conversation));
    // The event lacks the detail's replySkipReason and sendRules.
    invalidateTags([{ type: 'Conversation', id: conversation.id }, 'InboxSummary']);
    if (conversation.needsAttention) {
      invalidateTags(['UnansweredQuestions']);
    }
  },
};

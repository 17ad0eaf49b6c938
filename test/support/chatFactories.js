let lastSequence = 0;

const getTimestamp = () => new Date().toISOString();

export function buildChannelSummary({ kind = 'whatsapp', ...overrides } = {}) {
  return {
    id: `channel-${kind}`,
    kind,
    provider: kind,
    displayName: 'Lemon Tree Bakery',
    status: 'connected',
    paused: false,
    ...overrides,
  };
}

export function buildMessage(overrides) {
  lastSequence += 1;
  return {
    id: `message-${lastSequence}`,
    conversationId: 'conversation-1',
    sequence: lastSequence,
    clientId: null,
    author: 'customer',
    type: 'text',
    text: 'Do you deliver?',
    context: null,
    mediaFile: null,
    mediaStatus: null,
    transcript: null,
    trace: null,
    status: 'sent',
    failureReason: null,
    sentAt: getTimestamp(),
    deliveredAt: null,
    readAt: null,
    editedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildMediaMessage(type, { mediaFile, ...overrides } = {}) {
  return buildMessage({
    type,
    text: null,
    mediaStatus: 'ready',
    mediaFile: {
      fileName: 'Price list.pdf',
      sizeBytes: 245_760,
      url: 'https://api.shopbell.test/media/original',
      thumbnailUrl: null,
      playbackUrl: null,
      width: null,
      height: null,
      durationSeconds: null,
      waveform: null,
      ...mediaFile,
    },
    ...overrides,
  });
}

/** A conversation with the detail's fields. `name` is the contact's display name. */
export function buildConversation({
  id = 'conversation-1',
  name = 'Lucía Moreno',
  contact,
  channel,
  sendRules,
  ...overrides
} = {}) {
  return {
    id,
    contactId: `contact-of-${id}`,
    contact: { displayName: name, handle: null, phone: null, blocked: false, ...contact },
    channel: buildChannelSummary(channel),
    listing: null,
    mode: 'bot',
    botResumesAt: null,
    unread: false,
    needsAttention: Boolean(overrides.attentionReason),
    attentionReason: null,
    attentionText: null,
    lastMessage: buildMessage({ conversationId: id }),
    lastMessageAt: getTimestamp(),
    updatedAt: getTimestamp(),
    replySkipReason: null,
    sendRules: {
      refusalReason: null,
      windowClosesAt: null,
      textLimit: 4096,
      acceptsSingleAnswer: false,
      mediaLimits: { 'image/*': 5_000_000 },
      ...sendRules,
    },
    ...overrides,
  };
}

export function buildComment({ post, replyRules, ...overrides } = {}) {
  const fullPost = { postId: 'post-1', caption: 'Lemon tarts are back', url: null, ...post };
  return {
    id: 'comment-1',
    channel: buildChannelSummary({ kind: 'instagram' }),
    postId: fullPost.postId,
    post: fullPost,
    commentText: 'How much is one?',
    commentedAt: getTimestamp(),
    authorName: 'Priya Raman',
    authorHandle: null,
    status: 'sent',
    replyText: 'A lemon tart is $28.00.',
    unsentText: null,
    replyAuthor: 'bot',
    trace: null,
    skipReason: null,
    failureReason: null,
    needsAttention: Boolean(overrides.attentionReason),
    attentionReason: null,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    replyRules: { textLimit: 300, canEditReply: true, ...replyRules },
    ...overrides,
  };
}

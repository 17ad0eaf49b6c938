// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/api/v1/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the signed-in user. */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/assets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the bot's files, newest first. */
    get: operations['listAssets'];
    put?: never;
    /**
     * Add a file of up to 25 MB.
     * @description The socket event `asset.updated` follows when the bot has finished reading it.
     */
    post: operations['uploadAsset'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/assets/{asset_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one file, with the text that the bot read from it. */
    get: operations['getAsset'];
    put?: never;
    post?: never;
    /** Delete a file. It stays in the chats where it was sent. */
    delete: operations['deleteAsset'];
    options?: never;
    head?: never;
    /** Change a file's name or tags. */
    patch: operations['updateAsset'];
    trace?: never;
  };
  '/api/v1/auth/google': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a Google ID token for a token, creating the account on first use. */
    post: operations['logInWithGoogle'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/auth/login': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange an email and password for a token. */
    post: operations['logInWithPassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/auth/logout': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke the request's token and close its sockets. */
    post: operations['logOutUser'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/auth/password-reset-codes': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mail a six-digit code, if the email has an account. */
    post: operations['requestResetCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/auth/password-resets': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Set a new password with the mailed code, and revoke every earlier token. */
    post: operations['resetPassword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/auth/register': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Create an account and its business. */
    post: operations['registerUser'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/blacklist-entries': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the people whom the bot never answers, newest first. */
    get: operations['listBlacklistEntries'];
    put?: never;
    /** Add a phone number, handle or profile address. */
    post: operations['createBlacklistEntry'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/blacklist-entries/{entry_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove an entry. */
    delete: operations['deleteBlacklistEntry'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/characters': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the five characters, each with a sample reply. */
    get: operations['listBotCharacters'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/previews': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Answer `text` as the bot would answer a customer, without sending or changing anything. */
    post: operations['previewBotReply'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/status': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the figures of the Bot tab. */
    get: operations['getBotStatus'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/unanswered-questions': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List groups of questions that the bot could not answer, most recently asked first. */
    get: operations['listUnansweredQuestions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/unanswered-questions/{group_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a group without answering it. */
    delete: operations['dismissUnansweredQuestion'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/bot/unanswered-questions/{group_id}/answer': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Replace a group with a knowledge entry that answers each of its wordings. */
    post: operations['answerUnansweredQuestion'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/business': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the business and its bot settings. */
    get: operations['getBusiness'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Change the given fields. */
    patch: operations['updateBusiness'];
    trace?: never;
  };
  '/api/v1/channels': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List every channel, oldest first. */
    get: operations['listChannels'];
    put?: never;
    /** Create a chat bubble for a website. */
    post: operations['createChannel'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/channels/{channel_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Pause or resume a channel, or change a bubble's domain. */
    patch: operations['updateChannel'];
    trace?: never;
  };
  '/api/v1/channels/{channel_id}/disconnect': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Erase a channel's credentials and unsubscribe from its provider. Its chats stay. */
    post: operations['disconnectChannel'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/comments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List comments with their replies, newest first. */
    get: operations['listComments'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/comments/posts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the posts that have comments, most recently commented first. */
    get: operations['listCommentPosts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/comments/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count flagged comments. */
    get: operations['getCommentSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/comments/{comment_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one comment by its `id`. */
    get: operations['getComment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Clear a comment's flag. */
    patch: operations['updateComment'];
    trace?: never;
  };
  '/api/v1/comments/{comment_id}/hide': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Hide or delete the business's reply. `comment.updated` reports the outcome. */
    post: operations['hideCommentReply'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/comments/{comment_id}/reply': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Answer a comment, edit its reply or retry it. `comment.updated` reports the outcome. */
    put: operations['setCommentReply'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Return the provider's authorization URL, or verify `fields` and connect at once. */
    post: operations['startConnection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/connections/{connection_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return an attempt's status and, with its confirmation code, the accounts to choose from. */
    get: operations['getConnection'];
    put?: never;
    post?: never;
    /** Invalidate an unfinished attempt and erase the tokens that it obtained. */
    delete: operations['cancelConnection'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/connections/{connection_id}/complete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Connect the selected account. A repeated request returns the same channel. */
    post: operations['completeConnection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/contacts/{contact_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Block or unblock a contact, or mark it as saved. */
    patch: operations['updateContact'];
    trace?: never;
  };
  '/api/v1/conversations': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List conversations, most recent message first. */
    get: operations['listConversations'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/conversations/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count unread and flagged conversations, and today's bot replies. */
    get: operations['getInboxSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/conversations/{conversation_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return a conversation, with why the bot is silent and what can be sent. */
    get: operations['getConversation'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Mark it read or unread, clear its flag, take it over or resume the bot. */
    patch: operations['updateConversation'];
    trace?: never;
  };
  '/api/v1/conversations/{conversation_id}/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List a conversation's messages, newest first. */
    get: operations['listMessages'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/knowledge-items': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List knowledge items, most recently changed first. */
    get: operations['listKnowledgeItems'];
    put?: never;
    /** Add a manual entry, for every channel or for one kind. */
    post: operations['createKnowledgeItem'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/knowledge-items/{item_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one item. */
    get: operations['getKnowledgeItem'];
    put?: never;
    post?: never;
    /** Delete an item. A refresh does not restore a deleted website page. */
    delete: operations['deleteKnowledgeItem'];
    options?: never;
    head?: never;
    /** Change the given fields. An edited website page becomes a manual entry. */
    patch: operations['updateKnowledgeItem'];
    trace?: never;
  };
  '/api/v1/locale-options': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the languages, time zones and currencies that a business can choose. */
    get: operations['getLocaleOptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/messages': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send the owner's text and take the conversation over.
     * @description A text over the channel's limit becomes several messages; the response is the first.
     */
    post: operations['sendMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/messages/attachments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Send the owner's file, of up to 25 MB, and take the conversation over.
     * @description Photos, videos and audio are converted for the channel where possible.
     */
    post: operations['sendAttachment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/messages/{message_id}/retry': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send a failed message again. */
    post: operations['retryMessage'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/orders': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List orders, newest first. */
    get: operations['listOrders'];
    put?: never;
    /**
     * Add an order for a contact or a walk-in customer.
     * @description A contact receives the payment request, or for a paid order the confirmation.
     */
    post: operations['createOrder'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/orders/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return this week's revenue and the number of open orders. */
    get: operations['getOrderSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/orders/{order_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one order with its receipts. */
    get: operations['getOrder'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Request payment, mark paid, fulfil or cancel, or correct the note or the address. */
    patch: operations['updateOrder'];
    trace?: never;
  };
  '/api/v1/products': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List products by name. */
    get: operations['listProducts'];
    put?: never;
    /** Add a product. */
    post: operations['createProduct'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/products/{product_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one product. */
    get: operations['getProduct'];
    put?: never;
    post?: never;
    /** Delete a product. Its orders keep their lines. */
    delete: operations['deleteProduct'];
    options?: never;
    head?: never;
    /** Change the given fields. */
    patch: operations['updateProduct'];
    trace?: never;
  };
  '/api/v1/products/{product_id}/image': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set or replace the product's photo. */
    put: operations['setProductImage'];
    post?: never;
    /** Remove the product's photo. */
    delete: operations['deleteProductImage'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/products/{product_id}/stock-adjustments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Add to or subtract from the stock, without overwriting a concurrent sale. */
    post: operations['adjustProductStock'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/providers': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the platforms and marketplaces, with what connecting each one takes. */
    get: operations['listProviders'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/receipts/{receipt_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Approve a receipt, which confirms its order or appointment, or ask for a new one. */
    patch: operations['reviewReceipt'];
    trace?: never;
  };
  '/api/v1/website-crawl': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the state of the crawl. The `crawl.status` socket event has the same body. */
    get: operations['getWebsiteCrawl'];
    /** Set the website's address and start a crawl. Earlier pages stay until it succeeds. */
    put: operations['setWebsiteCrawl'];
    post?: never;
    /** Remove the website and its pages, and stop a running crawl. Manual entries stay. */
    delete: operations['deleteWebsiteCrawl'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/website-crawl/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Crawl the website again, unless a crawl is already queued or running. */
    post: operations['refreshWebsiteCrawl'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    /** AccountResponse */
    AccountResponse: {
      /** Email */
      email: string;
      /** Haspassword */
      hasPassword: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /** AnswerRequest */
    AnswerRequest: {
      /** Answer */
      answer: string;
      /**
       * Title
       * @description The knowledge entry's title. Defaults to the question.
       * @default null
       */
      title: string | null;
    };
    /** AssetDetailResponse */
    AssetDetailResponse: {
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Extractedtext
       * @description What the bot read.
       */
      extractedText: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      mediaFile: components['schemas']['MediaFileResponse'];
      /** Mime */
      mime: string;
      /** Name */
      name: string;
      /** @description `ready` if the bot has read the content. It sends the file in every status. */
      readStatus: components['schemas']['MediaStatus'];
      /** Sizebytes */
      sizeBytes: number;
      /** Tags */
      tags: string[];
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Url */
      url: string;
    };
    /** AssetForm */
    AssetForm: {
      /**
       * File
       * Format: binary
       */
      file: string;
      /**
       * Name
       * @description Default: the file's name.
       * @default null
       */
      name: string | null;
      /**
       * Tags
       * @description Words that customers use for it. One form field each.
       */
      tags?: string[];
    };
    /** AssetPage */
    AssetPage: {
      /** Items */
      items: components['schemas']['AssetResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** AssetResponse */
    AssetResponse: {
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      mediaFile: components['schemas']['MediaFileResponse'];
      /** Mime */
      mime: string;
      /** Name */
      name: string;
      /** @description `ready` if the bot has read the content. It sends the file in every status. */
      readStatus: components['schemas']['MediaStatus'];
      /** Sizebytes */
      sizeBytes: number;
      /** Tags */
      tags: string[];
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Url */
      url: string;
    };
    /** AssetUpdateRequest */
    AssetUpdateRequest: {
      /** Name */
      name?: string;
      /** Tags */
      tags?: string[];
    };
    /** AttachmentForm */
    AttachmentForm: {
      /**
       * Clientid
       * Format: uuid
       * @description Idempotency key: a repeat returns the first message.
       */
      clientId: string;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /**
     * AttentionReason
     * @enum {string}
     */
    AttentionReason:
      | 'unsure'
      | 'person_requested'
      | 'complaint'
      | 'auto_responder'
      | 'reply_failed'
      | 'send_failed'
      | 'late_message';
    /** BlacklistEntryPage */
    BlacklistEntryPage: {
      /** Items */
      items: components['schemas']['BlacklistEntryResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** BlacklistEntryRequest */
    BlacklistEntryRequest: {
      channelKind: components['schemas']['ChannelKind'];
      /** Identifier */
      identifier: string;
    };
    /** BlacklistEntryResponse */
    BlacklistEntryResponse: {
      channelKind: components['schemas']['ChannelKind'];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Identifier */
      identifier: string;
    };
    /** BotCharacterPage */
    BotCharacterPage: {
      /** Items */
      items: components['schemas']['BotCharacterResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** BotCharacterResponse */
    BotCharacterResponse: {
      /**
       * Id
       * @description The business's `characterId`.
       */
      id: number;
      /**
       * Key
       * @description One of friendly, formal, brief, playful and seller.
       */
      key: string;
      /**
       * Samplereply
       * @description In the business's language.
       */
      sampleReply: string;
    };
    /** BotPreviewFile */
    BotPreviewFile: {
      /**
       * Assetid
       * Format: uuid
       */
      assetId: string;
      /** Mime */
      mime: string;
      /** Name */
      name: string;
      /** Sizebytes */
      sizeBytes: number;
    };
    /** BotPreviewRequest */
    BotPreviewRequest: {
      /**
       * @description Kept for later turns. A new preview defaults to `website`.
       * @default null
       */
      channelKind: components['schemas']['ChannelKind'] | null;
      /**
       * Customername
       * @description Kept for later turns.
       * @default null
       */
      customerName: string | null;
      /**
       * Previewid
       * @description Continues that preview. An expired one responds with 404.
       * @default null
       */
      previewId: string | null;
      /** Text */
      text: string;
    };
    /** BotPreviewResponse */
    BotPreviewResponse: {
      attentionReason: components['schemas']['AttentionReason'] | null;
      engine: components['schemas']['EngineName'];
      /**
       * Fallbackreason
       * @description Why the built-in engine answered although a model is configured.
       */
      fallbackReason: string | null;
      /**
       * Files
       * @description The files that a customer would receive.
       */
      files: components['schemas']['BotPreviewFile'][];
      /** Language */
      language: string;
      /** Needsattention */
      needsAttention: boolean;
      /**
       * Previewid
       * Format: uuid
       */
      previewId: string;
      /** Sendscatalog */
      sendsCatalog: boolean;
      /**
       * Sources
       * @description Best source first.
       */
      sources: components['schemas']['ReplySource'][];
      /**
       * Text
       * @description Empty where the bot would leave the question to the owner.
       */
      text: string;
      /** Toolcalls */
      toolCalls: components['schemas']['ToolCall'][];
    };
    /** BotStatusResponse */
    BotStatusResponse: {
      /**
       * Answeringchannelcount
       * @description Channels that are connected and not paused, whatever `botPaused` is.
       */
      answeringChannelCount: number;
      /** @description The engine that the operator configured. */
      engine: components['schemas']['EngineName'];
      /** Entrycount */
      entryCount: number;
      /** Filecount */
      fileCount: number;
      /**
       * Handledshare
       * @description Of the chats of the last 7 days, the share from 0 to 1 that the bot answered without the owner. Null without chats.
       */
      handledShare: number | null;
      /**
       * Ismodelfailing
       * @description True while the built-in engine answers because the model does not.
       */
      isModelFailing: boolean;
      /** Lastreplyat */
      lastReplyAt: string | null;
      /**
       * Medianreplyseconds
       * @description From a customer's message to the reply, in the last 7 days.
       */
      medianReplySeconds: number | null;
      modelFailure: components['schemas']['ModelFailure'] | null;
      /** Pagecount */
      pageCount: number;
      /**
       * Repliestoday
       * @description Since midnight in the business's time zone.
       */
      repliesToday: number;
      /**
       * Unansweredcount
       * @description Open groups of unanswered questions.
       */
      unansweredCount: number;
    };
    /** BusinessResponse */
    BusinessResponse: {
      /** Botpaused */
      botPaused: boolean;
      /** Calendarid */
      calendarId: string | null;
      /** Catalogenabled */
      catalogEnabled: boolean;
      /** Characterid */
      characterId: number;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Currency */
      currency: string;
      /** Deliveryenabled */
      deliveryEnabled: boolean;
      /** Deliveryfee */
      deliveryFee: string;
      /** Disclosebot */
      discloseBot: boolean;
      /** Followupminutes */
      followUpMinutes: number | null;
      /** Followuptext */
      followUpText: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Instructions */
      instructions: string;
      /** Language */
      language: string;
      /** Name */
      name: string;
      /** Onboardingcompleted */
      onboardingCompleted: boolean;
      /**
       * Owneruid
       * Format: uuid
       */
      ownerUid: string;
      /** Paymentinstructions */
      paymentInstructions: string;
      /** Reminderleadminutes */
      reminderLeadMinutes: number;
      /** Sheetid */
      sheetId: string | null;
      /** Skipsavedcontacts */
      skipSavedContacts: boolean;
      /** Takeoverminutes */
      takeoverMinutes: number;
      /** Timezone */
      timeZone: string;
    };
    /** BusinessUpdateRequest */
    BusinessUpdateRequest: {
      /** Botpaused */
      botPaused?: boolean;
      /** Catalogenabled */
      catalogEnabled?: boolean;
      /** Characterid */
      characterId?: number;
      /** Currency */
      currency?: string;
      /** Deliveryenabled */
      deliveryEnabled?: boolean;
      /** Deliveryfee */
      deliveryFee?: string;
      /** Disclosebot */
      discloseBot?: boolean;
      /** Followupminutes */
      followUpMinutes?: number | null;
      /** Followuptext */
      followUpText?: string;
      /** Instructions */
      instructions?: string;
      /** Language */
      language?: string;
      /** Name */
      name?: string;
      /** Onboardingcompleted */
      onboardingCompleted?: boolean;
      /** Paymentinstructions */
      paymentInstructions?: string;
      /** Reminderleadminutes */
      reminderLeadMinutes?: number;
      /** Skipsavedcontacts */
      skipSavedContacts?: boolean;
      /** Takeoverminutes */
      takeoverMinutes?: number;
      /** Timezone */
      timeZone?: string;
    };
    /** CandidateAccount */
    CandidateAccount: {
      /** Displayname */
      displayName: string;
      /** Externalaccountid */
      externalAccountId: string;
      /**
       * Isavailable
       * @description False if another business has connected it.
       */
      isAvailable: boolean;
    };
    /** CartItem */
    CartItem: {
      /**
       * Currency
       * @default null
       */
      currency: string | null;
      /** Name */
      name: string;
      /**
       * Productid
       * @default null
       */
      productId: string | null;
      /** Qty */
      qty: number;
      /**
       * Unitprice
       * @default null
       */
      unitPrice: string | null;
    };
    /**
     * ChannelErrorReason
     * @enum {string}
     */
    ChannelErrorReason:
      'access_revoked' | 'permission_missing' | 'account_restricted' | 'payment_required';
    /**
     * ChannelKind
     * @enum {string}
     */
    ChannelKind:
      'whatsapp' | 'instagram' | 'messenger' | 'tiktok' | 'telegram' | 'website' | 'marketplace';
    /** ChannelPage */
    ChannelPage: {
      /** Items */
      items: components['schemas']['ChannelResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ChannelResponse */
    ChannelResponse: {
      /** Alloweddomain */
      allowedDomain: string | null;
      /** Connectedat */
      connectedAt: string | null;
      /** Displayname */
      displayName: string;
      /**
       * Embedsnippet
       * @default null
       */
      embedSnippet: string | null;
      /** Externalaccountid */
      externalAccountId: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ChannelKind'];
      lastError: components['schemas']['ChannelErrorReason'] | null;
      /** Paused */
      paused: boolean;
      provider: components['schemas']['Provider'];
      status: components['schemas']['ChannelStatus'];
      /**
       * Webhookurl
       * @description Where the owner's own integration posts, naming `externalAccountId`.
       * @default null
       */
      webhookUrl: string | null;
      /**
       * Widgetkey
       * @default null
       */
      widgetKey: string | null;
    };
    /**
     * ChannelStatus
     * @enum {string}
     */
    ChannelStatus: 'disconnected' | 'connecting' | 'connected' | 'error';
    /** ChannelSummary */
    ChannelSummary: {
      /** Displayname */
      displayName: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      kind: components['schemas']['ChannelKind'];
      /** Paused */
      paused: boolean;
      provider: components['schemas']['Provider'];
      status: components['schemas']['ChannelStatus'];
    };
    /** ChannelUpdateRequest */
    ChannelUpdateRequest: {
      /** Alloweddomain */
      allowedDomain?: string;
      /** Paused */
      paused?: boolean;
    };
    /** CommentPage */
    CommentPage: {
      /** Items */
      items: components['schemas']['CommentResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** CommentQuery */
    CommentQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /**
       * Needsattention
       * @default null
       */
      needsAttention: boolean | null;
      /**
       * Postid
       * @default null
       */
      postId: string | null;
    };
    /** CommentReplyRequest */
    CommentReplyRequest: {
      /** Text */
      text: string;
    };
    /** CommentReplyRules */
    CommentReplyRules: {
      /**
       * Caneditreply
       * @description If false, an edit deletes the reply and reposts it.
       */
      canEditReply: boolean;
      /**
       * Canhidereply
       * @description If false, hiding deletes the reply.
       */
      canHideReply: boolean;
      /** Textlimit */
      textLimit: number;
    };
    /** CommentResponse */
    CommentResponse: {
      attentionReason: components['schemas']['AttentionReason'] | null;
      /** Authorhandle */
      authorHandle: string | null;
      /** Authorname */
      authorName: string;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /** Commentid */
      commentId: string;
      /** Commenttext */
      commentText: string;
      /**
       * Commentedat
       * Format: date-time
       */
      commentedAt: string;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** @description Why the last reply, edit or hide failed. A reply still public stays `sent`. */
      failureReason: components['schemas']['FailureReason'] | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Needsattention */
      needsAttention: boolean;
      post: components['schemas']['PostSummary'];
      /** Postid */
      postId: string;
      replyAuthor: components['schemas']['MessageAuthor'] | null;
      replyRules: components['schemas']['CommentReplyRules'];
      /**
       * Replytext
       * @description The text last published. Empty if there was none.
       */
      replyText: string;
      /** @description Why the bot did not reply. */
      skipReason: components['schemas']['CommentSkipReason'] | null;
      status: components['schemas']['CommentStatus'];
      trace: components['schemas']['ReplyTrace'] | null;
      /**
       * Unsenttext
       * @description Text that is being published, or failed to be.
       */
      unsentText: string | null;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * CommentSkipReason
     * @enum {string}
     */
    CommentSkipReason:
      | 'contact_blocked'
      | 'blacklisted'
      | 'channel_unavailable'
      | 'channel_paused'
      | 'bot_paused'
      | 'stale'
      | 'no_text'
      | 'owner_replied'
      | 'thread_limit';
    /**
     * CommentStatus
     * @enum {string}
     */
    CommentStatus: 'pending' | 'sent' | 'hidden' | 'failed' | 'unanswered';
    /** CommentSummaryResponse */
    CommentSummaryResponse: {
      /** Needsattentioncount */
      needsAttentionCount: number;
    };
    /** CommentUpdateRequest */
    CommentUpdateRequest: {
      /**
       * Needsattention
       * @constant
       */
      needsAttention: false;
    };
    /** ConnectionCompletionRequest */
    ConnectionCompletionRequest: {
      /**
       * Code
       * @description The `code` parameter of the return URL.
       */
      code: string;
      /** Externalaccountid */
      externalAccountId: string;
    };
    /**
     * ConnectionFailureReason
     * @enum {string}
     */
    ConnectionFailureReason:
      | 'cancelled'
      | 'denied'
      | 'expired'
      | 'no_accounts'
      | 'permission_missing'
      | 'account_restricted'
      | 'provider_rejected'
      | 'provider_unavailable';
    /** ConnectionFieldResponse */
    ConnectionFieldResponse: {
      /** Issecret */
      isSecret: boolean;
      /** Name */
      name: string;
      /**
       * Options
       * @description The allowed values. Empty for free text.
       */
      options: string[];
      /**
       * Pattern
       * @description A regular expression that the whole value must match.
       */
      pattern: string;
    };
    /** ConnectionQuery */
    ConnectionQuery: {
      /**
       * Code
       * @description The `code` parameter of the return URL.
       * @default
       */
      code: string;
    };
    /** ConnectionResponse */
    ConnectionResponse: {
      /**
       * Accounts
       * @description Empty without the confirmation code.
       */
      accounts: components['schemas']['CandidateAccount'][];
      /**
       * Authorizationurl
       * @description Set only when the connection starts.
       */
      authorizationUrl: string | null;
      /** @description Set once the status is `completed`. */
      channel: components['schemas']['ChannelResponse'] | null;
      /**
       * Expiresat
       * Format: date-time
       */
      expiresAt: string;
      failureReason: components['schemas']['ConnectionFailureReason'] | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      provider: components['schemas']['Provider'];
      status: components['schemas']['ConnectionStatus'];
    };
    /** ConnectionStartRequest */
    ConnectionStartRequest: {
      /** Fields */
      fields?: {
        [key: string]: string;
      };
      provider: components['schemas']['Provider'];
      /**
       * Returnurl
       * @description The app's deep link, without a query or a fragment.
       */
      returnUrl: string;
    };
    /**
     * ConnectionStatus
     * @enum {string}
     */
    ConnectionStatus: 'authorizing' | 'authorized' | 'completed' | 'failed';
    /** ContactResponse */
    ContactResponse: {
      /** Blocked */
      blocked: boolean;
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /** Displayname */
      displayName: string;
      /** Externaluserid */
      externalUserId: string;
      /**
       * Firstseen
       * Format: date-time
       */
      firstSeen: string;
      /** Handle */
      handle: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Issavedcontact */
      isSavedContact: boolean;
      /** Language */
      language: string | null;
      /**
       * Lastseen
       * Format: date-time
       */
      lastSeen: string;
      /** Phone */
      phone: string | null;
    };
    /** ContactUpdateRequest */
    ContactUpdateRequest: {
      /** Blocked */
      blocked?: boolean;
      /** Issavedcontact */
      isSavedContact?: boolean;
    };
    /**
     * ContextKind
     * @enum {string}
     */
    ContextKind:
      | 'quote'
      | 'story_reply'
      | 'story_mention'
      | 'shared_post'
      | 'ad'
      | 'location'
      | 'contact_card'
      | 'cart'
      | 'catalog'
      | 'sticker'
      | 'unsupported';
    /** ConversationDetailResponse */
    ConversationDetailResponse: {
      attentionReason: components['schemas']['AttentionReason'] | null;
      /** Botresumesat */
      botResumesAt: string | null;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      contact: components['schemas']['ContactResponse'];
      /**
       * Contactid
       * Format: uuid
       */
      contactId: string;
      /** Followupsentat */
      followUpSentAt: string | null;
      /** Humansince */
      humanSince: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Lastinboundat */
      lastInboundAt: string | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      listing: components['schemas']['Listing'] | null;
      mode: components['schemas']['ConversationMode'];
      /** Needsattention */
      needsAttention: boolean;
      /** @default null */
      receiptToCheck: components['schemas']['ReceiptToCheck'] | null;
      replySkipReason: components['schemas']['ReplySkipReason'] | null;
      sendRules: components['schemas']['SendRules'];
      /** Unread */
      unread: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * ConversationMode
     * @enum {string}
     */
    ConversationMode: 'bot' | 'human';
    /** ConversationPage */
    ConversationPage: {
      /** Items */
      items: components['schemas']['ConversationResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ConversationQuery */
    ConversationQuery: {
      /** @default null */
      channelKind: components['schemas']['ChannelKind'] | null;
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /**
       * Needsattention
       * @default null
       */
      needsAttention: boolean | null;
      /**
       * Unread
       * @default null
       */
      unread: boolean | null;
      /**
       * Updatedsince
       * @default null
       */
      updatedSince: string | null;
    };
    /** ConversationResponse */
    ConversationResponse: {
      attentionReason: components['schemas']['AttentionReason'] | null;
      /** Botresumesat */
      botResumesAt: string | null;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      contact: components['schemas']['ContactResponse'];
      /**
       * Contactid
       * Format: uuid
       */
      contactId: string;
      /** Followupsentat */
      followUpSentAt: string | null;
      /** Humansince */
      humanSince: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Lastinboundat */
      lastInboundAt: string | null;
      lastMessage: components['schemas']['MessagePreview'] | null;
      /**
       * Lastmessageat
       * Format: date-time
       */
      lastMessageAt: string;
      listing: components['schemas']['Listing'] | null;
      mode: components['schemas']['ConversationMode'];
      /** Needsattention */
      needsAttention: boolean;
      /** @default null */
      receiptToCheck: components['schemas']['ReceiptToCheck'] | null;
      /** Unread */
      unread: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** ConversationUpdateRequest */
    ConversationUpdateRequest: {
      mode?: components['schemas']['ConversationMode'];
      /**
       * Needsattention
       * @constant
       */
      needsAttention?: false;
      /** Unread */
      unread?: boolean;
    };
    /**
     * CrawlFailureReason
     * @enum {string}
     */
    CrawlFailureReason:
      | 'unreachable'
      | 'not_found'
      | 'access_denied'
      | 'blocked_by_robots'
      | 'private_address'
      | 'no_text'
      | 'interrupted';
    /**
     * CrawlLimit
     * @description What ended a crawl before it had read the whole site.
     * @enum {string}
     */
    CrawlLimit: 'pages' | 'bytes' | 'time' | 'knowledge_items';
    /**
     * CrawlStatus
     * @enum {string}
     */
    CrawlStatus: 'queued' | 'crawling' | 'ready' | 'failed';
    /** CurrencyTotal */
    CurrencyTotal: {
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
    };
    /**
     * EngineName
     * @enum {string}
     */
    EngineName: 'model' | 'built_in';
    /** ErrorBody */
    ErrorBody: {
      /** Code */
      code: string;
      /** Details */
      details: components['schemas']['ErrorDetail'][];
      /** Message */
      message: string;
      /**
       * Requestid
       * Format: uuid
       */
      requestId: string;
    };
    /** ErrorDetail */
    ErrorDetail: {
      /** Field */
      field: string;
      /** Message */
      message: string;
    };
    /** ErrorResponse */
    ErrorResponse: {
      error: components['schemas']['ErrorBody'];
    };
    /**
     * FailureReason
     * @enum {string}
     */
    FailureReason:
      | 'window_closed'
      | 'reply_limit_reached'
      | 'recipient_unavailable'
      | 'channel_unavailable'
      | 'media_rejected'
      | 'content_rejected'
      | 'provider_rejected'
      | 'provider_unavailable'
      | 'outcome_unknown';
    /** GoogleLoginRequest */
    GoogleLoginRequest: {
      /** Idtoken */
      idToken: string;
    };
    /** InboxSummaryResponse */
    InboxSummaryResponse: {
      /** Botreplycounttoday */
      botReplyCountToday: number;
      /** Needsattentioncount */
      needsAttentionCount: number;
      /** Unreadcount */
      unreadCount: number;
    };
    /** KnowledgeItemPage */
    KnowledgeItemPage: {
      /** Items */
      items: components['schemas']['KnowledgeItemResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** KnowledgeItemQuery */
    KnowledgeItemQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /**
       * Search
       * @description Text in the title or body. Case and accents are ignored.
       * @default
       */
      search: string;
      /** @default null */
      source: components['schemas']['KnowledgeSource'] | null;
    };
    /** KnowledgeItemRequest */
    KnowledgeItemRequest: {
      /** Body */
      body: string;
      /** @default null */
      channelKind: components['schemas']['ChannelKind'] | null;
      /** Title */
      title: string;
    };
    /** KnowledgeItemResponse */
    KnowledgeItemResponse: {
      /** Body */
      body: string;
      channelKind: components['schemas']['ChannelKind'] | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      source: components['schemas']['KnowledgeSource'];
      /** Title */
      title: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
      /** Url */
      url: string | null;
    };
    /** KnowledgeItemUpdateRequest */
    KnowledgeItemUpdateRequest: {
      /** Body */
      body?: string;
      channelKind?: components['schemas']['ChannelKind'] | null;
      /** Title */
      title?: string;
    };
    /**
     * KnowledgeSource
     * @enum {string}
     */
    KnowledgeSource: 'website' | 'manual';
    /**
     * Listing
     * @description The marketplace listing that a conversation is about.
     */
    Listing: {
      /**
       * Availablequantity
       * @default null
       */
      availableQuantity: number | null;
      /**
       * Currency
       * @default null
       */
      currency: string | null;
      /**
       * Description
       * @default
       */
      description: string;
      /** Externalid */
      externalId: string;
      /**
       * Price
       * @default null
       */
      price: string | null;
      /** Title */
      title: string;
      /**
       * Url
       * @default null
       */
      url: string | null;
    };
    /** LocaleOption */
    LocaleOption: {
      /** Description */
      description: string;
      /** Label */
      label: string;
      /** Value */
      value: string;
    };
    /** LocaleOptionsResponse */
    LocaleOptionsResponse: {
      /** Currencies */
      currencies: components['schemas']['LocaleOption'][];
      /** Languages */
      languages: components['schemas']['LocaleOption'][];
      /** Timezones */
      timeZones: components['schemas']['LocaleOption'][];
    };
    /** LoginRequest */
    LoginRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * MediaFileResponse
     * @description Each URL needs no token, is identical for a day and is valid for 24 to 48 hours.
     */
    MediaFileResponse: {
      /** Durationseconds */
      durationSeconds: number | null;
      /** Filename */
      fileName: string;
      /** Height */
      height: number | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Mime */
      mime: string;
      /**
       * Playbackurl
       * @description Audio as AAC, which every phone plays.
       */
      playbackUrl: string | null;
      /** Sizebytes */
      sizeBytes: number;
      /**
       * Thumbnailurl
       * @description A JPEG of an image or a video, at most 1,280 pixels on its longer side.
       */
      thumbnailUrl: string | null;
      /** Url */
      url: string;
      /**
       * Waveform
       * @description 40 loudness levels of audio, from 0 to 100.
       */
      waveform: number[] | null;
      /** Width */
      width: number | null;
    };
    /** MediaFileSummary */
    MediaFileSummary: {
      /** Durationseconds */
      durationSeconds: number | null;
      /** Filename */
      fileName: string;
    };
    /**
     * MediaStatus
     * @description Progress of downloading a message's media and extracting its transcript.
     * @enum {string}
     */
    MediaStatus:
      'pending' | 'ready' | 'no_model' | 'unintelligible' | 'unsupported' | 'too_large' | 'failed';
    /**
     * MessageAuthor
     * @enum {string}
     */
    MessageAuthor: 'customer' | 'bot' | 'owner';
    /**
     * MessageContext
     * @description Content that is neither the message's own text nor a media file.
     */
    MessageContext: {
      /** Items */
      items?: components['schemas']['CartItem'][];
      kind: components['schemas']['ContextKind'];
      /**
       * Messageid
       * @default null
       */
      messageId: string | null;
      /**
       * Text
       * @default null
       */
      text: string | null;
      /**
       * Url
       * @default null
       */
      url: string | null;
    };
    /**
     * MessageDirection
     * @enum {string}
     */
    MessageDirection: 'in' | 'out';
    /** MessagePage */
    MessagePage: {
      /** Items */
      items: components['schemas']['MessageResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** MessagePreview */
    MessagePreview: {
      author: components['schemas']['MessageAuthor'];
      context: components['schemas']['MessageContext'] | null;
      /** Deletedat */
      deletedAt: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      mediaFile: components['schemas']['MediaFileSummary'] | null;
      status: components['schemas']['MessageStatus'];
      /** Text */
      text: string | null;
      type: components['schemas']['MessageType'];
    };
    /** MessageRequest */
    MessageRequest: {
      /**
       * Clientid
       * Format: uuid
       * @description Idempotency key: a repeat returns the first message.
       */
      clientId: string;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Text */
      text: string;
    };
    /** MessageResponse */
    MessageResponse: {
      author: components['schemas']['MessageAuthor'];
      /** Clientid */
      clientId: string | null;
      context: components['schemas']['MessageContext'] | null;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /** Deletedat */
      deletedAt: string | null;
      /** Deliveredat */
      deliveredAt: string | null;
      direction: components['schemas']['MessageDirection'];
      /** Editedat */
      editedAt: string | null;
      /** Externalid */
      externalId: string | null;
      failureReason: components['schemas']['FailureReason'] | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Isnotice
       * @description Such as a confirmation: not a bot reply.
       * @default false
       */
      isNotice: boolean;
      /** @description Null until the file is downloaded. */
      mediaFile: components['schemas']['MediaFileResponse'] | null;
      mediaStatus: components['schemas']['MediaStatus'] | null;
      /** Mediaurl */
      readonly mediaUrl: string | null;
      /** Readat */
      readAt: string | null;
      /** @default null */
      receipt: components['schemas']['ReceiptResponse'] | null;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Sequence */
      sequence: number;
      status: components['schemas']['MessageStatus'];
      /** Text */
      text: string | null;
      trace: components['schemas']['ReplyTrace'] | null;
      /**
       * Transcript
       * @description The speech of audio, a description of an image or video, or a file's summary.
       */
      transcript: string | null;
      type: components['schemas']['MessageType'];
    };
    /**
     * MessageStatus
     * @enum {string}
     */
    MessageStatus: 'pending' | 'sent' | 'failed';
    /**
     * MessageType
     * @enum {string}
     */
    MessageType: 'text' | 'audio' | 'image' | 'video' | 'file' | 'comment';
    /**
     * ModelFailure
     * @enum {string}
     */
    ModelFailure:
      | 'timeout'
      | 'unavailable'
      | 'request_rejected'
      | 'context_overflow'
      | 'invalid_output'
      | 'step_limit';
    /**
     * OrderCancelReason
     * @enum {string}
     */
    OrderCancelReason: 'owner' | 'customer' | 'expired';
    /** OrderDetailResponse */
    OrderDetailResponse: {
      /** Canrestock */
      canRestock: boolean;
      cancelReason: components['schemas']['OrderCancelReason'] | null;
      /** Cancelledat */
      cancelledAt: string | null;
      channel: components['schemas']['ChannelSummary'] | null;
      /** @description Null for a walk-in or deleted contact. */
      contact: components['schemas']['ContactResponse'] | null;
      /** Contactid */
      contactId: string | null;
      /**
       * Contactordercount
       * @description The contact's orders that are not cancelled.
       */
      contactOrderCount: number;
      /** Conversationid */
      conversationId: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Currency */
      currency: string;
      /** Customername */
      customerName: string;
      /**
       * Deliveryaddress
       * @description Null for pickup.
       */
      deliveryAddress: string | null;
      /** Deliveryfee */
      deliveryFee: string;
      /** Fulfilledat */
      fulfilledAt: string | null;
      /** Hasreceipttocheck */
      hasReceiptToCheck: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Items */
      items: components['schemas']['OrderItemResponse'][];
      /**
       * Nextstatuses
       * @description The statuses that updateOrder accepts.
       */
      nextStatuses: components['schemas']['OrderStatus'][];
      /** Note */
      note: string;
      /** Number */
      number: number;
      /** Paidat */
      paidAt: string | null;
      /**
       * Paymentdueat
       * @description When it is cancelled if unpaid. Null while a receipt awaits review.
       */
      paymentDueAt: string | null;
      /** Receiptmessageid */
      receiptMessageId: string | null;
      /**
       * Receipts
       * @description Oldest first.
       */
      receipts: components['schemas']['ReceiptDetailResponse'][];
      sheetStatus: components['schemas']['SheetStatus'];
      /** Sheetsynced */
      sheetSynced: boolean;
      status: components['schemas']['OrderStatus'];
      /** Total */
      total: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** OrderItemRequest */
    OrderItemRequest: {
      /**
       * Productid
       * Format: uuid
       */
      productId: string;
      /** Qty */
      qty: number;
    };
    /** OrderItemResponse */
    OrderItemResponse: {
      /** Name */
      name: string;
      /**
       * Productid
       * @description Null after the product is deleted.
       */
      productId: string | null;
      /** Qty */
      qty: number;
      /** Total */
      total: string;
      /** Unitprice */
      unitPrice: string;
    };
    /** OrderPage */
    OrderPage: {
      /** Items */
      items: components['schemas']['OrderResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** OrderQuery */
    OrderQuery: {
      /**
       * Contactid
       * @default null
       */
      contactId: string | null;
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /** @default null */
      status: components['schemas']['OrderStatus'] | null;
      /**
       * Tocheck
       * @description Only orders with a receipt to check.
       * @default false
       */
      toCheck: boolean;
    };
    /** OrderRequest */
    OrderRequest: {
      /**
       * Clientid
       * @description Idempotency key: a repeat returns the first order.
       * @default null
       */
      clientId: string | null;
      /**
       * Contactid
       * @default null
       */
      contactId: string | null;
      /**
       * Customername
       * @description A walk-in customer's name. Required without contactId.
       * @default
       */
      customerName: string;
      /**
       * Deliveryaddress
       * @description Null for pickup.
       * @default null
       */
      deliveryAddress: string | null;
      /** Items */
      items: components['schemas']['OrderItemRequest'][];
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Status
       * @description A contact's order stays a draft while there are no payment instructions.
       * @default awaiting_payment
       * @enum {string}
       */
      status: 'draft' | 'awaiting_payment' | 'paid';
    };
    /** OrderResponse */
    OrderResponse: {
      cancelReason: components['schemas']['OrderCancelReason'] | null;
      /** Cancelledat */
      cancelledAt: string | null;
      channel: components['schemas']['ChannelSummary'] | null;
      /** @description Null for a walk-in or deleted contact. */
      contact: components['schemas']['ContactResponse'] | null;
      /** Contactid */
      contactId: string | null;
      /** Conversationid */
      conversationId: string | null;
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /** Currency */
      currency: string;
      /** Customername */
      customerName: string;
      /**
       * Deliveryaddress
       * @description Null for pickup.
       */
      deliveryAddress: string | null;
      /** Deliveryfee */
      deliveryFee: string;
      /** Fulfilledat */
      fulfilledAt: string | null;
      /** Hasreceipttocheck */
      hasReceiptToCheck: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Items */
      items: components['schemas']['OrderItemResponse'][];
      /** Note */
      note: string;
      /** Number */
      number: number;
      /** Paidat */
      paidAt: string | null;
      /**
       * Paymentdueat
       * @description When it is cancelled if unpaid. Null while a receipt awaits review.
       */
      paymentDueAt: string | null;
      /** Receiptmessageid */
      receiptMessageId: string | null;
      sheetStatus: components['schemas']['SheetStatus'];
      /** Sheetsynced */
      sheetSynced: boolean;
      status: components['schemas']['OrderStatus'];
      /** Total */
      total: string;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * OrderStatus
     * @enum {string}
     */
    OrderStatus: 'draft' | 'awaiting_payment' | 'paid' | 'fulfilled' | 'cancelled';
    /** OrderSummaryResponse */
    OrderSummaryResponse: {
      /** Awaitingpaymentcount */
      awaitingPaymentCount: number;
      /** Draftcount */
      draftCount: number;
      /**
       * Paidthisweek
       * @description Since Monday in the business's time zone. Its own currency is always first.
       */
      paidThisWeek: components['schemas']['CurrencyTotal'][];
      /** Tocheckcount */
      toCheckCount: number;
    };
    /** OrderUpdateRequest */
    OrderUpdateRequest: {
      /** Deliveryaddress */
      deliveryAddress?: string;
      /** Note */
      note?: string;
      /**
       * Restock
       * @description When cancelling a paid order, return its items to stock.
       * @default false
       */
      restock: boolean;
      status?: components['schemas']['OrderStatus'];
    };
    /** PageQuery */
    PageQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
    };
    /** PasswordResetRequest */
    PasswordResetRequest: {
      /** Code */
      code: string;
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * PaymentKind
     * @enum {string}
     */
    PaymentKind: 'order' | 'appointment';
    /**
     * PaymentStatus
     * @enum {string}
     */
    PaymentStatus: 'due' | 'paid' | 'cancelled';
    /** PaymentSummary */
    PaymentSummary: {
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
      kind: components['schemas']['PaymentKind'];
      /**
       * Label
       * @description "#1042" for an order, the service for an appointment.
       */
      label: string;
      status: components['schemas']['PaymentStatus'];
      /**
       * Subjectid
       * Format: uuid
       * @description The id of the order or the appointment.
       */
      subjectId: string;
    };
    /** PostPage */
    PostPage: {
      /** Items */
      items: components['schemas']['PostResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** PostResponse */
    PostResponse: {
      /**
       * Caption
       * @description Empty until it is fetched, or if the post has none.
       */
      caption: string;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Lastcommentat
       * Format: date-time
       */
      lastCommentAt: string;
      /**
       * Postid
       * @description The provider's id, which filters the list of comments.
       */
      postId: string;
      /** Url */
      url: string | null;
    };
    /** PostSummary */
    PostSummary: {
      /**
       * Caption
       * @description Empty until it is fetched, or if the post has none.
       */
      caption: string;
      /**
       * Postid
       * @description The provider's id, which filters the list of comments.
       */
      postId: string;
      /** Url */
      url: string | null;
    };
    /** ProductFileForm */
    ProductFileForm: {
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** ProductPage */
    ProductPage: {
      /** Items */
      items: components['schemas']['ProductResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ProductQuery */
    ProductQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /**
       * Lowstock
       * @description Only products with isLowStock.
       * @default false
       */
      lowStock: boolean;
      /**
       * Orderable
       * @description Only active products that are in stock.
       * @default false
       */
      orderable: boolean;
      /**
       * Search
       * @description Words of the name, in any order, ignoring case and accents.
       * @default
       */
      search: string;
    };
    /** ProductRequest */
    ProductRequest: {
      /**
       * Active
       * @default true
       */
      active: boolean;
      /**
       * Currency
       * @description Default: the business's.
       * @default null
       */
      currency: string | null;
      /**
       * Description
       * @default
       */
      description: string;
      /** Name */
      name: string;
      /** Price */
      price: string;
      /**
       * Stock
       * @default 0
       */
      stock: number;
      /**
       * Unlimited
       * @default false
       */
      unlimited: boolean;
    };
    /** ProductResponse */
    ProductResponse: {
      /** Active */
      active: boolean;
      /**
       * Availablequantity
       * @description Stock minus reserved. Null if unlimited.
       */
      availableQuantity: number | null;
      /** Currency */
      currency: string;
      /** Description */
      description: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      image: components['schemas']['MediaFileResponse'] | null;
      /**
       * Islowstock
       * @description At most 3 units are available.
       */
      isLowStock: boolean;
      /** Name */
      name: string;
      /** Price */
      price: string;
      /**
       * Reserved
       * @description Units in orders that await payment.
       */
      reserved: number;
      /** Stock */
      stock: number;
      /** Unlimited */
      unlimited: boolean;
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** ProductUpdateRequest */
    ProductUpdateRequest: {
      /** Active */
      active?: boolean;
      /** Currency */
      currency?: string;
      /** Description */
      description?: string;
      /** Name */
      name?: string;
      /** Price */
      price?: string;
      /** Stock */
      stock?: number;
      /** Unlimited */
      unlimited?: boolean;
    };
    /**
     * Provider
     * @description The adapter behind a channel. Every kind but `marketplace` has exactly one.
     * @enum {string}
     */
    Provider:
      | 'whatsapp'
      | 'instagram'
      | 'messenger'
      | 'tiktok'
      | 'telegram'
      | 'website'
      | 'mercado_libre'
      | 'ebay'
      | 'trendyol'
      | 'other_marketplace';
    /** ProviderPage */
    ProviderPage: {
      /** Items */
      items: components['schemas']['ProviderResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ProviderResponse */
    ProviderResponse: {
      /**
       * Authorizesinproviderapp
       * @description True if `authorizationUrl` opens the provider's app instead of a web page.
       */
      authorizesInProviderApp: boolean;
      /** Connectionfields */
      connectionFields: components['schemas']['ConnectionFieldResponse'][];
      /**
       * Isconfigured
       * @description False until the operator adds its credentials.
       */
      isConfigured: boolean;
      kind: components['schemas']['ChannelKind'];
      provider: components['schemas']['Provider'];
    };
    /** ReadState */
    ReadState: {
      /**
       * Sequence
       * @description The newest message that was seen.
       */
      sequence: number;
    };
    /** ReceiptDetailResponse */
    ReceiptDetailResponse: {
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** @description Null until the file is downloaded, and after the customer deletes it. */
      mediaFile: components['schemas']['MediaFileResponse'] | null;
      /** Messageid */
      messageId: string | null;
      /** @description A pending receipt of a cancelled payment arrived after the cancellation. */
      payment: components['schemas']['PaymentSummary'];
      /** @description The payment for which the same file was sent before. */
      reusedFrom: components['schemas']['PaymentSummary'] | null;
      /** Reviewedat */
      reviewedAt: string | null;
      status: components['schemas']['ReceiptStatus'];
    };
    /** ReceiptResponse */
    ReceiptResponse: {
      /**
       * Createdat
       * Format: date-time
       */
      createdAt: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Messageid */
      messageId: string | null;
      /** @description A pending receipt of a cancelled payment arrived after the cancellation. */
      payment: components['schemas']['PaymentSummary'];
      /** @description The payment for which the same file was sent before. */
      reusedFrom: components['schemas']['PaymentSummary'] | null;
      /** Reviewedat */
      reviewedAt: string | null;
      status: components['schemas']['ReceiptStatus'];
    };
    /** ReceiptReviewRequest */
    ReceiptReviewRequest: {
      /**
       * Status
       * @enum {string}
       */
      status: 'approved' | 'rejected';
    };
    /**
     * ReceiptStatus
     * @enum {string}
     */
    ReceiptStatus: 'pending' | 'approved' | 'rejected';
    /** ReceiptToCheck */
    ReceiptToCheck: {
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Messageid */
      messageId: string | null;
    };
    /** RegistrationRequest */
    RegistrationRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
      /** Password */
      password: string;
    };
    /**
     * ReplySkipReason
     * @enum {string}
     */
    ReplySkipReason:
      | 'contact_blocked'
      | 'blacklisted'
      | 'saved_contact'
      | 'channel_unavailable'
      | 'channel_paused'
      | 'bot_paused'
      | 'human_mode'
      | 'auto_responder';
    /** ReplySource */
    ReplySource: {
      /** Id */
      id: string;
      /** Title */
      title: string;
      type: components['schemas']['SourceType'];
    };
    /**
     * ReplyTrace
     * @description How the bot produced a message.
     */
    ReplyTrace: {
      engine: components['schemas']['EngineName'];
      /**
       * Fallbackreason
       * @default null
       */
      fallbackReason: string | null;
      /** Latencyms */
      latencyMs: number;
      /** Sources */
      sources: components['schemas']['ReplySource'][];
      /** Toolcalls */
      toolCalls: components['schemas']['ToolCall'][];
    };
    /** ResetCodeRequest */
    ResetCodeRequest: {
      /**
       * Email
       * Format: email
       */
      email: string;
    };
    /** SendRules */
    SendRules: {
      /** Acceptssingleanswer */
      acceptsSingleAnswer: boolean;
      /**
       * Medialimits
       * @description Maximum bytes by MIME type pattern.
       */
      mediaLimits: {
        [key: string]: number;
      };
      /** @description Why a send would fail right now. */
      refusalReason: components['schemas']['FailureReason'] | null;
      /** Textlimit */
      textLimit: number;
      /** Windowclosesat */
      windowClosesAt: string | null;
    };
    /**
     * SheetStatus
     * @enum {string}
     */
    SheetStatus: 'not_connected' | 'not_paid' | 'pending' | 'synced' | 'failed';
    /**
     * SourceType
     * @enum {string}
     */
    SourceType: 'knowledge' | 'product' | 'asset' | 'listing';
    /** StockAdjustmentRequest */
    StockAdjustmentRequest: {
      /**
       * Delta
       * @description Added to the current stock.
       */
      delta: number;
    };
    /** TokenResponse */
    TokenResponse: {
      /** Token */
      token: string;
    };
    /** ToolCall */
    ToolCall: {
      /** Arguments */
      arguments: {
        [key: string]: unknown;
      };
      /** Name */
      name: string;
    };
    /** UnansweredExample */
    UnansweredExample: {
      /**
       * Askedat
       * Format: date-time
       */
      askedAt: string;
      channelKind: components['schemas']['ChannelKind'];
      /** Contactname */
      contactName: string;
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /** Text */
      text: string;
    };
    /** UnansweredGroupPage */
    UnansweredGroupPage: {
      /** Items */
      items: components['schemas']['UnansweredGroupResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** UnansweredGroupResponse */
    UnansweredGroupResponse: {
      /**
       * Count
       * @description How many times it was asked.
       */
      count: number;
      /**
       * Examples
       * @description Up to three chats, newest first.
       */
      examples: components['schemas']['UnansweredExample'][];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Language
       * @description Without a model, the answer has to be in this language.
       */
      language: string;
      /**
       * Lastaskedat
       * Format: date-time
       */
      lastAskedAt: string;
      /**
       * Text
       * @description The most frequent wording.
       */
      text: string;
      /**
       * Wordings
       * @description Every distinct wording that an answer will cover.
       */
      wordings: string[];
    };
    /** VisitorAttachmentForm */
    VisitorAttachmentForm: {
      /**
       * Clientid
       * Format: uuid
       */
      clientId: string;
      /**
       * File
       * Format: binary
       */
      file: string;
    };
    /** VisitorMessagePage */
    VisitorMessagePage: {
      /** Items */
      items: components['schemas']['VisitorMessageResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** VisitorMessageRequest */
    VisitorMessageRequest: {
      /**
       * Clientid
       * Format: uuid
       * @description Idempotency key: a repeat returns the first message.
       */
      clientId: string;
      /** Text */
      text: string;
    };
    /** VisitorMessageResponse */
    VisitorMessageResponse: {
      author: components['schemas']['MessageAuthor'];
      /**
       * Clientid
       * @description Set on the visitor's own messages.
       */
      clientId: string | null;
      direction: components['schemas']['MessageDirection'];
      /**
       * Id
       * Format: uuid
       */
      id: string;
      mediaFile: components['schemas']['MediaFileResponse'] | null;
      /**
       * Readat
       * @description When the visitor saw the business's message.
       */
      readAt: string | null;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Sequence */
      sequence: number;
      /** Text */
      text: string | null;
      type: components['schemas']['MessageType'];
    };
    /** VisitorSessionRequest */
    VisitorSessionRequest: {
      /**
       * Displayname
       * @default null
       */
      displayName: string | null;
    };
    /** VisitorSessionResponse */
    VisitorSessionResponse: {
      /** Token */
      token: string;
    };
    /** VisitorUpdateRequest */
    VisitorUpdateRequest: {
      /** Displayname */
      displayName: string;
    };
    /** WebsiteChannelRequest */
    WebsiteChannelRequest: {
      /** Alloweddomain */
      allowedDomain: string;
      /**
       * Kind
       * @constant
       */
      kind: 'website';
    };
    /** WebsiteCrawlRequest */
    WebsiteCrawlRequest: {
      /**
       * Url
       * @description The scheme is optional: "yourshop.com" is accepted.
       */
      url: string;
    };
    /** WebsiteCrawlResponse */
    WebsiteCrawlResponse: {
      /**
       * Crawledat
       * @description When the last successful crawl ended.
       * @default null
       */
      crawledAt: string | null;
      /**
       * @description Set while `status` is `failed`. Earlier pages are kept.
       * @default null
       */
      failureReason: components['schemas']['CrawlFailureReason'] | null;
      /**
       * @description Set when the last successful crawl left out part of the site.
       * @default null
       */
      limitReached: components['schemas']['CrawlLimit'] | null;
      /**
       * Pagecount
       * @description Pages that the bot knows now.
       * @default 0
       */
      pageCount: number;
      /**
       * Readpagecount
       * @description Pages that the latest crawl has read.
       * @default 0
       */
      readPageCount: number;
      /**
       * @description Null while `url` is null.
       * @default null
       */
      status: components['schemas']['CrawlStatus'] | null;
      /**
       * Updatedat
       * @description Orders responses and `crawl.status` socket events.
       * @default null
       */
      updatedAt: string | null;
      /**
       * Url
       * @description Null until the owner adds a website.
       * @default null
       */
      url: string | null;
    };
    /** WidgetConfigResponse */
    WidgetConfigResponse: {
      /** Businessname */
      businessName: string;
      /**
       * Isbotactive
       * @description False while the bot or this channel is paused.
       */
      isBotActive: boolean;
      /**
       * Language
       * @description The business's language.
       */
      language: string;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listAssets: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssetPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  uploadAsset: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['AssetForm'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssetResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getAsset: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        asset_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssetDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteAsset: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        asset_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateAsset: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        asset_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AssetUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AssetResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  logInWithGoogle: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GoogleLoginRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  logInWithPassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['LoginRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  logOutUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  requestResetCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ResetCodeRequest'];
      };
    };
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  resetPassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordResetRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  registerUser: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['RegistrationRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBlacklistEntries: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlacklistEntryPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createBlacklistEntry: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BlacklistEntryRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BlacklistEntryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteBlacklistEntry: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        entry_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listBotCharacters: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BotCharacterPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  previewBotReply: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BotPreviewRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BotPreviewResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getBotStatus: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BotStatusResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listUnansweredQuestions: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['UnansweredGroupPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  dismissUnansweredQuestion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        group_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  answerUnansweredQuestion: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        group_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AnswerRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getBusiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BusinessResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateBusiness: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['BusinessUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['BusinessResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listChannels: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChannelPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createChannel: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WebsiteChannelRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChannelResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateChannel: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ChannelUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChannelResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  disconnectChannel: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        channel_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChannelResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listComments: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        postId?: string | null;
        needsAttention?: boolean | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listCommentPosts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PostPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getCommentSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentSummaryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getComment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        comment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateComment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        comment_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CommentUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  hideCommentReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        comment_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setCommentReply: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        comment_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['CommentReplyRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CommentResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  startConnection: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionStartRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getConnection: {
    parameters: {
      query?: {
        /** @description The `code` parameter of the return URL. */
        code?: string;
      };
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConnectionResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  cancelConnection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  completeConnection: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        connection_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConnectionCompletionRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ChannelResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateContact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        contact_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ContactUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ContactResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listConversations: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        channelKind?: components['schemas']['ChannelKind'] | null;
        unread?: boolean | null;
        needsAttention?: boolean | null;
        updatedSince?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getInboxSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['InboxSummaryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getConversation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateConversation: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ConversationUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ConversationDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listMessages: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
      };
      header?: never;
      path: {
        conversation_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessagePage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listKnowledgeItems: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        source?: components['schemas']['KnowledgeSource'] | null;
        /** @description Text in the title or body. Case and accents are ignored. */
        search?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeItemPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createKnowledgeItem: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['KnowledgeItemRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getKnowledgeItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteKnowledgeItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateKnowledgeItem: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        item_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['KnowledgeItemUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['KnowledgeItemResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getLocaleOptions: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['LocaleOptionsResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendMessage: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['MessageRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  sendAttachment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['AttachmentForm'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  retryMessage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        message_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['MessageResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listOrders: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        status?: components['schemas']['OrderStatus'] | null;
        /** @description Only orders with a receipt to check. */
        toCheck?: boolean;
        contactId?: string | null;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createOrder: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrderRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getOrderSummary: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderSummaryResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getOrder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        order_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateOrder: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        order_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['OrderUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['OrderDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listProducts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        /** @description Words of the name, in any order, ignoring case and accents. */
        search?: string;
        /** @description Only products with isLowStock. */
        lowStock?: boolean;
        /** @description Only active products that are in stock. */
        orderable?: boolean;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  createProduct: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProductRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  updateProduct: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ProductUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setProductImage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'multipart/form-data': components['schemas']['ProductFileForm'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteProductImage: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  adjustProductStock: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        product_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['StockAdjustmentRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProductResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  listProviders: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ProviderPage'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  reviewReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        receipt_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReceiptReviewRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ReceiptDetailResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  getWebsiteCrawl: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WebsiteCrawlResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  setWebsiteCrawl: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['WebsiteCrawlRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WebsiteCrawlResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  deleteWebsiteCrawl: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No Content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
  refreshWebsiteCrawl: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['WebsiteCrawlResponse'];
        };
      };
      /** @description Error */
      default: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorResponse'];
        };
      };
    };
  };
}

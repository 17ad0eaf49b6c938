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
    /** Delete a product. */
    delete: operations['deleteProduct'];
    options?: never;
    head?: never;
    /** Change the given fields. */
    patch: operations['updateProduct'];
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
    /** MediaFileResponse */
    MediaFileResponse: {
      /** Filename */
      fileName: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Mime */
      mime: string;
      /** Sizebytes */
      sizeBytes: number;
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
      mediaFile: components['schemas']['MediaFileResponse'] | null;
      mediaStatus: components['schemas']['MediaStatus'] | null;
      /** Readat */
      readAt: string | null;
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
      /** Transcript */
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
    /** ProductPage */
    ProductPage: {
      /** Items */
      items: components['schemas']['ProductResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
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
      /** Currency */
      currency: string;
      /** Description */
      description: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Price */
      price: string;
      /** Stock */
      stock: number;
      /** Unlimited */
      unlimited: boolean;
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
     * SourceType
     * @enum {string}
     */
    SourceType: 'knowledge' | 'product' | 'asset' | 'listing';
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
  listProducts: {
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

// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
export interface paths {
  '/api/v1/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the signed-in user, with their plan and usage. */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /** Disconnect the providers, and delete the account with all of its data. */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/account/password': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    /** Set a new password, and revoke every token but the request's. */
    put: operations['changePassword'];
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/address-book': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return how many numbers were uploaded from the phone, and when. */
    get: operations['getAddressBook'];
    /** Replace the uploaded numbers. Only their keyed hashes are stored. */
    put: operations['replaceAddressBook'];
    post?: never;
    /** Delete the uploaded numbers. */
    delete: operations['clearAddressBook'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/alert-keywords': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the keywords, newest first. */
    get: operations['listAlertKeywords'];
    put?: never;
    /** Add a word or a phrase. A repeat returns the existing keyword. */
    post: operations['createAlertKeyword'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/alert-keywords/{keyword_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Remove a keyword. Its alerts stay in the feed. */
    delete: operations['deleteAlertKeyword'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/alerts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List every notification, newest first, whether or not it was pushed. */
    get: operations['listAlerts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/alerts/seen': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Mark alerts as seen. */
    post: operations['markAlertsSeen'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/alerts/summary': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Count the unseen alerts. This is the number on the app's icon. */
    get: operations['getAlertSummary'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/appointments': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List appointments by start time. */
    get: operations['listAppointments'];
    put?: never;
    /** Book for a walk-in or a contact. A contact gets the confirmation or the payment request. */
    post: operations['createAppointment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/appointments/days': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the days that have appointments. */
    get: operations['listAgendaDays'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/appointments/{appointment_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one appointment with its receipts and the actions that it allows. */
    get: operations['getAppointment'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Confirm, cancel or reschedule an appointment, and tell the customer. */
    patch: operations['updateAppointment'];
    trace?: never;
  };
  '/api/v1/appointments/{appointment_id}/payment-request': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Send the customer the price and the payment instructions. */
    post: operations['requestAppointmentPayment'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/appointments/{appointment_id}/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the times to which the owner can move an appointment. */
    get: operations['listAppointmentSlots'];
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
  '/api/v1/availability': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the weekly hours, in the business's time zone. */
    get: operations['getAvailability'];
    /** Replace the hours of the whole week. */
    put: operations['replaceAvailability'];
    post?: never;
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
    /** List the blacklist entries and the blocked contacts, newest first. */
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
    /** Remove an entry, or unblock the contact that has this id. */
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
  '/api/v1/contacts': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List or search contacts, most recently seen first. */
    get: operations['listContacts'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/contacts/export': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Download every contact as an Excel workbook (.xlsx). */
    get: operations['exportContacts'];
    put?: never;
    post?: never;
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
    /** Return a contact with the owner's notes and its totals. */
    get: operations['getContact'];
    put?: never;
    post?: never;
    /** Delete a contact with its messages and media. Its orders and appointments are kept. */
    delete: operations['deleteContact'];
    options?: never;
    head?: never;
    /** Block or unblock a contact, mark it as saved, or change its notes. */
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
  '/api/v1/device': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the push settings of the phone that holds this session. */
    get: operations['getDevice'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Register this phone's push token, or change its language or muted categories. */
    patch: operations['updateDevice'];
    trace?: never;
  };
  '/api/v1/follow-up-options': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the default follow-up text and each connected channel's messaging window. */
    get: operations['getFollowUpOptions'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/google': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the state of the spreadsheet and of the calendar. */
    get: operations['getGoogleStatus'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/google/connections': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Return the address of Google's consent page. */
    post: operations['startGoogleConnection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/google/connections/{connection_id}/complete': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Connect the features that the owner allowed. A repeated request changes nothing. */
    post: operations['completeGoogleConnection'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/google/{feature}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Stop writing to the spreadsheet or the calendar. Its rows or events stay. */
    delete: operations['disconnectGoogle'];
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
  '/api/v1/messages/search': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Search the text and transcripts of all messages, newest first. */
    get: operations['searchMessages'];
    put?: never;
    post?: never;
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
  '/api/v1/products/import': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /**
     * Create or update products from a .csv or .xlsx file.
     * @description A dry run lists the invalid rows. Otherwise an invalid row gives 422, and nothing is saved.
     */
    post: operations['importProducts'];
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
  '/api/v1/reports': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the figures, top questions and top complaints of the last `days` days. */
    get: operations['getReport'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/reports/topics/{topic_id}/chats': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the chats that raised a top question or complaint, newest first. */
    get: operations['listTopicChats'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/services': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List services by name. */
    get: operations['listServices'];
    put?: never;
    /** Add a service that customers can book. */
    post: operations['createService'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/services/{service_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return one service. */
    get: operations['getService'];
    put?: never;
    post?: never;
    /** Delete a service. Its appointments stay. */
    delete: operations['deleteService'];
    options?: never;
    head?: never;
    /** Change the given fields. Existing appointments keep their duration and price. */
    patch: operations['updateService'];
    trace?: never;
  };
  '/api/v1/services/{service_id}/slots': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the times at which the owner can book a service. */
    get: operations['listServiceSlots'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/setup': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Return the progress of the set-up checklist. */
    get: operations['getSetup'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    /** Dismiss the checklist, or restore it. */
    patch: operations['updateSetup'];
    trace?: never;
  };
  '/api/v1/time-off': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** List the time off that has not ended, earliest first. */
    get: operations['listTimeOff'];
    put?: never;
    /** Close a period to new bookings. Whole days end at 00:00 of the following day. */
    post: operations['createTimeOff'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/api/v1/time-off/{time_off_id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Open the period to bookings again. */
    delete: operations['deleteTimeOff'];
    options?: never;
    head?: never;
    patch?: never;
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
    /** AccountDeletionRequest */
    AccountDeletionRequest: {
      /**
       * Idtoken
       * @description From Google; replaces `password`.
       * @default null
       */
      idToken: string | null;
      /**
       * Password
       * @default null
       */
      password: string | null;
    };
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
      plan: components['schemas']['PlanResponse'];
      usage: components['schemas']['UsageResponse'];
    };
    /** AddressBookRequest */
    AddressBookRequest: {
      /** Phonenumbers */
      phoneNumbers: string[];
      /**
       * Region
       * @description The country of numbers without a calling code. Default: the business's.
       * @default null
       */
      region: string | null;
    };
    /** AddressBookResponse */
    AddressBookResponse: {
      /** Numbercount */
      numberCount: number;
      /** Uploadedat */
      uploadedAt: string | null;
    };
    /** AgendaDay */
    AgendaDay: {
      /** Appointmentcount */
      appointmentCount: number;
      /**
       * Day
       * Format: date
       */
      day: string;
    };
    /** AgendaDaysResponse */
    AgendaDaysResponse: {
      /**
       * Items
       * @description Days with an appointment that is not cancelled.
       */
      items: components['schemas']['AgendaDay'][];
    };
    /** AlertKeywordPage */
    AlertKeywordPage: {
      /** Items */
      items: components['schemas']['AlertKeywordResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** AlertKeywordQuery */
    AlertKeywordQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Limit
       * @default 200
       */
      limit: number;
    };
    /** AlertKeywordRequest */
    AlertKeywordRequest: {
      /** Word */
      word: string;
    };
    /** AlertKeywordResponse */
    AlertKeywordResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Word */
      word: string;
    };
    /** AlertPage */
    AlertPage: {
      /** Items */
      items: components['schemas']['AlertResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** AlertQuery */
    AlertQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /**
       * Language
       * @description The language of title and body.
       * @default en
       */
      language: string;
      /**
       * Limit
       * @default 30
       */
      limit: number;
    };
    /** AlertResponse */
    AlertResponse: {
      /** Body */
      body: string;
      category: components['schemas']['NotificationCategory'];
      /** Conversationid */
      conversationId: string | null;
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
      /** Keywordid */
      keywordId: string | null;
      /** Messageid */
      messageId: string | null;
      /** Parameters */
      parameters: {
        [key: string]: unknown;
      };
      /** Seen */
      seen: boolean;
      target: components['schemas']['AlertTarget'];
      /** Title */
      title: string;
      type: components['schemas']['NotificationType'];
    };
    /** AlertSummaryResponse */
    AlertSummaryResponse: {
      /** Unseencount */
      unseenCount: number;
    };
    /**
     * AlertTarget
     * @description The screen that an alert opens.
     */
    AlertTarget: {
      /**
       * Id
       * @default null
       */
      id: string | null;
      /**
       * Messageid
       * @default null
       */
      messageId: string | null;
      type: components['schemas']['AlertTargetType'];
    };
    /**
     * AlertTargetType
     * @enum {string}
     */
    AlertTargetType: 'conversation' | 'order' | 'appointment' | 'comment' | 'channel' | 'account';
    /**
     * AlertsSeenRequest
     * @description Each field narrows the selection. An empty object selects every alert.
     */
    AlertsSeenRequest: {
      /**
       * Conversationid
       * @default null
       */
      conversationId: string | null;
      /**
       * Ids
       * @default null
       */
      ids: string[] | null;
      /**
       * Until
       * @description The newest createdAt to mark.
       * @default null
       */
      until: string | null;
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
    /**
     * AppointmentCancelReason
     * @enum {string}
     */
    AppointmentCancelReason: 'owner' | 'customer' | 'expired';
    /** AppointmentDetailResponse */
    AppointmentDetailResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /** Calendareventid */
      calendarEventId: string | null;
      calendarStatus: components['schemas']['CalendarStatus'];
      /** Cancancel */
      canCancel: boolean;
      /** Canconfirm */
      canConfirm: boolean;
      /** Canrequestpayment */
      canRequestPayment: boolean;
      /** Canreschedule */
      canReschedule: boolean;
      cancelReason: components['schemas']['AppointmentCancelReason'] | null;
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
       * End
       * Format: date-time
       */
      end: string;
      /** Hasreceipttocheck */
      hasReceiptToCheck: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ispaid */
      isPaid: boolean;
      /** Note */
      note: string;
      /**
       * Paymentdueat
       * @description When it is cancelled if unpaid. Null while a receipt awaits review.
       */
      paymentDueAt: string | null;
      /** Price */
      price: string;
      /**
       * Receipts
       * @description Oldest first.
       */
      receipts: components['schemas']['ReceiptDetailResponse'][];
      /**
       * Reminderdueat
       * @description Null if no reminder is scheduled.
       */
      reminderDueAt: string | null;
      /** Remindersentat */
      reminderSentAt: string | null;
      /**
       * Serviceid
       * @description Null after the service is deleted.
       */
      serviceId: string | null;
      /** Servicename */
      serviceName: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      status: components['schemas']['AppointmentStatus'];
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /** AppointmentPage */
    AppointmentPage: {
      /** Items */
      items: components['schemas']['AppointmentResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** AppointmentQuery */
    AppointmentQuery: {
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
       * Excludecancelled
       * @default false
       */
      excludeCancelled: boolean;
      /**
       * Firstday
       * @description In the business's time zone.
       * @default null
       */
      firstDay: string | null;
      /**
       * Lastday
       * @description Inclusive.
       * @default null
       */
      lastDay: string | null;
      /**
       * Latestfirst
       * @default false
       */
      latestFirst: boolean;
      /**
       * Limit
       * @default 30
       */
      limit: number;
      /** @default null */
      status: components['schemas']['AppointmentStatus'] | null;
    };
    /** AppointmentRequest */
    AppointmentRequest: {
      /**
       * Clientid
       * @description Idempotency key: a repeat returns the first appointment.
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
       * Ignorehours
       * @description Accept a start outside the hours, in time off or earlier today.
       * @default false
       */
      ignoreHours: boolean;
      /**
       * Ispaid
       * @description Confirms a prepaid service at once.
       * @default false
       */
      isPaid: boolean;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Serviceid
       * Format: uuid
       */
      serviceId: string;
      /**
       * Start
       * Format: date-time
       * @description Without a UTC offset, a local time in the business's time zone.
       */
      start: string;
    };
    /** AppointmentResponse */
    AppointmentResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /** Calendareventid */
      calendarEventId: string | null;
      calendarStatus: components['schemas']['CalendarStatus'];
      cancelReason: components['schemas']['AppointmentCancelReason'] | null;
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
       * End
       * Format: date-time
       */
      end: string;
      /** Hasreceipttocheck */
      hasReceiptToCheck: boolean;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Ispaid */
      isPaid: boolean;
      /** Note */
      note: string;
      /**
       * Paymentdueat
       * @description When it is cancelled if unpaid. Null while a receipt awaits review.
       */
      paymentDueAt: string | null;
      /** Price */
      price: string;
      /** Remindersentat */
      reminderSentAt: string | null;
      /**
       * Serviceid
       * @description Null after the service is deleted.
       */
      serviceId: string | null;
      /** Servicename */
      serviceName: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
      status: components['schemas']['AppointmentStatus'];
      /**
       * Updatedat
       * Format: date-time
       */
      updatedAt: string;
    };
    /**
     * AppointmentStatus
     * @enum {string}
     */
    AppointmentStatus: 'pending_payment' | 'confirmed' | 'cancelled' | 'completed';
    /** AppointmentUpdateRequest */
    AppointmentUpdateRequest: {
      /**
       * Ignorehours
       * @description Accept a start outside the hours, in time off or earlier today.
       * @default false
       */
      ignoreHours: boolean;
      /** Note */
      note?: string;
      /**
       * Start
       * Format: date-time
       * @description Without a UTC offset, a local time in the business's time zone.
       */
      start?: string;
      /**
       * Status
       * @enum {string}
       */
      status?: 'confirmed' | 'cancelled';
    };
    /** AssetDetailResponse */
    AssetDetailResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
    /** AvailabilityRequest */
    AvailabilityRequest: {
      /** Items */
      items: components['schemas']['HoursRange'][];
      /**
       * Minimumnoticeminutes
       * @description Default: unchanged.
       * @default null
       */
      minimumNoticeMinutes: number | null;
    };
    /** AvailabilityResponse */
    AvailabilityResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /** Items */
      items: components['schemas']['HoursRange'][];
      /**
       * Minimumnoticeminutes
       * @description Applies to customers, not to the owner.
       */
      minimumNoticeMinutes: number;
    };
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
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      channelKind: components['schemas']['ChannelKind'];
      /**
       * Contactid
       * @description Set for a blocked contact.
       * @default null
       */
      contactId: string | null;
      /**
       * Displayname
       * @default null
       */
      displayName: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Identifier
       * @description Null for a contact with no phone or handle.
       */
      identifier: string | null;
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
    /**
     * CalendarStatus
     * @enum {string}
     */
    CalendarStatus: 'not_connected' | 'no_event' | 'pending' | 'synced' | 'failed';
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
    /** ChannelChatCount */
    ChannelChatCount: {
      /** Chatcount */
      chatCount: number;
      kind: components['schemas']['ChannelKind'];
      provider: components['schemas']['Provider'];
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
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
      | 'thread_limit'
      | 'deleted';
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
    /** ContactDetailResponse */
    ContactDetailResponse: {
      /** Appointmentcount */
      appointmentCount: number;
      /** Blocked */
      blocked: boolean;
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /**
       * Conversationid
       * @description The contact's most recent conversation.
       */
      conversationId: string | null;
      /** Displayname */
      displayName: string;
      /** Externaluserid */
      externalUserId: string;
      /**
       * Firstseen
       * Format: date-time
       */
      firstSeen: string;
      /**
       * Followupsstopped
       * @description The customer opted out of follow-ups.
       */
      followUpsStopped: boolean;
      /** Handle */
      handle: string | null;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /**
       * Isblacklisted
       * @description A blacklist entry matches, whatever `blocked` is.
       */
      isBlacklisted: boolean;
      /** Issavedcontact */
      isSavedContact: boolean;
      /** Language */
      language: string | null;
      /**
       * Lastseen
       * Format: date-time
       */
      lastSeen: string;
      /** Notes */
      notes: string;
      /** Ordercount */
      orderCount: number;
      /** Phone */
      phone: string | null;
      /**
       * Totalspent
       * @description The business's currency comes first.
       */
      totalSpent: components['schemas']['CurrencyTotal'][];
    };
    /** ContactListItem */
    ContactListItem: {
      /** Blocked */
      blocked: boolean;
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Channelid
       * Format: uuid
       */
      channelId: string;
      /**
       * Conversationid
       * @description The contact's most recent conversation.
       */
      conversationId: string | null;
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
    /** ContactPage */
    ContactPage: {
      /** Items */
      items: components['schemas']['ContactListItem'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ContactQuery */
    ContactQuery: {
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
       * @description A name, a handle or digits of a phone.
       * @default
       */
      search: string;
    };
    /** ContactResponse */
    ContactResponse: {
      /** Blocked */
      blocked: boolean;
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
      /** Notes */
      notes?: string;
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
      /**
       * Attentiontext
       * @description The message that the bot handed off.
       */
      attentionText: string | null;
      /** Botresumesat */
      botResumesAt: string | null;
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
      /**
       * Attentiontext
       * @description The message that the bot handed off.
       */
      attentionText: string | null;
      /** Botresumesat */
      botResumesAt: string | null;
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
    /** CreatedTimeOffResponse */
    CreatedTimeOffResponse: {
      /**
       * Appointmentcount
       * @description Open appointments in this period. They stay.
       */
      appointmentCount: number;
      /**
       * End
       * Format: date-time
       * @description Exclusive.
       */
      end: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Note */
      note: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
    };
    /** CurrencyTotal */
    CurrencyTotal: {
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
    };
    /** DailyChatCount */
    DailyChatCount: {
      /** Chatcount */
      chatCount: number;
      /**
       * Date
       * Format: date
       */
      date: string;
    };
    /** DayRangeQuery */
    DayRangeQuery: {
      /**
       * Firstday
       * Format: date
       * @description In the business's time zone.
       */
      firstDay: string;
      /**
       * Lastday
       * Format: date
       * @description Inclusive. At most 92 days in all.
       */
      lastDay: string;
    };
    /** DeviceResponse */
    DeviceResponse: {
      /** Language */
      language: string;
      /** Mutedcategories */
      mutedCategories: components['schemas']['NotificationCategory'][];
      /** Pushtoken */
      pushToken: string | null;
    };
    /** DeviceUpdateRequest */
    DeviceUpdateRequest: {
      /** Language */
      language?: string;
      /** Mutedcategories */
      mutedCategories?: components['schemas']['NotificationCategory'][];
      /** Pushtoken */
      pushToken?: string | null;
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
    /** FollowUpChannel */
    FollowUpChannel: {
      /** Allowsfollowups */
      allowsFollowUps: boolean;
      channel: components['schemas']['ChannelSummary'];
      /**
       * Windowminutes
       * @description With a delay of this length or more, the channel gets no follow-ups.
       */
      windowMinutes: number | null;
    };
    /** FollowUpOptionsResponse */
    FollowUpOptionsResponse: {
      /**
       * Channels
       * @description The connected channels.
       */
      channels: components['schemas']['FollowUpChannel'][];
      /**
       * Defaulttext
       * @description What is sent while followUpText is empty.
       */
      defaultText: string;
      /** Translatescustomtext */
      translatesCustomText: boolean;
    };
    /** GoogleCompletionRequest */
    GoogleCompletionRequest: {
      /**
       * Code
       * @description The `code` parameter of the return URL.
       */
      code: string;
    };
    /**
     * GoogleErrorReason
     * @enum {string}
     */
    GoogleErrorReason: 'access_revoked' | 'permission_missing' | 'spreadsheet_missing';
    /**
     * GoogleFeature
     * @enum {string}
     */
    GoogleFeature: 'spreadsheet' | 'calendar';
    /** GoogleFeatureResponse */
    GoogleFeatureResponse: {
      /**
       * Accountemail
       * @default null
       */
      accountEmail: string | null;
      /**
       * Connectedat
       * @default null
       */
      connectedAt: string | null;
      /** @default null */
      errorReason: components['schemas']['GoogleErrorReason'] | null;
      /**
       * Resourceurl
       * @description Opens the spreadsheet.
       * @default null
       */
      resourceUrl: string | null;
      /** @default disconnected */
      status: components['schemas']['GoogleStatus'];
    };
    /** GoogleLoginRequest */
    GoogleLoginRequest: {
      /** Idtoken */
      idToken: string;
    };
    /** GoogleStartRequest */
    GoogleStartRequest: {
      /** Features */
      features: components['schemas']['GoogleFeature'][];
      /**
       * Returnurl
       * @description The app's deep link, without a query or a fragment.
       */
      returnUrl: string;
    };
    /** GoogleStartResponse */
    GoogleStartResponse: {
      /** Authorizationurl */
      authorizationUrl: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
    };
    /**
     * GoogleStatus
     * @enum {string}
     */
    GoogleStatus: 'disconnected' | 'connected' | 'error';
    /** GoogleStatusResponse */
    GoogleStatusResponse: {
      calendar: components['schemas']['GoogleFeatureResponse'];
      /**
       * Isconfigured
       * @description False until the operator adds an OAuth client.
       */
      isConfigured: boolean;
      spreadsheet: components['schemas']['GoogleFeatureResponse'];
    };
    /** HoursRange */
    HoursRange: {
      /**
       * Buffermin
       * @default 0
       */
      bufferMin: number;
      /**
       * End
       * @description 00:00 is the end of the day.
       */
      end: string;
      /** Start */
      start: string;
      /**
       * Weekday
       * @description 0 is Monday.
       */
      weekday: number;
    };
    /**
     * ImportAction
     * @enum {string}
     */
    ImportAction: 'create' | 'update' | 'unchanged';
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
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
    /** LimitedCount */
    LimitedCount: {
      /** Count */
      count: number;
      /** Limit */
      limit: number;
    };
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
    /** MessageMatchPage */
    MessageMatchPage: {
      /** Items */
      items: components['schemas']['MessageMatchResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** MessageMatchResponse */
    MessageMatchResponse: {
      author: components['schemas']['MessageAuthor'];
      channel: components['schemas']['ChannelSummary'];
      contact: components['schemas']['ContactResponse'];
      /**
       * Conversationid
       * Format: uuid
       */
      conversationId: string;
      /**
       * Id
       * Format: uuid
       * @description The message's id.
       */
      id: string;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /** Snippet */
      snippet: components['schemas']['SnippetSegment'][];
      type: components['schemas']['MessageType'];
    };
    /** MessagePage */
    MessagePage: {
      /** Items */
      items: components['schemas']['MessageResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
      /**
       * Previouscursor
       * @description The cursor of newer messages, when paging from aroundMessageId.
       * @default null
       */
      previousCursor: string | null;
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
    /** MessageQuery */
    MessageQuery: {
      /**
       * Aroundmessageid
       * @description Centres the page on this message. Ignored with a cursor.
       * @default null
       */
      aroundMessageId: string | null;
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
    /** MessageSearchQuery */
    MessageSearchQuery: {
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
      /** Search */
      search: string;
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
     * NotificationCategory
     * @description What the owner can mute. Each value is also the id of an Android notification channel.
     * @enum {string}
     */
    NotificationCategory:
      | 'orders'
      | 'receipts'
      | 'bookings'
      | 'handoffs'
      | 'keywords'
      | 'comments'
      | 'failed_sends'
      | 'connections';
    /**
     * NotificationType
     * @enum {string}
     */
    NotificationType:
      | 'keyword'
      | 'handoff'
      | 'send_failed'
      | 'channel_error'
      | 'comment_flagged'
      | 'new_order'
      | 'receipt_to_check'
      | 'new_booking'
      | 'booking_rescheduled'
      | 'booking_cancelled'
      | 'google_error';
    /**
     * OrderCancelReason
     * @enum {string}
     */
    OrderCancelReason: 'owner' | 'customer' | 'expired';
    /** OrderDetailResponse */
    OrderDetailResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
      /**
       * Search
       * @description An order number, or words of the customer's name or handle.
       * @default
       */
      search: string;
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
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
    /** PasswordChangeRequest */
    PasswordChangeRequest: {
      /** Currentpassword */
      currentPassword: string;
      /** Newpassword */
      newPassword: string;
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
    /**
     * PeriodDays
     * @enum {integer}
     */
    PeriodDays: 7 | 30 | 90;
    /** PlanResponse */
    PlanResponse: {
      /**
       * Endson
       * @description The last day of the plan.
       */
      endsOn: string | null;
      /** Name */
      name: string;
      status: components['schemas']['PlanStatus'];
    };
    /**
     * PlanStatus
     * @enum {string}
     */
    PlanStatus: 'trial' | 'active' | 'past_due' | 'cancelled' | 'expired';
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
    /** ProductImportProblem */
    ProductImportProblem: {
      /**
       * Cell
       * @description Such as "B4".
       */
      cell: string;
      /** Message */
      message: string;
      /** Row */
      row: number;
    };
    /** ProductImportQuery */
    ProductImportQuery: {
      /**
       * Dryrun
       * @description Report the result and save nothing.
       * @default false
       */
      dryRun: boolean;
    };
    /** ProductImportResponse */
    ProductImportResponse: {
      /** Createdcount */
      createdCount: number;
      /** Errorcount */
      errorCount: number;
      /**
       * Errors
       * @description The first 100.
       */
      errors: components['schemas']['ProductImportProblem'][];
      /**
       * Ignoredcolumns
       * @description Headers that name no product field.
       */
      ignoredColumns: string[];
      /**
       * Items
       * @description The first 100 valid rows.
       */
      items: components['schemas']['ProductImportRow'][];
      /** Unchangedcount */
      unchangedCount: number;
      /** Updatedcount */
      updatedCount: number;
    };
    /** ProductImportRow */
    ProductImportRow: {
      action: components['schemas']['ImportAction'];
      /** Active */
      active: boolean;
      /** Currency */
      currency: string;
      /** Description */
      description: string;
      /** Name */
      name: string;
      /** Price */
      price: string;
      /** Row */
      row: number;
      /** Stock */
      stock: number;
      /** Unlimited */
      unlimited: boolean;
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
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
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
    /** ReportCount */
    ReportCount: {
      /** Count */
      count: number;
      /**
       * Previouscount
       * @description The same figure for the period before.
       */
      previousCount: number;
    };
    /** ReportQuery */
    ReportQuery: {
      /** @default 7 */
      days: components['schemas']['PeriodDays'];
    };
    /** ReportResponse */
    ReportResponse: {
      bookings: components['schemas']['ReportCount'];
      botReplies: components['schemas']['ReportCount'];
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /** Channels */
      channels: components['schemas']['ChannelChatCount'][];
      chats: components['schemas']['ReportCount'];
      /** Daily */
      daily: components['schemas']['DailyChatCount'][];
      /**
       * Enddate
       * Format: date
       * @description Today, in the business's time zone.
       */
      endDate: string;
      /**
       * Generatedat
       * Format: date-time
       * @description When the two top lists were built.
       */
      generatedAt: string;
      /**
       * Handledshare
       * @description From 0 to 1. Null without chats.
       */
      handledShare: number | null;
      orders: components['schemas']['ReportCount'];
      periodDays: components['schemas']['PeriodDays'];
      /** Revenue */
      revenue: components['schemas']['ReportRevenue'][];
      /**
       * Startdate
       * Format: date
       */
      startDate: string;
      /** Topcomplaints */
      topComplaints: components['schemas']['ReportTopic'][];
      /** Topquestions */
      topQuestions: components['schemas']['ReportTopic'][];
      /**
       * Topicssince
       * @description Set if the top lists cover only the part of the period after this time.
       */
      topicsSince: string | null;
    };
    /** ReportRevenue */
    ReportRevenue: {
      /** Amount */
      amount: string;
      /** Currency */
      currency: string;
      /** Previousamount */
      previousAmount: string;
    };
    /** ReportTopic */
    ReportTopic: {
      /**
       * Count
       * @description The number of chats that raised it.
       */
      count: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Text */
      text: string;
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
    /** ServicePage */
    ServicePage: {
      /** Items */
      items: components['schemas']['ServiceResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** ServiceRequest */
    ServiceRequest: {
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
      /** Durationmin */
      durationMin: number;
      /** Name */
      name: string;
      /**
       * Prepaid
       * @default false
       */
      prepaid: boolean;
      /** Price */
      price: string;
    };
    /** ServiceResponse */
    ServiceResponse: {
      /**
       * Businessid
       * Format: uuid
       */
      businessId: string;
      /** Currency */
      currency: string;
      /** Description */
      description: string;
      /** Durationmin */
      durationMin: number;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Name */
      name: string;
      /** Prepaid */
      prepaid: boolean;
      /** Price */
      price: string;
    };
    /** ServiceUpdateRequest */
    ServiceUpdateRequest: {
      /** Currency */
      currency?: string;
      /** Description */
      description?: string;
      /** Durationmin */
      durationMin?: number;
      /** Name */
      name?: string;
      /** Prepaid */
      prepaid?: boolean;
      /** Price */
      price?: string;
    };
    /** SetupResponse */
    SetupResponse: {
      /** Dismissed */
      dismissed: boolean;
      /**
       * Hasanswered
       * @description The bot has answered from that data, in a preview or to a customer.
       */
      hasAnswered: boolean;
      /** Haschannel */
      hasChannel: boolean;
      /** Haspaymentinstructions */
      hasPaymentInstructions: boolean;
      /**
       * Subjects
       * @description One example of each type of data that the bot can answer from.
       */
      subjects: components['schemas']['TaughtSubject'][];
    };
    /** SetupUpdateRequest */
    SetupUpdateRequest: {
      /** Dismissed */
      dismissed: boolean;
    };
    /**
     * SheetStatus
     * @enum {string}
     */
    SheetStatus: 'not_connected' | 'not_paid' | 'pending' | 'synced' | 'failed';
    /** SlotDay */
    SlotDay: {
      /**
       * Day
       * Format: date
       */
      day: string;
      /** Starts */
      starts: string[];
    };
    /** SlotsResponse */
    SlotsResponse: {
      /**
       * Items
       * @description Only the days that have a free slot.
       */
      items: components['schemas']['SlotDay'][];
    };
    /** SnippetSegment */
    SnippetSegment: {
      /** Ismatch */
      isMatch: boolean;
      /** Text */
      text: string;
    };
    /**
     * SourceType
     * @enum {string}
     */
    SourceType: 'knowledge' | 'product' | 'asset' | 'service' | 'availability' | 'listing';
    /** StockAdjustmentRequest */
    StockAdjustmentRequest: {
      /**
       * Delta
       * @description Added to the current stock.
       */
      delta: number;
    };
    /**
     * SubjectType
     * @enum {string}
     */
    SubjectType: 'entry' | 'product' | 'service' | 'hours' | 'page';
    /** TaughtSubject */
    TaughtSubject: {
      /**
       * Title
       * @description Empty for the weekly hours.
       */
      title: string;
      type: components['schemas']['SubjectType'];
    };
    /** TimeOffPage */
    TimeOffPage: {
      /** Items */
      items: components['schemas']['TimeOffResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** TimeOffRequest */
    TimeOffRequest: {
      /**
       * End
       * Format: date-time
       * @description Without a UTC offset, a local time in the business's time zone.
       */
      end: string;
      /**
       * Note
       * @default
       */
      note: string;
      /**
       * Start
       * Format: date-time
       * @description Without a UTC offset, a local time in the business's time zone.
       */
      start: string;
    };
    /** TimeOffResponse */
    TimeOffResponse: {
      /**
       * End
       * Format: date-time
       * @description Exclusive.
       */
      end: string;
      /**
       * Id
       * Format: uuid
       */
      id: string;
      /** Note */
      note: string;
      /**
       * Start
       * Format: date-time
       */
      start: string;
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
    /** TopicChatPage */
    TopicChatPage: {
      /** Items */
      items: components['schemas']['TopicChatResponse'][];
      /** Nextcursor */
      nextCursor: string | null;
    };
    /** TopicChatQuery */
    TopicChatQuery: {
      /**
       * Cursor
       * @default null
       */
      cursor: string | null;
      /** @default 7 */
      days: components['schemas']['PeriodDays'];
      /**
       * Limit
       * @default 30
       */
      limit: number;
    };
    /** TopicChatResponse */
    TopicChatResponse: {
      conversation: components['schemas']['ConversationResponse'];
      /**
       * Messageid
       * Format: uuid
       */
      messageId: string;
      /**
       * Sentat
       * Format: date-time
       */
      sentAt: string;
      /**
       * Text
       * @description This customer's wording.
       */
      text: string;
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
    /** UsageResponse */
    UsageResponse: {
      /** Botreplycount */
      botReplyCount: number;
      channels: components['schemas']['LimitedCount'];
      /** Chatcount */
      chatCount: number;
      /** Contactcount */
      contactCount: number;
      files: components['schemas']['LimitedCount'];
      knowledgeItems: components['schemas']['LimitedCount'];
      /**
       * Periodstart
       * Format: date
       * @description `chatCount` and `botReplyCount` start on this day.
       */
      periodStart: string;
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
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AccountDeletionRequest'];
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
  changePassword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['PasswordChangeRequest'];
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
  getAddressBook: {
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
          'application/json': components['schemas']['AddressBookResponse'];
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
  replaceAddressBook: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AddressBookRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AddressBookResponse'];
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
  clearAddressBook: {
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
  listAlertKeywords: {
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
          'application/json': components['schemas']['AlertKeywordPage'];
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
  createAlertKeyword: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AlertKeywordRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertKeywordResponse'];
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
  deleteAlertKeyword: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        keyword_id: string;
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
  listAlerts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        /** @description The language of title and body. */
        language?: string;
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
          'application/json': components['schemas']['AlertPage'];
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
  markAlertsSeen: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AlertsSeenRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AlertSummaryResponse'];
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
  getAlertSummary: {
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
          'application/json': components['schemas']['AlertSummaryResponse'];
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
  listAppointments: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        /** @description In the business's time zone. */
        firstDay?: string | null;
        /** @description Inclusive. */
        lastDay?: string | null;
        status?: components['schemas']['AppointmentStatus'] | null;
        excludeCancelled?: boolean;
        contactId?: string | null;
        latestFirst?: boolean;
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
          'application/json': components['schemas']['AppointmentPage'];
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
  createAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AppointmentRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AppointmentDetailResponse'];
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
  listAgendaDays: {
    parameters: {
      query: {
        /** @description In the business's time zone. */
        firstDay: string;
        /** @description Inclusive. At most 92 days in all. */
        lastDay: string;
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
          'application/json': components['schemas']['AgendaDaysResponse'];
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
  getAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointment_id: string;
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
          'application/json': components['schemas']['AppointmentDetailResponse'];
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
  updateAppointment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointment_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AppointmentUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AppointmentDetailResponse'];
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
  requestAppointmentPayment: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        appointment_id: string;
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
          'application/json': components['schemas']['AppointmentDetailResponse'];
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
  listAppointmentSlots: {
    parameters: {
      query: {
        /** @description In the business's time zone. */
        firstDay: string;
        /** @description Inclusive. At most 92 days in all. */
        lastDay: string;
      };
      header?: never;
      path: {
        appointment_id: string;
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
          'application/json': components['schemas']['SlotsResponse'];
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
  getAvailability: {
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
          'application/json': components['schemas']['AvailabilityResponse'];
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
  replaceAvailability: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['AvailabilityRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AvailabilityResponse'];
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
  listContacts: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        /** @description A name, a handle or digits of a phone. */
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
          'application/json': components['schemas']['ContactPage'];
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
  exportContacts: {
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
          'application/*': string;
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
  getContact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        contact_id: string;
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
          'application/json': components['schemas']['ContactDetailResponse'];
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
  deleteContact: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        contact_id: string;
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
          'application/json': components['schemas']['ContactDetailResponse'];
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
        /** @description Centres the page on this message. Ignored with a cursor. */
        aroundMessageId?: string | null;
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
  getDevice: {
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
          'application/json': components['schemas']['DeviceResponse'];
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
  updateDevice: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['DeviceUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['DeviceResponse'];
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
  getFollowUpOptions: {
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
          'application/json': components['schemas']['FollowUpOptionsResponse'];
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
  getGoogleStatus: {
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
          'application/json': components['schemas']['GoogleStatusResponse'];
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
  startGoogleConnection: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['GoogleStartRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['GoogleStartResponse'];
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
  completeGoogleConnection: {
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
        'application/json': components['schemas']['GoogleCompletionRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['GoogleStatusResponse'];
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
  disconnectGoogle: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        feature: 'spreadsheet' | 'calendar';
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
  searchMessages: {
    parameters: {
      query: {
        cursor?: string | null;
        limit?: number;
        search: string;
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
          'application/json': components['schemas']['MessageMatchPage'];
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
        /** @description An order number, or words of the customer's name or handle. */
        search?: string;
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
  importProducts: {
    parameters: {
      query?: {
        /** @description Report the result and save nothing. */
        dryRun?: boolean;
      };
      header?: never;
      path?: never;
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
          'application/json': components['schemas']['ProductImportResponse'];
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
  getReport: {
    parameters: {
      query?: {
        days?: components['schemas']['PeriodDays'];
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
          'application/json': components['schemas']['ReportResponse'];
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
  listTopicChats: {
    parameters: {
      query?: {
        cursor?: string | null;
        limit?: number;
        days?: components['schemas']['PeriodDays'];
      };
      header?: never;
      path: {
        topic_id: string;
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
          'application/json': components['schemas']['TopicChatPage'];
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
  listServices: {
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
          'application/json': components['schemas']['ServicePage'];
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
  createService: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ServiceRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ServiceResponse'];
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
  getService: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        service_id: string;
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
          'application/json': components['schemas']['ServiceResponse'];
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
  deleteService: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        service_id: string;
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
  updateService: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        service_id: string;
      };
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ServiceUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ServiceResponse'];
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
  listServiceSlots: {
    parameters: {
      query: {
        /** @description In the business's time zone. */
        firstDay: string;
        /** @description Inclusive. At most 92 days in all. */
        lastDay: string;
      };
      header?: never;
      path: {
        service_id: string;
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
          'application/json': components['schemas']['SlotsResponse'];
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
  getSetup: {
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
          'application/json': components['schemas']['SetupResponse'];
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
  updateSetup: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['SetupUpdateRequest'];
      };
    };
    responses: {
      /** @description OK */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['SetupResponse'];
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
  listTimeOff: {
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
          'application/json': components['schemas']['TimeOffPage'];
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
  createTimeOff: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['TimeOffRequest'];
      };
    };
    responses: {
      /** @description Created */
      201: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['CreatedTimeOffResponse'];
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
  deleteTimeOff: {
    parameters: {
      query?: never;
      header?: never;
      path: {
        time_off_id: string;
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

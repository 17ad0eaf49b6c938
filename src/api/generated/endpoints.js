// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'Auth',
  'Account',
  'AddressBook',
  'Contacts',
  'AlertKeywords',
  'Alerts',
  'Appointments',
  'Availability',
  'Services',
  'TimeOff',
  'Assets',
  'Blacklist',
  'BotCharacters',
  'Business',
  'BotStatus',
  'Setup',
  'UnansweredQuestions',
  'Knowledge',
  'Channels',
  'Comments',
  'CommentPosts',
  'CommentSummary',
  'Connection',
  'ContactExport',
  'Conversations',
  'InboxSummary',
  'Orders',
  'Conversation',
  'Messages',
  'Device',
  'Google',
  'LocaleOptions',
  'Products',
  'Providers',
  'Reports',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      deleteAccount: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/account`,
          method: 'DELETE',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      getAccount: build.query({
        query: () => ({ url: `/api/v1/account` }),
        providesTags: ['Account'],
      }),
      changePassword: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/account/password`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      clearAddressBook: build.mutation({
        query: () => ({ url: `/api/v1/address-book`, method: 'DELETE' }),
        invalidatesTags: ['AddressBook', 'Contacts'],
      }),
      getAddressBook: build.query({
        query: () => ({ url: `/api/v1/address-book` }),
        providesTags: ['AddressBook'],
      }),
      replaceAddressBook: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/address-book`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['AddressBook', 'Contacts'],
      }),
      listAlertKeywords: build.query({
        query: (queryArg) => ({
          url: `/api/v1/alert-keywords`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['AlertKeywords'],
      }),
      createAlertKeyword: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/alert-keywords`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['AlertKeywords'],
      }),
      deleteAlertKeyword: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/alert-keywords/${encodeURIComponent(String(queryArg.keywordId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['AlertKeywords'],
      }),
      listAlerts: build.query({
        query: (queryArg) => ({
          url: `/api/v1/alerts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            language: queryArg.language,
          },
        }),
        providesTags: ['Alerts'],
      }),
      markAlertsSeen: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/alerts/seen`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Alerts'],
      }),
      getAlertSummary: build.query({
        query: () => ({ url: `/api/v1/alerts/summary` }),
        providesTags: ['Alerts'],
      }),
      listAppointments: build.query({
        query: (queryArg) => ({
          url: `/api/v1/appointments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            firstDay: queryArg.firstDay,
            lastDay: queryArg.lastDay,
            status: queryArg.status,
            excludeCancelled: queryArg.excludeCancelled,
            contactId: queryArg.contactId,
            latestFirst: queryArg.latestFirst,
          },
        }),
        providesTags: ['Appointments'],
      }),
      createAppointment: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/appointments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Appointments'],
      }),
      listAgendaDays: build.query({
        query: (queryArg) => ({
          url: `/api/v1/appointments/days`,
          params: {
            firstDay: queryArg.firstDay,
            lastDay: queryArg.lastDay,
          },
        }),
        providesTags: ['Appointments'],
      }),
      getAppointment: build.query({
        query: (queryArg) => ({
          url: `/api/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
        }),
        providesTags: ['Appointments'],
      }),
      updateAppointment: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Appointments'],
      }),
      requestAppointmentPayment: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/payment-request`,
          method: 'POST',
        }),
        invalidatesTags: ['Appointments'],
      }),
      listAppointmentSlots: build.query({
        query: (queryArg) => ({
          url: `/api/v1/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/slots`,
          params: {
            firstDay: queryArg.firstDay,
            lastDay: queryArg.lastDay,
          },
        }),
        providesTags: ['Appointments', 'Availability', 'Services', 'TimeOff'],
      }),
      listAssets: build.query({
        query: (queryArg) => ({
          url: `/api/v1/assets`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Assets'],
      }),
      uploadAsset: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/assets`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Assets'],
      }),
      deleteAsset: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/assets/${encodeURIComponent(String(queryArg.assetId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Assets'],
      }),
      getAsset: build.query({
        query: (queryArg) => ({
          url: `/api/v1/assets/${encodeURIComponent(String(queryArg.assetId))}`,
        }),
        providesTags: ['Assets'],
      }),
      updateAsset: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/assets/${encodeURIComponent(String(queryArg.assetId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Assets'],
      }),
      logInWithGoogle: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/auth/google`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      logInWithPassword: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/auth/login`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      logOutUser: build.mutation({
        query: () => ({ url: `/api/v1/auth/logout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      requestResetCode: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/auth/password-reset-codes`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      resetPassword: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/auth/password-resets`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      registerUser: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/auth/register`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Auth'],
      }),
      getAvailability: build.query({
        query: () => ({ url: `/api/v1/availability` }),
        providesTags: ['Availability'],
      }),
      replaceAvailability: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/availability`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Availability'],
      }),
      listBlacklistEntries: build.query({
        query: (queryArg) => ({
          url: `/api/v1/blacklist-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Blacklist', 'Contacts'],
      }),
      createBlacklistEntry: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/blacklist-entries`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Blacklist'],
      }),
      deleteBlacklistEntry: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/blacklist-entries/${encodeURIComponent(String(queryArg.entryId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Blacklist'],
      }),
      listBotCharacters: build.query({
        query: () => ({ url: `/api/v1/bot/characters` }),
        providesTags: ['BotCharacters', 'Business'],
      }),
      previewBotReply: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/bot/previews`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['BotStatus', 'Setup'],
      }),
      getBotStatus: build.query({
        query: () => ({ url: `/api/v1/bot/status` }),
        providesTags: ['BotStatus', 'UnansweredQuestions', 'Knowledge', 'Assets', 'Channels'],
      }),
      listUnansweredQuestions: build.query({
        query: (queryArg) => ({
          url: `/api/v1/bot/unanswered-questions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['UnansweredQuestions'],
      }),
      dismissUnansweredQuestion: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/bot/unanswered-questions/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['UnansweredQuestions'],
      }),
      answerUnansweredQuestion: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/bot/unanswered-questions/${encodeURIComponent(String(queryArg.groupId))}/answer`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['UnansweredQuestions', 'Knowledge'],
      }),
      getBusiness: build.query({
        query: () => ({ url: `/api/v1/business` }),
        providesTags: ['Business'],
      }),
      updateBusiness: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/business`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Business'],
      }),
      listChannels: build.query({
        query: () => ({ url: `/api/v1/channels` }),
        providesTags: ['Channels'],
      }),
      createChannel: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/channels`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Channels'],
      }),
      updateChannel: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/channels/${encodeURIComponent(String(queryArg.channelId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Channels'],
      }),
      disconnectChannel: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/channels/${encodeURIComponent(String(queryArg.channelId))}/disconnect`,
          method: 'POST',
        }),
        invalidatesTags: ['Channels'],
      }),
      listComments: build.query({
        query: (queryArg) => ({
          url: `/api/v1/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            postId: queryArg.postId,
            needsAttention: queryArg.needsAttention,
          },
        }),
        providesTags: ['Comments'],
      }),
      listCommentPosts: build.query({
        query: (queryArg) => ({
          url: `/api/v1/comments/posts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['CommentPosts'],
      }),
      getCommentSummary: build.query({
        query: () => ({ url: `/api/v1/comments/summary` }),
        providesTags: ['CommentSummary'],
      }),
      getComment: build.query({
        query: (queryArg) => ({
          url: `/api/v1/comments/${encodeURIComponent(String(queryArg.commentId))}`,
        }),
        providesTags: ['Comments'],
      }),
      updateComment: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Comments', 'CommentSummary'],
      }),
      hideCommentReply: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/comments/${encodeURIComponent(String(queryArg.commentId))}/hide`,
          method: 'POST',
        }),
        invalidatesTags: ['Comments', 'CommentSummary'],
      }),
      setCommentReply: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/comments/${encodeURIComponent(String(queryArg.commentId))}/reply`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Comments', 'CommentSummary'],
      }),
      startConnection: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/connections`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Channels'],
      }),
      cancelConnection: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Connection'],
      }),
      getConnection: build.query({
        query: (queryArg) => ({
          url: `/api/v1/connections/${encodeURIComponent(String(queryArg.connectionId))}`,
          params: {
            code: queryArg.code,
          },
        }),
        providesTags: ['Connection'],
      }),
      completeConnection: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/connections/${encodeURIComponent(String(queryArg.connectionId))}/complete`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Channels'],
      }),
      listContacts: build.query({
        query: (queryArg) => ({
          url: `/api/v1/contacts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ['Contacts', 'Blacklist'],
      }),
      exportContacts: build.query({
        query: () => ({ url: `/api/v1/contacts/export` }),
        providesTags: ['ContactExport'],
      }),
      deleteContact: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'Contacts',
          'Conversations',
          'InboxSummary',
          'Alerts',
          'Orders',
          'Appointments',
        ],
      }),
      getContact: build.query({
        query: (queryArg) => ({
          url: `/api/v1/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
        }),
        providesTags: ['Contacts', 'Blacklist', 'Orders', 'Appointments'],
      }),
      updateContact: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Contacts'],
      }),
      listConversations: build.query({
        query: (queryArg) => ({
          url: `/api/v1/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            channelKind: queryArg.channelKind,
            unread: queryArg.unread,
            needsAttention: queryArg.needsAttention,
            updatedSince: queryArg.updatedSince,
          },
        }),
        providesTags: ['Conversations'],
      }),
      getInboxSummary: build.query({
        query: () => ({ url: `/api/v1/conversations/summary` }),
        providesTags: ['InboxSummary'],
      }),
      getConversation: build.query({
        query: (queryArg) => ({
          url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
        }),
        providesTags: ['Conversation', 'Business', 'Channels', 'Contacts', 'Blacklist'],
      }),
      updateConversation: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['InboxSummary'],
      }),
      listMessages: build.query({
        query: (queryArg) => ({
          url: `/api/v1/conversations/${encodeURIComponent(String(queryArg.conversationId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            aroundMessageId: queryArg.aroundMessageId,
          },
        }),
        providesTags: ['Messages'],
      }),
      getDevice: build.query({
        query: () => ({ url: `/api/v1/device` }),
        providesTags: ['Device'],
      }),
      updateDevice: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/device`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Device'],
      }),
      getFollowUpOptions: build.query({
        query: () => ({ url: `/api/v1/follow-up-options` }),
        providesTags: ['Business', 'Channels'],
      }),
      getGoogleStatus: build.query({
        query: () => ({ url: `/api/v1/google` }),
        providesTags: ['Google'],
      }),
      startGoogleConnection: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/google/connections`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Google'],
      }),
      completeGoogleConnection: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/google/connections/${encodeURIComponent(String(queryArg.connectionId))}/complete`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Google', 'Business', 'Orders', 'Appointments'],
      }),
      disconnectGoogle: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/google/${encodeURIComponent(String(queryArg.feature))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Google', 'Business', 'Orders', 'Appointments'],
      }),
      listKnowledgeItems: build.query({
        query: (queryArg) => ({
          url: `/api/v1/knowledge-items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            source: queryArg.source,
            search: queryArg.search,
          },
        }),
        providesTags: ['Knowledge'],
      }),
      createKnowledgeItem: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/knowledge-items`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Knowledge'],
      }),
      deleteKnowledgeItem: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/knowledge-items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Knowledge'],
      }),
      getKnowledgeItem: build.query({
        query: (queryArg) => ({
          url: `/api/v1/knowledge-items/${encodeURIComponent(String(queryArg.itemId))}`,
        }),
        providesTags: ['Knowledge'],
      }),
      updateKnowledgeItem: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/knowledge-items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Knowledge'],
      }),
      getLocaleOptions: build.query({
        query: () => ({ url: `/api/v1/locale-options` }),
        providesTags: ['LocaleOptions'],
      }),
      sendMessage: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/messages`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Conversation'],
      }),
      sendAttachment: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/messages/attachments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Conversation'],
      }),
      searchMessages: build.query({
        query: (queryArg) => ({
          url: `/api/v1/messages/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ['Contacts'],
      }),
      retryMessage: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/messages/${encodeURIComponent(String(queryArg.messageId))}/retry`,
          method: 'POST',
        }),
        invalidatesTags: ['Conversation'],
      }),
      listOrders: build.query({
        query: (queryArg) => ({
          url: `/api/v1/orders`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            status: queryArg.status,
            toCheck: queryArg.toCheck,
            contactId: queryArg.contactId,
          },
        }),
        providesTags: ['Orders'],
      }),
      createOrder: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/orders`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders', 'Products'],
      }),
      getOrderSummary: build.query({
        query: () => ({ url: `/api/v1/orders/summary` }),
        providesTags: ['Orders'],
      }),
      getOrder: build.query({
        query: (queryArg) => ({
          url: `/api/v1/orders/${encodeURIComponent(String(queryArg.orderId))}`,
        }),
        providesTags: ['Orders'],
      }),
      updateOrder: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/orders/${encodeURIComponent(String(queryArg.orderId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders', 'Products'],
      }),
      listProducts: build.query({
        query: (queryArg) => ({
          url: `/api/v1/products`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            lowStock: queryArg.lowStock,
            orderable: queryArg.orderable,
          },
        }),
        providesTags: ['Products'],
      }),
      createProduct: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Products'],
      }),
      importProducts: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/import`,
          method: 'POST',
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ['Products'],
      }),
      deleteProduct: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Products'],
      }),
      getProduct: build.query({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}`,
        }),
        providesTags: ['Products'],
      }),
      updateProduct: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Products'],
      }),
      deleteProductImage: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}/image`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Products'],
      }),
      setProductImage: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}/image`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Products'],
      }),
      adjustProductStock: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/products/${encodeURIComponent(String(queryArg.productId))}/stock-adjustments`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Products'],
      }),
      listProviders: build.query({
        query: () => ({ url: `/api/v1/providers` }),
        providesTags: ['Providers'],
      }),
      reviewReceipt: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/receipts/${encodeURIComponent(String(queryArg.receiptId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders', 'Products', 'Appointments'],
      }),
      getReport: build.query({
        query: (queryArg) => ({
          url: `/api/v1/reports`,
          params: {
            days: queryArg.days,
          },
        }),
        providesTags: ['Reports'],
      }),
      listTopicChats: build.query({
        query: (queryArg) => ({
          url: `/api/v1/reports/topics/${encodeURIComponent(String(queryArg.topicId))}/chats`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            days: queryArg.days,
          },
        }),
        providesTags: ['Reports'],
      }),
      listServices: build.query({
        query: (queryArg) => ({
          url: `/api/v1/services`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Services'],
      }),
      createService: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/services`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Services'],
      }),
      deleteService: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/services/${encodeURIComponent(String(queryArg.serviceId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Services'],
      }),
      getService: build.query({
        query: (queryArg) => ({
          url: `/api/v1/services/${encodeURIComponent(String(queryArg.serviceId))}`,
        }),
        providesTags: ['Services'],
      }),
      updateService: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/services/${encodeURIComponent(String(queryArg.serviceId))}`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Services'],
      }),
      listServiceSlots: build.query({
        query: (queryArg) => ({
          url: `/api/v1/services/${encodeURIComponent(String(queryArg.serviceId))}/slots`,
          params: {
            firstDay: queryArg.firstDay,
            lastDay: queryArg.lastDay,
          },
        }),
        providesTags: ['Appointments', 'Availability', 'Services', 'TimeOff'],
      }),
      getSetup: build.query({
        query: () => ({ url: `/api/v1/setup` }),
        providesTags: [
          'Setup',
          'Knowledge',
          'Products',
          'Services',
          'Availability',
          'Channels',
          'Business',
        ],
      }),
      updateSetup: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/setup`,
          method: 'PATCH',
          body: queryArg.body,
        }),
        invalidatesTags: ['Setup'],
      }),
      listTimeOff: build.query({
        query: () => ({ url: `/api/v1/time-off` }),
        providesTags: ['TimeOff'],
      }),
      createTimeOff: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/time-off`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['TimeOff'],
      }),
      deleteTimeOff: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/time-off/${encodeURIComponent(String(queryArg.timeOffId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['TimeOff'],
      }),
      deleteWebsiteCrawl: build.mutation({
        query: () => ({ url: `/api/v1/website-crawl`, method: 'DELETE' }),
        invalidatesTags: ['Knowledge'],
      }),
      getWebsiteCrawl: build.query({
        query: () => ({ url: `/api/v1/website-crawl` }),
        providesTags: ['Knowledge'],
      }),
      setWebsiteCrawl: build.mutation({
        query: (queryArg) => ({
          url: `/api/v1/website-crawl`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Knowledge'],
      }),
      refreshWebsiteCrawl: build.mutation({
        query: () => ({ url: `/api/v1/website-crawl/refresh`, method: 'POST' }),
        invalidatesTags: ['Knowledge'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export const {
  useDeleteAccountMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useChangePasswordMutation,
  useClearAddressBookMutation,
  useGetAddressBookQuery,
  useLazyGetAddressBookQuery,
  useReplaceAddressBookMutation,
  useListAlertKeywordsQuery,
  useLazyListAlertKeywordsQuery,
  useCreateAlertKeywordMutation,
  useDeleteAlertKeywordMutation,
  useListAlertsQuery,
  useLazyListAlertsQuery,
  useMarkAlertsSeenMutation,
  useGetAlertSummaryQuery,
  useLazyGetAlertSummaryQuery,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useListAgendaDaysQuery,
  useLazyListAgendaDaysQuery,
  useGetAppointmentQuery,
  useLazyGetAppointmentQuery,
  useUpdateAppointmentMutation,
  useRequestAppointmentPaymentMutation,
  useListAppointmentSlotsQuery,
  useLazyListAppointmentSlotsQuery,
  useListAssetsQuery,
  useLazyListAssetsQuery,
  useUploadAssetMutation,
  useDeleteAssetMutation,
  useGetAssetQuery,
  useLazyGetAssetQuery,
  useUpdateAssetMutation,
  useLogInWithGoogleMutation,
  useLogInWithPasswordMutation,
  useLogOutUserMutation,
  useRequestResetCodeMutation,
  useResetPasswordMutation,
  useRegisterUserMutation,
  useGetAvailabilityQuery,
  useLazyGetAvailabilityQuery,
  useReplaceAvailabilityMutation,
  useListBlacklistEntriesQuery,
  useLazyListBlacklistEntriesQuery,
  useCreateBlacklistEntryMutation,
  useDeleteBlacklistEntryMutation,
  useListBotCharactersQuery,
  useLazyListBotCharactersQuery,
  usePreviewBotReplyMutation,
  useGetBotStatusQuery,
  useLazyGetBotStatusQuery,
  useListUnansweredQuestionsQuery,
  useLazyListUnansweredQuestionsQuery,
  useDismissUnansweredQuestionMutation,
  useAnswerUnansweredQuestionMutation,
  useGetBusinessQuery,
  useLazyGetBusinessQuery,
  useUpdateBusinessMutation,
  useListChannelsQuery,
  useLazyListChannelsQuery,
  useCreateChannelMutation,
  useUpdateChannelMutation,
  useDisconnectChannelMutation,
  useListCommentsQuery,
  useLazyListCommentsQuery,
  useListCommentPostsQuery,
  useLazyListCommentPostsQuery,
  useGetCommentSummaryQuery,
  useLazyGetCommentSummaryQuery,
  useGetCommentQuery,
  useLazyGetCommentQuery,
  useUpdateCommentMutation,
  useHideCommentReplyMutation,
  useSetCommentReplyMutation,
  useStartConnectionMutation,
  useCancelConnectionMutation,
  useGetConnectionQuery,
  useLazyGetConnectionQuery,
  useCompleteConnectionMutation,
  useListContactsQuery,
  useLazyListContactsQuery,
  useExportContactsQuery,
  useLazyExportContactsQuery,
  useDeleteContactMutation,
  useGetContactQuery,
  useLazyGetContactQuery,
  useUpdateContactMutation,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useGetInboxSummaryQuery,
  useLazyGetInboxSummaryQuery,
  useGetConversationQuery,
  useLazyGetConversationQuery,
  useUpdateConversationMutation,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useGetDeviceQuery,
  useLazyGetDeviceQuery,
  useUpdateDeviceMutation,
  useGetFollowUpOptionsQuery,
  useLazyGetFollowUpOptionsQuery,
  useGetGoogleStatusQuery,
  useLazyGetGoogleStatusQuery,
  useStartGoogleConnectionMutation,
  useCompleteGoogleConnectionMutation,
  useDisconnectGoogleMutation,
  useListKnowledgeItemsQuery,
  useLazyListKnowledgeItemsQuery,
  useCreateKnowledgeItemMutation,
  useDeleteKnowledgeItemMutation,
  useGetKnowledgeItemQuery,
  useLazyGetKnowledgeItemQuery,
  useUpdateKnowledgeItemMutation,
  useGetLocaleOptionsQuery,
  useLazyGetLocaleOptionsQuery,
  useSendMessageMutation,
  useSendAttachmentMutation,
  useSearchMessagesQuery,
  useLazySearchMessagesQuery,
  useRetryMessageMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useCreateOrderMutation,
  useGetOrderSummaryQuery,
  useLazyGetOrderSummaryQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useUpdateOrderMutation,
  useListProductsQuery,
  useLazyListProductsQuery,
  useCreateProductMutation,
  useImportProductsMutation,
  useDeleteProductMutation,
  useGetProductQuery,
  useLazyGetProductQuery,
  useUpdateProductMutation,
  useDeleteProductImageMutation,
  useSetProductImageMutation,
  useAdjustProductStockMutation,
  useListProvidersQuery,
  useLazyListProvidersQuery,
  useReviewReceiptMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useListTopicChatsQuery,
  useLazyListTopicChatsQuery,
  useListServicesQuery,
  useLazyListServicesQuery,
  useCreateServiceMutation,
  useDeleteServiceMutation,
  useGetServiceQuery,
  useLazyGetServiceQuery,
  useUpdateServiceMutation,
  useListServiceSlotsQuery,
  useLazyListServiceSlotsQuery,
  useGetSetupQuery,
  useLazyGetSetupQuery,
  useUpdateSetupMutation,
  useListTimeOffQuery,
  useLazyListTimeOffQuery,
  useCreateTimeOffMutation,
  useDeleteTimeOffMutation,
  useDeleteWebsiteCrawlMutation,
  useGetWebsiteCrawlQuery,
  useLazyGetWebsiteCrawlQuery,
  useSetWebsiteCrawlMutation,
  useRefreshWebsiteCrawlMutation,
} = injectedRtkApi;

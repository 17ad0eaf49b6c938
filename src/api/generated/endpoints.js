// Generated from server/openapi.json by `npm run generate:api`. Do not edit.
import { baseApi as api } from '../baseApi';
export const addTagTypes = [
  'Account',
  'Assets',
  'Auth',
  'Blacklist',
  'BotCharacters',
  'Business',
  'BotStatus',
  'UnansweredQuestions',
  'Knowledge',
  'Channels',
  'Comments',
  'CommentPosts',
  'CommentSummary',
  'Connection',
  'Contacts',
  'Conversations',
  'InboxSummary',
  'Conversation',
  'Messages',
  'LocaleOptions',
  'Orders',
  'Products',
  'Providers',
  'Appointments',
];
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAccount: build.query({
        query: () => ({ url: `/api/v1/account` }),
        providesTags: ['Account'],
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
      listBlacklistEntries: build.query({
        query: (queryArg) => ({
          url: `/api/v1/blacklist-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Blacklist'],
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
        invalidatesTags: ['BotStatus'],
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
          },
        }),
        providesTags: ['Messages'],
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
  useGetAccountQuery,
  useLazyGetAccountQuery,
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
  useDeleteWebsiteCrawlMutation,
  useGetWebsiteCrawlQuery,
  useLazyGetWebsiteCrawlQuery,
  useSetWebsiteCrawlMutation,
  useRefreshWebsiteCrawlMutation,
} = injectedRtkApi;

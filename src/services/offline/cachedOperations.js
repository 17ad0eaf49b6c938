/**
 * The operations whose responses are kept for offline use. Editors that copy a response into a form
 * only once are excluded, because saving an outdated copy would overwrite newer data.
 */
const CACHED_OPERATION_IDS = new Set([
  'getAccount',
  'getAddressBook',
  'getAlertSummary',
  'getAppointment',
  'getAvailability',
  'getBotStatus',
  'getBusiness',
  'getCommentSummary',
  'getContact',
  'getConversation',
  'getDevice',
  'getFollowUpOptions',
  'getGoogleStatus',
  'getInboxSummary',
  'getLocaleOptions',
  'getOrder',
  'getOrderSummary',
  'getProduct',
  'getReport',
  'getService',
  'getSetup',
  'getWebsiteCrawl',
  'listAgendaDays',
  'listAlertKeywords',
  'listAlerts',
  'listAppointments',
  'listAssets',
  'listBlacklistEntries',
  'listBotCharacters',
  'listChannels',
  'listCommentPosts',
  'listComments',
  'listContacts',
  'listConversations',
  'listKnowledgeItems',
  'listMessages',
  'listOrders',
  'listProducts',
  'listProviders',
  'listServices',
  'listTimeOff',
  'listUnansweredQuestions',
]);

// Requests with these arguments are rarely repeated, so their responses would only evict others.
const TRANSIENT_ARGUMENT_NAMES = ['aroundMessageId', 'search', 'updatedSince'];

export function isCachedQuery({ endpointName, originalArgs }) {
  return (
    CACHED_OPERATION_IDS.has(endpointName?.replace(/Pages$/, '')) &&
    !TRANSIENT_ARGUMENT_NAMES.some((name) => originalArgs?.[name])
  );
}

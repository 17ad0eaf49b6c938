import { unsentMessagesRestored } from '../../redux/actions';
import { selectDrafts } from '../../redux/chatSlice';
import { selectIsOutboxRestored, selectOutboxEntries } from '../../redux/outboxSlice';
import {
  selectAccountId,
  selectSession,
  sessionEnded,
  sessionStarted,
} from '../../redux/sessionSlice';
import { resumeOutbox } from '../outbox';

function selectAttachmentIds(state) {
  return selectOutboxEntries(state)
    .filter(({ file }) => file)
    .map(({ clientId }) => clientId);
}

/**
 * Excludes an expiry and a launch without a session. The owner chose neither, so the messages wait
 * for the same account's next sign-in.
 */
function isSignOut(action, state, previousState) {
  return (
    sessionEnded.match(action) &&
    selectSession(previousState).isRestored &&
    !selectSession(state).hasExpired
  );
}

/** Keeps the outbox, its attachments and the drafts across restarts. */
export function addUnsentMessageListeners(startListening, { attachmentStorage, offlineDatabase }) {
  function deleteAttachments(clientIds, retainedIds = []) {
    const unusedIds = clientIds.filter((clientId) => !retainedIds.includes(clientId));
    return Promise.all(unusedIds.map((clientId) => attachmentStorage.deleteFile(clientId)));
  }

  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { dispatch, getState }) => {
      const accountId = selectAccountId(getState());
      const [unsentMessages, storedAttachmentIds] = await Promise.all([
        offlineDatabase.readUnsentMessages(accountId),
        attachmentStorage.listClientIds(),
      ]);
      if (selectAccountId(getState()) !== accountId) {
        return;
      }
      dispatch(unsentMessagesRestored(unsentMessages ?? { outboxEntries: [], drafts: {} }));
      dispatch(resumeOutbox());
      await deleteAttachments(storedAttachmentIds, selectAttachmentIds(getState()));
    },
  });

  startListening({
    // Before the restore, a write would replace the stored messages with an empty outbox.
    predicate: (_action, state, previousState) =>
      selectIsOutboxRestored(state) &&
      (selectOutboxEntries(state) !== selectOutboxEntries(previousState) ||
        selectDrafts(state) !== selectDrafts(previousState)),
    effect: async (_action, { getOriginalState, getState }) => {
      const previousAttachmentIds = selectAttachmentIds(getOriginalState());
      const state = getState();
      await offlineDatabase.writeUnsentMessages(selectAccountId(state), {
        outboxEntries: selectOutboxEntries(state),
        drafts: selectDrafts(state),
      });
      await deleteAttachments(previousAttachmentIds, selectAttachmentIds(state));
    },
  });

  startListening({
    predicate: isSignOut,
    effect: async () => {
      await offlineDatabase.clearUnsentMessages();
      await deleteAttachments(await attachmentStorage.listClientIds());
    },
  });
}

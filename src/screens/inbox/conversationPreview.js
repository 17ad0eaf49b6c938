import { BanIcon, CircleAlertIcon, ClockIcon, HandIcon, PencilIcon } from '../../components/icons';
import { i18n } from '../../i18n';
import { formatPlaybackTime } from '../../utils/durations';
import { CONTEXT_ICONS, MEDIA_ICONS } from '../chat/messageIcons';
import { buildReceiptPreview } from '../payments/labels';

/**
 * The second line of an Inbox row.
 *
 * @typedef {object} Preview
 * @property {string} text
 * @property {Function} [icon]
 * @property {string} [label] A status that precedes `text`.
 * @property {string} [color] The key in `colors` for `icon` and `label`.
 */

function describeMedia({ type, text, mediaFile }) {
  if (text || (type === 'file' && mediaFile)) {
    return text || mediaFile.fileName;
  }
  const duration = mediaFile?.durationSeconds && formatPlaybackTime(mediaFile.durationSeconds);
  return [i18n.t(`chat:types.${type}`), duration].filter(Boolean).join(' · ');
}

function describeMessage(message) {
  if (message.deletedAt) {
    return { icon: BanIcon, text: i18n.t('chat:message.deleted') };
  }
  if (message.context && !message.text && message.context.kind !== 'quote') {
    const { kind } = message.context;
    return { icon: CONTEXT_ICONS[kind], text: i18n.t(`chat:context.${kind}`) };
  }
  const icon = MEDIA_ICONS[message.type];
  return icon ? { icon, text: describeMedia(message) } : { text: message.text ?? '' };
}

function createFailurePreview(text) {
  return { icon: CircleAlertIcon, label: i18n.t('inbox:preview.notSent'), color: 'danger', text };
}

function describeOutboxEntry({ status, text, file }) {
  const description = text ?? file.name;
  return status === 'refused'
    ? createFailurePreview(description)
    : { icon: ClockIcon, text: i18n.t('inbox:preview.fromOwner', { text: description }) };
}

/** @returns {Preview} */
export function buildPreview(conversation, { draft, outboxEntry }) {
  const { lastMessage, needsAttention, attentionReason, attentionText } = conversation;
  if (outboxEntry) {
    return describeOutboxEntry(outboxEntry);
  }
  const { icon, text } = lastMessage ? describeMessage(lastMessage) : { text: '' };
  if (lastMessage?.status === 'failed') {
    return createFailurePreview(text);
  }
  if (conversation.receiptToCheck) {
    return buildReceiptPreview(conversation.receiptToCheck);
  }
  if (needsAttention) {
    const label = i18n.t('inbox:filters.needsAttention');
    const cause = attentionText || i18n.t(`chat:attention.${attentionReason}`);
    return { icon: HandIcon, label, color: 'warning', text: cause };
  }
  if (draft.trim()) {
    return { icon: PencilIcon, label: i18n.t('inbox:preview.draft'), color: 'accent', text: draft };
  }
  const isFromOwner = lastMessage?.author === 'owner';
  return { icon, text: isFromOwner ? i18n.t('inbox:preview.fromOwner', { text }) : text };
}

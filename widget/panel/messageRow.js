import { createElement, updateText } from '../common/dom';
import { createAttachment, createFileCard } from './attachment';
import { createTextButton } from './controls';
import { isSameDay } from './formatters';
import { linkifyText } from './links';

const GROUP_INTERVAL_MS = 5 * 60 * 1000;
const FILE_REJECTION_STATUSES = [413, 415, 422];

function isSameGroup(message, nextMessage) {
  return (
    message?.author === nextMessage?.author &&
    (message.status === 'failed') === (nextMessage.status === 'failed') &&
    isSameDay(message.sentAt, nextMessage.sentAt) &&
    Math.abs(new Date(nextMessage.sentAt) - new Date(message.sentAt)) < GROUP_INTERVAL_MS
  );
}

function getAuthorName({ config, texts }, { author }) {
  if (author === 'owner') return config.businessName;
  return author === 'bot' ? texts.assistant : texts.you;
}

function getFailureText(texts, { errorStatus, file }) {
  if (errorStatus === 429) return texts.rateLimited;
  return file && FILE_REJECTION_STATUSES.includes(errorStatus) ? texts.fileRejected : texts.notSent;
}

function getCaption(view, message) {
  const { texts } = view;
  if (message.status === 'failed') return getFailureText(texts, message);
  if (message.status === 'pending') {
    return message.file
      ? `${texts.sending} ${view.formatPercent(message.progress)}`
      : texts.sending;
  }
  const label = message.author === 'customer' ? texts.sent : getAuthorName(view, message);
  return [label, view.formatTime(message.sentAt)].filter(Boolean).join(' · ');
}

function createBubble(view, message) {
  const { file, mediaFile, text } = message;
  return createElement(
    'div',
    { class: 'bubble' },
    createElement('span', { class: 'visually-hidden' }, `${getAuthorName(view, message)}: `),
    file && createFileCard(view, { fileName: file.name, sizeBytes: file.size }),
    mediaFile && createAttachment(view, message),
    text && createElement('p', { dir: 'auto' }, ...linkifyText(text)),
  );
}

/** The bubble is built once, so that an update does not interrupt playback or a selection. */
export function createMessageRow(view, message) {
  const { chat, texts } = view;
  const dayLabel = createElement('p', { class: 'day' });
  const caption = createElement('span');
  const actions = createElement(
    'span',
    // Either action removes its own button, which would move the focus out of the panel.
    { class: 'actions', onClick: view.focusMessages },
    createTextButton(texts.retry, () => chat.retryMessage(message)),
    createTextButton(texts.remove, () => chat.discardMessage(message)),
  );
  const footer = createElement('div', { class: 'caption' }, caption, message.status && actions);
  const element = createElement(
    'div',
    { class: `message ${message.author === 'customer' ? 'from-visitor' : 'from-business'}` },
    dayLabel,
    createBubble(view, message),
    footer,
  );

  function updateRow(previousMessage, nextMessage) {
    const isFailed = message.status === 'failed';
    const startsDay = !previousMessage || !isSameDay(previousMessage.sentAt, message.sentAt);
    element.dataset.status = message.status ?? 'sent';
    element.classList.toggle('continues-group', isSameGroup(previousMessage, message));
    footer.hidden = !isFailed && !message.file && isSameGroup(message, nextMessage);
    footer.setAttribute('aria-live', isFailed ? 'polite' : 'off');
    actions.hidden = !isFailed;
    updateText(dayLabel, startsDay ? view.formatDay(message.sentAt) : '');
    updateText(caption, getCaption(view, message));
  }

  return { element, updateRow };
}

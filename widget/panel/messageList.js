import { createElement, createIcon } from '../common/dom';
import { CHAT_ICON, CHEVRON_DOWN_ICON } from '../common/icons';
import { createIconButton, createTextButton } from './controls';
import { createMessageRow } from './messageRow';

const NEAR_END_PIXELS = 120;

function createShapes(className) {
  const shapes = Array.from({ length: 3 }, () => createElement('span'));
  return createElement('div', { class: className }, ...shapes);
}

export function createMessageList(view) {
  const { chat, texts } = view;
  const welcome = createElement(
    'div',
    { class: 'welcome' },
    createIcon(CHAT_ICON),
    createElement('h3', {}, texts.welcomeTitle),
    createElement('p', {}, texts.welcomeText),
  );
  const olderButton = createTextButton(texts.loadOlder, chat.loadOlderMessages);
  const skeleton = createShapes('skeleton');
  const log = createElement('div', { role: 'log', 'aria-label': texts.title });
  const typingIndicator = createShapes('typing');
  typingIndicator.append(createElement('p', { class: 'visually-hidden' }, texts.typing));
  // The scroller is a reversed column: offset 0 is the end, and older pages load without a jump.
  const scroller = createElement(
    'div',
    { class: 'scroller', tabindex: 0, onScroll: () => (jumpButton.hidden = isNearEnd()) },
    createElement(
      'div',
      { class: 'thread' },
      welcome,
      olderButton,
      skeleton,
      log,
      createElement('div', { role: 'status' }, typingIndicator),
    ),
  );
  const jumpButton = createIconButton(texts.jumpToEnd, CHEVRON_DOWN_ICON, {
    hidden: true,
    onClick: scrollToEnd,
  });
  const rowView = { ...view, focusMessages: () => scroller.focus() };
  let rowsByKey = new Map();
  let wasLoading = true;

  const isNearEnd = () => -scroller.scrollTop < NEAR_END_PIXELS;

  function scrollToEnd() {
    scroller.scrollTop = 0;
  }

  function renderMessages(messages) {
    const previousRows = rowsByKey;
    rowsByKey = new Map();
    for (const message of messages) {
      // A file's URL expires, so its row is rebuilt when the server issues a new one.
      const key = `${message.id ?? message.clientId} ${message.mediaFile?.url}`;
      rowsByKey.set(key, previousRows.get(key) ?? createMessageRow(rowView, message));
      previousRows.delete(key);
    }
    previousRows.forEach((row) => row.element.remove());
    [...rowsByKey.values()].forEach((row, index) => {
      row.updateRow(messages[index - 1], messages[index + 1]);
      const currentElement = log.children.item(index);
      if (currentElement !== row.element) log.insertBefore(row.element, currentElement);
    });
  }

  function renderState(state) {
    const shouldScrollToEnd = isNearEnd() && state.messages.length > rowsByKey.size;
    // A screen reader announces new messages, but not pages of history.
    log.setAttribute('aria-live', wasLoading ? 'off' : 'polite');
    wasLoading = state.isLoading || state.isLoadingOlder;
    welcome.hidden = state.isLoading || state.messages.length > 0;
    skeleton.hidden = !state.isLoading;
    olderButton.hidden = !state.hasOlderMessages;
    olderButton.setAttribute('aria-busy', state.isLoadingOlder);
    typingIndicator.hidden = !state.isTyping;
    renderMessages(state.messages);
    if (shouldScrollToEnd) scrollToEnd();
  }

  new IntersectionObserver((entries) => entries.at(-1).isIntersecting && chat.loadOlderMessages(), {
    root: scroller,
    rootMargin: '200px',
  }).observe(olderButton);

  const element = createElement('div', { class: 'messages' }, scroller, jumpButton);
  return { element, renderState, scrollToEnd };
}

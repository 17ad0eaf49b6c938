import { createElement, createIcon } from '../common/dom';
import { CHAT_ICON, CHEVRON_DOWN_ICON } from '../common/icons';

const MAX_BADGE_COUNT = 9;

export function createLauncher(texts, onToggle) {
  const badge = createElement('span', { class: 'badge', 'aria-hidden': 'true' });
  const unreadStatus = createElement('span', { class: 'visually-hidden', role: 'status' });
  const errorNotice = createElement('p', { class: 'launcher-error', role: 'alert' });
  const button = createElement(
    'button',
    { class: 'launcher', 'aria-label': texts.open, 'aria-expanded': 'false', onClick: handleClick },
    createIcon(CHAT_ICON),
    createIcon(CHEVRON_DOWN_ICON),
    badge,
  );
  let unreadCount = 0;

  async function handleClick() {
    if (button.hasAttribute('aria-busy')) return;
    button.setAttribute('aria-busy', 'true');
    errorNotice.textContent = '';
    try {
      await onToggle();
    } catch (error) {
      console.warn('Shopbell: the panel failed to load.', error);
      errorNotice.textContent = texts.openFailed;
    }
    button.removeAttribute('aria-busy');
  }

  return {
    elements: [button, unreadStatus, errorNotice],
    setExpanded(isExpanded) {
      button.setAttribute('aria-expanded', isExpanded);
      if (!isExpanded) button.focus();
    },
    setUnreadCount(count) {
      if (count === unreadCount) return;
      unreadCount = count;
      badge.textContent = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count || '';
      unreadStatus.textContent = count ? texts.unread.replace('{count}', count) : '';
    },
  };
}

import { createElement, createIcon } from '../common/dom';
import { CHAT_ICON, CLOSE_ICON, PERSON_ICON } from '../common/icons';
import { createIconButton } from './controls';

function getInitials(name) {
  const initials = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  // The zero-width non-joiner keeps two Arabic initials from forming a word.
  return initials.slice(0, 2).join('\u200c').toUpperCase();
}

export function createHeader({ config, texts }, { onEditName, onClose }) {
  return createElement(
    'div',
    { class: 'header' },
    createElement(
      'span',
      { class: 'avatar', 'aria-hidden': 'true', 'data-online': config.isBotActive },
      getInitials(config.businessName) || createIcon(CHAT_ICON),
    ),
    createElement(
      'div',
      { class: 'titles' },
      createElement('h2', { dir: 'auto' }, config.businessName || texts.title),
      createElement('p', {}, config.isBotActive ? texts.repliesFast : texts.repliesLater),
    ),
    createIconButton(texts.editName, PERSON_ICON, { onClick: onEditName }),
    createIconButton(texts.close, CLOSE_ICON, { onClick: onClose }),
  );
}

import { createElement, updateText } from '../common/dom';
import { CLOSE_ICON } from '../common/icons';
import { createIconButton } from './controls';

/** The newest unread message, shown above the launcher until it is read or dismissed. */
export function createUnreadPreview({ config, storage, texts }, onOpen) {
  const messageText = createElement('span', { dir: 'auto' });
  const element = createElement(
    'div',
    { class: 'unread-preview', hidden: true },
    createElement(
      'button',
      { onClick: onOpen },
      createElement('strong', { dir: 'auto' }, config.businessName || texts.title),
      messageText,
    ),
    createIconButton(texts.close, CLOSE_ICON, { onClick: dismissPreview }),
  );
  let messageId;

  function dismissPreview() {
    storage.setValue('dismissedMessageId', messageId);
    element.hidden = true;
  }

  function renderMessage(message) {
    messageId = message?.id;
    element.hidden = !message || messageId === storage.getValue('dismissedMessageId');
    updateText(messageText, message?.text || message?.mediaFile?.fileName || '');
  }

  return { element, renderMessage };
}

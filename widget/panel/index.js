import { createChat } from '../chat';
import { PANEL_TEXTS } from '../locales/panel';
import { adoptStyles, createElement, updateText } from '../common/dom';
import { createComposer } from './composer';
import { createPanelDialog } from './dialog';
import { createFormatters } from './formatters';
import { createHeader } from './header';
import { createMessageList } from './messageList';
import { createNameForm } from './nameForm';
import { createUnreadPreview } from './unreadPreview';
import styles from './styles/index.css';

/** The loader calls this once. The panel starts closed. */
export function mountPanel(context) {
  const { config, container, launcher, locale, storage } = context;
  const texts = PANEL_TEXTS[locale.language];
  const chat = createChat(context, renderState);
  const view = { chat, config, container, storage, texts, ...createFormatters(locale.tag) };

  const messageList = createMessageList(view);
  const nameForm = createNameForm(view, () => composer.focusInput());
  const composer = createComposer(view, () => {
    nameForm.submitName();
    messageList.scrollToEnd();
  });
  const unreadPreview = createUnreadPreview(view, openPanel);
  const notice = createElement('p', { class: 'notice', role: 'alert' });
  const dialog = createPanelDialog(config.businessName || texts.title, (isOpen) => {
    launcher.setExpanded(isOpen);
    renderState();
  });
  dialog.element.append(
    createHeader(view, { onEditName: nameForm.toggleForm, onClose: dialog.closeDialog }),
    notice,
    messageList.element,
    nameForm.element,
    composer.element,
  );
  composer.acceptDroppedFiles(dialog.element);

  function renderState() {
    if (dialog.element.open && !document.hidden) chat.markMessagesRead();
    const state = chat.getState();
    updateText(notice, texts[state.connectionError] ?? '');
    // While the panel is closed, its audio and video must not start to download.
    if (dialog.element.open) messageList.renderState(state);
    launcher.setUnreadCount(state.unreadMessages.length);
    unreadPreview.renderMessage(dialog.element.open ? null : state.unreadMessages.at(-1));
  }

  function openPanel() {
    dialog.openDialog();
    messageList.scrollToEnd();
    // On a touch screen, focus would open the keyboard over the messages.
    if (matchMedia('(pointer: fine)').matches) composer.focusInput();
    chat.syncMessages();
  }

  adoptStyles(container.getRootNode(), styles);
  container.append(unreadPreview.element, dialog.element);
  // The page's keyboard shortcuts must not react to what the visitor types here.
  for (const type of ['keydown', 'keypress', 'keyup']) {
    container.addEventListener(type, (event) => event.stopPropagation());
  }
  renderState();
  chat.startSync();

  return { togglePanel: () => (dialog.element.open ? dialog.closeDialog() : openPanel()) };
}

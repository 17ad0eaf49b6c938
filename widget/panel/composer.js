import { createElement } from '../common/dom';
import { PLUS_ICON, SEND_ICON } from '../common/icons';
import { createIconButton } from './controls';

const MAX_TEXT_LENGTH = 4096;
const MAX_FILE_MEGABYTES = 25;

/** `onSend` is called before each text or file is queued for sending. */
export function createComposer({ chat, storage, texts }, onSend) {
  const input = createElement('textarea', {
    'aria-label': texts.message,
    placeholder: texts.message,
    enterkeyhint: 'send',
    rows: 1,
    onInput: saveDraft,
    onKeyDown: handleKeyDown,
    onPaste(event) {
      // Office applications copy an image of the selection together with its text.
      if (!event.clipboardData.getData('text/plain')) sendFiles(event.clipboardData.files);
    },
  });
  const fileInput = createElement('input', {
    type: 'file',
    multiple: true,
    hidden: true,
    onChange() {
      sendFiles(fileInput.files);
      fileInput.value = '';
    },
  });
  const field = createElement('div', { class: 'field growing-field' }, input);
  const sendButton = createIconButton(texts.send, SEND_ICON, { type: 'submit' });
  const errorText = createElement('p', { class: 'field-error', role: 'alert' });
  const element = createElement(
    'form',
    { class: 'composer', onSubmit: sendText },
    errorText,
    createIconButton(texts.attach, PLUS_ICON, { onClick: () => fileInput.click() }),
    field,
    sendButton,
    fileInput,
  );

  function renderDraft() {
    const text = input.value.trim();
    const isTooLong = [...text].length > MAX_TEXT_LENGTH;
    errorText.textContent = isTooLong ? texts.tooLong.replace('{count}', MAX_TEXT_LENGTH) : '';
    sendButton.disabled = !text || isTooLong;
    // An empty field with dir="auto" would align its placeholder left in every language.
    input.dir = text ? 'auto' : '';
    // The stylesheet sizes the field from this copy of its text.
    field.dataset.value = input.value;
  }

  function saveDraft() {
    storage.setValue('draft', input.value);
    renderDraft();
  }

  function handleKeyDown(event) {
    // Safari reports the Enter that confirms an input method's candidate only as key code 229.
    const isComposing = event.isComposing || event.keyCode === 229;
    if (event.key === 'Enter' && !event.shiftKey && !isComposing) sendText(event);
  }

  function sendText(event) {
    event.preventDefault();
    if (sendButton.disabled) return;
    onSend();
    chat.sendText(input.value.trim());
    input.value = '';
    input.focus();
    saveDraft();
  }

  function sendFiles(files) {
    renderDraft();
    for (const file of files) {
      if (file.size > MAX_FILE_MEGABYTES * 1024 * 1024) {
        errorText.textContent = texts.tooLarge.replace('{count}', MAX_FILE_MEGABYTES);
      } else {
        onSend();
        chat.sendFile(file);
      }
    }
  }

  function acceptDroppedFiles(dropZone) {
    dropZone.addEventListener('dragover', (event) => event.preventDefault());
    dropZone.addEventListener('drop', (event) => {
      if (event.dataTransfer.files.length) event.preventDefault();
      sendFiles(event.dataTransfer.files);
    });
  }

  input.value = storage.getValue('draft') ?? '';
  renderDraft();
  return { element, acceptDroppedFiles, focusInput: () => input.focus() };
}

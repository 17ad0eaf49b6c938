import { createElement, createIcon } from '../common/dom';
import { PERSON_ICON } from '../common/icons';

const MAX_NAME_LENGTH = 100;

/** Shown before the first message, and later on request. `onDone` is called when it is saved. */
export function createNameForm({ chat, storage, texts }, onDone) {
  const input = createElement('input', {
    id: 'name',
    autocomplete: 'name',
    placeholder: ' ',
    maxlength: MAX_NAME_LENGTH,
    value: storage.getValue('displayName'),
  });
  const errorText = createElement('p', { class: 'field-error', role: 'alert' });
  const element = createElement(
    'form',
    {
      class: 'name-form',
      hidden: Boolean(storage.getValue('token') || input.value),
      async onSubmit(event) {
        event.preventDefault();
        await submitName();
        if (element.hidden) onDone();
      },
    },
    createIcon(PERSON_ICON),
    input,
    createElement('label', { for: 'name' }, texts.nameLabel),
    createElement('button', { class: 'text-button' }, texts.save),
    errorText,
  );

  async function submitName() {
    if (element.hidden) return;
    const name = input.value.trim();
    errorText.textContent = '';
    try {
      if (name && name !== storage.getValue('displayName')) await chat.setDisplayName(name);
      element.hidden = true;
    } catch {
      errorText.textContent = texts.saveFailed;
    }
  }

  function toggleForm() {
    element.hidden = !element.hidden;
    input.value = storage.getValue('displayName') ?? input.value;
    input.focus();
  }

  return { element, submitName, toggleForm };
}

import { createElement, createIcon } from '../common/dom';

export function createIconButton(label, icon, attributes) {
  return createElement(
    'button',
    { class: 'icon-button', type: 'button', 'aria-label': label, title: label, ...attributes },
    createIcon(icon),
  );
}

export function createTextButton(label, onClick) {
  return createElement('button', { class: 'text-button', type: 'button', onClick }, label);
}

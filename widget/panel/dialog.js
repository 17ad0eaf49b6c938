import { createElement } from '../common/dom';

const FULL_SCREEN_QUERY = '(max-width: 520px), (max-height: 480px)';

/** A dialog beside the page, or on a phone a modal one that fills the screen. */
export function createPanelDialog(label, onToggle) {
  const fullScreenMedia = matchMedia(FULL_SCREEN_QUERY);
  const element = createElement('dialog', {
    class: 'panel',
    'aria-label': label,
    tabindex: -1,
    onClose: () => onToggle(element.open),
    onKeyDown(event) {
      if (event.key === 'Escape' && !event.isComposing) element.close();
    },
  });

  // iOS shrinks only the visual viewport for its keyboard, which would cover the composer.
  function fitViewport() {
    const { height, offsetTop, scale } = window.visualViewport;
    const isZoomed = scale > 1.01;
    element.style.setProperty('--viewport-height', isZoomed ? '100%' : `${height}px`);
    element.style.setProperty('--viewport-top', isZoomed ? '0' : `${offsetTop}px`);
  }

  function openDialog() {
    fitViewport();
    if (fullScreenMedia.matches) element.showModal();
    else element.show();
    element.focus();
    onToggle(true);
  }

  window.visualViewport.addEventListener('resize', fitViewport);
  window.visualViewport.addEventListener('scroll', fitViewport);
  fullScreenMedia.addEventListener('change', () => {
    if (!element.open) return;
    const { activeElement } = element.getRootNode();
    element.close();
    openDialog();
    activeElement?.focus();
  });

  return { element, openDialog, closeDialog: () => element.close() };
}

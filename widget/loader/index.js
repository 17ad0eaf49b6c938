/* global PANEL_HASH */
import { LAUNCHER_TEXTS } from '../locales/launcher';
import { adoptStyles, createElement } from '../common/dom';
import { selectLocale } from '../common/language';
import { createStorage } from '../common/storage';
import { createLauncher } from './launcher';
import styles from './launcher.css';

const script = document.currentScript;

async function startWidget() {
  const { widgetKey, position } = script.dataset;
  const response = await fetch(new URL(`${encodeURIComponent(widgetKey)}/config`, script.src));
  if (!response.ok) throw new Error(`config request returned status ${response.status}`);
  const config = await response.json();
  if (document.querySelector('shopbell-chat')) return;

  const locale = selectLocale(
    [...navigator.languages, document.documentElement.lang, config.language],
    Object.keys(LAUNCHER_TEXTS),
  );
  const storage = createStorage(widgetKey);
  const container = mountContainer(locale, position);
  const launcher = createLauncher(LAUNCHER_TEXTS[locale.language], async () => {
    (await loadPanel()).togglePanel();
  });
  container.append(...launcher.elements);

  const context = { baseUrl: script.src, widgetKey, config, locale, storage, container, launcher };
  const loadPanel = createPanelLoader(context);
  // A visitor who has written may have unread replies, and has the panel in the browser's cache.
  if (storage.getValue('token')) await loadPanel();
}

function mountContainer(locale, position) {
  const host = createElement('shopbell-chat');
  const container = createElement('div', {
    class: 'container',
    lang: locale.language,
    dir: locale.direction,
    popover: 'manual',
    'data-position': position,
  });
  host.attachShadow({ mode: 'open' }).append(container);
  adoptStyles(host.shadowRoot, styles);
  document.body.append(host);
  // In the top layer, no transform, filter or z-index of the page affects the bubble.
  container.showPopover?.();
  return container;
}

function createPanelLoader(context) {
  let panelPromise;
  let failureCount = 0;

  async function importPanel() {
    // Browsers cache a failed import by URL, so each attempt has its own fragment.
    const url = new URL(`panel.js?v=${PANEL_HASH}#${failureCount}`, context.baseUrl);
    try {
      return (await import(url.href)).mountPanel(context);
    } catch (error) {
      failureCount += 1;
      panelPromise = null;
      throw error;
    }
  }

  return () => (panelPromise ??= importPanel());
}

function handleDocumentReady() {
  startWidget().catch((error) =>
    console.warn('Shopbell: check that the channel is connected and allows this domain.', error),
  );
}

if (document.body) handleDocumentReady();
else document.addEventListener('DOMContentLoaded', handleDocumentReady);

import { createElement, createIcon } from '../common/dom';
import { CLOSE_ICON, FILE_ICON } from '../common/icons';
import { createIconButton } from './controls';

export function createAttachment(view, { type, mediaFile }) {
  const { url, thumbnailUrl, playbackUrl, fileName, width, height } = mediaFile;
  // A format that this browser cannot decode can still be downloaded.
  const onError = () => element.replaceWith(createFileCard(view, mediaFile));
  const element = createPreview();

  function createPreview() {
    if (type === 'image') {
      const image = { src: thumbnailUrl ?? url, alt: fileName };
      return createElement(
        'button',
        { class: 'image', onClick: () => openImageViewer(view, image) },
        createElement('img', { loading: 'lazy', width, height, onError, ...image }),
      );
    }
    if (type === 'audio' || type === 'video') {
      return createElement(type, {
        'aria-label': fileName,
        controls: true,
        playsinline: true,
        preload: 'metadata',
        poster: thumbnailUrl,
        src: playbackUrl ?? url,
        onError,
        onPlay: () => pauseOtherPlayers(view.container, element),
      });
    }
    return createFileCard(view, mediaFile);
  }

  return element;
}

/** Without a `url`, as during an upload, the card is not a link. */
export function createFileCard(view, { fileName, sizeBytes, url }) {
  return createElement(
    'a',
    { class: 'file', href: url, target: '_blank', rel: 'noopener noreferrer' },
    createIcon(FILE_ICON),
    createElement('strong', { dir: 'auto' }, fileName),
    createElement('small', {}, view.formatFileSize(sizeBytes)),
  );
}

function pauseOtherPlayers(container, activePlayer) {
  for (const player of container.querySelectorAll('audio, video')) {
    if (player !== activePlayer) player.pause();
  }
}

function openImageViewer({ container, texts }, image) {
  const viewer = createElement(
    'dialog',
    {
      class: 'viewer',
      'aria-label': image.alt,
      onClick: () => viewer.close(),
      onClose: () => viewer.remove(),
    },
    createIconButton(texts.close, CLOSE_ICON),
    createElement('img', image),
  );
  container.append(viewer);
  viewer.showModal();
}

const AUTHOR_LABELS = { api: 'Shopbell', owner: 'Owner' };
const MEDIA_TAGS = { image: 'img', audio: 'audio', video: 'video' };

export function createElement(tag, properties = {}, ...children) {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function createMedia({ url, mime, fileName }) {
  const tag = MEDIA_TAGS[mime.split('/')[0]];
  return tag
    ? createElement(tag, { src: url, alt: fileName, controls: true })
    : createElement('a', { href: url }, fileName);
}

/** Renders a message or a comment. */
export function createEntry({ author, customerName, text, media, isHidden, createdAt }) {
  const time = new Date(createdAt).toLocaleTimeString();
  const details = [AUTHOR_LABELS[author] ?? customerName, time, isHidden && 'Hidden'];
  const content = media ? [createMedia(media), text] : [text || '(no text)'];
  return createElement(
    'div',
    { className: `entry ${author}` },
    createElement('div', { className: 'bubble', dir: 'auto' }, ...content),
    createElement('small', {}, details.filter(Boolean).join(' · ')),
  );
}

export function createAccountLabel({ name, isRevoked }, providerTitle, titleTag) {
  return createElement(
    'div',
    {},
    createElement(titleTag, {}, providerTitle),
    createElement('small', {}, isRevoked ? `${name} · Access revoked` : name),
  );
}

export function createTable({ columns, rows }) {
  if (rows.length === 0) return createElement('p', {}, 'Nothing has arrived yet.');
  const createRow = (tag, cells) =>
    createElement('tr', {}, ...cells.map((cell) => createElement(tag, {}, cell)));
  return createElement(
    'table',
    {},
    createRow('th', columns),
    ...rows.map((row) => createRow('td', row)),
  );
}

import { createElement } from '../common/dom';

// Web and email addresses only, so no other scheme, such as javascript:, can become a link.
const LINK_PATTERN =
  /(?<url>\b(?:https?:\/\/|www\.)[^\s<>"«»“”،\p{Cf}\u3000-\u303f\uff00-\uffef]+)|\b[\w.+-]{1,64}@(?:[\w-]+\.)+[a-z]{2,}/giu;

function trimPunctuation(address) {
  const trailingPunctuation = address.includes('(') ? /[.,;:!?'’*؟।]+$/ : /[.,;:!?'’*؟।)\]]+$/;
  return address.replace(trailingPunctuation, '');
}

function createLink(address, isUrl) {
  const href = isUrl ? address.replace(/^www\./i, 'https://$&') : `mailto:${address}`;
  const attributes = { href, dir: 'ltr', target: '_blank', rel: 'noopener noreferrer nofollow' };
  return createElement('a', attributes, address);
}

/** Splits `text` into strings and link elements. */
export function linkifyText(text) {
  const nodes = [];
  let index = 0;
  for (const match of text.matchAll(LINK_PATTERN)) {
    const address = trimPunctuation(match[0]);
    nodes.push(text.slice(index, match.index), createLink(address, Boolean(match.groups.url)));
    index = match.index + address.length;
  }
  return [...nodes, text.slice(index)];
}

import { i18n } from '../i18n';

export function getContactName({ contact, channel }) {
  const fallbackKey = channel.kind === 'website' ? 'visitor' : 'customer';
  return (
    contact.displayName ||
    (contact.handle && `@${contact.handle}`) ||
    contact.phone ||
    i18n.t(`formats:unnamedContact.${fallbackKey}`)
  );
}

export function getChannelName({ kind, provider, displayName }) {
  if (kind !== 'marketplace') {
    return i18n.t(`channelKinds.${kind}`);
  }
  return provider === 'other_marketplace'
    ? displayName
    : i18n.t(`channels:providers.${provider}.name`);
}

/** "Unread 4", or "Unread" while `count` is zero or unknown. */
export function appendCount(label, count) {
  return count ? i18n.t('formats:labelWithCount', { label, total: count }) : label;
}

/** "WhatsApp, Instagram and TikTok". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length < 2) {
    return items.join('');
  }
  const lastItem = items.at(-1);
  return i18n.t('formats:list', {
    firstItems: items.slice(0, -1).join(', '),
    lastItem,
    // The Spanish "y" becomes "e" before the vowel /i/: "e Instagram", "e hilo", but "y hielo".
    context: /^h?[ií](?![aeou])/i.test(lastItem) ? 'beforeI' : undefined,
  });
}

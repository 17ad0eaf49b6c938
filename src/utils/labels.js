import { i18n } from '../i18n';

export function getContactName({ contact, channel }) {
  const fallbackKey = channel.kind === 'website' ? 'visitor' : 'customer';
  return (
    contact.displayName ||
    (contact.handle && `@${contact.handle}`) ||
    contact.phone ||
    i18n.t(`inbox:contact.${fallbackKey}`)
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
  return count ? i18n.t('inbox:labelWithCount', { label, total: count }) : label;
}

import { i18n } from '../../i18n';

export function getNetworkName(channel) {
  return i18n.t(`comments:networks.${channel.kind}`);
}

export function getAuthorName({ authorName, authorHandle }) {
  return authorName || (authorHandle && `@${authorHandle}`) || i18n.t('comments:unknownAuthor');
}

export function getPostTitle(post, channel) {
  const caption = post.caption.replace(/\s+/g, ' ').trim();
  return caption || i18n.t('comments:untitledPost', { network: getNetworkName(channel) });
}

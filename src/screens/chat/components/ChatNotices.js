import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, ChannelIcon, Row } from '../../../components';
import { ArrowUpRightIcon, HandIcon } from '../../../components/icons';
import { isOpenableUrl, useOpenLink } from '../../../hooks';
import { colors, spacing } from '../../../theme';
import { getChannelName } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { useConversationActions } from '../../inbox/hooks/useConversationActions';

function ListingRow({ listing: { title, price, currency, url }, channel }) {
  const openLink = useOpenLink();
  const hasLink = isOpenableUrl(url);
  const details = [price && formatMoney(price, currency), getChannelName(channel)];

  return (
    <Row
      leading={<ChannelIcon kind={channel.kind} size={36} />}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={hasLink && <ArrowUpRightIcon size={18} color={colors.textSecondary} />}
      onPress={hasLink ? () => openLink(url) : undefined}
      style={styles.listing}
    />
  );
}

/** What stays under the header: the marketplace listing, and why the chat needs the owner. */
export function ChatNotices({ conversation }) {
  const { t } = useTranslation('chat');
  const { clearAttention } = useConversationActions();
  const { listing, channel, needsAttention, attentionReason } = conversation;

  return (
    <>
      {listing && <ListingRow listing={listing} channel={channel} />}
      {needsAttention && (
        <Banner
          tone="warning"
          icon={HandIcon}
          message={t(`attention.${attentionReason}`)}
          actionLabel={t('common:actions.done')}
          onAction={() => clearAttention(conversation)}
          style={styles.attention}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listing: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.bar,
  },
  attention: { paddingHorizontal: spacing.gutter, borderRadius: 0 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  Card,
  ChannelIcon,
  Row,
  Skeleton,
  SkeletonGroup,
  Spinner,
  Text,
} from '../../../components';
import { radii, spacing } from '../../../theme';
import { getChannelStatus } from '../channelStatus';
import { useConnectProvider } from '../hooks/useConnectProvider';
import { splitDisplayName } from '../splitDisplayName';
import { ChannelSwitch } from './ChannelSwitch';

const SKELETON_CARD_COUNT = 6;
// Below this width the control moves to a line of its own.
const MIN_ROW_WIDTH = 140;

function StatusLine({ channel, hasOtherAccounts }) {
  const { t } = useTranslation('channels');
  const { statusKey, tone } = getChannelStatus(channel);
  const statusText = t(`statuses.${statusKey}`);
  const accountName = splitDisplayName(channel.displayName).at(-1);
  // An error and its Reconnect button leave no room for a name that is not needed.
  const showsAccountName = accountName !== '' && (channel.status !== 'error' || hasOtherAccounts);

  return (
    <>
      {tone === 'neutral' ? (
        statusText
      ) : (
        <Text variant="secondaryStrong" color={tone}>
          {statusText}
        </Text>
      )}
      {showsAccountName && ` · ${accountName}`}
    </>
  );
}

/** One account of `provider` or, without `channel`, the offer to connect one. */
export function ChannelCard({ provider, channel, hasOtherAccounts }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const flexBasis = MIN_ROW_WIDTH * useWindowDimensions().fontScale;
  const { connectProvider, openConnectScreen, isConnecting } = useConnectProvider(provider);
  const name = t(`providers.${provider.provider}.name`);
  const summary = t(
    provider.isConfigured ? `providers.${provider.provider}.summary` : 'statuses.unavailable',
  );
  const status = channel?.status ?? 'disconnected';

  function openDetails() {
    if (status === 'disconnected') {
      openConnectScreen(channel);
    } else {
      navigation.navigate('Channel', { channelId: channel.id });
    }
  }

  function renderControl() {
    if (status === 'connected') {
      return <ChannelSwitch channel={channel} />;
    }
    if (status === 'connecting') {
      return <Spinner label={t('statuses.connecting')} />;
    }
    const action = status === 'error' ? 'reconnect' : 'connect';
    return (
      provider.isConfigured && (
        <Button
          isCompact
          variant={status === 'error' ? 'primary' : 'secondary'}
          label={t(`actions.${action}`)}
          aria-label={t(`actions.${action}Provider`, { name })}
          isLoading={isConnecting}
          onPress={() => connectProvider(channel)}
        />
      )
    );
  }

  const control = renderControl();

  return (
    <Card style={styles.card}>
      <Row
        leading={<ChannelIcon kind={provider.kind} />}
        title={name}
        subtitle={
          channel ? <StatusLine channel={channel} hasOtherAccounts={hasOtherAccounts} /> : summary
        }
        trailing={control ? null : undefined}
        onPress={openDetails}
        style={[styles.row, { flexBasis }]}
      />
      {control && <View style={styles.control}>{control}</View>}
    </Card>
  );
}

export function ChannelCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletonList}>
      <Skeleton width={100} height={18} />
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={46} height={46} radius={radii.field} />
          <View style={[styles.row, styles.skeletonLines]}>
            <Skeleton width="45%" />
            <Skeleton width="70%" height={11} />
          </View>
          <Skeleton width={48} height={28} radius={radii.field} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 0,
    paddingHorizontal: 14,
  },
  row: { flexGrow: 1, flexShrink: 1, minHeight: 70 },
  control: { marginLeft: 'auto', paddingVertical: spacing.sm },
  skeletonList: { gap: spacing.sm },
  skeletonLines: { justifyContent: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
});

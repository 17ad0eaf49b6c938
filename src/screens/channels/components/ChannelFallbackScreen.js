import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  ScreenHeader,
  ScrollScreen,
  Skeleton,
  SkeletonRows,
} from '../../../components';
import { UnplugIcon } from '../../../components/icons';
import { radii, spacing } from '../../../theme';

/** Replaces the screen of a channel or provider that is loading, failed to load or is missing. */
export function ChannelFallbackScreen({ isLoaded, error, onRetry }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();

  return (
    <ScrollScreen header={<ScreenHeader title={t('detail.title')} />}>
      {error && <ErrorState error={error} onRetry={onRetry} />}
      {isLoaded && (
        <EmptyState
          icon={UnplugIcon}
          title={t('detail.missingTitle')}
          action={{
            label: t('actions.backToChannels'),
            onPress: () => navigation.popTo('Channels', undefined, { merge: true }),
          }}
        />
      )}
      {!isLoaded && !error && (
        <>
          <View style={styles.hero}>
            <Skeleton width={64} height={64} radius={radii.card} />
            <Skeleton width={180} height={20} />
            <Skeleton width={240} />
          </View>
          <SkeletonRows />
        </>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});

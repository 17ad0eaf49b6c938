import { useTranslation } from 'react-i18next';

import { ChannelIcon, EmptyState, ScreenHeader, ScrollScreen } from '../../components';
import { ChannelFallbackScreen } from './components/ChannelFallbackScreen';
import { ConnectionForm } from './components/ConnectionForm';
import { useChannelsWithProviders } from './hooks/useChannelsWithProviders';

export function ConnectProviderScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { providersById, isLoaded, error, refetch } = useChannelsWithProviders();
  const provider = providersById[route.params.providerId];

  if (!provider || provider.kind === 'website') {
    return <ChannelFallbackScreen isLoaded={isLoaded} error={error} onRetry={refetch} />;
  }

  const name = t(`providers.${provider.provider}.name`);
  const header = <ScreenHeader title={name} />;

  if (provider.isConfigured) {
    return <ConnectionForm key={provider.provider} header={header} provider={provider} />;
  }
  return (
    <ScrollScreen header={header}>
      <EmptyState
        illustration={<ChannelIcon kind={provider.kind} size={64} />}
        title={t('statuses.unavailable')}
        message={t('connect.unavailableMessage', { name })}
        action={{
          label: t('actions.backToChannels'),
          variant: 'secondary',
          onPress: () => navigation.popTo('Channels', undefined, { merge: true }),
        }}
      />
    </ScrollScreen>
  );
}

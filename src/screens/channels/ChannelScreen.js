import { useTranslation } from 'react-i18next';

import { ScreenHeader, ScrollScreen } from '../../components';
import { ChannelDetails } from './components/ChannelDetails';
import { ChannelFallbackScreen } from './components/ChannelFallbackScreen';
import { useChannelsWithProviders } from './hooks/useChannelsWithProviders';

export function ChannelScreen({ route }) {
  const { t } = useTranslation('channels');
  const { channels, providersById, isLoaded, error, refetch } = useChannelsWithProviders();
  const channel = channels.find(({ id }) => id === route.params.channelId);
  const provider = providersById[channel?.provider];

  if (!provider) {
    return <ChannelFallbackScreen isLoaded={isLoaded} error={error} onRetry={refetch} />;
  }
  return (
    <ScrollScreen
      header={<ScreenHeader title={t(`providers.${channel.provider}.name`)} />}
      onRefresh={refetch}
    >
      <ChannelDetails channel={channel} provider={provider} />
    </ScrollScreen>
  );
}

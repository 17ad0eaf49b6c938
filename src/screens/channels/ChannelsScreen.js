import { useTranslation } from 'react-i18next';

import { ErrorState, ScreenHeader, ScrollScreen, Section, Text } from '../../components';
import { buildChannelSections } from './channelSections';
import { ChannelCard, ChannelCardsSkeleton } from './components/ChannelCard';
import { useChannelsWithProviders } from './hooks/useChannelsWithProviders';

export function ChannelsScreen() {
  const { t } = useTranslation('channels');
  const { channels, providersById, isLoaded, error, refetch } = useChannelsWithProviders();

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />} onRefresh={refetch}>
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoaded && !error && <ChannelCardsSkeleton />}
      {isLoaded && (
        <>
          {buildChannelSections(providersById, channels).map(({ name, entries }) => (
            <Section key={name} title={t(`sections.${name}`)}>
              {entries.map(({ key, ...entry }) => (
                <ChannelCard key={key} {...entry} />
              ))}
            </Section>
          ))}
          <Text variant="secondary" color="textSecondary" align="center">
            {t('independenceNote')}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
}

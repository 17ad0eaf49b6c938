import { useTranslation } from 'react-i18next';

import { Button, ErrorState, ScreenHeader, ScrollScreen, Section, Text } from '../../components';
import { buildChannelSections } from './channelSections';
import { ChannelCard, ChannelCardsSkeleton } from './components/ChannelCard';
import { useChannelsWithProviders } from './hooks/useChannelsWithProviders';

export function ChannelsScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { channels, providersById, isLoaded, error, refetch } = useChannelsWithProviders();
  const hasChannel = channels.some(({ status }) => status === 'connected');
  const footer = route.params?.isOnboarding && (
    <Button
      variant={hasChannel ? 'primary' : 'secondary'}
      label={t(hasChannel ? 'actions.continue' : 'actions.skip')}
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />} footer={footer} onRefresh={refetch}>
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

import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetBotStatusQuery,
  useGetBusinessQuery,
  useListChannelsQuery,
} from '../../api/generated/endpoints';
import { Banner, ErrorBanner, ScrollScreen, TabHeader } from '../../components';
import { StoreIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { SetupCard } from '../setup/components/SetupCard';
import { BotRows } from './components/BotRows';
import { BuiltInNotice } from './components/BuiltInNotice';
import { StatusCard, StatusCardSkeleton } from './components/StatusCard';

// "Last reply" and "replies today" change with the clock, without any socket event.
const STATUS_POLLING_INTERVAL_MS = 60_000;

export function BotScreen({ navigation }) {
  const { t } = useTranslation('bot');
  const isFocused = useIsFocused();
  const queries = [
    useGetBotStatusQuery(undefined, {
      pollingInterval: isFocused ? STATUS_POLLING_INTERVAL_MS : 0,
      skipPollingIfUnfocused: true,
    }),
    useGetBusinessQuery(),
    useListChannelsQuery(),
  ];
  const [status, business, channels] = queries.map((query) => query.data);
  const { error, refetch } = combineQueries(queries);

  return (
    <ScrollScreen
      header={<TabHeader title={t('title')} subtitle={business?.name} />}
      onRefresh={refetch}
      contentStyle={styles.content}
    >
      {business?.name === '' && (
        <Banner
          icon={StoreIcon}
          message={t('notices.businessDetails')}
          actionLabel={t('notices.finishSetUp')}
          onAction={() => navigation.navigate('BusinessDetails')}
        />
      )}
      {status?.isModelFailing && <Banner tone="warning" message={t('notices.modelFailing')} />}
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      <SetupCard />
      {status && business ? (
        <StatusCard status={status} isPaused={business.botPaused} />
      ) : (
        !error && <StatusCardSkeleton />
      )}
      <BotRows status={status} channels={channels?.items} business={business} />
      {status?.engine === 'built_in' && <BuiltInNotice />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

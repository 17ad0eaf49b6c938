import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api, useMarkAlertsSeenMutation } from '../../../api/generated/endpoints';
import { injectPagedEndpoint } from '../../../api/pagination';
import { Button, EmptyState, PagedList, Screen, SkeletonCards, Text } from '../../../components';
import { BellIcon } from '../../../components/icons';
import { useDateFormatter, useOptimisticMutation, usePagedList } from '../../../hooks';
import { spacing } from '../../../theme';
import { useUnseenAlertCount } from '../hooks/useUnseenAlertCount';
import { openAlertTarget } from '../openAlertTarget';
import { AlertCard } from './AlertCard';

const alertPages = injectPagedEndpoint('listAlerts');

export function AlertFeed({ header, onAddKeyword }) {
  const { t, i18n } = useTranslation('alerts');
  const navigation = useNavigation();
  const { formatListTime } = useDateFormatter();
  const queryArguments = { language: i18n.resolvedLanguage };
  const list = usePagedList(alertPages, queryArguments);
  const unseenCount = useUnseenAlertCount();
  const [markAlertsSeen] = useMarkAlertsSeenMutation();
  const markAlertsSeenOptimistically = useOptimisticMutation(api.endpoints.markAlertsSeen);

  function openAlert({ id, seen, target }) {
    if (!seen) {
      markAlertsSeen({ body: { ids: [id] } });
    }
    openAlertTarget(navigation, target);
  }

  function markAllSeen() {
    const cacheUpdate = api.util.updateQueryData(alertPages.name, queryArguments, ({ pages }) => {
      for (const alert of pages.flatMap((page) => page.items)) {
        alert.seen = true;
      }
    });
    // `until` excludes an alert that the server has created but the list does not show yet.
    markAlertsSeenOptimistically({ body: { until: list.items[0].createdAt } }, { cacheUpdate });
  }

  return (
    <Screen header={header}>
      {unseenCount > 0 && list.items.length > 0 && (
        <View style={styles.summary}>
          <Text variant="secondaryStrong" color="textSecondary">
            {t('feed.unseenCount', { count: unseenCount })}
          </Text>
          <Button variant="link" label={t('feed.markAllSeen')} onPress={markAllSeen} />
        </View>
      )}
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <AlertCard
            alert={item}
            timeLabel={formatListTime(item.createdAt)}
            onPress={() => openAlert(item)}
          />
        )}
        skeleton={<SkeletonCards />}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
            action={{ label: t('feed.addKeyword'), onPress: onAddKeyword }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});

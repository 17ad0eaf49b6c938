import { useTranslation } from 'react-i18next';

import { useGetAccountQuery } from '../../api/generated/endpoints';
import { ErrorBanner, Row, RowGroup, ScrollScreen, Section, TabHeader } from '../../components';
import { ChartColumnIcon, StoreIcon, UserIcon } from '../../components/icons';
import { useBusinessWithOptions } from '../../hooks';
import { SetupCard } from '../setup/components/SetupCard';
import { BusinessCard, BusinessCardSkeleton } from './components/BusinessCard';
import { CustomerRows } from './components/CustomerRows';

export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { business, localeOptions, isLoaded, error, refetch } = useBusinessWithOptions();
  const accountQuery = useGetAccountQuery();

  const openBusinessDetails = () => navigation.navigate('BusinessDetails');

  function refetchAll() {
    accountQuery.refetch();
    return refetch();
  }

  return (
    <ScrollScreen
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} />}
      onRefresh={refetchAll}
    >
      {isLoaded && (
        <BusinessCard
          business={business}
          localeOptions={localeOptions}
          email={accountQuery.data?.email}
          onAddName={openBusinessDetails}
        />
      )}
      {error && <ErrorBanner error={error} onRetry={refetchAll} />}
      {!isLoaded && !error && <BusinessCardSkeleton />}
      <SetupCard ignoresDismissal />
      <RowGroup>
        <Row
          icon={ChartColumnIcon}
          title={t('report:title')}
          subtitle={t('report:hint')}
          onPress={() => navigation.navigate('Report')}
        />
      </RowGroup>
      <CustomerRows />
      <Section title={t('settings')}>
        <RowGroup>
          <Row
            icon={StoreIcon}
            title={t('business:details.title')}
            subtitle={t('businessDetailsHint')}
            onPress={openBusinessDetails}
          />
          <Row
            icon={UserIcon}
            title={t('account:title')}
            subtitle={t('account:hint')}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

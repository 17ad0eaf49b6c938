import { useTranslation } from 'react-i18next';

import { combineQueries } from '../../api/combineQueries';
import {
  useGetBotStatusQuery,
  useGetBusinessQuery,
  useGetWebsiteCrawlQuery,
  useListAssetsQuery,
  useListKnowledgeItemsQuery,
} from '../../api/generated/endpoints';
import {
  ErrorState,
  IconButton,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  Section,
  SkeletonRows,
  Switch,
  Text,
} from '../../components';
import { MessageCircleIcon, ShoppingBagIcon } from '../../components/icons';
import { useBusinessUpdate } from '../../hooks';
import { EntriesSection } from './components/EntriesSection';
import { FilesSection } from './components/FilesSection';
import { WebsiteSection } from './components/WebsiteSection';

const RECENT_ITEM_COUNT = 3;

function CatalogSection({ isEnabled }) {
  const { t } = useTranslation('training');
  const updateBusiness = useBusinessUpdate();

  return (
    <Section title={t('catalog.title')}>
      <RowGroup>
        <Row
          icon={ShoppingBagIcon}
          title={t('catalog.switch')}
          subtitle={t('catalog.hint')}
          trailing={
            <Switch
              label={t('catalog.switch')}
              value={isEnabled}
              onValueChange={(catalogEnabled) => updateBusiness({ catalogEnabled })}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}

function TrainingSkeleton() {
  const { t } = useTranslation('training');

  return ['website', 'entries', 'files'].map((sectionName) => (
    <Section key={sectionName} title={t(`${sectionName}.title`)}>
      <SkeletonRows rowCount={2} />
    </Section>
  ));
}

export function TrainingScreen({ navigation }) {
  const { t } = useTranslation('training');
  const queries = [
    useGetWebsiteCrawlQuery(),
    useListKnowledgeItemsQuery({ source: 'manual', limit: RECENT_ITEM_COUNT }),
    useListAssetsQuery({ limit: RECENT_ITEM_COUNT }),
    useGetBotStatusQuery(),
    useGetBusinessQuery(),
  ];
  const [crawl, entries, assets, status, business] = queries.map((query) => query.data);
  const { isLoaded, error, refetch } = combineQueries(queries);

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('title')}
          action={
            <IconButton
              variant="plain"
              icon={MessageCircleIcon}
              iconSize={22}
              label={t('bot:preview.title')}
              onPress={() => navigation.navigate('TryBot')}
            />
          }
        />
      }
      onRefresh={refetch}
    >
      {error && <ErrorState error={error} onRetry={refetch} />}
      {!isLoaded && !error && <TrainingSkeleton />}
      {isLoaded && (
        <>
          <WebsiteSection crawl={crawl} />
          <EntriesSection recentEntries={entries.items} entryCount={status.entryCount} />
          <FilesSection recentAssets={assets.items} fileCount={status.fileCount} />
          <CatalogSection isEnabled={business.catalogEnabled} />
          <Text variant="secondary" color="textSecondary" align="center">
            {t('priorityNote')}
          </Text>
        </>
      )}
    </ScrollScreen>
  );
}

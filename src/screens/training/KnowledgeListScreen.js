import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { injectPagedEndpoint } from '../../api/pagination';
import {
  EmptyState,
  IconButton,
  NoMatches,
  PagedList,
  RowGroup,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonCards,
} from '../../components';
import { PlusIcon } from '../../components/icons';
import { useSearchableList } from '../../hooks';
import { spacing } from '../../theme';
import { KnowledgeItemRow } from './components/KnowledgeItemRow';
import { KNOWLEDGE_SOURCES } from './knowledgeSources';

const knowledgeItemPages = injectPagedEndpoint('listKnowledgeItems');

function KnowledgeList({ source, addLabel, addRouteName }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { list, isSearching, searchFieldProps } = useSearchableList(knowledgeItemPages, { source });
  const { icon, keyPrefix } = KNOWLEDGE_SOURCES[source];
  const addAction = { label: addLabel, onPress: () => navigation.navigate(addRouteName) };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`${keyPrefix}.title`)}
          action={
            source === 'manual' && <IconButton variant="plain" icon={PlusIcon} {...addAction} />
          }
        />
      }
    >
      <SearchField label={t(`${keyPrefix}.search`)} style={styles.search} {...searchFieldProps} />
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <RowGroup>
            <KnowledgeItemRow item={item} />
          </RowGroup>
        )}
        skeleton={<SkeletonCards />}
        emptyState={
          isSearching ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon={icon}
              title={t(`${keyPrefix}.emptyTitle`)}
              message={t(`${keyPrefix}.emptyMessage`)}
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}

export function KnowledgeEntriesScreen() {
  const { t } = useTranslation('training');

  return (
    <KnowledgeList source="manual" addLabel={t('entries.add')} addRouteName="NewKnowledgeItem" />
  );
}

export function WebsitePagesScreen() {
  const { t } = useTranslation('training');

  return (
    <KnowledgeList source="website" addLabel={t('website.add')} addRouteName="WebsiteAddress" />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});

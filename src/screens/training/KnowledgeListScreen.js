import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { injectPagedEndpoint } from '../../api/pagination';
import {
  EmptyState,
  IconButton,
  PagedList,
  RowGroup,
  Screen,
  ScreenHeader,
  SearchField,
  SkeletonRows,
} from '../../components';
import { PlusIcon, SearchXIcon } from '../../components/icons';
import { useDebouncedValue, usePagedList } from '../../hooks';
import { spacing } from '../../theme';
import { KnowledgeItemRow } from './components/KnowledgeItemRow';
import { KNOWLEDGE_SOURCES } from './knowledgeSources';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 200;

const knowledgeItemPages = injectPagedEndpoint('listKnowledgeItems');

function KnowledgeList({ source, addLabel, addRouteName }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const list = usePagedList(knowledgeItemPages, { source, search });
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
      <SearchField
        label={t(`${keyPrefix}.search`)}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.search}
      />
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <RowGroup>
            <KnowledgeItemRow item={item} />
          </RowGroup>
        )}
        skeleton={<SkeletonRows rowCount={6} />}
        emptyState={
          search ? (
            <EmptyState
              icon={SearchXIcon}
              title={t('common:search.noResults')}
              message={t('common:search.noResultsHint')}
            />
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

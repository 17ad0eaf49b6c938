import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Screen, ScreenHeader, SearchField } from '../../components';
import { SearchIcon } from '../../components/icons';
import { useSearchText } from '../../hooks';
import { spacing } from '../../theme';
import { SearchResults } from './components/SearchResults';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const { search, fieldProps } = useSearchText();

  return (
    <Screen header={<ScreenHeader title={t('common:search.label')} />}>
      <SearchField autoFocus label={t('label')} style={styles.field} {...fieldProps} />
      {search ? (
        <SearchResults key={search} search={search} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag">
          <EmptyState
            isAboveKeyboard
            icon={SearchIcon}
            title={t('introTitle')}
            message={t('introMessage')}
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
});

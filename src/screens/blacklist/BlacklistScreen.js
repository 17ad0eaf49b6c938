import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SkeletonCards,
  Text,
} from '../../components';
import { BanIcon, PlusIcon } from '../../components/icons';
import { spacing } from '../../theme';
import { BlacklistEntryCard } from './components/BlacklistEntryCard';
import { useBlacklist } from './hooks/useBlacklist';

export function BlacklistScreen({ navigation }) {
  const { t } = useTranslation('blacklist');
  const { list, removeEntry } = useBlacklist();
  const openForm = () => navigation.navigate('NewBlacklistEntry');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('title')}
          action={
            <IconButton variant="plain" icon={PlusIcon} label={t('add')} onPress={openForm} />
          }
        />
      }
    >
      <PagedList
        list={list}
        renderItem={({ item }) => <BlacklistEntryCard entry={item} onRemove={removeEntry} />}
        ListHeaderComponent={
          list.items.length > 0 ? (
            <Text variant="preview" color="textSecondary" style={styles.intro}>
              {t('intro')}
            </Text>
          ) : null
        }
        skeleton={<SkeletonCards hasAvatars />}
        emptyState={
          <EmptyState
            icon={BanIcon}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('emptyAction'), onPress: openForm }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.md },
});

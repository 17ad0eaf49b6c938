import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { injectPagedEndpoint } from '../../api/pagination';
import {
  EmptyState,
  IconButton,
  PagedList,
  RowGroup,
  Screen,
  ScreenHeader,
  SkeletonCards,
} from '../../components';
import { FilesIcon, PlusIcon } from '../../components/icons';
import { usePagedList } from '../../hooks';
import { spacing } from '../../theme';
import { AddFileSheet } from './components/AddFileSheet';
import { AssetRow } from './components/AssetRow';
import { UploadCards } from './components/UploadCards';
import { useAssetUploads } from './hooks/useAssetUploads';

const assetPages = injectPagedEndpoint('listAssets');

export function AssetsScreen() {
  const { t } = useTranslation('training');
  const list = usePagedList(assetPages);
  const uploader = useAssetUploads();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { label: t('files.add'), onPress: () => setIsSheetOpen(true) };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('files.title')}
          action={<IconButton variant="plain" icon={PlusIcon} {...addAction} />}
        />
      }
    >
      {uploader.uploads.length > 0 && (
        <View style={styles.uploads}>
          <UploadCards uploader={uploader} />
        </View>
      )}
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <RowGroup>
            <AssetRow asset={item} />
          </RowGroup>
        )}
        skeleton={<SkeletonCards />}
        emptyState={
          <EmptyState
            icon={FilesIcon}
            title={t('files.emptyTitle')}
            message={t('files.emptyMessage')}
            action={addAction}
          />
        }
      />
      <AddFileSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={uploader.uploadFile}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  uploads: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Section } from '../../../components';
import { PlusIcon } from '../../../components/icons';
import { MAX_FILE_BYTES } from '../../../hooks';
import { formatFileSize } from '../../../utils/numbers';
import { useAssetUploads } from '../hooks/useAssetUploads';
import { AddFileSheet } from './AddFileSheet';
import { AssetRow } from './AssetRow';
import { SeeAllLink } from './SeeAllLink';
import { UploadCards } from './UploadCards';

export function FilesSection({ recentAssets, fileCount }) {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const uploader = useAssetUploads();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section
      title={t('files.title')}
      action={
        fileCount > recentAssets.length && (
          <SeeAllLink
            count={fileCount}
            aria-label={t('files.seeAll', { count: fileCount })}
            onPress={() => navigation.navigate('Assets')}
          />
        )
      }
    >
      <UploadCards uploader={uploader} />
      <RowGroup>
        {recentAssets.map((asset) => (
          <AssetRow key={asset.id} asset={asset} />
        ))}
        <Row
          icon={PlusIcon}
          title={t('files.add')}
          subtitle={t('files.addHint', { limit: formatFileSize(MAX_FILE_BYTES) })}
          trailing={null}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowGroup>
      <AddFileSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onPick={uploader.uploadFile}
      />
    </Section>
  );
}

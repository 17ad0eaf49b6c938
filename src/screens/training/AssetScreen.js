import { useTranslation } from 'react-i18next';

import { getFieldRules } from '../../api/fieldRules';
import {
  useDeleteAssetMutation,
  useGetAssetQuery,
  useUpdateAssetMutation,
} from '../../api/generated/endpoints';
import {
  Banner,
  DeleteButton,
  EditorScreen,
  RecordLoader,
  Row,
  RowGroup,
  TextField,
} from '../../components';
import { ExternalLinkIcon } from '../../components/icons';
import { useOpenLink, useRecordForm, useSaveAndClose } from '../../hooks';
import { colors } from '../../theme';
import { formatFileSize } from '../../utils/numbers';
import { AssetIcon } from './components/AssetIcon';
import { ExtractedText } from './components/ExtractedText';
import { TagsField } from './components/TagsField';
import { mergeTags } from './mergeTags';

function AssetForm({ asset }) {
  const { t } = useTranslation('training');
  const openLink = useOpenLink();
  const [updateAsset] = useUpdateAssetMutation();
  const [deleteAsset] = useDeleteAssetMutation();
  const { id: assetId, readStatus } = asset;
  const form = useRecordForm({ name: asset.name, tags: asset.tags, pendingTags: '' });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, ({ name, tags, pendingTags }) =>
    updateAsset({ assetId, body: { name, tags: mergeTags(tags, pendingTags) } }),
  );

  return (
    <EditorScreen
      title={t('asset.title')}
      headerAction={
        <DeleteButton
          keyPrefix="training:asset"
          requestDeletion={() => deleteAsset({ assetId })}
          onDeleted={goBackWithoutPrompt}
        />
      }
      form={form}
      requiresChanges
      onSubmit={submitForm}
    >
      <RowGroup>
        <Row
          role="link"
          aria-label={t('asset.open', { name: asset.mediaFile.fileName })}
          leading={<AssetIcon asset={asset} />}
          title={asset.mediaFile.fileName}
          subtitle={formatFileSize(asset.sizeBytes)}
          trailing={<ExternalLinkIcon size={18} color={colors.accent} />}
          onPress={() => openLink(asset.url)}
        />
      </RowGroup>
      {readStatus !== 'ready' && (
        <Banner
          tone={readStatus === 'pending' ? 'accent' : 'warning'}
          message={t(`asset.readNotices.${readStatus}`)}
        />
      )}
      <TextField
        control={form.control}
        name="name"
        rules={getFieldRules('updateAsset', 'name', { required: t('asset.nameRequired') })}
        label={t('asset.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('pendingTags')}
      />
      <TagsField form={form} />
      {asset.extractedText !== '' && <ExtractedText text={asset.extractedText} />}
    </EditorScreen>
  );
}

export function AssetScreen({ route }) {
  const { t } = useTranslation('training');
  const query = useGetAssetQuery({ assetId: route.params.assetId });

  return (
    <RecordLoader
      title={t('asset.title')}
      query={query}
      fieldHeights={[64, 52, 52]}
      missingStateProps={{ title: t('asset.missingTitle'), message: t('missingMessage') }}
    >
      {(asset) => <AssetForm asset={asset} />}
    </RecordLoader>
  );
}

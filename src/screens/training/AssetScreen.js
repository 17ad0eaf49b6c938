import { useIsFocused } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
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
  FormFooter,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  TextField,
} from '../../components';
import { ExternalLinkIcon } from '../../components/icons';
import { useOpenLink, useSaveAndClose } from '../../hooks';
import { colors } from '../../theme';
import { formatFileSize } from '../../utils/numbers';
import { AssetIcon } from './components/AssetIcon';
import { ExtractedText } from './components/ExtractedText';
import { RecordFallbackScreen } from './components/RecordFallbackScreen';
import { TagsField } from './components/TagsField';
import { mergeTags } from './mergeTags';

function AssetForm({ asset }) {
  const { t } = useTranslation('training');
  const openLink = useOpenLink();
  const [updateAsset] = useUpdateAssetMutation();
  const [deleteAsset] = useDeleteAssetMutation();
  const { id: assetId, readStatus } = asset;
  const form = useForm({
    values: { name: asset.name, tags: asset.tags, pendingTags: '' },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const { submitForm, goBackWithoutPrompt } = useSaveAndClose(form, ({ name, tags, pendingTags }) =>
    updateAsset({ assetId, body: { name, tags: mergeTags(tags, pendingTags) } }),
  );

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('asset.title')}
          action={
            <DeleteButton
              keyPrefix="training:asset"
              requestDeletion={() => deleteAsset({ assetId })}
              onDeleted={goBackWithoutPrompt}
            />
          }
        />
      }
      footer={
        <FormFooter
          control={form.control}
          disabled={!form.formState.isDirty}
          onSubmit={submitForm}
        />
      }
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
    </ScrollScreen>
  );
}

export function AssetScreen({ route }) {
  const { t } = useTranslation('training');
  const query = useGetAssetQuery({ assetId: route.params.assetId });
  // The form stays while the screen slides away after its own Delete.
  const isMissing = useIsFocused() && query.error?.status === 404;

  if (query.currentData && !isMissing) {
    return <AssetForm asset={query.currentData} />;
  }
  return (
    <RecordFallbackScreen
      title={t('asset.title')}
      missingTitle={t('asset.missingTitle')}
      fieldHeights={[64, 52, 52]}
      query={query}
    />
  );
}

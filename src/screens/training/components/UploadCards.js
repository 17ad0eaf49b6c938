import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage, isTemporaryError } from '../../../api/errors';
import { Banner, IconButton, ProgressBar, Row, RowGroup } from '../../../components';
import { FileUpIcon, XIcon } from '../../../components/icons';
import { spacing } from '../../../theme';
import { formatPercent } from '../../../utils/numbers';

function UploadCard({ upload: { file, progress, error }, onRetry, onRemove }) {
  const { t } = useTranslation('training');
  const { name } = file;

  return (
    <RowGroup>
      <View>
        <Row
          icon={FileUpIcon}
          title={name}
          subtitle={
            error
              ? t('files.notUploaded')
              : t('files.uploadProgress', { percent: formatPercent(progress) })
          }
          trailing={
            error && (
              <IconButton
                icon={XIcon}
                label={t('files.discardUpload', { name })}
                onPress={onRemove}
              />
            )
          }
        />
        {error ? (
          <Banner
            tone="danger"
            message={getErrorMessage(error)}
            actionLabel={t('common:actions.retry')}
            onAction={isTemporaryError(error) ? onRetry : undefined}
            style={styles.status}
          />
        ) : (
          <ProgressBar
            label={t('files.uploading', { name })}
            progress={progress}
            style={styles.status}
          />
        )}
      </View>
    </RowGroup>
  );
}

/** @param {{ uploader: object }} props `uploader` is the result of useAssetUploads. */
export function UploadCards({ uploader: { uploads, retryUpload, removeUpload } }) {
  return uploads.map((upload) => (
    <UploadCard
      key={upload.id}
      upload={upload}
      onRetry={() => retryUpload(upload)}
      onRemove={() => removeUpload(upload.id)}
    />
  ));
}

const styles = StyleSheet.create({
  status: { marginBottom: spacing.lg },
});

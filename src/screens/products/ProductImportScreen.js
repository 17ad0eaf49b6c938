import { useTranslation } from 'react-i18next';

import { getErrorMessage, isTemporaryError } from '../../api/errors';
import {
  Banner,
  Button,
  ErrorBanner,
  ProgressBar,
  Row,
  RowGroup,
  ScreenHeader,
  ScrollScreen,
  SkeletonRows,
  useSnackbar,
} from '../../components';
import { FileSpreadsheetIcon, FileUpIcon } from '../../components/icons';
import { playSuccessHaptic } from '../../services/device/haptics';
import { formatFileSize } from '../../utils/numbers';
import { ImportGuide } from './components/ImportGuide';
import { ImportReport } from './components/ImportReport';
import { useProductImport } from './hooks/useProductImport';

function UploadError({ error, onRetry }) {
  return isTemporaryError(error) ? (
    <ErrorBanner error={error} onRetry={onRetry} />
  ) : (
    <Banner tone="danger" message={getErrorMessage(error)} />
  );
}

export function ProductImportScreen({ navigation }) {
  const { t } = useTranslation('products');
  const { showSnackbar } = useSnackbar();
  const { file, report, chooseFile, isPreviewing, isImporting, uploadProgress, ...productImport } =
    useProductImport();
  const changeCount = report?.errorCount === 0 ? report.createdCount + report.updatedCount : 0;

  async function saveProducts() {
    const { data } = await productImport.importFile();
    if (!data) {
      return;
    }
    playSuccessHaptic();
    showSnackbar(t('import.done', { count: data.createdCount + data.updatedCount }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const footer = (
    <>
      {productImport.importError && (
        <UploadError error={productImport.importError} onRetry={saveProducts} />
      )}
      {(isPreviewing || isImporting) && (
        <ProgressBar
          label={t('import.uploading')}
          progress={uploadProgress < 1 ? uploadProgress : undefined}
        />
      )}
      {changeCount > 0 ? (
        <Button
          label={t('import.submit', { count: changeCount })}
          isLoading={isImporting}
          onPress={saveProducts}
        />
      ) : (
        <Button
          icon={FileUpIcon}
          label={t(file ? 'import.chooseAgain' : 'import.choose')}
          disabled={isPreviewing}
          onPress={chooseFile}
        />
      )}
    </>
  );

  return (
    <ScrollScreen header={<ScreenHeader title={t('import.title')} />} footer={footer}>
      {file ? (
        <RowGroup>
          <Row
            icon={FileSpreadsheetIcon}
            title={file.name}
            subtitle={isPreviewing ? t('import.checking') : formatFileSize(file.size)}
            trailing={
              changeCount > 0 && (
                <Button
                  variant="link"
                  label={t('import.change')}
                  disabled={isImporting}
                  onPress={chooseFile}
                />
              )
            }
          />
        </RowGroup>
      ) : (
        <ImportGuide />
      )}
      {isPreviewing && <SkeletonRows rowCount={4} />}
      {productImport.previewError && (
        <UploadError error={productImport.previewError} onRetry={productImport.retryPreview} />
      )}
      {report && <ImportReport report={report} />}
    </ScrollScreen>
  );
}

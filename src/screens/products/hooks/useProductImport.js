import { useState } from 'react';

import { useImportProductsMutation } from '../../../api/generated/endpoints';
import { MultipartBody } from '../../../api/MultipartBody';
import { useFilePicker } from '../../../hooks';

// Android's file providers report a .csv file under any of the first five types.
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** The two uploads of an import: a dry run that returns `report`, and the run that saves. */
export function useProductImport() {
  const { pickDocument } = useFilePicker();
  const [requestPreview, preview] = useImportProductsMutation();
  const [requestImport, { isLoading: isImporting, error: importError, reset: resetImport }] =
    useImportProductsMutation();
  const [file, setFile] = useState(null);
  const [uploadProgress, setUploadProgress] = useState(0);

  function uploadFile(sendRequest, selectedFile, dryRun) {
    setUploadProgress(0);
    const body = new MultipartBody({ file: selectedFile }, setUploadProgress);
    return sendRequest({ dryRun, body });
  }

  async function chooseFile() {
    const pickedFile = await pickDocument({ mimeTypes: MIME_TYPES });
    if (pickedFile) {
      setFile(pickedFile);
      resetImport();
      await uploadFile(requestPreview, pickedFile, true);
    }
  }

  return {
    file,
    uploadProgress,
    report: preview.data,
    isPreviewing: preview.isLoading,
    previewError: preview.error,
    isImporting,
    importError,
    chooseFile,
    retryPreview: () => uploadFile(requestPreview, file, true),
    importFile: () => uploadFile(requestImport, file, false),
  };
}

import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { buildRequestHeaders } from '../../../api/headers';
import { useSnackbar } from '../../../components';
import { selectToken } from '../../../redux/sessionSlice';
import { useServices } from '../../../services/ServicesContext';
import { convertToDay } from '../../../utils/days';

const EXPORT_PATH = '/api/v1/contacts/export';
const WORKBOOK_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
};

function getErrorKey({ status }) {
  if (status === null) {
    return 'export.interrupted';
  }
  return status === 429 ? 'export.rateLimited' : 'export.failed';
}

/** Downloads the contacts workbook and opens the share sheet. Unmounting cancels the download. */
export function useContactExport() {
  const { t } = useTranslation('report');
  const { apiUrl, fileSharing } = useServices();
  const token = useSelector(selectToken);
  const { showSnackbar } = useSnackbar();
  const [download, setDownload] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function resetDownload() {
    controllerRef.current = null;
    setDownload(null);
  }

  function cancelExport() {
    controllerRef.current?.abort();
    resetDownload();
  }

  async function exportContacts() {
    if (controllerRef.current) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setDownload({});
    try {
      const uri = await fileSharing.downloadFile({
        url: `${apiUrl}${EXPORT_PATH}`,
        headers: buildRequestHeaders(token),
        fileName: t('export.fileName', { day: convertToDay(new Date()) }),
        signal,
        onProgress: (progress) => setDownload((current) => current && { progress }),
      });
      if (!signal.aborted) {
        resetDownload();
        await fileSharing.shareFile(uri, { ...WORKBOOK_TYPE, dialogTitle: t('export.shareTitle') });
      }
    } catch (error) {
      if (!signal.aborted) {
        resetDownload();
        showSnackbar(t(getErrorKey(error)), {
          action: { label: t('common:actions.retry'), onPress: exportContacts },
        });
      }
    }
  }

  return {
    isDownloading: download !== null,
    progress: download?.progress,
    exportContacts,
    cancelExport,
  };
}

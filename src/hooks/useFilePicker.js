import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/overlays/ConfirmProvider';
import { useSnackbar } from '../components/overlays/SnackbarProvider';
import { useServices } from '../services/ServicesContext';
import { formatFileSize } from '../utils/numbers';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

/**
 * Wraps the media picker with the settings prompt for a denied permission and a snackbar for a
 * failure or a file above MAX_FILE_BYTES. Both functions resolve with the picked file, or null.
 */
export function useFilePicker() {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const confirm = useConfirm();
  const { showSnackbar } = useSnackbar();

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t('filePicker.deniedTitle'),
      message: t('filePicker.deniedMessage'),
      confirmLabel: t('filePicker.openSettings'),
    });
    if (isConfirmed) {
      await openSettings();
    }
  }

  async function resolveFile(pendingResult) {
    try {
      const result = await pendingResult;
      if (result.status === 'denied') {
        await offerSettings();
      }
      if (result.file?.size > MAX_FILE_BYTES) {
        showSnackbar(t('filePicker.tooLarge', { limit: formatFileSize(MAX_FILE_BYTES) }));
        return null;
      }
      return result.file ?? null;
    } catch (error) {
      console.warn('The media picker failed.', error);
      showSnackbar(t('filePicker.failed'));
      return null;
    }
  }

  return {
    pickFromLibrary: (options) => resolveFile(mediaPicker.pickFromLibrary(options)),
    pickDocument: (options) => resolveFile(mediaPicker.pickDocument(options)),
  };
}

import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/overlays/SnackbarProvider';
import { useServices } from '../services/ServicesContext';
import { formatFileSize } from '../utils/numbers';
import { useSettingsPrompt } from './useSettingsPrompt';

export const MAX_FILE_BYTES = 25 * 1024 * 1024;

/**
 * Wraps the media picker with the settings prompt for a denied permission and a snackbar for a
 * failure or a file above MAX_FILE_BYTES. Both functions resolve with the picked file, or null.
 */
export function useFilePicker() {
  const { t } = useTranslation();
  const { mediaPicker } = useServices();
  const offerSettings = useSettingsPrompt();
  const { showSnackbar } = useSnackbar();

  async function resolveFile(pendingResult) {
    try {
      const result = await pendingResult;
      if (result.status === 'denied') {
        await offerSettings({
          title: t('filePicker.deniedTitle'),
          message: t('filePicker.deniedMessage'),
        });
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

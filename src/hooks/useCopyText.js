import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/overlays/SnackbarProvider';
import { playImpactHaptic } from '../services/device/haptics';

/** Returns a function that copies text to the clipboard and reports the result in a snackbar. */
export function useCopyText() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return useCallback(
    async (text) => {
      const isCopied = await setStringAsync(text);
      playImpactHaptic();
      showSnackbar(t(isCopied ? 'clipboard.copied' : 'clipboard.failed'));
    },
    [showSnackbar, t],
  );
}

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '../components/overlays/SnackbarProvider';

/** Customers supply URLs, so other schemes could start an action in another app. */
export function isOpenableUrl(url) {
  return /^(https?:\/\/|mailto:)/i.test(url ?? '');
}

export function useOpenLink() {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();

  return async function openLink(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showSnackbar(t('linkFailed'));
    }
  };
}

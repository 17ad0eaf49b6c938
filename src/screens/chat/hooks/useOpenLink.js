import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useSnackbar } from '../../../components';

/** Customers supply URLs, so other schemes could start an action in another app. */
export function isOpenableUrl(url) {
  return /^(https?:\/\/|mailto:)/i.test(url ?? '');
}

export function useOpenLink() {
  const { t } = useTranslation('chat');
  const { showSnackbar } = useSnackbar();

  return async function openLink(url) {
    try {
      await Linking.openURL(url);
    } catch {
      showSnackbar(t('media.openFailed'));
    }
  };
}

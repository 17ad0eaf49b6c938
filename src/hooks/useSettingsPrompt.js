import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/overlays/ConfirmProvider';

/** Returns a function that explains a denied permission and offers the phone's settings. */
export function useSettingsPrompt() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return async function offerSettings({ title, message }) {
    if (await confirm({ title, message, confirmLabel: t('actions.openSettings') })) {
      await openSettings();
    }
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../components/overlays/ConfirmProvider';

/**
 * Asks for confirmation before the screen closes while `hasChanges` is true.
 *
 * @returns {{ goBackWithoutPrompt: () => void }} Closes the screen after a save or a deletion.
 */
export function useDiscardPrompt(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isPromptDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isPromptDisabledRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  function goBackWithoutPrompt() {
    isPromptDisabledRef.current = true;
    // The owner may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return { goBackWithoutPrompt };
}

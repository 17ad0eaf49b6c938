import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/overlays/SnackbarProvider';
import { playSuccessHaptic } from '../services/device/haptics';
import { useDiscardPrompt } from './useDiscardPrompt';
import { useFormSubmit } from './useFormSubmit';

/**
 * The behaviour of an editor screen: it asks before discarding changes, and closes after a save.
 *
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {(values: object) => { unwrap: Function }} saveValues Returns a triggered mutation.
 * @param {string} [successMessage] Defaults to "Saved".
 */
export function useSaveAndClose(form, saveValues, successMessage) {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { goBackWithoutPrompt } = useDiscardPrompt(form.formState.isDirty);

  const submitForm = useFormSubmit(form, async (values) => {
    await saveValues(values).unwrap();
    playSuccessHaptic();
    showSnackbar(successMessage ?? t('saved'));
    goBackWithoutPrompt();
  });

  return { submitForm, goBackWithoutPrompt };
}

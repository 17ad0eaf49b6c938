import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldConstraints } from '../../../api/fieldRules';
import {
  useClearAddressBookMutation,
  useReplaceAddressBookMutation,
} from '../../../api/generated/endpoints';
import { useConfirm, useSnackbar } from '../../../components';
import { useSettingsPrompt } from '../../../hooks';
import { useServices } from '../../../services/ServicesContext';

const MAX_NUMBER_COUNT = getFieldConstraints('replaceAddressBook', 'phoneNumbers').maxItems;

/** A locale's region can also be an area such as "419", Latin America, which has no calling code. */
function getPhoneCountry() {
  const [{ regionCode }] = getLocales();
  return /^[A-Z]{2}$/.test(regionCode) ? regionCode : undefined;
}

export function useAddressBookActions() {
  const { t } = useTranslation('contacts');
  const { addressBook } = useServices();
  const confirm = useConfirm();
  const offerSettings = useSettingsPrompt();
  const { showSnackbar, showError } = useSnackbar();
  const [replaceAddressBook] = useReplaceAddressBookMutation();
  const [clearAddressBook] = useClearAddressBookMutation();
  const [isPending, setIsPending] = useState(false);

  async function runAction(action) {
    setIsPending(true);
    await action().catch((error) => showError(error, { onRetry: () => runAction(action) }));
    setIsPending(false);
  }

  async function uploadNumbers() {
    if (!(await addressBook.requestPermission())) {
      await offerSettings({
        title: t('addressBook.deniedTitle'),
        message: t('addressBook.deniedMessage'),
      });
      return;
    }
    const phoneNumbers = await addressBook.listPhoneNumbers();
    if (phoneNumbers.length === 0) {
      showSnackbar(t('addressBook.empty'));
    } else if (phoneNumbers.length > MAX_NUMBER_COUNT) {
      showSnackbar(t('addressBook.tooMany', { limit: MAX_NUMBER_COUNT }));
    } else {
      const body = { phoneNumbers, region: getPhoneCountry() };
      const { numberCount } = await replaceAddressBook({ body }).unwrap();
      showSnackbar(t('addressBook.uploaded', { count: numberCount }));
    }
  }

  async function clearNumbers() {
    await clearAddressBook().unwrap();
    showSnackbar(t('addressBook.cleared'));
  }

  async function confirmUpload() {
    const isConfirmed = await confirm({
      title: t('addressBook.consentTitle'),
      message: t('addressBook.consentMessage'),
      confirmLabel: t('addressBook.consentConfirm'),
    });
    if (isConfirmed) {
      await runAction(uploadNumbers);
    }
  }

  return { isPending, confirmUpload, clearUpload: () => runAction(clearNumbers) };
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TrashIcon } from '../icons';
import { useConfirm } from '../overlays/ConfirmProvider';
import { useSnackbar } from '../overlays/SnackbarProvider';
import { IconButton } from './IconButton';

/**
 * A header button that deletes the screen's record after a confirmation.
 *
 * @param {object} props
 * @param {string} props.keyPrefix The namespace and group of the texts that name the record.
 * @param {() => Promise<{ error?: object }>} props.requestDeletion
 */
export function DeleteButton({ keyPrefix, requestDeletion, onDeleted }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSnackbar, showError } = useSnackbar();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteRecord() {
    setIsDeleting(true);
    const { error } = await requestDeletion();
    setIsDeleting(false);
    if (error && error.status !== 404) {
      showError(error, { onRetry: deleteRecord });
      return;
    }
    showSnackbar(t(`${keyPrefix}.deleted`));
    onDeleted();
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t(`${keyPrefix}.deleteTitle`),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord();
    }
  }

  return (
    <IconButton
      variant="plain"
      icon={TrashIcon}
      iconSize={20}
      color="danger"
      label={t(`${keyPrefix}.delete`)}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}

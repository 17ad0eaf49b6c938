import { useTranslation } from 'react-i18next';

import { ActionSheet, useSnackbar } from '../../../components';
import { FileTextIcon, ImagesIcon } from '../../../components/icons';
import { useFilePicker } from '../../../hooks';
import { formatFileSize } from '../../../utils/numbers';

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;

/** Offers the photo library and the documents. `onPick` receives only a file within the limit. */
export function AddFileSheet({ isOpen, onClose, onPick }) {
  const { t } = useTranslation('training');
  const { showSnackbar } = useSnackbar();
  const { pickFromLibrary, pickDocument } = useFilePicker();

  function acceptFile(file) {
    if (file?.size > MAX_UPLOAD_BYTES) {
      showSnackbar(t('files.tooLarge', { limit: formatFileSize(MAX_UPLOAD_BYTES) }));
    } else if (file) {
      onPick(file);
    }
  }

  const actions = [
    {
      label: t('common:filePicker.photoLibrary'),
      description: t('files.libraryHint'),
      icon: ImagesIcon,
      onPress: () => pickFromLibrary().then(acceptFile),
    },
    {
      label: t('common:filePicker.files'),
      description: t('files.documentHint'),
      icon: FileTextIcon,
      onPress: () => pickDocument().then(acceptFile),
    },
  ];

  return <ActionSheet isOpen={isOpen} onClose={onClose} title={t('files.add')} actions={actions} />;
}

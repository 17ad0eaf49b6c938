import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { FileTextIcon, ImagesIcon } from '../../../components/icons';
import { useFilePicker } from '../../../hooks';

/** Offers the photo library and the documents. */
export function AddFileSheet({ isOpen, onClose, onPick }) {
  const { t } = useTranslation('training');
  const { pickFromLibrary, pickDocument } = useFilePicker();

  function acceptFile(file) {
    if (file) {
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

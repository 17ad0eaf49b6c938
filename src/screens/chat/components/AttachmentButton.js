import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet, Button, IconButton, Sheet } from '../../../components';
import { FilesIcon, ImagesIcon, PlusIcon, SendHorizontalIcon } from '../../../components/icons';
import { useFilePicker, useSheet } from '../../../hooks';
import { playImpactHaptic } from '../../../services/device/haptics';
import { colors, radii } from '../../../theme';
import { formatFileSize } from '../../../utils/numbers';
import { getFileIcon } from '../messageIcons';
import { FileSummary } from './FileSummary';

/** Picks a file and previews it before `onSend`, because a sent file cannot be withdrawn. */
export function AttachmentButton({ recipientName, onSend }) {
  const { t } = useTranslation('chat');
  const { pickFromLibrary, pickDocument } = useFilePicker();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const preview = useSheet();
  const file = preview.value;

  function previewFile(pickedFile) {
    if (pickedFile) {
      preview.openSheet(pickedFile);
    }
  }

  function sendFile() {
    playImpactHaptic();
    preview.closeSheet();
    onSend(file);
  }

  return (
    <>
      <IconButton icon={PlusIcon} label={t('attachment.add')} onPress={() => setIsMenuOpen(true)} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('attachment.add')}
        actions={[
          {
            label: t('common:filePicker.photoLibrary'),
            description: t('attachment.libraryDescription'),
            icon: ImagesIcon,
            onPress: () => pickFromLibrary({ allowsVideo: true }).then(previewFile),
          },
          {
            label: t('common:filePicker.files'),
            description: t('attachment.filesDescription'),
            icon: FilesIcon,
            onPress: () => pickDocument().then(previewFile),
          },
        ]}
      />
      <Sheet
        isOpen={preview.isOpen}
        onClose={preview.closeSheet}
        title={t('attachment.confirmTitle', { name: recipientName })}
      >
        {file?.type.startsWith('image/') && (
          <Image source={file.uri} contentFit="contain" style={styles.picture} />
        )}
        {file && (
          <FileSummary
            icon={getFileIcon(file)}
            title={file.name}
            detail={formatFileSize(file.size)}
          />
        )}
        <Button
          icon={SendHorizontalIcon}
          label={t('attachment.send')}
          disabled={!preview.isOpen}
          onPress={sendFile}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 220, borderRadius: radii.field, backgroundColor: colors.page },
});

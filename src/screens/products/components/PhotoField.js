import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconTile, ProgressBar } from '../../../components';
import { ImagePlusIcon } from '../../../components/icons';
import { useFilePicker } from '../../../hooks';
import { colors, spacing } from '../../../theme';

const PHOTO_SIZE = 76;

/**
 * Edits `imageUri`.
 *
 * @param {{ uploadProgress: number | null }} props `uploadProgress` is null unless uploading.
 */
export function PhotoField({ control, uploadProgress, onPick }) {
  const { t } = useTranslation('products');
  const { pickFromLibrary } = useFilePicker();
  const {
    field: { value: imageUri, onChange },
  } = useController({ control, name: 'imageUri' });

  async function pickPhoto() {
    const file = await pickFromLibrary();
    if (file) {
      onPick(file);
      onChange(file.uri);
    }
  }

  return (
    <View style={styles.row}>
      {imageUri ? (
        <Image
          accessible
          accessibilityLabel={t('photo.label')}
          source={imageUri}
          style={styles.photo}
        />
      ) : (
        <IconTile icon={ImagePlusIcon} size={PHOTO_SIZE} />
      )}
      {uploadProgress === null ? (
        <View style={styles.buttons}>
          <Button
            isCompact
            variant="secondary"
            label={t(imageUri ? 'photo.change' : 'photo.add')}
            onPress={pickPhoto}
          />
          {imageUri && (
            <Button
              variant="link"
              label={t('common:actions.remove')}
              aria-label={t('photo.remove')}
              onPress={() => onChange(null)}
            />
          )}
        </View>
      ) : (
        <ProgressBar
          label={t('photo.uploading')}
          progress={uploadProgress}
          style={styles.progress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  photo: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    borderRadius: PHOTO_SIZE * 0.3,
    backgroundColor: colors.skeleton,
  },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  progress: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadAssetMutation } from '../../../api/generated/endpoints';
import { MultipartBody } from '../../../api/MultipartBody';
import { useSnackbar } from '../../../components';
import { playSuccessHaptic } from '../../../services/device/haptics';

/** Tracks this screen's uploads: `{ id, file, progress, error? }`. A finished upload is removed. */
export function useAssetUploads() {
  const { t } = useTranslation('training');
  const navigation = useNavigation();
  const { showSnackbar, showError } = useSnackbar();
  const [uploadAsset] = useUploadAssetMutation();
  const [uploads, setUploads] = useState([]);

  function updateUpload(id, changes) {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id) {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  function retryUpload({ id, file }) {
    removeUpload(id);
    uploadFile(file);
  }

  async function uploadFile(file) {
    const id = randomUUID();
    setUploads((current) => [{ id, file, progress: 0 }, ...current]);
    const body = new MultipartBody({ file }, (progress) => updateUpload(id, { progress }));
    const { data: asset, error } = await uploadAsset({ body });
    if (error) {
      updateUpload(id, { error });
      // An upload continues after the owner leaves the screen that shows its row.
      if (!navigation.isFocused()) {
        showError(error, { onRetry: () => retryUpload({ id, file }) });
      }
      return;
    }
    removeUpload(id);
    playSuccessHaptic();
    showSnackbar(t('files.uploaded'), {
      action: {
        label: t('files.addKeywords'),
        onPress: () => navigation.navigate('Asset', { assetId: asset.id }),
      },
    });
  }

  return { uploads, uploadFile, retryUpload, removeUpload };
}

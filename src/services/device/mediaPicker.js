import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

const FALLBACK_MIME_TYPE = 'application/octet-stream';

/**
 * @typedef {{ uri: string, name: string, type: string, size: number }} PickedFile
 *   Can be appended to FormData as it is.
 * @typedef {{ status: 'picked', file: PickedFile } | { status: 'cancelled' | 'denied' }} PickResult
 */

/** @returns {Promise<PickResult>} */
async function pickFromLibrary({ allowsVideo = false } = {}) {
  const response = await launchImageLibrary({
    mediaType: allowsVideo ? 'mixed' : 'photo',
    // JPEG and H.264 instead of HEIC and HEVC, which most channels reject.
    assetRepresentationMode: 'compatible',
  });
  if (response.didCancel) {
    return { status: 'cancelled' };
  }
  if (response.errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (response.errorCode) {
    throw new Error(`launchImageLibrary failed: ${response.errorCode}: ${response.errorMessage}`);
  }
  const [{ uri, fileName, type, fileSize }] = response.assets;
  return {
    status: 'picked',
    file: { uri, name: fileName, type: type ?? FALLBACK_MIME_TYPE, size: fileSize },
  };
}

/** @returns {Promise<PickResult>} */
async function pickDocument({ mimeTypes = ['*/*'] } = {}) {
  const result = await getDocumentAsync({ type: mimeTypes });
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const [{ uri, name, mimeType, size }] = result.assets;
  return { status: 'picked', file: { uri, name, type: mimeType ?? FALLBACK_MIME_TYPE, size } };
}

export const mediaPicker = { pickFromLibrary, pickDocument };

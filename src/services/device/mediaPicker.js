import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';

const FALLBACK_MIME_TYPE = 'application/octet-stream';

/**
 * @typedef {{ uri: string, name: string, type: string, size: number }} PickedFile
 *   Can be appended to FormData as it is. The server corrects `type` and the name's extension.
 * @typedef {{ status: 'picked', file: PickedFile } | { status: 'cancelled' | 'denied' }} PickResult
 */

/**
 * Both pickers copy the selection to a file:// `uri`. The copy is measured because an Android
 * provider can omit the size, and is missing if iOS could not download a photo from iCloud.
 */
function buildPickResult(uri, name, type) {
  const { exists, size } = new File(uri);
  if (!exists) {
    throw new Error(`The picker returned ${uri}, which does not exist`);
  }
  return { status: 'picked', file: { uri, name, type: type ?? FALLBACK_MIME_TYPE, size } };
}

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
  const [{ uri, fileName, type }] = response.assets;
  // Without a name, the server would read the upload as a text field.
  return buildPickResult(uri, fileName ?? new File(uri).name, type);
}

/** @returns {Promise<PickResult>} */
async function pickDocument({ mimeTypes = ['*/*'] } = {}) {
  const result = await getDocumentAsync({ type: mimeTypes });
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const [{ uri, name, mimeType }] = result.assets;
  return buildPickResult(uri, name, mimeType);
}

export const mediaPicker = { pickFromLibrary, pickDocument };

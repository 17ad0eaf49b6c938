import { getDocumentAsync } from 'expo-document-picker';

async function pickDocument({ mimeTypes = ['*/*'] } = {}) {
  const result = await getDocumentAsync({ type: mimeTypes, base64: false });
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  const [{ file: browserFile, uri, name, mimeType, size }] = result.assets;
  // A browser's FormData accepts only a File, which already has name, type and size.
  const file = browserFile
    ? Object.assign(browserFile, { uri })
    : { uri, name, type: mimeType, size };
  return { status: 'picked', file };
}

/** Stands in for the photo library with the document picker, which Expo Go and browsers have. */
export const documentMediaPicker = {
  pickDocument,
  pickFromLibrary: ({ allowsVideo = false } = {}) =>
    pickDocument({ mimeTypes: allowsVideo ? ['image/*', 'video/*'] : ['image/*'] }),
};

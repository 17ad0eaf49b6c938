import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

function deleteDownloads() {
  const directory = getDownloadDirectory();
  try {
    if (directory.exists) {
      directory.delete();
    }
  } catch (error) {
    console.warn(`Deleting ${directory.uri} failed.`, error);
  }
}

/**
 * Downloads `url` into the cache, and resolves with the file's URI. The file stays until the next
 * download, because Android's share targets can read it after the share sheet has closed.
 *
 * @param {{ url: string, headers: object, fileName: string, signal: AbortSignal,
 *   onProgress: (progress?: number) => void }} request `progress` is 0 to 1, if the size is known.
 * @throws {Error & { status: number | null }} `status` is the HTTP status of a refusal.
 */
async function downloadFile({ url, headers, fileName, signal, onProgress }) {
  const directory = getDownloadDirectory();
  deleteDownloads();
  directory.create({ idempotent: true });
  // A task has a read timeout of 60 s. File.downloadFileAsync has 10 s on Android.
  const task = File.createDownloadTask(url, new File(directory, fileName), {
    headers,
    signal,
    // A background session on iOS waits for a connection instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress(totalBytes > 0 ? Math.min(bytesWritten / totalBytes, 1) : undefined),
  });

  try {
    return (await task.downloadAsync()).uri;
  } catch (cause) {
    // Both platforms report the status only in the message.
    const status = Number(/\bHTTP (\d{3})\b/.exec(cause.message)?.[1]) || null;
    throw Object.assign(new Error(`Downloading ${url} failed`, { cause }), { status });
  }
}

/** @param {{ mimeType: string, UTI: string, dialogTitle: string }} options */
function shareFile(uri, options) {
  return shareAsync(uri, options);
}

export const fileSharing = { deleteDownloads, downloadFile, shareFile };

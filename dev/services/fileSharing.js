import axios from 'axios';

const fileNamesByUri = new Map();

/** Stands in for the phone's cache and share sheet: sharing saves the file as a browser download. */
export const browserFileSharing = {
  deleteDownloads() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },

  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    try {
      const response = await axios.get(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress: ({ progress }) => onProgress(progress),
      });
      const uri = URL.createObjectURL(response.data);
      fileNamesByUri.set(uri, fileName);
      return uri;
    } catch (error) {
      throw Object.assign(error, { status: error.response?.status ?? null });
    }
  },

  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri);
    link.click();
  },
};

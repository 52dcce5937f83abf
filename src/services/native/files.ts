import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { createNetworkError, createStatusError, type ApiError } from '@/api/api-error';

import type { FileService } from '../types';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Returns a location for `name` in the export directory. `name` may contain users' text. */
export function createExportFile(name: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name.replace(/[\s/\\:*?"<>|#%]+/g, '-'));
}

function convertDownloadError(error: unknown): ApiError {
  // expo-file-system reports the HTTP status only inside its message.
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return status ? createStatusError(Number(status)) : createNetworkError();
}

export const files: FileService = {
  async pickDocument(mimeTypes) {
    const result = await DocumentPicker.getDocumentAsync({ type: mimeTypes });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const { uri, name, size, mimeType } = asset;
    return { uri, name, size, type: mimeType ?? 'application/octet-stream' };
  },

  async downloadFile({ uri, headers, name, type, onProgress, signal }) {
    const file = createExportFile(name);
    try {
      await File.downloadFileAsync(uri, file, {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress?.({ bytesWritten, totalBytes: totalBytes > 0 ? totalBytes : undefined }),
      });
    } catch (error) {
      // Android streams into the destination, so a failure leaves a truncated file there.
      if (file.exists) file.delete();
      throw convertDownloadError(error);
    }
    return { uri: file.uri, name, type };
  },

  async writeTextFile({ name, type, text }) {
    const file = createExportFile(name);
    file.create({ overwrite: true });
    file.write(text);
    return { uri: file.uri, name, type };
  },

  async deleteCachedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
    await Image.clearDiskCache();
  },

  shareFile({ uri, name, type }) {
    return Sharing.shareAsync(uri, { mimeType: type, dialogTitle: name });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};

import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { createNetworkError, createStatusError, type ApiError } from '@/api/api-error';

import type { FileService } from '../types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where Expo's modules leave picked documents, captured photos and their downscaled copies. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker', 'ImageManipulator'];

/** Returns a location for `name` in the export directory. `name` may contain users' text. */
export function createExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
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
    for (const name of [EXPORT_DIRECTORY_NAME, ...MODULE_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },

  shareFile({ uri, name, type }) {
    return Sharing.shareAsync(uri, { mimeType: type, dialogTitle: name });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};

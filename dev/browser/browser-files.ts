import { createNetworkError, createStatusError } from '@/api/api-error';
import type { FileService, LocalFile } from '@/services/types';

import type { FakeDevice } from '../stand-ins/fake-device';

/** The result is still a `File`, which is what a browser's `FormData` uploads. */
export function convertToLocalFile(file: File): LocalFile {
  return Object.assign(file, { uri: URL.createObjectURL(file) });
}

function throwNetworkError(): never {
  throw createNetworkError();
}

export function createBrowserFiles(device: FakeDevice, fakeFiles: FileService): FileService {
  return {
    ...fakeFiles,

    pickDocument: (mimeTypes) =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.accept = mimeTypes.join(',');
        input.oncancel = () => resolve(null);
        input.onchange = () =>
          resolve(input.files?.[0] ? convertToLocalFile(input.files[0]) : null);
        input.click();
      }),

    async downloadFile({ uri, headers, name, type, signal, onProgress }) {
      device.downloadedUrls.push(uri);
      const response = await fetch(uri, { headers, signal }).catch(throwNetworkError);
      if (!response.ok) throw createStatusError(response.status);
      let bytesWritten = 0;
      const byteCounter = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          bytesWritten += chunk.length;
          onProgress?.({ bytesWritten });
          controller.enqueue(chunk);
        },
      });
      const countedResponse = new Response(response.body?.pipeThrough(byteCounter));
      const blob = await countedResponse.blob().catch(throwNetworkError);
      return convertToLocalFile(new File([blob], name, { type }));
    },

    async writeTextFile({ name, type, text }) {
      return convertToLocalFile(new File([text], name, { type }));
    },

    async shareFile(file) {
      const { uri, name, type } = file;
      device.sharedFiles.push({ name, type, text: await (file as LocalFile & File).text() });
      Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    },
  };
}

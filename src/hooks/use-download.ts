import { useEffect, useRef, useState } from 'react';

import { resolveUrl, type ApiRequest } from '@/api/request';
import { useDeviceServices } from '@/services/context';
import type { DownloadProgress } from '@/services/types';
import { useSessionStore } from '@/store/session';

/** Downloads a response to a file and opens the share sheet. Leaving the screen cancels it. */
export function useDownload() {
  const { files } = useDeviceServices();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  /** Rejects with an `ApiError` unless the whole file arrives. */
  async function downloadAndShare(
    request: ApiRequest,
    file: { name: string; type: string },
  ): Promise<'shared' | 'cancelled'> {
    const { serverUrl, token } = useSessionStore.getState();
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress({ bytesWritten: 0 });
    try {
      const localFile = await files.downloadFile({
        ...file,
        uri: resolveUrl(serverUrl, request),
        headers: { Authorization: `Bearer ${token}` },
        onProgress: setProgress,
        signal,
      });
      await files.shareFile(localFile);
      return 'shared';
    } catch (error) {
      if (signal.aborted) return 'cancelled';
      throw error;
    } finally {
      setProgress(null);
    }
  }

  function cancelDownload() {
    abortController.current?.abort();
  }

  return { downloadAndShare, cancelDownload, progress, isPending: progress !== null };
}

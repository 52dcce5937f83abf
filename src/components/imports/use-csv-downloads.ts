import { getErrorMessage } from '@/api/api-error';
import { downloadImportErrors, downloadImportTemplate } from '@/api/imports';
import type { ApiRequest } from '@/api/request';
import type { ImportJob, ImportKind } from '@/api/schema.gen';
import { showToast } from '@/components/shared';
import { useDownload } from '@/hooks/use-download';

/** Opens the share sheet with a template or an error list. A failure shows as a toast. */
export function useCsvDownloads() {
  const { downloadAndShare, isPending } = useDownload();

  async function shareCsv(request: ApiRequest, name: string) {
    if (isPending) return;
    try {
      await downloadAndShare(request, { name, type: 'text/csv' });
    } catch (error) {
      showToast({
        tone: 'danger',
        title: "Couldn't get the file",
        message: getErrorMessage(error),
      });
    }
  }

  return {
    isPending,
    shareTemplate: (kind: ImportKind) =>
      shareCsv(downloadImportTemplate(kind), `${kind}-template.csv`),
    shareErrorList: ({ id, fileName }: ImportJob) =>
      shareCsv(downloadImportErrors(id), `${fileName.replace(/\.\w+$/, '')}-errors.csv`),
  };
}

import { getVisitorInlinePhoto } from '@/api/visitors';
import { showToast } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useOnlineWrite } from '@/hooks/use-write';
import { buildBadgeDocument, buildPassDocument } from '@/lib/badge-document';
import type { VisitorWithCode } from '@/lib/visitor-text';
import { useDeviceServices } from '@/services/context';

export function usePrintBadge() {
  const { printer } = useDeviceServices();
  const isOnline = useIsOnline();
  const fetchPhoto = useOnlineWrite([], getVisitorInlinePhoto);

  // A badge is still valid with initials in place of the photo.
  async function loadPhoto({ id, photoUrl }: VisitorWithCode): Promise<string | undefined> {
    if (!photoUrl) return undefined;
    const photo = isOnline ? await fetchPhoto.submit(id).catch(() => undefined) : undefined;
    if (!photo)
      showToast({ tone: 'info', title: "Printing without the photo, which couldn't be loaded" });
    return photo?.dataUri;
  }

  return usePendingAction(async (visitor: VisitorWithCode) => {
    try {
      await printer.printHtml(buildBadgeDocument(visitor, await loadPhoto(visitor)));
    } catch {
      showToast({
        tone: 'danger',
        title: "Couldn't print the badge",
        message: 'Check the printer and try again.',
      });
    }
  });
}

export function useSharePass() {
  const { printer, files } = useDeviceServices();
  return usePendingAction(async (visitor: VisitorWithCode) => {
    try {
      await files.shareFile(
        await printer.createPdf({ ...buildPassDocument(visitor), name: 'Visitor pass.pdf' }),
      );
    } catch {
      showToast({ tone: 'danger', title: "Couldn't share the pass. Try again." });
    }
  });
}

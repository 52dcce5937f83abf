import { Banner, ConfirmSheet } from '@/components/shared';
import { useRollCallEditor } from '@/hooks/use-roll-call';
import { formatCount } from '@/lib/format-text';
import { countMissing, type StatusCounts } from '@/lib/roster';

interface EndRollCallSheetProps {
  isOpen: boolean;
  onClose: () => void;
  siteId: string;
  counts: StatusCounts;
}

export function EndRollCallSheet({ siteId, counts, ...sheetProps }: EndRollCallSheetProps) {
  const editor = useRollCallEditor(siteId);
  const missingCount = countMissing(counts);
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={missingCount > 0 ? 'warning' : 'checkmark-done'}
      title="End the roll call?"
      message="It ends for every operator, and its report is stored."
      confirmLabel="End roll call"
      cancelLabel="Keep counting"
      isDestructive={missingCount > 0}
      onConfirm={() => editor.endRollCall()}
    >
      {missingCount > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(missingCount, 'person is', 'people are')} still missing`}
        />
      )}
      {counts.stale > 0 && (
        <Banner
          title={`${formatCount(counts.stale, 'person', 'people')} not seen for 24 hours`}
          message="They never swiped out, so they could be inside."
        />
      )}
    </ConfirmSheet>
  );
}

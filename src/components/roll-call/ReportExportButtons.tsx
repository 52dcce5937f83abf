import { exportRollCall } from '@/api/roll-calls';
import type { RollCall } from '@/api/schema.gen';
import { Button, FieldRow, showErrorToast } from '@/components/shared';
import { useDownload } from '@/hooks/use-download';
import { usePrintRollCall } from '@/hooks/use-roll-call-reports';
import { getDatePart } from '@/lib/site-time';

export function ReportExportButtons({ rollCall }: { rollCall: RollCall }) {
  const download = useDownload();
  const printRollCall = usePrintRollCall();
  const file = { name: `roll-call-${getDatePart(rollCall.startedAt)}.csv`, type: 'text/csv' };
  return (
    <FieldRow>
      <Button
        label="Print"
        variant="secondary"
        isLoading={printRollCall.isPending}
        onPress={() => printRollCall.submit(rollCall.id).catch(showErrorToast)}
      />
      <Button
        label="Export CSV"
        paddingHorizontal="s"
        isLoading={download.isPending}
        onPress={() =>
          download.downloadAndShare(exportRollCall(rollCall.id), file).catch(showErrorToast)
        }
      />
    </FieldRow>
  );
}

import type { MainReportKind, ReportFilter } from '@/api/reports';
import { ActionSheet, Button, useSheet } from '@/components/shared';
import { useReportExport } from '@/hooks/use-reports';
import { formatDateRange } from '@/lib/format-time';

import { ExportProgress } from './ExportProgress';

interface ExportButtonProps {
  kind: MainReportKind;
  filter: ReportFilter;
  isDisabled: boolean;
}

/** Exports the report, and shows the progress in the button's place. Attendance has two files. */
export function ExportButton({ kind, filter, isDisabled }: ExportButtonProps) {
  const { startExport, cancelExport, progress } = useReportExport();
  const fileSheet = useSheet();

  return (
    <>
      {progress ? (
        <ExportProgress progress={progress} onCancel={cancelExport} />
      ) : (
        <Button
          label="Export CSV"
          icon="share-outline"
          isDisabled={isDisabled}
          onPress={kind === 'attendance' ? fileSheet.open : () => startExport(kind, filter)}
        />
      )}
      <ActionSheet
        {...fileSheet.props}
        title="Export attendance"
        subtitle={formatDateRange(filter)}
        actions={[
          {
            label: 'Summary',
            description: 'One row for each person',
            icon: 'people',
            onPress: () => startExport('attendance', filter),
          },
          {
            label: 'Day by day',
            description: 'One row for each person and day, for payroll',
            icon: 'calendar',
            onPress: () => startExport('attendance-days', filter),
          },
        ]}
      />
    </>
  );
}

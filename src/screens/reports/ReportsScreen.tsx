import { useQueryClient } from '@tanstack/react-query';

import type { MainReportKind } from '@/api/reports';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { REPORT_KINDS_BY_ROLE } from '@/components/reports/report-kinds';
import { ReportCard } from '@/components/reports/ReportCard';
import { useDefaultReport } from '@/components/reports/use-default-report';
import { ChipRow, ScreenHeader, ScrollScreen } from '@/components/shared';
import { SiteChip } from '@/components/site-selector/SiteChip';
import { useRole, useUserSites } from '@/hooks/use-session';

export function ReportsScreen() {
  const kinds = REPORT_KINDS_BY_ROLE[useRole()];
  const hasSeveralSites = useUserSites().length > 1;
  const queryClient = useQueryClient();

  return (
    <ScrollScreen
      header={<ScreenHeader title="Reports" />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {kinds[0] && <ReportConnectionBanner kind={kinds[0]} />}
      {hasSeveralSites && (
        <ChipRow>
          <SiteChip />
        </ChipRow>
      )}
      {kinds.map((kind) => (
        <ReportCard key={kind} kind={kind} />
      ))}
    </ScrollScreen>
  );
}

/** The cards load together, so one report's update time stands for all. */
function ReportConnectionBanner({ kind }: { kind: MainReportKind }) {
  return <ConnectionBanner query={useDefaultReport(kind).query} />;
}

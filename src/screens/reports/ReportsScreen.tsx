import { useQueryClient } from '@tanstack/react-query';

import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import { REPORT_KINDS_BY_ROLE } from '@/components/reports/report-kinds';
import { ReportCard } from '@/components/reports/ReportCard';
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
      <ConnectionBanner />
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

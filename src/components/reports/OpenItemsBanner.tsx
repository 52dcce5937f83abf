import { useNavigation } from '@react-navigation/native';

import type { ReportFilter } from '@/api/reports';
import type { ApprovalKind, ReportOpenItems } from '@/api/schema.gen';
import { Banner } from '@/components/shared';
import { formatCount } from '@/lib/format-text';

interface OpenItemsBannerProps {
  openItems: ReportOpenItems;
  filter: ReportFilter;
}

function getFirstPendingKind(openItems: ReportOpenItems): ApprovalKind {
  if (openItems.pendingLeaveCount > 0) return 'leave';
  return openItems.pendingOvertimeCount > 0 ? 'overtime' : 'correction';
}

/** Warns of what can still change the attendance figures, and links to it. */
export function OpenItemsBanner({ openItems, filter }: OpenItemsBannerProps) {
  const navigation = useNavigation();
  const { incompleteDayCount, pendingLeaveCount, pendingOvertimeCount, pendingCorrectionCount } =
    openItems;
  const warnings = [
    {
      count: incompleteDayCount,
      noun: 'incomplete day',
      action: {
        label: 'See the days',
        onPress: () => navigation.navigate('IncompleteDays', filter),
      },
    },
    {
      count: pendingLeaveCount + pendingOvertimeCount + pendingCorrectionCount,
      noun: 'pending approval',
      action: {
        label: 'Open approvals',
        onPress: () => navigation.navigate('Approvals', { kind: getFirstPendingKind(openItems) }),
      },
    },
  ].filter((warning) => warning.count > 0);
  if (warnings.length === 0) return null;

  const counts = warnings.map(({ count, noun }) => formatCount(count, noun));
  return (
    <Banner
      icon="warning"
      title="These figures can still change"
      message={`These dates have ${counts.join(' and ')}.`}
      action={warnings[0]?.action}
      secondaryAction={warnings[1]?.action}
    />
  );
}

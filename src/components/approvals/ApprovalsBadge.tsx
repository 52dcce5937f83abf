import { useApprovalCounts } from '@/hooks/use-approvals';
import { useCanOpenRoute } from '@/navigation/route-access';
import { useRouteBadge } from '@/navigation/route-badges';

/** Keeps the count on the Approvals tab or menu entry, for the roles that have one. */
export function ApprovalsBadge() {
  const canOpenRoute = useCanOpenRoute();
  return canOpenRoute('Approvals') ? <ActiveApprovalsBadge /> : null;
}

function ActiveApprovalsBadge() {
  const counts = useApprovalCounts().data;
  useRouteBadge('Approvals', counts && counts.leave + counts.overtime + counts.correction);
  return null;
}

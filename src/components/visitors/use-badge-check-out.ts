import { useState } from 'react';

import { ApiError, getErrorMessage } from '@/api/api-error';
import type { Visitor } from '@/api/schema.gen';
import type { BannerProps } from '@/components/shared';
import { usePendingAction } from '@/hooks/use-pending-action';
import { useVisitorList } from '@/hooks/use-visitor-list';
import { useCheckOutVisitor, useLookUpVisitor } from '@/hooks/use-visitor-writes';
import { useDeviceServices } from '@/services/context';

const UNCACHED_BADGE_MESSAGE =
  "This badge isn't in the list on this phone. Scan it again once you reconnect.";

/** Checks out each scanned badge at once, and describes the last result. */
export function useBadgeCheckOut(siteId: string | undefined) {
  const { haptics } = useDeviceServices();
  const listedVisitors = useVisitorList('onSite', siteId).items;
  const lookUpVisitor = useLookUpVisitor();
  const checkOutVisitor = useCheckOutVisitor();
  const [notice, setNotice] = useState<BannerProps>();

  // The cached list lets a check-out be queued offline.
  async function findVisitor(code: string): Promise<Visitor> {
    return listedVisitors.find(({ badgeCode }) => badgeCode === code) ?? lookUpVisitor.submit(code);
  }

  async function checkOutBadge(code: string): Promise<BannerProps> {
    const visitor = await findVisitor(code);
    const { fullName, state } = visitor;
    if (state === 'checkedOut')
      return { tone: 'neutral', title: `${fullName} has already checked out` };
    if (state !== 'onSite') return { tone: 'accent', title: `${fullName} hasn't checked in` };
    const { status } = await checkOutVisitor.submit(visitor);
    return {
      tone: 'success',
      title: `${fullName} is checked out`,
      message:
        status === 'queued' ? 'This will be sent when you reconnect.' : 'Collect their badge.',
    };
  }

  const scan = usePendingAction(async (code: string) => {
    const result = await checkOutBadge(code).catch(describeFailure);
    haptics.playFeedback(result.tone === 'success' ? 'success' : 'warning');
    setNotice(result);
  });

  return { notice, isBusy: scan.isPending, scanBadge: scan.submit };
}

function describeFailure(error: unknown): BannerProps {
  const isOffline = error instanceof ApiError && error.isNetworkError;
  return { tone: 'danger', message: isOffline ? UNCACHED_BADGE_MESSAGE : getErrorMessage(error) };
}

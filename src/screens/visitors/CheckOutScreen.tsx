import { useState } from 'react';

import type { Visitor } from '@/api/schema.gen';
import { Banner, Screen, ScreenHeader, type EmptyStateProps } from '@/components/shared';
import { CheckOutSheet } from '@/components/visitors/CheckOutSheet';
import { useBadgeCheckOut } from '@/components/visitors/use-badge-check-out';
import { VisitorFinder } from '@/components/visitors/VisitorFinder';
import { useVisitorSiteId } from '@/hooks/use-visitors';

function getEmptyState(search: string): EmptyStateProps {
  return search
    ? { illustration: 'noMatches', title: 'Nobody by that name is on site' }
    : { illustration: 'visitors', title: 'No visitors on site' };
}

export function CheckOutScreen() {
  const siteId = useVisitorSiteId();
  const { notice, isBusy, scanBadge } = useBadgeCheckOut(siteId);
  const [selectedVisitor, setSelectedVisitor] = useState<Visitor>();

  return (
    <Screen header={<ScreenHeader title="Check out" />}>
      {notice && <Banner {...notice} />}
      <VisitorFinder
        view="onSite"
        siteId={siteId}
        isBusy={isBusy}
        isPaused={selectedVisitor !== undefined}
        getEmptyState={getEmptyState}
        onScan={scanBadge}
        onSelect={setSelectedVisitor}
      />
      {selectedVisitor && (
        <CheckOutSheet visitor={selectedVisitor} onClose={() => setSelectedVisitor(undefined)} />
      )}
    </Screen>
  );
}

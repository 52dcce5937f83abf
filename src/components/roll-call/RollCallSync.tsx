import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useRollCallSites } from '@/hooks/use-roll-call-sites';
import { useRoster } from '@/hooks/use-roster';
import { subscribeToAcceptedChanges } from '@/sync/roll-call-writes';

/** Keeps what an offline roll call needs up to date, whichever screen is open. It shows nothing. */
export function RollCallSync() {
  const queryClient = useQueryClient();
  useEffect(() => subscribeToAcceptedChanges(queryClient), [queryClient]);
  return useRollCallSites().map((site) => <RosterSync key={site.id} siteId={site.id} />);
}

function RosterSync({ siteId }: { siteId: string }) {
  useRoster(siteId, 'standby');
  return null;
}

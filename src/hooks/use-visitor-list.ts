import { useMemo } from 'react';

import type { Visitor, VisitorView } from '@/api/schema.gen';
import { matchesSearch } from '@/lib/matches-search';

import { useIsOnline } from './use-connection';
import { useDebouncedValue } from './use-debounced-value';
import { usePendingRows } from './use-pending-writes';
import { useVisitors } from './use-visitors';

function isSearchMatch({ fullName, company = '' }: Visitor, search: string): boolean {
  return matchesSearch(`${fullName} ${company}`, search);
}

function compareStateTimes(left: Visitor, right: Visitor): number {
  return Date.parse(left.stateAt) - Date.parse(right.stateAt);
}

/** One list of visits with its queued changes. Offline, the search covers the cached rows. */
export function useVisitorList(
  view: VisitorView,
  siteId: string | undefined,
  searchText = '',
  { searchesAllSites = false } = {},
) {
  const search = useDebouncedValue(searchText.trim());
  const isOnline = useIsOnline();
  const query = useVisitors(
    isOnline && search
      ? { view, siteId: searchesAllSites ? undefined : siteId, search }
      : { view, siteId },
  );
  const { items: rows, unsavedRows } = usePendingRows(
    'Visitor',
    query.items,
    (row) => row.state === view && (!siteId || row.siteId === siteId) && isSearchMatch(row, search),
  );
  const items = useMemo(() => {
    const matches = rows.filter((row) => isOnline || isSearchMatch(row, search));
    return view === 'expected' ? matches.sort(compareStateTimes) : matches;
  }, [rows, isOnline, search, view]);

  return { query, items, unsavedRows, isFiltered: search !== '' };
}

import { createBlockEntry, deleteBlockEntry, listBlockEntries } from '@/api/blocklist';
import type { BlockEntry, BlockEntryInput } from '@/api/schema.gen';
import { matchesSearch } from '@/lib/matches-search';

import { usePagedQuery } from './use-api-query';
import { useIsOnline } from './use-connection';
import { usePendingRows } from './use-pending-writes';
import { useSelectedSite } from './use-selected-site';
import { useProfile } from './use-session';
import { useQueuedWrite } from './use-write';

function isSearchMatch({ fullName, phone = '' }: BlockEntry, search: string): boolean {
  return matchesSearch(`${fullName} ${phone}`, search.replace(/[.,'()+-]/g, ' '));
}

/**
 * Returns the entries that match `search`, with queued ones. Offline it searches the cached list,
 * unless pages of it are missing: "No matches" could then clear someone who is blocked.
 */
export function useBlockEntries(search: string) {
  const isOnline = useIsOnline();
  const fullList = usePagedQuery('blocklist', listBlockEntries({}));
  const isServerSearch = search !== '' && (isOnline || fullList.hasNextPage);
  const query = usePagedQuery(
    'blocklist',
    listBlockEntries(isServerSearch ? { search } : {}),
    isServerSearch ? { persistence: 'never', keepsPreviousData: true } : {},
  );
  const matchesEntry = (entry: BlockEntry) => isSearchMatch(entry, search);
  const { items: rows, unsavedRows } = usePendingRows('BlockEntry', query.items, matchesEntry);
  return { query, items: isServerSearch ? rows : rows.filter(matchesEntry), unsavedRows };
}

export function useCreateBlockEntry() {
  const { user, organisation } = useProfile();
  const phoneSiteId = useSelectedSite()?.id;
  return useQueuedWrite((input: BlockEntryInput & { id: string }) => ({
    request: createBlockEntry({ ...input, phoneSiteId }),
    topics: ['blocklist'],
    label: `Block ${input.fullName}`,
    entityId: input.id,
    queuedWarning: 'They can still be checked in until this is sent.',
    row: {
      type: 'BlockEntry',
      data: {
        ...input,
        formattedPhone: input.phone,
        addedBy: user.id,
        addedByName: user.displayName,
        createdAt: organisation.currentTime,
      },
    },
  }));
}

export const useDeleteBlockEntry = () =>
  useQueuedWrite((entry: BlockEntry) => ({
    request: deleteBlockEntry(entry.id),
    topics: ['blocklist'],
    label: `Remove ${entry.fullName} from the blocklist`,
    entityId: entry.id,
    tagLabel: 'Removal queued',
  }));

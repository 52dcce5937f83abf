import { createBlockEntry, deleteBlockEntry, listBlockEntries } from '@/api/blocklist';
import type { BlockEntry, BlockEntryInput } from '@/api/schema.gen';
import { matchesSearch } from '@/lib/matches-search';

import { usePendingRows } from './use-pending-writes';
import { useSearchableList } from './use-searchable-list';
import { useSelectedSite } from './use-selected-site';
import { useProfile } from './use-session';
import { useQueuedWrite } from './use-write';

function isSearchMatch({ fullName, phone = '' }: BlockEntry, search: string): boolean {
  return matchesSearch(`${fullName} ${phone}`, search.replace(/[.,'()+-]/g, ' '));
}

/** Returns the entries that match `search`, with queued ones. */
export function useBlockEntries(search: string) {
  const { query, isLocalSearch } = useSearchableList('blocklist', {
    search,
    buildRequest: (serverSearch) => listBlockEntries({ search: serverSearch }),
  });
  const matchesEntry = (entry: BlockEntry) => isSearchMatch(entry, search);
  const { items: rows, unsavedRows } = usePendingRows('BlockEntry', query.items, matchesEntry);
  return { query, items: isLocalSearch ? rows.filter(matchesEntry) : rows, unsavedRows };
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

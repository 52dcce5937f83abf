import { createBlockEntry, deleteBlockEntry, listBlockEntries } from '@/api/blocklist';
import type { BlockEntry, BlockEntryInput } from '@/api/schema.gen';

import { usePagedQuery } from './use-api-query';
import { useSelectedSite } from './use-selected-site';
import { useProfile } from './use-session';
import { useQueuedWrite } from './use-write';

export const useBlockEntries = (search: string) =>
  usePagedQuery(
    'blocklist',
    listBlockEntries({ search: search || undefined }),
    search ? { persistence: 'never', keepsPreviousData: true } : {},
  );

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

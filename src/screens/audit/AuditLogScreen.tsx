import { useState } from 'react';

import type { AuditEntry } from '@/api/schema.gen';
import { AuditEntryRow } from '@/components/audit/AuditEntryRow';
import { AuditEntrySheet } from '@/components/audit/AuditEntrySheet';
import { AuditFilterChips, type AuditFilter } from '@/components/audit/AuditFilterChips';
import { PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useAuditEntries } from '@/hooks/use-audit';
import { useNow } from '@/hooks/use-now';
import { formatDay } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { entityId, entityName = 'One record' } = route.params ?? {};
  const [filter, setFilter] = useState<AuditFilter>(
    entityId ? { record: { id: entityId, name: entityName } } : {},
  );
  const [selectedEntry, setSelectedEntry] = useState<AuditEntry>();
  const nowMs = useNow();
  const { record, ...otherFilters } = filter;
  const query = useAuditEntries({
    entityId: record?.id,
    entityType: filter.entityType,
    actorUserId: filter.actor?.id,
    siteId: filter.siteId,
    ...filter.dates,
  });

  const showRecord = (entry: AuditEntry) => {
    setFilter({ record: { id: entry.entityId, name: entry.entityName } });
    setSelectedEntry(undefined);
  };

  return (
    <Screen header={<ScreenHeader title="Audit log" />}>
      <AuditFilterChips filter={filter} onChange={setFilter} />
      <PagedList
        query={query}
        getSectionTitle={(entry) => formatDay(entry.at, nowMs)}
        renderItem={(entry) => <AuditEntryRow entry={entry} onPress={setSelectedEntry} />}
        empty={{
          illustration: 'reports',
          title: 'No changes yet',
          message: `Every change to ${record?.name ?? 'your organisation'} is recorded here, with who made it.`,
        }}
        isFiltered={Object.values(otherFilters).some(Boolean)}
        onClearFilters={() => setFilter({})}
      />
      {selectedEntry && (
        <AuditEntrySheet
          entry={selectedEntry}
          onClose={() => setSelectedEntry(undefined)}
          onShowRecord={record ? undefined : () => showRecord(selectedEntry)}
        />
      )}
    </Screen>
  );
}

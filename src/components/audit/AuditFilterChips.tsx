import type { AuditActor } from '@/api/schema.gen';
import {
  Avatar,
  ChipRow,
  DateRangeSheet,
  IconBadge,
  OptionChip,
  toNameOptions,
  PagedOptionSheet,
  PickerChip,
  useSheet,
} from '@/components/shared';
import { useAuditActors, useAuditEntityTypes } from '@/hooks/use-audit';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { describeDateRange } from '@/lib/date-range-presets';
import type { DateRange } from '@/lib/site-time';

import { getEntityIcon } from './audit-appearance';
import { formatIdentifier } from './audit-text';

export interface AuditFilter {
  record?: { id: string; name: string };
  entityType?: string;
  actor?: AuditActor;
  siteId?: string;
  dates?: DateRange;
}

interface AuditFilterChipsProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

export function AuditFilterChips({ filter, onChange }: AuditFilterChipsProps) {
  const sites = useUserSites();
  const today = useSiteToday();
  const entityTypes = useAuditEntityTypes().data?.items ?? [];
  const actorSheet = useSheet();
  const dateSheet = useSheet();
  const changeFilter = (changes: AuditFilter) => onChange({ ...filter, ...changes });
  const clearRecord = () => changeFilter({ record: undefined });

  const entityTypeOptions = entityTypes.map((value) => ({
    value,
    label: formatIdentifier(value),
    leading: <IconBadge icon={getEntityIcon(value)} size={36} />,
  }));

  return (
    <>
      <ChipRow>
        {filter.record && (
          <PickerChip
            label="Record"
            value={filter.record.name}
            onPress={clearRecord}
            onClear={clearRecord}
          />
        )}
        <OptionChip
          label="Kind"
          options={entityTypeOptions}
          value={filter.entityType}
          onChange={(entityType) => changeFilter({ entityType })}
        />
        <PickerChip
          label="User"
          value={filter.actor?.displayName}
          onPress={actorSheet.open}
          onClear={() => changeFilter({ actor: undefined })}
        />
        <PickerChip
          label="Date"
          value={filter.dates && describeDateRange(filter.dates, today)}
          onPress={dateSheet.open}
          onClear={() => changeFilter({ dates: undefined })}
        />
        {sites.length > 1 && (
          <OptionChip
            label="Site"
            options={toNameOptions(sites)}
            value={filter.siteId}
            onChange={(siteId) => changeFilter({ siteId })}
          />
        )}
      </ChipRow>
      <PagedOptionSheet
        {...actorSheet.props}
        title="Changed by"
        searchPlaceholder="Name or e-mail"
        useItems={useAuditActors}
        getOption={({ id, displayName, email }) => ({
          value: id,
          label: displayName,
          description: email,
          leading: <Avatar name={displayName} size={36} />,
        })}
        selectedValues={[filter.actor?.id]}
        onSelect={(actor) => changeFilter({ actor })}
        empty={{ illustration: 'people', title: 'Nobody has changed anything yet' }}
      />
      <DateRangeSheet
        {...dateSheet.props}
        title="Date"
        today={today}
        value={filter.dates}
        onSelect={(dates) => changeFilter({ dates })}
      />
    </>
  );
}

import { useCallback, useMemo, useState, type ReactElement } from 'react';

import type { OccupantStatus, ProfileSite } from '@/api/schema.gen';
import { CardList, showErrorToast } from '@/components/shared';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useNow } from '@/hooks/use-now';
import { useRollCallEditor } from '@/hooks/use-roll-call';
import { searchOccupants, type Occupant, type StatusesById } from '@/lib/roster';
import { useDeviceServices } from '@/services/context';

import { CallSheet } from './CallSheet';
import { formatSiteTime } from './format-site-time';
import { OCCUPANT_STATUSES, STATUSES_BY_URGENCY } from './occupant-statuses';
import { OccupantRow } from './OccupantRow';

/** A row that moved at once would put the next person under the finger that marked it. */
const REGROUP_DELAY_MS = 3_000;

interface OccupantListProps {
  site: ProfileSite;
  occupants: Occupant[];
  statuses: StatusesById;
  statusFilter?: OccupantStatus;
  search: string;
  header?: ReactElement;
  placeholder: ReactElement;
  onRefresh: () => unknown;
}

/** Occupants grouped by status, with the missing first. Rows regroup when the marking pauses. */
export function OccupantList({
  site,
  occupants,
  statuses,
  statusFilter,
  search,
  ...listProps
}: OccupantListProps) {
  const editor = useRollCallEditor(site.id);
  const { haptics } = useDeviceServices();
  const nowMs = useNow();
  const [contact, setContact] = useState<Occupant>();
  const groupsById = useDebouncedValue(statuses, REGROUP_DELAY_MS);

  const getGroup = useCallback(({ id }: Occupant) => groupsById.get(id) ?? 'missing', [groupsById]);
  const getSectionTitle = useCallback(
    (occupant: Occupant) => OCCUPANT_STATUSES[getGroup(occupant)].label,
    [getGroup],
  );
  const items = useMemo(() => {
    const matches = search ? searchOccupants(occupants, search) : occupants;
    const groups = statusFilter ? [statusFilter] : STATUSES_BY_URGENCY;
    return groups.flatMap((group) => matches.filter((occupant) => getGroup(occupant) === group));
  }, [occupants, search, statusFilter, getGroup]);

  const markOccupant = useCallback(
    (occupant: Occupant, isSafe: boolean) => {
      haptics.playFeedback(isSafe ? 'success' : 'warning');
      editor.markOccupant(occupant, isSafe).catch(showErrorToast);
    },
    [editor, haptics],
  );

  return (
    <>
      <CardList
        {...listProps}
        testID="occupant-list"
        items={items}
        getSectionTitle={getSectionTitle}
        renderItem={(occupant) => (
          <OccupantRow
            occupant={occupant}
            status={statuses.get(occupant.id) ?? 'missing'}
            lastSeenLabel={formatSiteTime(occupant.lastAtMs, site, nowMs)}
            onMark={markOccupant}
            onCall={setContact}
          />
        )}
      />
      {contact && <CallSheet contact={contact} onClose={() => setContact(undefined)} />}
    </>
  );
}

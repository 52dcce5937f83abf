import type { DoorName } from '@/api/schema.gen';
import { PagedOptionSheet, type SheetProps } from '@/components/shared';
import { closeBeforeAction } from '@/components/shared/sheets/close-before-action';
import { useDoorNames } from '@/hooks/use-doors';
import { useUserSites } from '@/hooks/use-session';

import { filterDoors } from './filter-doors';
import { useEmptyDoorsState } from './use-empty-doors-state';

interface DoorPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Offers only this site's doors. */
  siteId?: string;
  /** The ID of the selected door. */
  value?: string | null;
  onSelect: (door: DoorName) => void;
}

/** Picks one door and closes. For admins, operators and HR. */
export function DoorPickerSheet({ siteId, value, ...props }: DoorPickerSheetProps) {
  const hasSeveralSites = useUserSites().length > 1 && !siteId;
  const emptyState = useEmptyDoorsState();

  function useMatchingDoors(search: string) {
    const query = useDoorNames();
    const doors = query.items.filter((door) => !siteId || door.siteId === siteId);
    return { ...query, data: query.data && { pages: [{ items: filterDoors(doors, search) }] } };
  }

  return (
    <PagedOptionSheet
      {...props}
      title="Choose a door"
      searchPlaceholder="Search doors"
      useItems={useMatchingDoors}
      getOption={(door) => ({
        value: door.id,
        label: door.name,
        description: hasSeveralSites ? door.siteName : undefined,
      })}
      selectedValues={[value]}
      empty={closeBeforeAction(emptyState, props.onClose)}
    />
  );
}

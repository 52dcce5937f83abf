import type { PeopleFilter } from '@/api/people';
import type { Person } from '@/api/schema.gen';
import { PagedOptionSheet, type SheetProps } from '@/components/shared';
import { closeBeforeAction } from '@/components/shared/sheets/close-before-action';
import { usePeople } from '@/hooks/use-people';

import { getPersonOption } from './person-option';
import { useEmptyPeopleState } from './use-empty-people-state';

interface PersonPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'subtitle'> {
  title?: string;
  /** Defaults to the active people of all the user's sites; `{}` adds the inactive ones. */
  filter?: PeopleFilter;
  selectedId?: string;
  onSelect: (person: Person) => void;
}

/** Searches for one person, and closes when one is chosen. */
export function PersonPickerSheet({
  title = 'Choose a person',
  filter = { active: true },
  selectedId,
  ...sheetProps
}: PersonPickerSheetProps) {
  const emptyState = useEmptyPeopleState();
  const useMatchingPeople = (search: string) => usePeople({ ...filter, search });
  return (
    <PagedOptionSheet
      {...sheetProps}
      title={title}
      useItems={useMatchingPeople}
      getOption={getPersonOption}
      selectedValues={[selectedId]}
      searchPlaceholder="Name or employee code"
      empty={closeBeforeAction(emptyState, sheetProps.onClose)}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import type { PeopleFilter } from '@/api/people';
import type { ImportField, ImportRow } from '@/api/schema.gen';
import { MenuGroup, MenuRow } from '@/components/shared';
import { usePeople } from '@/hooks/use-people';

/** Reports false once the server confirms that no active person matches `filter`. */
function useMayHaveMatches(filter: PeopleFilter): boolean {
  return usePeople({ ...filter, active: true }).firstPage?.items.length !== 0;
}

/** Leads to what the people of `importedRows` still need in order to open a door. */
export function ImportNextSteps({ importedRows }: { importedRows: ImportRow[] }) {
  const navigation = useNavigation();
  const hasRowWithout = (field: ImportField) => importedRows.some(({ values }) => !values[field]);
  const needsGroups = useMayHaveMatches({ hasAccessGroup: false }) && hasRowWithout('accessGroup');
  const needsCards = useMayHaveMatches({ hasCard: false }) && hasRowWithout('cardNumber');

  if (!needsGroups && !needsCards) return null;
  return (
    <MenuGroup>
      {needsGroups && (
        <MenuRow
          icon="key"
          label="Assign an access group"
          description="No door opens without one"
          onPress={() => navigation.navigate('AssignAccessGroup', { startsWithUngrouped: true })}
        />
      )}
      {needsCards && (
        <MenuRow
          icon="card"
          label="Register cards"
          description="For those who have none"
          onPress={() => navigation.navigate('BulkRegistration')}
        />
      )}
    </MenuGroup>
  );
}

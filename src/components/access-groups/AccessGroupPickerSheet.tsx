import { useNavigation } from '@react-navigation/native';

import type { AccessGroup } from '@/api/schema.gen';
import { PagedOptionSheet, type SheetProps } from '@/components/shared';
import { closeBeforeAction } from '@/components/shared/sheets/close-before-action';
import { useAccessGroups } from '@/hooks/use-access-groups';
import { formatWeekHours } from '@/lib/access-windows';
import { formatCount, joinParts } from '@/lib/format-text';
import { matchesSearch } from '@/lib/matches-search';
import { useCanOpenRoute } from '@/navigation/route-access';

interface AccessGroupPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** The ID of the selected group. */
  value?: string | null;
  onSelect: (group: AccessGroup) => void;
}

function useMatchingGroups(search: string) {
  const query = useAccessGroups();
  const items = query.items.filter((group) => matchesSearch(group.name, search));
  return { ...query, data: query.data && { pages: [{ items }] } };
}

/** Picks one access group and closes. For admins and operators. */
export function AccessGroupPickerSheet({ value, ...props }: AccessGroupPickerSheetProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const addGroup = () => navigation.navigate('AccessGroupEditor');
  return (
    <PagedOptionSheet
      {...props}
      title="Access group"
      searchPlaceholder="Search access groups"
      useItems={useMatchingGroups}
      getOption={(group) => ({
        value: group.id,
        label: group.name,
        description: joinParts(
          formatCount(group.doorIds.length, 'door'),
          formatWeekHours(group.windows),
        ),
      })}
      selectedValues={[value]}
      empty={closeBeforeAction(
        {
          illustration: 'calendar',
          title: 'No access groups yet',
          message: 'A group says which doors its people can open, and when.',
          action: canOpenRoute('AccessGroupEditor')
            ? { label: 'Add an access group', onPress: addGroup }
            : undefined,
        },
        props.onClose,
      )}
    />
  );
}

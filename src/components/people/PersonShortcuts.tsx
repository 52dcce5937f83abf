import { useNavigation } from '@react-navigation/native';

import type { Person } from '@/api/schema.gen';
import { QuickAction, QuickActionRow } from '@/components/shared';
import { useCanOpenRoute } from '@/navigation/route-access';

/** Links to the screens about this person that the user's role can open. */
export function PersonShortcuts({ person }: { person: Person }) {
  const { navigate } = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const personId = person.id;

  return (
    <QuickActionRow>
      {canOpenRoute('AccessCheck') && (
        <QuickAction
          icon="shield-checkmark-outline"
          label="Access"
          onPress={() => navigate('AccessCheck', { personId })}
        />
      )}
      {canOpenRoute('PersonMonth') && (
        <QuickAction
          icon="calendar-outline"
          label="Calendar"
          onPress={() => navigate('PersonMonth', { personId })}
        />
      )}
      {canOpenRoute('AssignShift') && person.active && (
        <QuickAction
          icon="repeat-outline"
          label="Shift"
          onPress={() => navigate('AssignShift', { personIds: [personId] })}
        />
      )}
      {canOpenRoute('DoorEvents') && (
        <QuickAction
          icon="swap-horizontal-outline"
          label="Events"
          onPress={() => navigate('DoorEvents', { personId })}
        />
      )}
    </QuickActionRow>
  );
}

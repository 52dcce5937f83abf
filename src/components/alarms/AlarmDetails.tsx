import { useNavigation } from '@react-navigation/native';

import type { Alarm } from '@/api/schema.gen';
import { DOOR_STATES } from '@/components/doors/door-states';
import { DetailList } from '@/components/shared';
import { useIsOnline } from '@/hooks/use-connection';
import { useCanOpenRoute } from '@/navigation/route-access';

export function AlarmDetails({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const isOnline = useIsOnline();
  const { doorId, doorState, visitorId } = alarm;

  // A deleted door has no state and no screen.
  const openDoor =
    doorId && doorState && canOpenRoute('DoorDetail')
      ? () => navigation.navigate('DoorDetail', { doorId })
      : undefined;
  const openVisitor =
    visitorId && canOpenRoute('VisitorDetail')
      ? () => navigation.navigate('VisitorDetail', { visitorId })
      : undefined;

  return (
    <DetailList
      items={[
        { label: 'Door', value: alarm.doorName, onPress: openDoor },
        { label: 'Visitor', value: alarm.visitorName, onPress: openVisitor },
        { label: 'Site', value: alarm.siteName },
        {
          label: isOnline ? 'Door now' : 'Door at last update',
          value: doorState && DOOR_STATES[doorState].label,
          color: doorState && doorState !== 'closed' ? DOOR_STATES[doorState].tone : undefined,
        },
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import type { Alarm } from '@/api/schema.gen';
import { ActionCard } from '@/components/shared';

/** Starts or joins the roll call of an unresolved fire. Renders nothing for any other alarm. */
export function FireRollCallCard({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  if (alarm.type !== 'fire' || alarm.state === 'resolved') return null;
  return (
    <ActionCard
      icon="megaphone"
      title="Fire roll call"
      subtitle="Account for everyone inside"
      onPress={() => navigation.navigate('RollCall', { siteId: alarm.siteId, alarmId: alarm.id })}
    />
  );
}

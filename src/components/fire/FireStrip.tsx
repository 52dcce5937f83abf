import { useNavigation } from '@react-navigation/native';

import type { Alarm } from '@/api/schema.gen';
import { AppStrip } from '@/components/app/AppStrip';
import { useAcknowledgedFire } from '@/hooks/use-alarm-feed';
import { useRollCall } from '@/hooks/use-roll-call';
import { joinParts } from '@/lib/format-text';

import { useUnsentFireAlarms } from './use-unsent-fire-alarms';

/** Replaces the fire banner from the acknowledgement until the alarm is resolved. */
export function FireStrip() {
  const [unsentFire] = useUnsentFireAlarms();
  const acknowledgedFire = useAcknowledgedFire();
  if (unsentFire) return <UnsentFireStrip alarm={unsentFire} />;
  return acknowledgedFire ? <AcknowledgedFireStrip alarm={acknowledgedFire} /> : null;
}

function UnsentFireStrip({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  return (
    <AppStrip
      icon="flame"
      title={alarm.state === 'resolved' ? 'Fire alarm resolved' : 'Fire alarm acknowledged'}
      message={joinParts('Not sent yet', alarm.siteName)}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
    />
  );
}

/** Hidden during the site's fire roll call, which has its own strip. */
function AcknowledgedFireStrip({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  const rollCall = useRollCall(alarm.siteId);
  if (rollCall?.alarmId && !rollCall.endedAt) return null;
  return (
    <AppStrip
      icon="flame"
      title={`Fire alarm at ${alarm.siteName}`}
      message={`Acknowledged by ${alarm.ackByName}`}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
    />
  );
}

import { useNavigation } from '@react-navigation/native';

import { AppStrip } from '@/components/app/AppStrip';
import { joinParts } from '@/lib/format-text';

import { useUnsentFireAlarms } from './use-unsent-fire-alarms';

/** Takes the fire banner's place until this phone's acknowledgement reaches the server. */
export function FireStrip() {
  const navigation = useNavigation();
  const [alarm] = useUnsentFireAlarms();
  if (!alarm) return null;
  return (
    <AppStrip
      icon="flame"
      title={alarm.state === 'resolved' ? 'Fire alarm resolved' : 'Fire alarm acknowledged'}
      message={joinParts('Not sent yet', alarm.siteName)}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: alarm.id })}
    />
  );
}

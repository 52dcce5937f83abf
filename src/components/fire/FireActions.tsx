import { useNavigation } from '@react-navigation/native';

import type { Alarm } from '@/api/schema.gen';
import { Box, Button, showErrorToast } from '@/components/shared';
import { useUpdateAlarmFeed } from '@/hooks/use-alarm-feed';
import { useAcknowledgeAlarm } from '@/hooks/use-alarms';
import { useRoster } from '@/hooks/use-roster';
import { useCanOpenRoute } from '@/navigation/route-access';

export function FireActions({ alarm }: { alarm: Alarm }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const acknowledgeAlarm = useAcknowledgeAlarm();
  const updateAlarmFeed = useUpdateAlarmFeed();
  // The network may fail with the fire, so the list is fetched before anyone asks for it.
  useRoster(alarm.siteId, 'rollCall');

  async function acknowledgeFire() {
    try {
      const result = await acknowledgeAlarm.submit(alarm);
      if (result.status === 'sent') updateAlarmFeed(result.data);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function startRollCall() {
    void acknowledgeFire();
    navigation.navigate('RollCall', { siteId: alarm.siteId, alarmId: alarm.id });
  }

  return (
    <Box gap="s" paddingHorizontal="m" paddingTop="sm" paddingBottom="s">
      <Button
        label="Acknowledge"
        backgroundColor="white"
        labelColor="fireDeep"
        isLoading={acknowledgeAlarm.isPending}
        onPress={acknowledgeFire}
      />
      {canOpenRoute('RollCall') && (
        <Button
          label="Acknowledge and start roll call"
          backgroundColor="scrim"
          labelColor="white"
          paddingHorizontal="m"
          isDisabled={acknowledgeAlarm.isPending}
          onPress={startRollCall}
        />
      )}
    </Box>
  );
}

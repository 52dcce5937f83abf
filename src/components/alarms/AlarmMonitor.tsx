import { useEffect, useRef } from 'react';

import type { Alarm } from '@/api/schema.gen';
import { FireOverlay } from '@/components/fire/FireOverlay';
import { usePolledAlarms } from '@/hooks/use-alarm-feed';
import { useCanOpenRoute } from '@/navigation/route-access';
import { useRouteBadge } from '@/navigation/route-badges';
import { useDeviceServices } from '@/services/context';

/** Watches the alarms of all the user's sites from any screen, if their role may see alarms. */
export function AlarmMonitor() {
  const canOpenRoute = useCanOpenRoute();
  return canOpenRoute('Alarms') ? <ActiveAlarmMonitor /> : null;
}

function ActiveAlarmMonitor() {
  const openAlarms = usePolledAlarms().filter((alarm) => alarm.state === 'open');
  useRouteBadge('Alarms', openAlarms.length);
  useNewAlarmFeedback(openAlarms);
  return <FireOverlay openAlarms={openAlarms} />;
}

function useNewAlarmFeedback(openAlarms: Alarm[]): void {
  const { haptics } = useDeviceServices();
  const knownIdsRef = useRef(new Set(openAlarms.map((alarm) => alarm.id)));

  useEffect(() => {
    const hasNewAlarm = openAlarms.some((alarm) => !knownIdsRef.current.has(alarm.id));
    knownIdsRef.current = new Set(openAlarms.map((alarm) => alarm.id));
    if (hasNewAlarm) haptics.playFeedback('warning');
  }, [openAlarms, haptics]);
}

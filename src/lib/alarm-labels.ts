import type { Alarm, AlarmType } from '@/api/schema.gen';

import { joinParts } from './format-text';
import { formatTime, formatTimeWithSeconds } from './format-time';

export const ALARM_TITLES: Record<AlarmType, string> = {
  fire: 'Fire alarm',
  doorForced: 'Door forced',
  doorHeld: 'Door held open',
  tamper: 'Reader tampered',
  deviceOffline: 'Reader offline',
  blocklistHit: 'Blocklist match',
};

/** Returns the door or visitor that the alarm is about. */
export function getAlarmSubject(alarm: Alarm): string {
  return alarm.doorName ?? alarm.visitorName ?? alarm.siteName;
}

export function describeAlarm(alarm: Alarm): string {
  return joinParts(ALARM_TITLES[alarm.type], getAlarmSubject(alarm));
}

export function describeAlarmCause({ type, onsetAt }: Alarm): string {
  switch (type) {
    case 'fire':
      return 'The fire panel sent an alarm signal';
    case 'doorForced':
      return 'Opened with no swipe in the last 5 seconds';
    case 'doorHeld':
      return onsetAt
        ? `Opened at ${formatTimeWithSeconds(onsetAt)} and not closed in time`
        : 'Not closed in time';
    case 'tamper':
      return 'The reader was opened or pulled off the wall';
    case 'deviceOffline':
      return onsetAt ? `Last heard from at ${formatTime(onsetAt)}` : 'The reader stopped answering';
    case 'blocklistHit':
      return 'Check-in was stopped by the blocklist';
  }
}

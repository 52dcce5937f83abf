import type { Alarm, AlarmState, AlarmType } from '@/api/schema.gen';
import type { IconName, TagProps } from '@/components/shared';
import type { Tone } from '@/theme/theme';

interface AlarmBadge {
  icon: IconName;
  tone: Tone;
}

export const ALARM_BADGES: Record<AlarmType, AlarmBadge> = {
  fire: { icon: 'flame', tone: 'danger' },
  doorForced: { icon: 'warning', tone: 'danger' },
  doorHeld: { icon: 'timer', tone: 'accent' },
  tamper: { icon: 'construct', tone: 'violet' },
  deviceOffline: { icon: 'hardware-chip', tone: 'info' },
  blocklistHit: { icon: 'hand-left', tone: 'danger' },
};

export const ALARM_STATE_TAGS: Record<AlarmState, TagProps> = {
  open: { label: 'Open', tone: 'danger' },
  acknowledged: { label: 'Acknowledged', tone: 'accent' },
  resolved: { label: 'Resolved', tone: 'success' },
};

/** A resolved alarm is grey, so that the unresolved ones stand out. */
export function getAlarmBadge({ type, state }: Alarm): AlarmBadge {
  return state === 'resolved' ? { ...ALARM_BADGES[type], tone: 'neutral' } : ALARM_BADGES[type];
}

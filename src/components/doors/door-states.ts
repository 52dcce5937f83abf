import type { DoorState } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';
import type { Tone } from '@/theme/theme';

export const DOOR_STATES: Record<DoorState, { label: string; tone: Tone; icon: IconName }> = {
  forced: { label: 'Forced', tone: 'danger', icon: 'warning' },
  held: { label: 'Held open', tone: 'accent', icon: 'timer' },
  offline: { label: 'Offline', tone: 'neutral', icon: 'cloud-offline' },
  open: { label: 'Open', tone: 'info', icon: 'lock-open' },
  closed: { label: 'Closed', tone: 'success', icon: 'lock-closed' },
};

import type { Alarm } from '@/api/schema.gen';

import { FireBanner } from './FireBanner';
import { useUnsentFireAlarms } from './use-unsent-fire-alarms';

/** Shows the banner of the newest fire in `openAlarms` that this phone has not acknowledged. */
export function FireOverlay({ openAlarms }: { openAlarms: Alarm[] }) {
  const unsentIds = useUnsentFireAlarms().map((alarm) => alarm.id);
  const [newestFire, ...otherFires] = openAlarms.filter(
    (alarm) => alarm.type === 'fire' && !unsentIds.includes(alarm.id),
  );
  if (!newestFire) return null;
  return <FireBanner key={newestFire.id} alarm={newestFire} otherFireCount={otherFires.length} />;
}

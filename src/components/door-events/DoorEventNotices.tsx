import type { DoorEvent } from '@/api/schema.gen';
import { Banner } from '@/components/shared';

import { DENIAL_REASONS } from './door-event-labels';

/** Explains an event's denial, warning and clock flag. */
export function DoorEventNotices({ event }: { event: DoorEvent }) {
  const reason = event.denialReason && DENIAL_REASONS[event.denialReason];
  return (
    <>
      {reason && <Banner tone="danger" title={reason.label} message={reason.explanation} />}
      {event.warning && (
        <Banner
          title="Anti-passback warning"
          message="This person swiped the same way twice in a row. This door allows it."
        />
      )}
      {event.clockFlag && (
        <Banner
          icon="time-outline"
          title="Reader clock wrong"
          message="The reader gave an impossible time, so this doesn't count for presence or attendance."
        />
      )}
    </>
  );
}

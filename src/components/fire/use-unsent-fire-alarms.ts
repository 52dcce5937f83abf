import { useShallow } from 'zustand/react/shallow';

import type { Alarm } from '@/api/schema.gen';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useWriteQueueStore, type QueuedWrite } from '@/store/write-queue';

/** After this long a request in flight counts as unsent, so a weak signal cannot block the app. */
const SLOW_REQUEST_THRESHOLD_MS = 1_500;

function getFireAlarm({ row }: QueuedWrite): Alarm | undefined {
  return row?.type === 'Alarm' && row.data.type === 'fire' ? row.data : undefined;
}

/** Returns the fire alarms that this phone has acknowledged or resolved but not yet reported. */
export function useUnsentFireAlarms(): Alarm[] {
  const writes = useWriteQueueStore(
    useShallow((state) =>
      state.writes.filter((write) => write.state !== 'refused' && getFireAlarm(write)),
    ),
  );
  const slowWrites = useDebouncedValue(writes, SLOW_REQUEST_THRESHOLD_MS);
  return writes
    .filter((write) => write.state !== 'sending' || slowWrites.includes(write))
    .flatMap((write) => getFireAlarm(write) ?? []);
}

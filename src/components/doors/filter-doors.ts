import type { DoorName } from '@/api/schema.gen';
import { matchesSearch } from '@/lib/matches-search';

/** Returns the doors whose name or site matches `search`. */
export function filterDoors(doors: readonly DoorName[], search: string): DoorName[] {
  return doors.filter((door) => matchesSearch(`${door.name} ${door.siteName}`, search));
}

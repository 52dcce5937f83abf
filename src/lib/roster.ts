import { millisecondsInDay } from 'date-fns/constants';

import type { OccupantStatus, RollCallMark, Roster, RosterVisitor } from '@/api/schema.gen';

import { joinParts } from './format-text';
import { matchesSearch } from './matches-search';

/** A person, or a visitor if it has a `hostName`. */
export interface Occupant extends Omit<RosterVisitor, 'hostName'> {
  hostName?: string;
  lastDoorName?: string;
}

export type StatusesById = ReadonlyMap<string, OccupantStatus>;
export type StatusCounts = Record<OccupantStatus, number>;

/** Returns the visitors, whom no colleague will miss, and then the people. Each are in name order. */
export function listOccupants({
  people,
  visitors,
  doorNames,
}: Omit<Roster, 'generatedAt'>): Occupant[] {
  const employees = people.ids.map((id, index) => ({
    id,
    fullName: people.fullNames[index]!,
    phone: people.phones[index] || undefined,
    badgeDigests: people.badgeDigests[index]!,
    lastDoorName: doorNames[people.lastDoorIndexes[index]!],
    lastAtMs: people.lastAtMs[index]!,
    isInside: people.isInside[index]!,
  }));
  return [...visitors, ...employees];
}

/** The server applies the same rule to the report. The phone needs its own to work offline. */
export function getOccupantStatus(
  { isInside, lastAtMs }: Pick<Occupant, 'isInside' | 'lastAtMs'>,
  mark: RollCallMark | undefined,
  startedAtMs: number,
): OccupantStatus {
  if (mark?.isSafe) return isInside && lastAtMs > mark.atMs ? 'reentered' : 'safe';
  if (!isInside) return 'left';
  return startedAtMs - lastAtMs >= millisecondsInDay ? 'stale' : 'missing';
}

export function countStatuses(statuses: StatusesById): StatusCounts {
  const counts = { reentered: 0, missing: 0, stale: 0, left: 0, safe: 0 };
  for (const status of statuses.values()) counts[status] += 1;
  return counts;
}

export function countMissing(counts: StatusCounts): number {
  return counts.missing + counts.reentered;
}

/** Name matches come first, so that a search for a host does not put their visitor on top. */
export function searchOccupants(occupants: Occupant[], search: string): Occupant[] {
  const matches = occupants.filter((occupant) => matchesOccupant(occupant, search));
  const isNameMatch = ({ fullName }: Occupant) => matchesSearch(fullName, search);
  return [...matches.filter(isNameMatch), ...matches.filter((match) => !isNameMatch(match))];
}

function matchesOccupant({ fullName, hostName, lastDoorName }: Occupant, search: string): boolean {
  return matchesSearch(
    joinParts(fullName, hostName && `Visitor ${hostName}`, lastDoorName),
    search,
  );
}

import type { RollCallProgress, Roster } from '@/api/schema.gen';

/** Builds a roster of people who came in a minute before `generatedAtMs`. */
export function buildRoster(fullNames: string[], generatedAtMs = Date.now()): Roster {
  const serialNumbers = fullNames.map((_, index) => String(index).padStart(12, '0'));
  return {
    generatedAt: new Date(generatedAtMs).toISOString(),
    doorNames: ['Main entrance'],
    people: {
      ids: serialNumbers.map((serialNumber) => `00000000-0000-7000-8000-${serialNumber}`),
      fullNames,
      phones: fullNames.map(() => '+13125550100'),
      badgeDigests: serialNumbers.map((serialNumber) => [serialNumber]),
      lastDoorIndexes: fullNames.map(() => 0),
      lastAtMs: fullNames.map(() => generatedAtMs - 60_000),
      isInside: fullNames.map(() => true),
    },
    visitors: [],
  };
}

export function buildRollCall(overrides: Partial<RollCallProgress> = {}): RollCallProgress {
  return {
    id: 'roll-call-1',
    aliasIds: ['roll-call-1'],
    isDrill: false,
    startedAt: new Date().toISOString(),
    marks: [],
    ...overrides,
  };
}

import type { OccupantStatus } from '@/api/schema.gen';
import type { Tone } from '@/theme/theme';

export const STATUSES_BY_URGENCY: OccupantStatus[] = [
  'reentered',
  'missing',
  'stale',
  'left',
  'safe',
];

export const OCCUPANT_STATUSES: Record<
  OccupantStatus,
  { label: string; shortLabel?: string; tone: Tone }
> = {
  reentered: { label: 'Went back in', tone: 'danger' },
  missing: { label: 'Missing', tone: 'danger' },
  stale: { label: 'Not seen for 24 hours', shortLabel: 'Not seen', tone: 'neutral' },
  left: { label: 'Swiped out', tone: 'info' },
  safe: { label: 'Safe', tone: 'success' },
};

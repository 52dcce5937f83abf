import type { AuditEntry } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';
import type { Tone } from '@/theme/theme';

const ICONS_BY_ENTITY_TYPE: Record<string, IconName> = {
  accessGroup: 'key',
  alarm: 'notifications',
  blockEntry: 'ban',
  correction: 'create',
  credential: 'card',
  door: 'lock-closed',
  gateway: 'hardware-chip',
  holiday: 'sunny',
  import: 'cloud-upload',
  leaveRequest: 'airplane',
  leaveType: 'airplane',
  organisation: 'briefcase',
  overtime: 'timer',
  person: 'person',
  policy: 'options',
  report: 'bar-chart',
  rollCall: 'megaphone',
  shift: 'time',
  site: 'business',
  user: 'person-circle',
  visitor: 'id-card',
};

const REMOVING_ACTION_PATTERN = /deleted|revoked|deactivated|rejected|denied|cancelled/i;
const ADDING_ACTION_PATTERN = /created|enrolled|reactivated|approved|invited|imported/i;

function getActionTone(action: string): Tone {
  if (REMOVING_ACTION_PATTERN.test(action)) return 'danger';
  if (ADDING_ACTION_PATTERN.test(action)) return 'success';
  return action === 'updated' ? 'info' : 'accent';
}

export function getEntityIcon(entityType: string): IconName {
  return ICONS_BY_ENTITY_TYPE[entityType] ?? 'document-text';
}

export function getAuditAppearance({ entityType, action }: AuditEntry) {
  return { icon: getEntityIcon(entityType), tone: getActionTone(action) };
}

import { isValid, parseISO } from 'date-fns';

import type { AuditEntry } from '@/api/schema.gen';
import { DRIVERS } from '@/components/devices/drivers';
import { formatDateWithYear, formatTime } from '@/lib/format-time';
import { ROLE_LABELS } from '@/lib/roles';

/** One field of an audited record, in the user's words. */
export interface AuditField {
  label: string;
  /** The value that an edit replaced, or the items that it removed from a list. */
  removed?: string;
  /** The value that an edit set, or the items that it added to a list. */
  added?: string;
  /** The value of a field that is not part of an edit. */
  value?: string;
}

const EMPTY_VALUE = 'None';
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const CAMEL_CASE_PATTERN = /^[a-z][a-zA-Z]*$/;
const HIDDEN_KEY_PATTERN = /^(id|version)$|Ids$/;
// Only these fields are reworded, so that what a user typed stays as it is.
const ENUM_KEY_PATTERN =
  /(kind|status|state|role|edition|deployment|driver|mode|passback|direction|result|decision|channels?|half|match)$/i;

const LABELS_BY_IDENTIFIER = new Map<string, string>([
  ...Object.entries(DRIVERS).map(([driver, { label }]) => [driver, label] as const),
  ...Object.entries({
    ...ROLE_LABELS,
    antiPassback: 'Anti-passback',
    antiPassbackReset: 'Anti-passback reset',
    blockEntry: 'Blocklist entry',
    clientServer: 'Client-server',
    deviceAddress: 'IP address',
    directionMode: 'Direction',
    driver: 'Device type',
    email: 'E-mail',
    adminEmail: 'Admin e-mail',
    heldOpenSeconds: 'Held-open alarm, in seconds',
    pin: 'PIN',
    reader: 'Reader ID',
    readerId: 'Reader ID',
    sms: 'SMS',
    timezone: 'Time zone',
  }),
]);

/** Turns a camel-case name into words: "accessGroup" becomes "Access group". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`).trim();
  return LABELS_BY_IDENTIFIER.get(identifier) ?? words.charAt(0).toUpperCase() + words.slice(1);
}

/** Says what happened: "Door updated", "Gateway key rotated", "Card revoked". */
export function describeAuditAction({ entityType, action, after }: AuditEntry): string {
  const subject =
    entityType === 'credential' && typeof after?.kind === 'string' ? after.kind : entityType;
  return `${formatIdentifier(subject)} ${formatIdentifier(action).toLowerCase()}`;
}

/** The command line and periodic jobs have no user. */
export function getActorName({ actorName }: AuditEntry): string {
  return actorName ?? 'Lintel server';
}

function formatText(key: string, text: string): string {
  const isCalendarDate = isValid(parseISO(text));
  if (isCalendarDate && DATE_PATTERN.test(text)) return formatDateWithYear(text);
  if (isCalendarDate && TIMESTAMP_PATTERN.test(text))
    return `${formatDateWithYear(text)}, ${formatTime(text)}`;
  return ENUM_KEY_PATTERN.test(key) && CAMEL_CASE_PATTERN.test(text)
    ? formatIdentifier(text)
    : text;
}

/** Returns an empty string for a value that is not set. */
function formatValue(key: string, value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return formatText(key, value);
  if (Array.isArray(value)) return value.map((item) => formatValue(key, item)).join('\n');
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .filter(([name, item]) => isVisible(name, item) && formatValue(name, item))
    .map(([name, item]) => `${formatIdentifier(name)}: ${formatValue(name, item)}`)
    .join(', ');
}

function isVisible(key: string, value: unknown): boolean {
  return !HIDDEN_KEY_PATTERN.test(key) && !(key.endsWith('Id') && UUID_PATTERN.test(String(value)));
}

/** Formats `value` without the list items that `other` has too. */
function formatDifference(key: string, value: unknown, other: unknown): string | undefined {
  if (!Array.isArray(value) || !Array.isArray(other)) return formatValue(key, value) || EMPTY_VALUE;
  const otherItems = new Set(other.map((item) => formatValue(key, item)));
  return (
    formatValue(
      key,
      value.filter((item) => !otherItems.has(formatValue(key, item))),
    ) || undefined
  );
}

/** Lists an entry's fields, whatever feature wrote it. Fields that are empty throughout are left out. */
export function listAuditFields({
  before,
  after,
}: Pick<AuditEntry, 'before' | 'after'>): AuditField[] {
  return Object.entries({ ...before, ...after }).flatMap(([key, latestValue]): AuditField[] => {
    if (!isVisible(key, latestValue ?? before?.[key])) return [];
    const label = formatIdentifier(key);
    if (before && after && formatValue(key, before[key]) !== formatValue(key, after[key])) {
      const removed = key in before ? formatDifference(key, before[key], after[key]) : undefined;
      const added = formatDifference(key, after[key], before[key]);
      if (removed || added) return [{ label, removed, added }];
    }
    const value = formatValue(key, latestValue);
    return value ? [{ label, value }] : [];
  });
}

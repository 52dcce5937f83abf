import type { ColumnMapping } from '@/api/imports';
import type { ImportField, ImportKind, ImportLayout } from '@/api/schema.gen';

import { formatCount } from './format-text';

export const FIELD_LABELS: Record<ImportField, string> = {
  employeeCode: 'Employee code',
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  siteName: 'Site name',
  email: 'E-mail',
  phone: 'Phone',
  accessGroup: 'Access group',
  shift: 'Shift',
  cardNumber: 'Card number',
  kind: 'Kind',
  value: 'Value',
};

export const OPTIONAL_FIELDS: Record<ImportKind, ImportField[]> = {
  people: ['email', 'phone', 'accessGroup', 'shift', 'cardNumber'],
  credentials: [],
};

/** Whether the name comes from two columns. A field that awaits its column holds an empty string. */
export function hasSplitName(mapping: ColumnMapping): boolean {
  return mapping.firstName !== undefined || mapping.lastName !== undefined;
}

export function setNameSplit(mapping: ColumnMapping, isSplit: boolean): ColumnMapping {
  const { fullName = '', firstName = '', lastName, ...otherColumns } = mapping;
  return isSplit
    ? { ...otherColumns, firstName: fullName, lastName: '' }
    : { ...otherColumns, fullName: firstName };
}

export function hasAllColumns({ columns }: ImportLayout, mapping: ColumnMapping): boolean {
  return Object.values(mapping).every(
    (columnName) => !columnName || columns.some(({ name }) => name === columnName),
  );
}

export function listRequiredFields(kind: ImportKind, mapping: ColumnMapping): ImportField[] {
  if (kind === 'credentials') return ['employeeCode', 'kind', 'value'];
  return hasSplitName(mapping)
    ? ['employeeCode', 'firstName', 'lastName', 'siteName']
    : ['employeeCode', 'fullName', 'siteName'];
}

/** Returns text such as "243 people" or "1 credential". */
export function formatImportCount(kind: ImportKind, count: number): string {
  return kind === 'people'
    ? formatCount(count, 'person', 'people')
    : formatCount(count, 'credential');
}

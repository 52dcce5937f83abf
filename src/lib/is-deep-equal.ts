import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Compares plain objects and arrays by value. As the comparator of `memo`, it skips a row that a
 * refetch only moved to another index, where the query cache gives it a new identity.
 */
export function isDeepEqual<Value>(previous: Value, next: Value): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

import { useMemo } from 'react';

import { checkImport, getImport, listImports } from '@/api/imports';
import type { ImportJob } from '@/api/schema.gen';
import { groupRows } from '@/lib/import-rows';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useDebouncedValue } from './use-debounced-value';

export const useImports = () => usePagedQuery('imports', listImports());

/** A committed import never changes, and its rows are too many to store on the phone. */
export const useImport = (id: string) => useApiQuery([], getImport(id), { persistence: 'never' });

/**
 * Returns a preview's rows. An exclusion shows at once; the server then checks the other rows again,
 * because leaving one out can clear a duplicate or make room within the people limit.
 */
export function usePreviewRows(preview: ImportJob, excludedRows: number[]) {
  const checkedExclusions = useDebouncedValue(excludedRows);
  const request = checkedExclusions.length > 0 ? checkImport(preview.id, checkedExclusions) : null;
  const check = useApiQuery([], request, { persistence: 'never', keepsPreviousData: true });
  const { errors } = (request && check.data) ?? preview;
  const groups = useMemo(
    () => groupRows({ rows: preview.rows, errors, skippedRows: excludedRows }),
    [preview.rows, errors, excludedRows],
  );
  return { groups, isChecking: checkedExclusions !== excludedRows || check.isFetching };
}

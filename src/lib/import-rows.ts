import type { ImportJob, ImportRow } from '@/api/schema.gen';

export type RowStatus = 'valid' | 'skipped' | 'failed';

export interface CheckedRow extends ImportRow {
  status: RowStatus;
  error?: string;
}

export type RowGroups = Record<RowStatus | 'all', CheckedRow[]>;

/** Groups a job's rows by outcome, in file order. A skipped row has no error. */
export function groupRows({
  rows = [],
  errors,
  skippedRows,
}: Pick<ImportJob, 'rows' | 'errors' | 'skippedRows'>): RowGroups {
  const skippedRowNumbers = new Set(skippedRows);
  const errorsByRowNumber = new Map(errors.map(({ row, message }) => [row, message]));

  const all = rows.map((row): CheckedRow => {
    if (row.isRepeatedHeader || skippedRowNumbers.has(row.row))
      return { ...row, status: 'skipped' };
    const error = errorsByRowNumber.get(row.row);
    return { ...row, status: error ? 'failed' : 'valid', error };
  });
  const listRows = (status: RowStatus) => all.filter((row) => row.status === status);
  return {
    all,
    valid: listRows('valid'),
    skipped: listRows('skipped'),
    failed: listRows('failed'),
  };
}

export function getRowTitle({ values, isRepeatedHeader }: ImportRow): string {
  if (isRepeatedHeader) return 'Column names';
  return values.fullName ?? values.employeeCode ?? 'No name';
}

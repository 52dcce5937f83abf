import type { ImportColumn } from '@/api/schema.gen';
import { MenuRow, OptionSheet, useSheet, type Option } from '@/components/shared';
import { joinParts } from '@/lib/format-text';

const MAX_SAMPLES_LENGTH = 26;
const NO_COLUMN_OPTION: Option<string> = { value: '', label: "Don't import" };

const APPEARANCES = {
  mapped: { icon: 'checkmark', tone: 'success' },
  optional: { icon: 'remove', tone: 'neutral', description: 'Not imported' },
  missing: { icon: 'help', tone: 'accent', description: 'Choose a column' },
  invalid: { icon: 'alert', tone: 'danger', description: 'Choose a column' },
} as const;

interface ColumnPickerProps {
  label: string;
  columns: ImportColumn[];
  columnName?: string;
  /** How the field looks while it has no column. */
  emptyStatus: Exclude<keyof typeof APPEARANCES, 'mapped'>;
  isDisabled: boolean;
  onChange: (columnName: string | undefined) => void;
}

/** Returns as many of the column's samples as fit on one line. */
function describeColumn({ samples, isPin }: ImportColumn): string {
  if (isPin) return "PINs can't be imported";
  const fittingSamples = samples.filter(
    (_, index) =>
      index === 0 || joinParts(...samples.slice(0, index + 1)).length <= MAX_SAMPLES_LENGTH,
  );
  return joinParts(...fittingSamples) || 'Empty in the first rows';
}

/** A MenuGroup row that chooses the column of one field, and shows its sample values. */
export function ColumnPicker({
  label,
  columns,
  columnName = '',
  emptyStatus,
  isDisabled,
  onChange,
}: ColumnPickerProps) {
  const sheet = useSheet();
  const selectedColumn = columns.find(({ name }) => name === columnName);
  const options = columns.map((column) => ({
    value: column.name,
    label: column.name,
    description: describeColumn(column),
    isDisabled: column.isPin,
  }));

  return (
    <>
      <MenuRow
        label={label}
        description={selectedColumn && `From “${columnName}”\n${describeColumn(selectedColumn)}`}
        {...APPEARANCES[selectedColumn ? 'mapped' : emptyStatus]}
        hasChevron
        onPress={isDisabled ? undefined : sheet.open}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        subtitle="Choose the column that holds it."
        options={emptyStatus === 'optional' ? [NO_COLUMN_OPTION, ...options] : options}
        value={columnName}
        onSelect={(name) => onChange(name || undefined)}
      />
    </>
  );
}

import type { ImportColumn } from '@/api/schema.gen';
import { OptionSheet, PickerField, useSheet, type PickerAppearance } from '@/components/shared';
import { joinParts } from '@/lib/format-text';

const MAX_SAMPLES_LENGTH = 44;

interface ColumnPickerProps extends PickerAppearance {
  columns: ImportColumn[];
  columnName?: string;
  error?: string;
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

/** Chooses the column that fills one field, and shows its sample values. */
export function ColumnPicker({ columns, columnName, onChange, ...fieldProps }: ColumnPickerProps) {
  const sheet = useSheet();
  const selectedColumn = columns.find(({ name }) => name === columnName);
  return (
    <>
      <PickerField
        {...fieldProps}
        value={columnName}
        placeholder={fieldProps.isOptional ? 'Not imported' : 'Choose a column'}
        hint={selectedColumn && describeColumn(selectedColumn)}
        onPress={sheet.open}
        onClear={fieldProps.isOptional ? () => onChange(undefined) : undefined}
      />
      <OptionSheet
        {...sheet.props}
        title={fieldProps.label}
        subtitle="Choose the column that holds it."
        options={columns.map((column) => ({
          value: column.name,
          label: column.name,
          description: describeColumn(column),
          isDisabled: column.isPin,
        }))}
        value={columnName}
        onSelect={onChange}
      />
    </>
  );
}

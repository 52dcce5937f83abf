import type { ColumnMapping } from '@/api/imports';
import type { ImportColumn, ImportField, ImportKind, ImportLayout } from '@/api/schema.gen';
import { Banner, MenuGroup } from '@/components/shared';
import { FIELD_LABELS, listRequiredFields, OPTIONAL_FIELDS } from '@/lib/import-fields';

import { ColumnPicker } from './ColumnPicker';

const MIN_RECOGNISED_COLUMN_COUNT = 2;

interface MappingFieldsProps {
  kind: ImportKind;
  layout: ImportLayout;
  mapping: ColumnMapping;
  showsErrors: boolean;
  isDisabled: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

function describeUnusedColumns(
  columns: ImportColumn[],
  mapping: ColumnMapping,
): string | undefined {
  const unusedColumns = columns.filter(({ name }) => !Object.values(mapping).includes(name));
  if (unusedColumns.length === 0 || unusedColumns.length === columns.length) return undefined;
  const pinNote = unusedColumns.some(({ isPin }) => isPin) ? ' Lintel generates PINs itself.' : '';
  return `Left out: ${unusedColumns.map(({ name }) => name).join(', ')}.${pinNote}`;
}

export function MappingFields({
  kind,
  layout,
  mapping,
  showsErrors,
  isDisabled,
  onChange,
}: MappingFieldsProps) {
  const isHeaderRecognised =
    Object.keys(layout.suggestedMapping).length >= MIN_RECOGNISED_COLUMN_COUNT;
  const unusedColumnsNote = describeUnusedColumns(layout.columns, mapping);

  const getPickerProps = (field: ImportField) => ({
    label: FIELD_LABELS[field],
    columns: layout.columns,
    columnName: mapping[field],
    isDisabled,
    onChange: (columnName?: string) => onChange({ ...mapping, [field]: columnName }),
  });

  return (
    <>
      {!isHeaderRecognised && (
        <Banner
          tone="info"
          message={`Row ${layout.headerRow} is read as the column names, so it isn't imported. If it holds data, add a row of names above it.`}
        />
      )}
      <MenuGroup title="Required">
        {listRequiredFields(kind, mapping).map((field) => (
          <ColumnPicker
            key={field}
            {...getPickerProps(field)}
            emptyStatus={showsErrors ? 'invalid' : 'missing'}
          />
        ))}
      </MenuGroup>
      {OPTIONAL_FIELDS[kind].length > 0 && (
        <MenuGroup title="Optional">
          {OPTIONAL_FIELDS[kind].map((field) => (
            <ColumnPicker key={field} {...getPickerProps(field)} emptyStatus="optional" />
          ))}
        </MenuGroup>
      )}
      {unusedColumnsNote ? <Banner tone="neutral" message={unusedColumnsNote} /> : null}
    </>
  );
}

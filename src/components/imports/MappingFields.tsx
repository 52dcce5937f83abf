import type { ColumnMapping } from '@/api/imports';
import type { ImportField, ImportKind, ImportLayout } from '@/api/schema.gen';
import { Banner, MenuGroup, SwitchRow } from '@/components/shared';
import {
  FIELD_LABELS,
  hasSplitName,
  listRequiredFields,
  OPTIONAL_FIELDS,
  setNameSplit,
} from '@/lib/import-fields';

import { ColumnPicker } from './ColumnPicker';

interface MappingFieldsProps {
  kind: ImportKind;
  layout: ImportLayout;
  mapping: ColumnMapping;
  invalidFields: ImportField[];
  isDisabled: boolean;
  onChange: (mapping: ColumnMapping) => void;
}

export function MappingFields({
  kind,
  layout,
  mapping,
  invalidFields,
  isDisabled,
  onChange,
}: MappingFieldsProps) {
  const mappedNames = Object.values(mapping);
  const unusedColumns = layout.columns.filter(({ name }) => !mappedNames.includes(name));
  const pinNote = unusedColumns.some(({ isPin }) => isPin) ? ' Lintel generates PINs itself.' : '';

  const renderPicker = (field: ImportField) => (
    <ColumnPicker
      key={field}
      label={FIELD_LABELS[field]}
      columns={layout.columns}
      columnName={mapping[field]}
      isOptional={OPTIONAL_FIELDS[kind].includes(field)}
      isDisabled={isDisabled}
      error={invalidFields.includes(field) ? 'Choose the column that holds this.' : undefined}
      onChange={(columnName) => onChange({ ...mapping, [field]: columnName })}
    />
  );

  return (
    <>
      {Object.keys(layout.suggestedMapping).length < 2 && (
        <Banner
          tone="info"
          message={`Row ${layout.headerRow} is read as the column names, so it isn't imported. If it holds data, add a row of names above it.`}
        />
      )}
      {listRequiredFields(kind, mapping).map(renderPicker)}
      {kind === 'people' && (
        <MenuGroup>
          <SwitchRow
            label="Name is in two columns"
            description="Joins a first and a last name."
            value={hasSplitName(mapping)}
            isDisabled={isDisabled}
            onChange={(isSplit) => onChange(setNameSplit(mapping, isSplit))}
          />
        </MenuGroup>
      )}
      {OPTIONAL_FIELDS[kind].map(renderPicker)}
      {unusedColumns.length > 0 && (
        <Banner
          tone="neutral"
          title="Columns left out"
          message={`${unusedColumns.map(({ name }) => name).join(', ')}.${pinNote}`}
        />
      )}
    </>
  );
}

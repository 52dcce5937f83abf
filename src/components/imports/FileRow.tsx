import {
  Box,
  ListRow,
  PressableBox,
  SelectionMark,
  Text,
  useIsLargeText,
} from '@/components/shared';
import { joinParts } from '@/lib/format-text';
import { getRowTitle, type CheckedRow, type RowStatus } from '@/lib/import-rows';
import { sizes, type Tone } from '@/theme/theme';

const STATUS_TONES: Record<RowStatus, Tone> = {
  valid: 'success',
  skipped: 'neutral',
  failed: 'danger',
};

interface FileRowProps {
  row: CheckedRow;
  onPress: (row: CheckedRow) => void;
  /** Adds a checkbox that includes or skips the row. */
  onToggle?: (rowNumber: number) => void;
}

function describeRow({ values, status, isRepeatedHeader }: CheckedRow): string {
  if (isRepeatedHeader) return 'Skipped · repeats the header';
  if (status === 'skipped') return joinParts('Skipped', values.employeeCode);
  return joinParts(values.employeeCode, values.siteName, values.kind, values.value);
}

/** One row of an imported file, under its spreadsheet row number. */
export function FileRow({ row, onPress, onToggle }: FileRowProps) {
  const isLargeText = useIsLargeText();
  const tone = STATUS_TONES[row.status];
  const isIncluded = row.status !== 'skipped';

  const rowNumber = (
    <Box
      minWidth={sizes.touchTarget}
      minHeight={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
      paddingHorizontal="xxs"
      borderRadius="pill"
      backgroundColor={`${tone}Tint`}
    >
      <Text variant="rowTitle" fontSize={14} color={tone} maxFontSizeMultiplier={1.3}>
        {row.row}
      </Text>
    </Box>
  );

  const checkbox = onToggle && !row.isRepeatedHeader && (
    <PressableBox
      role="checkbox"
      aria-label={`Include row ${row.row}`}
      aria-checked={isIncluded}
      onPress={() => onToggle(row.row)}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      alignItems="center"
      justifyContent="center"
    >
      <SelectionMark isSelected={isIncluded} />
    </PressableBox>
  );

  return (
    <ListRow
      // With large text, ListRow may leave out its leading element.
      {...(isLargeText ? { meta: `Row ${row.row}` } : { leading: rowNumber })}
      title={getRowTitle(row)}
      subtitle={row.error ?? describeRow(row)}
      subtitleColor={row.error ? 'danger' : undefined}
      // A ticked box would suggest that a failed row is going to be imported.
      accessory={row.status !== 'failed' && checkbox}
      onPress={row.isRepeatedHeader ? undefined : () => onPress(row)}
    />
  );
}

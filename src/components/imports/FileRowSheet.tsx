import { Banner, Button, DetailList, Sheet } from '@/components/shared';
import { FIELD_LABELS } from '@/lib/import-fields';
import type { CheckedRow } from '@/lib/import-rows';

interface FileRowSheetProps {
  row: CheckedRow;
  onClose: () => void;
  onToggle?: (rowNumber: number) => void;
}

/** Every value that was read from one row. */
export function FileRowSheet({ row, onClose, onToggle }: FileRowSheetProps) {
  const footer = onToggle && (
    <Button
      label={row.status === 'skipped' ? 'Include this row' : 'Skip this row'}
      variant="secondary"
      onPress={() => {
        onClose();
        onToggle(row.row);
      }}
    />
  );

  return (
    <Sheet isOpen onClose={onClose} title={`Row ${row.row}`} footer={footer}>
      {row.error ? <Banner tone="danger" message={row.error} /> : null}
      <DetailList
        items={Object.entries(FIELD_LABELS).map(([field, label]) => ({
          label,
          value: row.values[field],
        }))}
      />
    </Sheet>
  );
}

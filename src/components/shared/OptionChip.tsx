import { PickerChip } from './PickerChip';
import type { Option } from './sheets/OptionRow';
import { OptionSheet } from './sheets/OptionSheet';
import { useSheet } from './sheets/use-sheet';

interface OptionChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  emptyMessage?: string;
}

/** A filter chip that chooses one of `options` in a sheet, and clears to `undefined`. */
export function OptionChip<Value>({ label, onChange, ...sheetProps }: OptionChipProps<Value>) {
  const sheet = useSheet();
  const { options, value } = sheetProps;
  return (
    <>
      <PickerChip
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={sheet.open}
        onClear={() => onChange(undefined)}
      />
      <OptionSheet {...sheet.props} {...sheetProps} title={label} onSelect={onChange} />
    </>
  );
}

export function toNameOptions(records: readonly { id: string; name: string }[]): Option<string>[] {
  return records.map(({ id, name }) => ({ value: id, label: name }));
}

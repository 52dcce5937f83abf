import type { DoorName } from '@/api/schema.gen';
import { PickerField, useFormField, useSheet, type PickerAppearance } from '@/components/shared';
import { useDoorNames } from '@/hooks/use-doors';

import { DoorPickerSheet } from './DoorPickerSheet';

interface DoorFieldProps extends Partial<PickerAppearance> {
  name: string;
  /** Offers only this site's doors. */
  siteId?: string;
  onSelect?: (door: DoorName) => void;
}

/** Picks a door. The field's value is its ID; an optional field can be cleared, to `null`. */
export function DoorField({ name, siteId, onSelect, ...appearance }: DoorFieldProps) {
  const { value, error, setValue } = useFormField<string | null>(name);
  const doors = useDoorNames().items;
  const sheet = useSheet();

  return (
    <>
      <PickerField
        label="Door"
        placeholder="Choose a door"
        {...appearance}
        value={doors.find((door) => door.id === value)?.name}
        error={error}
        onPress={sheet.open}
        onClear={appearance.isOptional ? () => setValue(null) : undefined}
      />
      <DoorPickerSheet
        {...sheet.props}
        siteId={siteId}
        value={value}
        onSelect={(door) => {
          setValue(door.id);
          onSelect?.(door);
        }}
      />
    </>
  );
}

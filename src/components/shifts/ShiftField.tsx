import { useNavigation } from '@react-navigation/native';

import {
  PagedOptionSheet,
  PickerField,
  useFormField,
  useSheet,
  type PickerAppearance,
} from '@/components/shared';
import { useShifts } from '@/hooks/use-shifts';
import { matchesSearch } from '@/lib/matches-search';
import { useCanOpenRoute } from '@/navigation/route-access';

import { describeShiftHours } from './shift-text';

interface ShiftFieldProps extends Partial<PickerAppearance> {
  name: string;
  /** The name of the initial shift, shown while the list of shifts is unavailable. */
  fallbackName?: string;
}

function useMatchingShifts(search: string) {
  const query = useShifts();
  const items = query.items.filter((shift) => matchesSearch(shift.name, search));
  return { ...query, data: query.data && { pages: [{ items }] } };
}

/** Picks a shift. The field's value is its ID; an optional field clears to `null`. */
export function ShiftField({
  name,
  fallbackName = 'Current shift',
  ...appearance
}: ShiftFieldProps) {
  const { value, error, setValue } = useFormField<string | null>(name);
  const selectedShift = useShifts().items.find(({ id }) => id === value);
  const sheet = useSheet();
  const navigation = useNavigation();
  const canAddShift = useCanOpenRoute()('ShiftEditor');
  const addShift = () => {
    sheet.close();
    navigation.navigate('ShiftEditor');
  };

  return (
    <>
      <PickerField
        label="Shift"
        placeholder="Choose a shift"
        {...appearance}
        value={value ? (selectedShift?.name ?? fallbackName) : undefined}
        error={error}
        onPress={sheet.open}
        onClear={appearance.isOptional ? () => setValue(null) : undefined}
      />
      <PagedOptionSheet
        {...sheet.props}
        title="Shift"
        searchPlaceholder="Search shifts"
        useItems={useMatchingShifts}
        getOption={(shift) => ({
          value: shift.id,
          label: shift.name,
          description: describeShiftHours(shift),
        })}
        selectedValues={value ? [value] : []}
        onSelect={(shift) => setValue(shift.id)}
        empty={{
          illustration: 'calendar',
          title: 'No shifts yet',
          message: canAddShift
            ? 'A shift sets the working hours for attendance.'
            : 'Shifts appear here once an administrator adds them.',
          action: canAddShift ? { label: 'Add a shift', onPress: addShift } : undefined,
        }}
      />
    </>
  );
}

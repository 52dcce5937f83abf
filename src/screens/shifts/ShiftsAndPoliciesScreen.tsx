import { useState } from 'react';
import { ScrollView } from 'react-native';

import {
  IconButton,
  ListSkeleton,
  QueryContent,
  Screen,
  ScreenHeader,
  SegmentedControl,
  useBottomPadding,
  useSheet,
} from '@/components/shared';
import { AddHolidaySheet } from '@/components/shifts/AddHolidaySheet';
import { HolidayList } from '@/components/shifts/HolidayList';
import { PolicyMenu } from '@/components/shifts/PolicyMenu';
import { ShiftList } from '@/components/shifts/ShiftList';
import { usePolicy } from '@/hooks/use-policy';
import type { ScreenProps } from '@/navigation/types';
import { theme } from '@/theme/theme';

const TABS = [
  { value: 'shifts', label: 'Shifts' },
  { value: 'holidays', label: 'Holidays' },
  { value: 'policy', label: 'Policy' },
] as const;

export function ShiftsAndPoliciesScreen({ navigation }: ScreenProps<'ShiftsAndPolicies'>) {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('shifts');
  const policyQuery = usePolicy();
  const paddingBottom = useBottomPadding();
  const holidaySheet = useSheet();
  const addShift = () => navigation.navigate('ShiftEditor');

  const actions = (
    <>
      {tab === 'shifts' && <IconButton icon="add" label="New shift" onPress={addShift} />}
      {tab === 'holidays' && (
        <IconButton icon="add" label="New holiday" onPress={holidaySheet.open} />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Shifts & policies" actions={actions} />}>
      <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      {tab === 'shifts' && <ShiftList onAdd={addShift} />}
      {tab === 'holidays' && <HolidayList onAdd={holidaySheet.open} />}
      {tab === 'policy' && (
        <ScrollView contentContainerStyle={{ flexGrow: 1, gap: theme.spacing.sm, paddingBottom }}>
          <QueryContent query={policyQuery} skeleton={<ListSkeleton rowCount={3} />}>
            {(policy) => <PolicyMenu policy={policy} />}
          </QueryContent>
        </ScrollView>
      )}
      <AddHolidaySheet {...holidaySheet.props} />
    </Screen>
  );
}

import { useState } from 'react';

import {
  ConfirmSheet,
  MenuGroup,
  MenuRow,
  OptionSheet,
  showToast,
  useSheet,
} from '@/components/shared';
import { useUpdateVisitorPolicy } from '@/hooks/use-visitor-writes';
import { useVisitorPolicy } from '@/hooks/use-visitors';
import { formatCount } from '@/lib/format-text';

const NEVER = 0;
const DAYS_IN_YEAR = 365;
const OPTIONS = [NEVER, 1, 7, 30, 90, 180, DAYS_IN_YEAR, 2 * DAYS_IN_YEAR].map((dayCount) => ({
  value: String(dayCount),
  label: dayCount === NEVER ? 'Never' : `After ${formatPeriod(dayCount)}`,
}));

function formatPeriod(dayCount: number): string {
  return dayCount % DAYS_IN_YEAR === 0
    ? formatCount(dayCount / DAYS_IN_YEAR, 'year')
    : formatCount(dayCount, 'day');
}

function describeChange(dayCount: number) {
  if (dayCount === NEVER) {
    return {
      title: 'Stop erasing?',
      message: "Details that were already erased don't come back.",
      confirmLabel: 'Keep details',
    };
  }
  return {
    title: `Erase after ${formatPeriod(dayCount)}?`,
    message:
      "Phone numbers, e-mail addresses and photos are erased at every site, for past visits too. Names and times stay. This can't be undone.",
    confirmLabel: 'Start erasing',
    isDestructive: true,
  };
}

/** How long the organisation keeps its visitors' contact details and photos. For admins. */
export function RetentionSetting() {
  const policy = useVisitorPolicy().data;
  const updatePolicy = useUpdateVisitorPolicy();
  const optionSheet = useSheet();
  const [chosenDayCount, setChosenDayCount] = useState<number>();
  if (!policy) return null;

  const { retentionDays } = policy;
  const saveChoice = async () => {
    await updatePolicy.submit({ retentionDays: chosenDayCount || undefined });
    showToast({ title: 'Retention saved' });
  };

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="hourglass"
          tone="violet"
          label="Contact details and photos"
          description={
            retentionDays ? `Erased ${formatPeriod(retentionDays)} after a visit` : 'Never erased'
          }
          onPress={optionSheet.open}
        />
      </MenuGroup>
      <OptionSheet
        {...optionSheet.props}
        title="Erase visitor details"
        subtitle="Counted from the end of each visit."
        options={OPTIONS}
        value={String(retentionDays ?? NEVER)}
        onSelect={(value) => setChosenDayCount(Number(value))}
      />
      {chosenDayCount !== undefined && (
        <ConfirmSheet
          isOpen
          onClose={() => setChosenDayCount(undefined)}
          onConfirm={saveChoice}
          {...describeChange(chosenDayCount)}
        />
      )}
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { describeProblem } from '@/components/attendance/DaysToReview';
import { IconBadge, ListRow } from '@/components/shared';
import { useAttendanceDays } from '@/hooks/use-attendance';
import { useCorrections } from '@/hooks/use-corrections';
import { useSiteToday } from '@/hooks/use-selected-site';
import { addMonthsToMonth, getMonthPart, getMonthRange } from '@/lib/calendar';

interface CorrectionPromptsProps {
  personId: string;
  month: string;
  /** Keeps only this many of the latest days. */
  maxCount?: number;
}

/** A prompt for each incomplete day of `month` that has no correction waiting. */
export function CorrectionPrompts({
  personId,
  month,
  maxCount = Infinity,
}: CorrectionPromptsProps) {
  const navigation = useNavigation();
  // The previous month may not have been paid yet, so its prompts stay on the current one.
  const isCurrentMonth = getMonthPart(useSiteToday()) === month;
  const { from } = getMonthRange(isCurrentMonth ? addMonthsToMonth(month, -1) : month);
  const days = useAttendanceDays({
    personId,
    from,
    to: getMonthRange(month).to,
    status: 'incomplete',
  }).items;
  const pendingDates = useCorrections(personId)
    .items.filter(({ state }) => state === 'pending')
    .map(({ date }) => date);

  return days
    .filter((day) => !pendingDates.includes(day.date))
    .slice(-maxCount)
    .map((day) => (
      <ListRow
        key={day.date}
        leading={<IconBadge icon="alert-circle" tone="info" />}
        title={describeProblem(day)}
        subtitle="Ask HR to correct it"
        hasChevron
        onPress={() =>
          navigation.navigate('CorrectionForm', {
            personId,
            date: day.date,
            direction: day.firstIn ? 'out' : 'in',
          })
        }
      />
    ));
}

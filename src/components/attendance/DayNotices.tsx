import { useNavigation } from '@react-navigation/native';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import { Banner } from '@/components/shared';
import { formatTime } from '@/lib/format-time';

import { isOutPunchMissing } from './explain-figures';

/** What is unusual about a day: a missing punch, punches during leave, or a half day. */
export function DayNotices({ detail }: { detail: AttendanceDayDetail }) {
  const navigation = useNavigation();
  const { day, duty } = detail;
  const leaveName = detail.leaveTypeNames.join(' and ');
  return (
    <>
      {day.status === 'incomplete' && (
        <Banner
          tone="info"
          title={isOutPunchMissing(detail) ? 'No out punch' : 'No in punch'}
          message="Some time is missing from this day until the punch is corrected."
        />
      )}
      {day.hasPunchesDuringLeave && (
        <Banner
          tone="violet"
          icon="flag"
          title="Punched during leave"
          message={`Both the punches and the approved leave (${leaveName}) count. Check which is right.`}
          action={{
            label: 'View leave',
            onPress: () => navigation.navigate('RequestHistory', { personId: day.personId }),
          }}
        />
      )}
      {day.leaveDays > 0 && duty && (
        <Banner
          tone="violet"
          icon="airplane"
          title={`Half day: ${leaveName}`}
          message={`Due at work from ${formatTime(duty.start)} to ${formatTime(duty.end)}.`}
        />
      )}
    </>
  );
}

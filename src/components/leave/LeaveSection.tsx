import { useNavigation } from '@react-navigation/native';

import { RecentRequests } from '@/components/approvals/RecentRequests';
import { Section } from '@/components/shared';
import { useLeaveRequests } from '@/hooks/use-leave';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { parseDate } from '@/lib/site-time';

import { LeaveBalances } from './LeaveBalances';

/** One person's balances in the year of `month` (`YYYY-MM`), and their latest requests. */
export function LeaveSection({ personId, month }: { personId: string; month: string }) {
  const navigation = useNavigation();
  const query = useLeaveRequests(personId);
  const isOwn = useSessionUser().personId === personId;
  const year = parseDate(month).getFullYear();
  const isCurrentYear = parseDate(useSiteToday()).getFullYear() === year;
  const action = isOwn
    ? { label: 'Request leave', onPress: () => navigation.navigate('LeaveForm') }
    : { label: 'Record leave', onPress: () => navigation.navigate('RecordLeave', { personId }) };

  return (
    <Section title={isCurrentYear ? 'Leave' : `Leave in ${year}`} action={action}>
      <LeaveBalances personId={personId} year={year} />
      <RecentRequests personId={personId} kind="leave" items={query.items} />
    </Section>
  );
}

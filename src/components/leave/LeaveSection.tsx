import { RecentRequests } from '@/components/approvals/RecentRequests';
import { Section } from '@/components/shared';
import { useLeaveRequests } from '@/hooks/use-leave';
import { useSiteToday } from '@/hooks/use-selected-site';
import { parseDate } from '@/lib/site-time';

import { LeaveBalances } from './LeaveBalances';
import { useLeaveAction } from './use-leave-action';

/** One person's balances in the year of `month` (`YYYY-MM`), and their latest requests. */
export function LeaveSection({ personId, month }: { personId: string; month: string }) {
  const query = useLeaveRequests(personId);
  const year = parseDate(month).getFullYear();
  const isCurrentYear = parseDate(useSiteToday()).getFullYear() === year;
  const action = useLeaveAction(personId);

  return (
    <Section title={isCurrentYear ? 'Leave' : `Leave in ${year}`} action={action}>
      <LeaveBalances personId={personId} year={year} />
      <RecentRequests
        personId={personId}
        kind="leave"
        items={query.items}
        unsavedRows={query.unsavedRows}
      />
    </Section>
  );
}

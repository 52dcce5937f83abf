import { LeaveForm } from '@/components/leave/LeaveForm';
import { useSessionUser } from '@/hooks/use-session';

export function LeaveFormScreen() {
  const { personId, displayName } = useSessionUser();
  return personId ? <LeaveForm personId={personId} personName={displayName} /> : null;
}

import { LeaveForm } from '@/components/leave/LeaveForm';
import { useSessionUser } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>) {
  const { personId, displayName } = useSessionUser();
  return personId ? (
    <LeaveForm personId={personId} personName={displayName} initialDate={route.params?.date} />
  ) : null;
}

import { LeaveForm } from '@/components/leave/LeaveForm';
import { FormLoader } from '@/components/shared';
import { usePerson } from '@/hooks/use-people';
import type { ScreenProps } from '@/navigation/types';

export function RecordLeaveScreen({ route }: ScreenProps<'RecordLeave'>) {
  const query = usePerson(route.params.personId);
  return (
    <FormLoader title="Record leave" query={query}>
      {(person) => (
        <LeaveForm
          personId={person.id}
          personName={person.fullName}
          initialDate={route.params.date}
        />
      )}
    </FormLoader>
  );
}

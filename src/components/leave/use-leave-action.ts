import { useNavigation } from '@react-navigation/native';

import { useSessionUser } from '@/hooks/use-session';

/** Returns the action that opens the leave form for a person, with `date` as its first day. */
export function useLeaveAction(personId: string, date?: string) {
  const navigation = useNavigation();
  const isOwn = useSessionUser().personId === personId;
  return isOwn
    ? { label: 'Request leave', onPress: () => navigation.navigate('LeaveForm', { date }) }
    : {
        label: 'Record leave',
        onPress: () => navigation.navigate('RecordLeave', { personId, date }),
      };
}

import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/shared';
import { usePerson } from '@/hooks/use-people';

/**
 * Opens the host's record, which has their phone number and e-mail address. The host is fetched only
 * while `isNeeded`. There is no action when they belong to a site outside the user's scope.
 */
export function useContactHostAction(hostPersonId: string, isNeeded: boolean): Action | undefined {
  const navigation = useNavigation();
  const host = usePerson(isNeeded ? hostPersonId : undefined);
  if (!isNeeded || host.isPending || host.error?.status === 404) return undefined;
  return {
    label: 'Contact the host',
    icon: 'call-outline',
    onPress: () => navigation.navigate('PersonDetail', { personId: hostPersonId }),
  };
}

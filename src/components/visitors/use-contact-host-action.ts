import { useNavigation } from '@react-navigation/native';

import type { Action } from '@/components/shared';
import { usePerson } from '@/hooks/use-people';

/**
 * Opens the host's record, which has their phone number and e-mail address. There is no action when
 * the host belongs to a site outside the user's scope.
 */
export function useContactHostAction(hostPersonId: string | undefined): Action | undefined {
  const navigation = useNavigation();
  const host = usePerson(hostPersonId);
  if (!hostPersonId || host.error?.status === 404) return undefined;
  return {
    label: 'Contact the host',
    icon: 'call-outline',
    onPress: () => navigation.navigate('PersonDetail', { personId: hostPersonId }),
  };
}

import { useNavigation } from '@react-navigation/native';

import type { Visitor } from '@/api/schema.gen';
import type { Action } from '@/components/shared';

/** Opens the host's record, which has their phone number and e-mail address. */
export function useContactHostAction({ hostPersonId }: Visitor): Action {
  const navigation = useNavigation();
  return {
    label: 'Contact the host',
    icon: 'call-outline',
    onPress: () => navigation.navigate('PersonDetail', { personId: hostPersonId }),
  };
}

import { useNavigation } from '@react-navigation/native';

import type { EmptyStateProps } from '@/components/shared';
import { useFirstSiteState } from '@/components/sites/use-first-site-state';
import { useRole } from '@/hooks/use-session';

/** Returns what a list of doors shows while it has none, with the user's next step. */
export function useEmptyDoorsState(): EmptyStateProps {
  const navigation = useNavigation();
  const isAdmin = useRole() === 'admin';
  const firstSiteState = useFirstSiteState('door');
  const heading = { illustration: 'doors', title: 'No doors yet' } as const;

  if (firstSiteState) return firstSiteState;
  if (!isAdmin)
    return { ...heading, message: 'Doors appear here once an administrator adds them.' };
  return {
    ...heading,
    message: 'Add each door that has a reader or a terminal, and see its state as it changes.',
    action: { label: 'Add a door', onPress: () => navigation.navigate('DoorEditor') },
  };
}

import { useNavigation } from '@react-navigation/native';

import type { EmptyStateProps } from '@/components/shared';
import { useFirstSiteState } from '@/components/sites/use-first-site-state';
import { useRole } from '@/hooks/use-session';

/** Returns what a list of people shows while it has nobody, with the user's next step. */
export function useEmptyPeopleState(): EmptyStateProps {
  const navigation = useNavigation();
  const isAdmin = useRole() === 'admin';
  const firstSiteState = useFirstSiteState('person');
  const heading = { illustration: 'people', title: 'No people yet' } as const;

  if (firstSiteState) return firstSiteState;
  if (!isAdmin)
    return { ...heading, message: 'People appear here once an administrator adds them.' };
  return {
    ...heading,
    message: 'Add the people who need a card, or whose time you track.',
    action: { label: 'Add a person', onPress: () => navigation.navigate('PersonEditor') },
  };
}

import { useNavigation } from '@react-navigation/native';

import type { EmptyStateProps } from '@/components/shared';
import { useRole, useUserSites } from '@/hooks/use-session';

/** Returns what People shows while it has nobody, with the user's next step. */
export function useEmptyPeopleState(): EmptyStateProps {
  const navigation = useNavigation();
  const isAdmin = useRole() === 'admin';
  const hasSite = useUserSites().length > 0;
  const heading = { illustration: 'people', title: 'No people yet' } as const;

  if (!isAdmin)
    return { ...heading, message: 'People appear here once an administrator adds them.' };
  if (!hasSite) {
    return {
      ...heading,
      message: 'Everyone belongs to a site, so add one first.',
      action: { label: 'Add a site', onPress: () => navigation.navigate('SiteEditor') },
    };
  }
  return {
    ...heading,
    message: 'Add the people who need a card, or whose time you track.',
    action: { label: 'Add a person', onPress: () => navigation.navigate('PersonEditor') },
  };
}

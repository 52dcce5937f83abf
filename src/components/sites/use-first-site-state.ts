import { useNavigation } from '@react-navigation/native';

import type { EmptyStateProps } from '@/components/shared';
import { useRole } from '@/hooks/use-session';
import { useSiteNames } from '@/hooks/use-sites';

/**
 * Returns the empty state that leads an admin to their first site, or undefined for other roles and
 * once a site exists. `recordNoun` names what needs the site, such as "door".
 */
export function useFirstSiteState(recordNoun: string): EmptyStateProps | undefined {
  const navigation = useNavigation();
  const isAdmin = useRole() === 'admin';
  const hasSite = useSiteNames().size > 0;
  if (!isAdmin || hasSite) return undefined;
  return {
    illustration: 'sites',
    title: 'Start with a site',
    message: `Every ${recordNoun} belongs to a site.`,
    action: { label: 'Add a site', onPress: () => navigation.navigate('SiteEditor') },
  };
}

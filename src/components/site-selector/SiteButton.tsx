import { IconButton, useSheet } from '@/components/shared';
import { useUserSites } from '@/hooks/use-session';

import { SiteSheet } from './SiteSheet';

/** A header action that changes the selected site. Renders nothing for a user with one site. */
export function SiteButton() {
  const sheet = useSheet();
  if (useUserSites().length < 2) return null;
  return (
    <>
      <IconButton icon="business-outline" label="Change site" onPress={sheet.open} />
      <SiteSheet {...sheet.props} />
    </>
  );
}

import { MenuRow, useSheet } from '@/components/shared';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';

import { SiteSheet } from './SiteSheet';

/** Site selection as a row of a MenuGroup. */
export function SiteMenuRow() {
  const sites = useUserSites();
  const selectedSite = useSelectedSite();
  const sheet = useSheet();

  return (
    <>
      <MenuRow
        icon="business"
        label="Site"
        description={selectedSite?.name ?? 'No site yet'}
        onPress={sites.length > 1 ? sheet.open : undefined}
      />
      <SiteSheet {...sheet.props} />
    </>
  );
}

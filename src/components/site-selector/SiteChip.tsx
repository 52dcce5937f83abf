import { PickerChip, useSheet } from '@/components/shared';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';

import { SiteSheet } from './SiteSheet';

/** A chip that changes the selected site. It renders nothing for a user with one site. */
export function SiteChip() {
  const site = useSelectedSite();
  const hasChoice = useUserSites().length > 1;
  const sheet = useSheet();
  if (!site || !hasChoice) return null;

  return (
    <>
      <PickerChip icon="business-outline" label={site.name} onPress={sheet.open} />
      <SiteSheet {...sheet.props} />
    </>
  );
}

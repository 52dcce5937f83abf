import { OptionSheet } from '@/components/shared';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { selectSite } from '@/store/selected-site';

export function SiteSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const sites = useUserSites();
  const selectedSite = useSelectedSite();

  return (
    <OptionSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Choose a site"
      options={sites.map((site) => ({ value: site.id, label: site.name }))}
      value={selectedSite?.id}
      onSelect={selectSite}
    />
  );
}

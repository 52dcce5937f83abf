import { Box, OptionSheet, PickerChip, Text, TextLink, useSheet } from '@/components/shared';
import type { NearestSite } from '@/hooks/use-nearest-site';
import { useUserSites } from '@/hooks/use-session';
import { useDeviceServices } from '@/services/context';

/** Names the site from `useNearestSite` and lets the user pick another, if they have several. */
export function SiteTag({ site, status, pickSite }: NearestSite) {
  const sites = useUserSites();
  const { system } = useDeviceServices();
  const sheet = useSheet();
  if (!site || sites.length < 2) return null;

  return (
    <Box flexDirection="row" flexWrap="wrap" alignItems="center" columnGap="sm">
      <PickerChip label={site.name} icon="location-outline" onPress={sheet.open} />
      {status === 'located' && <Text variant="caption">You are here</Text>}
      {status === 'denied' && (
        <TextLink label="Turn on location" onPress={() => system.openSettings()} />
      )}
      <OptionSheet
        {...sheet.props}
        title="Which site are you at?"
        options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        value={site.id}
        onSelect={pickSite}
      />
    </Box>
  );
}

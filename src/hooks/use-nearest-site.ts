import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ProfileSite } from '@/api/schema.gen';
import { findNearestSite } from '@/lib/nearest-site';
import { useDeviceServices } from '@/services/context';
import type { PositionResult } from '@/services/types';
import { selectSite } from '@/store/selected-site';

import { useSelectedSite } from './use-selected-site';
import { useUserSites } from './use-session';

export interface NearestSite {
  /** The site that the user picked, else the one that they are at, else the selected one. */
  site: ProfileSite | undefined;
  /** `located` when `site` comes from the phone's position. */
  status: 'located' | 'denied' | 'unknown';
  /** Overrides the position, and selects the site throughout the app. */
  pickSite: (siteId: string) => void;
}

/** Tags a screen with a site. The position stays on the phone, and one site needs none. */
export function useNearestSite(): NearestSite {
  const { location } = useDeviceServices();
  const sites = useUserSites();
  const selectedSite = useSelectedSite();
  const [position, setPosition] = useState<PositionResult>();
  const [isPicked, setIsPicked] = useState(false);
  const isDenied = position?.status === 'denied';
  const needsPosition = sites.length > 1 && !isPicked && !isDenied;

  useFocusEffect(
    useCallback(() => {
      if (needsPosition) void location.getPosition().then(setPosition);
    }, [needsPosition, location]),
  );

  const pickSite = (siteId: string) => {
    setIsPicked(true);
    selectSite(siteId);
  };

  const site = !isPicked && position?.status === 'located' && findNearestSite(sites, position);
  if (site) return { site, status: 'located', pickSite };
  return { site: selectedSite, status: isDenied ? 'denied' : 'unknown', pickSite };
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/use-is-foreground';
import type { NetworkService } from '@/services/types';
import { useConnectionStore } from '@/store/connection';

/** Reports the network and foreground state to React Query, which refetches when either returns. */
export function useDeviceState(network: NetworkService): void {
  const isForeground = useIsForeground();

  useEffect(() => focusManager.setFocused(isForeground), [isForeground]);

  useEffect(
    () =>
      network.subscribe((hasNetwork) => {
        useConnectionStore.setState({ hasNetwork });
        onlineManager.setOnline(hasNetwork);
      }),
    [network],
  );
}

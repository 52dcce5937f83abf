import { useEffect } from 'react';
import { create } from 'zustand';

import type { RouteName } from './types';

export const useRouteBadgeStore = create<Partial<Record<RouteName, number>>>(() => ({}));

/** Shows `count` on the route's tab or More entry while the caller, usually an overlay, is mounted. */
export function useRouteBadge(name: RouteName, count: number | undefined): void {
  useEffect(() => {
    useRouteBadgeStore.setState({ [name]: count || undefined });
    return () => useRouteBadgeStore.setState({ [name]: undefined });
  }, [name, count]);
}

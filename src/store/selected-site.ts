import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SelectedSiteState {
  siteId: string | null;
}

export const useSelectedSiteStore = create<SelectedSiteState>()(
  persist((): SelectedSiteState => ({ siteId: null }), {
    name: 'selected-site',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function selectSite(siteId: string | null): void {
  useSelectedSiteStore.setState({ siteId });
}

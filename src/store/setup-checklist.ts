import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SetupChecklistState {
  /** The organisations whose checklist was hidden on this phone. */
  hiddenOrgIds: string[];
}

export const useSetupChecklistStore = create<SetupChecklistState>()(
  persist((): SetupChecklistState => ({ hiddenOrgIds: [] }), {
    name: 'setup-checklist',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function hideSetupChecklist(orgId: string): void {
  useSetupChecklistStore.setState(({ hiddenOrgIds }) => ({
    hiddenOrgIds: [...hiddenOrgIds, orgId],
  }));
}

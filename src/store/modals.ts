import { useEffect, useId } from 'react';
import { create } from 'zustand';

interface ModalState {
  /** The open sheets, from bottom to top. */
  sheetIds: string[];
  /** An alert covers the screen and every sheet. */
  hasAlert: boolean;
}

const useModalStore = create<ModalState>(() => ({ sheetIds: [], hasAlert: false }));
const { setState } = useModalStore;

/** Registers a sheet while the caller is mounted, and returns its ID. */
export function useSheetRegistration(): string {
  const sheetId = useId();
  useEffect(() => {
    setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return sheetId;
}

/** Registers a full-screen alert while the caller is mounted. */
export function useAlertRegistration(): void {
  useEffect(() => {
    setState({ hasAlert: true });
    return () => setState({ hasAlert: false });
  }, []);
}

/** Reports whether a modal covers the sheet `sheetId` or, without one, the screen. */
export function useIsCovered(sheetId?: string): boolean {
  return useModalStore(({ sheetIds, hasAlert }) => hasAlert || sheetIds.at(-1) !== sheetId);
}

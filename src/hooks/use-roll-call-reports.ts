import {
  getRollCall,
  getRollCallPrintout,
  listRollCallEntries,
  listRollCalls,
} from '@/api/roll-calls';
import { useRuntime } from '@/runtime/context';
import { useDeviceServices } from '@/services/context';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { usePendingAction } from './use-pending-action';

export const usePastRollCalls = (siteId: string) =>
  usePagedQuery('rollCalls', listRollCalls({ siteId, isRunning: false }));

/** A null `rollCallId` fetches nothing. */
export const useRollCallSummary = (rollCallId: string | null) =>
  useApiQuery('rollCalls', rollCallId ? getRollCall(rollCallId) : null);

export const useRollCallEntries = (rollCallId: string) =>
  usePagedQuery('rollCalls', listRollCallEntries(rollCallId));

export function usePrintRollCall() {
  const { api } = useRuntime();
  const { printer } = useDeviceServices();
  return usePendingAction(async (rollCallId: string) =>
    printer.printHtml(await api.send(getRollCallPrintout(rollCallId))),
  );
}

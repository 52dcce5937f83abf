import type { Visitor, VisitorInput } from '@/api/schema.gen';
import {
  cancelVisitor,
  checkInVisitor,
  checkOutVisitor,
  createVisitor,
  denyVisitor,
  lookUpVisitor,
  screenVisitor,
  setVisitorPhoto,
  updateVisitor,
  updateVisitorPolicy,
} from '@/api/visitors';

import { useIsOnline } from './use-connection';
import { useOnlineWrite, useQueuedWrite } from './use-write';

/** Creates a visit, or edits it when `input` has a version. `row` is shown while that is queued. */
export const useSaveVisitor = () =>
  useQueuedWrite((input: VisitorInput, row: Visitor) => ({
    request: input.version ? updateVisitor(row.id, input) : createVisitor({ ...input, id: row.id }),
    topics: ['visitors'],
    label: input.version ? `Edit the visit of ${row.fullName}` : `Register ${row.fullName}`,
    entityId: row.id,
    row: { type: 'Visitor', data: row },
  }));

export const useCancelVisitor = () =>
  useQueuedWrite((visitor: Visitor) => ({
    request: cancelVisitor(visitor.id),
    topics: ['visitors'],
    label: `Cancel the visit of ${visitor.fullName}`,
    entityId: visitor.id,
    row: { type: 'Visitor', data: { ...visitor, state: 'cancelled' } },
    tagLabel: 'Cancel queued',
    queuedWarning: 'Their pass still works until this is sent.',
  }));

export function useCheckOutVisitor() {
  const isOnline = useIsOnline();
  return useQueuedWrite((visitor: Visitor) => ({
    request: checkOutVisitor(visitor.id, isOnline ? undefined : new Date().toISOString()),
    topics: ['visitors'],
    label: `Check out ${visitor.fullName}`,
    entityId: visitor.id,
    row: { type: 'Visitor', data: { ...visitor, state: 'checkedOut' } },
    tagLabel: 'Check-out queued',
  }));
}

export const useLookUpVisitor = () => useOnlineWrite([], lookUpVisitor);

export const useScreenVisitor = () => useOnlineWrite(['visitors', 'alarms'], screenVisitor);

export const useCheckInVisitor = () => useOnlineWrite(['visitors', 'alarms'], checkInVisitor);

export const useDenyVisitor = () => useOnlineWrite(['visitors'], denyVisitor);

export const useSetVisitorPhoto = () => useOnlineWrite(['visitors'], setVisitorPhoto);

/** Never queued, because it erases data for good. */
export const useUpdateVisitorPolicy = () => useOnlineWrite(['organisation'], updateVisitorPolicy);

import {
  createCorrection,
  getCorrectionEffect,
  listCorrections,
  previewCorrection,
} from '@/api/corrections';
import type { QueryOf } from '@/api/request';
import type { PunchCorrection, PunchCorrectionInput } from '@/api/schema.gen';
import { formatShortDate } from '@/lib/format-time';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useItemsWithQueuedRows } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

export function useCorrections(personId: string) {
  const query = usePagedQuery('approvals', listCorrections({ personId }));
  const belongsInList = (correction: PunchCorrection) => correction.personId === personId;
  return { ...query, items: useItemsWithQueuedRows('PunchCorrection', query.items, belongsInList) };
}

export function useCorrectionPreview(query: QueryOf<'/punch-correction-preview'>) {
  return useApiQuery('attendance', previewCorrection(query), { persistence: 'never' });
}

export function useCorrectionEffect(correctionId: string) {
  return useApiQuery('attendance', getCorrectionEffect(correctionId), { persistence: 'never' });
}

/** `draft` is what lists show while the write is queued. */
export const useCreateCorrection = () =>
  useQueuedWrite((input: PunchCorrectionInput, draft: PunchCorrection) => ({
    request: createCorrection(input),
    topics: ['approvals', 'attendance'],
    label: `Correction for ${draft.personName}, ${formatShortDate(draft.date)}`,
    entityId: draft.id,
    row: { type: 'PunchCorrection', data: draft },
  }));

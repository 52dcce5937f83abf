import {
  createCorrection,
  getCorrectionEffect,
  listCorrections,
  previewCorrection,
} from '@/api/corrections';
import type { QueryOf } from '@/api/request';
import type { PunchCorrection, PunchCorrectionInput } from '@/api/schema.gen';
import { formatShortDate } from '@/lib/format-time';

import { useApiQuery } from './use-api-query';
import { useCompleteList } from './use-complete-list';
import { usePendingRows } from './use-pending-writes';
import { useQueuedWrite } from './use-write';

/** Returns the person's whole history, since a day or a month may concern any correction in it. */
export function useCorrections(personId: string) {
  const query = useCompleteList('approvals', listCorrections({ personId }));
  const belongsInList = (correction: PunchCorrection) => correction.personId === personId;
  return { ...query, ...usePendingRows('PunchCorrection', query.items, belongsInList) };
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

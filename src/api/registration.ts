import { buildRequest } from './request';
import type { CardAssignment, CardRangeInput } from './schema.gen';

export const previewCardRange = (body: CardRangeInput) =>
  buildRequest('post', '/card-assignments/preview', { body });

/** With the same `idempotencyKey`, a retry after a lost response returns the first result. */
export const assignCards = (assignments: CardAssignment[], idempotencyKey: string) => ({
  ...buildRequest('post', '/card-assignments', { body: { assignments } }),
  idempotencyKey,
});

export const listPresentedCards = (doorId: string, since?: string) =>
  buildRequest('get', '/doors/{id}/presented-cards', {
    pathParams: { id: doorId },
    query: { since },
  });

import { buildRequest, type QueryOf } from './request';
import type { CancellationInput, PunchCorrectionInput } from './schema.gen';

export const listCorrections = (query: QueryOf<'/punch-corrections'>) =>
  buildRequest('get', '/punch-corrections', { query });

export const previewCorrection = (query: QueryOf<'/punch-correction-preview'>) =>
  buildRequest('get', '/punch-correction-preview', { query });

export const createCorrection = (body: PunchCorrectionInput) =>
  buildRequest('post', '/punch-corrections', { body });

export const getCorrectionEffect = (id: string) =>
  buildRequest('get', '/punch-corrections/{id}/effect', { pathParams: { id } });

export const cancelCorrection = (id: string, body: CancellationInput) =>
  buildRequest('post', '/punch-corrections/{id}/cancel', { pathParams: { id }, body });

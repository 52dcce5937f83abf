import { buildRequest, type QueryOf } from './request';
import type { BlockEntryInput } from './schema.gen';

export const listBlockEntries = (query: QueryOf<'/block-entries'>) =>
  buildRequest('get', '/block-entries', { query });

export const createBlockEntry = (body: BlockEntryInput) =>
  buildRequest('post', '/block-entries', { body });

export const deleteBlockEntry = (id: string) =>
  buildRequest('delete', '/block-entries/{id}', { pathParams: { id } });

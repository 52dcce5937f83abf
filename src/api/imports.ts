import type { LocalFile } from '@/services/types';

import { buildRequest } from './request';
import type { ImportField, ImportKind } from './schema.gen';

const UPLOAD_TIMEOUT_MS = 60_000;
const COMMIT_TIMEOUT_MS = 35_000;

/** Column names by the field that they fill. */
export type ColumnMapping = Partial<Record<ImportField, string>>;

export interface ImportSource {
  kind: ImportKind;
  file: LocalFile;
  encoding: string;
}

export const listImports = () => buildRequest('get', '/imports');

export const getImport = (id: string) =>
  buildRequest('get', '/imports/{id}', { pathParams: { id } });

export const readImportColumns = (source: ImportSource) =>
  buildRequest('post', '/imports/columns', { form: source, timeoutMs: UPLOAD_TIMEOUT_MS });

export const previewImport = (source: ImportSource, mapping: ColumnMapping) =>
  buildRequest('post', '/imports/preview', {
    form: { ...source, columnMapping: JSON.stringify(mapping) },
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });

export const checkImport = (id: string, excludedRows: number[]) =>
  buildRequest('post', '/imports/{id}/check', { pathParams: { id }, body: { excludedRows } });

export const commitImport = (id: string, excludedRows: number[]) =>
  buildRequest('post', '/imports/{id}/commit', {
    pathParams: { id },
    body: { excludedRows },
    timeoutMs: COMMIT_TIMEOUT_MS,
  });

export const downloadImportErrors = (id: string) =>
  buildRequest('get', '/imports/{id}/errors', { pathParams: { id } });

export const downloadImportTemplate = (kind: ImportKind) =>
  buildRequest('get', '/import-templates/{kind}', { pathParams: { kind } });

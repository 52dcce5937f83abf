import { listAuditActors, listAuditEntityTypes, listAuditEntries } from '@/api/audit';
import type { QueryOf } from '@/api/request';

import { useApiQuery, usePagedQuery } from './use-api-query';

export const useAuditEntries = (filter: QueryOf<'/audit-entries'>) =>
  usePagedQuery('audit', listAuditEntries(filter));

export const useAuditEntityTypes = () => useApiQuery('audit', listAuditEntityTypes());

export const useAuditActors = (search: string) =>
  usePagedQuery('audit', listAuditActors({ search }), {
    persistence: search ? 'never' : 'default',
    keepsPreviousData: true,
  });

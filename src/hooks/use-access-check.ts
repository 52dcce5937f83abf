import { checkAccess } from '@/api/access-check';
import type { QueryOf } from '@/api/request';

import { useApiQuery } from './use-api-query';

/** Follows the rules live. A null `query` fetches nothing. */
export function useAccessCheck(query: QueryOf<'/access-check'> | null) {
  return useApiQuery(
    ['people', 'accessGroups', 'doors', 'sites', 'presence'],
    query && checkAccess(query),
    { persistence: 'never' },
  );
}

import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createWebTicket, type MainReportKind, type ReportFilter } from '@/api/reports';
import { resolveUrl } from '@/api/request';
import { useRuntime } from '@/runtime/context';

import { useServerUrl } from './use-session';

/** Returns a single-use address that signs the web view in. A query would refetch and cache it. */
export function useWebReportUrl(query: { kind: MainReportKind } & Partial<ReportFilter>) {
  const { api } = useRuntime();
  const serverUrl = useServerUrl();
  const { data, error, mutate } = useMutation({
    mutationFn: () => api.send(createWebTicket()),
    networkMode: 'always',
    gcTime: 0,
  });

  useEffect(() => mutate(), [mutate]);

  const url =
    data &&
    resolveUrl(serverUrl, { method: 'get', path: '/web/enter', query: { ...query, ...data } });
  return { url, error, renewUrl: () => mutate() };
}

import { useState } from 'react';

import {
  getVisitActivity,
  getVisitor,
  getVisitorCounts,
  getVisitorPolicy,
  listVisitors,
  type VisitorFilter,
} from '@/api/visitors';
import { isSending } from '@/lib/visitor-text';

import { useApiQuery, usePagedQuery } from './use-api-query';
import { useQueryWithQueuedRow } from './use-pending-writes';
import { useSelectedSite } from './use-selected-site';
import { useRole } from './use-session';

const DELIVERY_POLL_INTERVAL_MS = 1_500;

/** True for the roles that check visitors in and out and keep the blocklist. */
export function useIsReception(): boolean {
  const role = useRole();
  return role === 'admin' || role === 'operator';
}

/** The site whose visitors are listed. It is undefined for a host, who sees their own at any site. */
export function useVisitorSiteId(): string | undefined {
  const siteId = useSelectedSite()?.id;
  return useRole() === 'host' ? undefined : siteId;
}

export const useVisitors = (filter: VisitorFilter) =>
  usePagedQuery('visitors', listVisitors(filter), filter.search ? { persistence: 'never' } : {});

export const useVisitorCounts = (siteId: string | undefined) =>
  useApiQuery('visitors', getVisitorCounts(siteId));

export function useVisitor(visitorId: string | undefined) {
  const query = useApiQuery('visitors', visitorId ? getVisitor(visitorId) : null, {
    placeholderRowId: visitorId,
  });
  return useQueryWithQueuedRow('Visitor', visitorId, query);
}

/** Polls while a message is on its way, because a delivery causes no live update. */
export function useVisitActivity(visitorId: string) {
  const [shouldPoll, setShouldPoll] = useState(false);
  const query = useApiQuery('visitors', getVisitActivity(visitorId), {
    refetchIntervalMs: shouldPoll ? DELIVERY_POLL_INTERVAL_MS : undefined,
  });
  const { data } = query;
  const hasPendingMessage =
    data !== undefined && (isSending(data.hostAlert) || data.passEmail === 'pending');
  if (shouldPoll !== hasPendingMessage) setShouldPoll(hasPendingMessage);
  return query;
}

export const useVisitorPolicy = () => useApiQuery('organisation', getVisitorPolicy());

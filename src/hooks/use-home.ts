import { getHomeSummary } from '@/api/home';
import type { LiveTopic } from '@/api/schema.gen';

import { useApiQuery } from './use-api-query';
import { useFallbackPollInterval } from './use-fallback-poll-interval';

const SUMMARY_TOPICS: LiveTopic[] = ['alarms', 'presence', 'attendance', 'visitors', 'people'];

export function useHomeSummary(siteId: string) {
  return useApiQuery(SUMMARY_TOPICS, getHomeSummary(siteId), {
    persistence: 'keep',
    refetchIntervalMs: useFallbackPollInterval(),
  });
}

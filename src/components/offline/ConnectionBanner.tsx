import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { Banner, type BannerProps } from '@/components/shared/Banner';
import { PressableBox } from '@/components/shared/PressableBox';
import { useIsLargeText, useScaledWindowWidth } from '@/components/shared/use-is-large-text';
import { useNow } from '@/hooks/use-now';
import { usePendingWriteCounts } from '@/hooks/use-pending-writes';
import { useSiteTimestamp } from '@/hooks/use-selected-site';
import { formatCount, joinParts } from '@/lib/format-text';
import { formatDateTime, formatTime } from '@/lib/format-time';
import { getDatePart } from '@/lib/site-time';
import { useConnectionStore } from '@/store/connection';
import { NARROW_WINDOW_WIDTH } from '@/theme/theme';

const SLOW_FETCH_THRESHOLD_MS = 4_000;

interface QueryFreshness {
  dataUpdatedAt: number;
  error: unknown;
  isFetching: boolean;
}

function useIsSlow(isFetching: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_FETCH_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isFetching]);
  return isSlow;
}

/** Returns why the data on screen may be out of date, if it may be. */
function useConnectionProblem(query: QueryFreshness | undefined): BannerProps | undefined {
  const hasNetwork = useConnectionStore((state) => state.hasNetwork);
  const isServerReachable = useConnectionStore((state) => state.isServerReachable);
  const isSlow = useIsSlow(query?.isFetching ?? false);

  if (!hasNetwork) return { icon: 'cloud-offline-outline', title: "You're offline" };
  if (!isServerReachable) return { icon: 'cloud-offline-outline', title: 'Server unreachable' };
  if (!query?.dataUpdatedAt) return undefined;
  if (isSlow) return { icon: 'hourglass-outline', title: 'Slow connection' };
  if (!query.error) return undefined;
  return { icon: 'refresh', title: "Couldn't refresh", message: getErrorMessage(query.error) };
}

function StaleDataBanner({ updatedAtMs, title, ...props }: BannerProps & { updatedAtMs: number }) {
  const updatedAt = useSiteTimestamp(updatedAtMs);
  const now = useSiteTimestamp(useNow());
  const isNarrow = useScaledWindowWidth() < NARROW_WINDOW_WIDTH;
  const isToday = getDatePart(updatedAt) === getDatePart(now);
  const updateTime = isToday ? formatTime(updatedAt) : formatDateTime(updatedAt);
  if (isNarrow) {
    const message = joinParts(`Last updated ${updateTime}`, props.message);
    return <Banner {...props} title={title} message={message} />;
  }
  return <Banner {...props} title={`${title} · last updated ${updateTime}`} />;
}

/** Says when `query` is out of date or writes are unsent. It renders nothing when all is well. */
export function ConnectionBanner({ query }: { query?: QueryFreshness }) {
  const navigation = useNavigation();
  const problem = useConnectionProblem(query);
  const { queuedCount, failedCount, refusedCount } = usePendingWriteCounts();
  const unsavedCount = failedCount + refusedCount;
  const queuedActions = formatCount(queuedCount, 'action');
  // The banner does not scroll with a list, so with large text it has to stay short.
  const queuedNotice = useIsLargeText()
    ? `${queuedActions} queued`
    : `${queuedActions} will be sent when you reconnect`;
  const unsavedNotice = `${formatCount(unsavedCount, "action wasn't", "actions weren't")} saved`;

  function renderBanner() {
    if (problem) {
      const props = { ...problem };
      if (unsavedCount > 0) props.message = unsavedNotice;
      if (queuedCount > 0) props.message = queuedNotice;
      if (!query?.dataUpdatedAt) return <Banner {...props} />;
      return <StaleDataBanner {...props} updatedAtMs={query.dataUpdatedAt} />;
    }
    if (unsavedCount > 0) {
      return <Banner tone="danger" title={unsavedNotice} message="Tap to see why." />;
    }
    if (queuedCount > 0) {
      return <Banner tone="info" icon="cloud-upload-outline" title={`Sending ${queuedActions}`} />;
    }
    return null;
  }

  if (queuedCount + unsavedCount === 0) return renderBanner();
  return (
    <PressableBox
      accessibilityHint="Opens pending actions"
      onPress={() => navigation.navigate('PendingWrites')}
    >
      {renderBanner()}
    </PressableBox>
  );
}

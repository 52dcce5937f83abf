import { useState } from 'react';

import type { OccupantStatus, ProfileSite, RollCallProgress } from '@/api/schema.gen';
import {
  Box,
  Button,
  EmptyState,
  ErrorState,
  FilterChips,
  ListSkeleton,
  NoMatches,
  Screen,
  ScreenHeader,
  SearchField,
  TextLink,
  useIsLargeText,
  useSheet,
} from '@/components/shared';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useNow } from '@/hooks/use-now';
import { useOccupantStatuses } from '@/hooks/use-roll-call';
import { useRoster } from '@/hooks/use-roster';
import { joinParts } from '@/lib/format-text';
import { getRollCallTitle } from '@/lib/roll-call';
import { countMissing, countStatuses } from '@/lib/roster';

import { BadgeScanSheet } from './BadgeScanSheet';
import { EndRollCallSheet } from './EndRollCallSheet';
import { formatSiteTime } from './format-site-time';
import { IdleNotice } from './IdleNotice';
import { OCCUPANT_STATUSES, STATUSES_BY_URGENCY } from './occupant-statuses';
import { OccupantList } from './OccupantList';
import { ProgressCard } from './ProgressCard';

const PERMANENT_FILTERS: OccupantStatus[] = ['missing', 'safe'];

interface RunningRollCallProps {
  site: ProfileSite;
  rollCall: RollCallProgress;
}

export function RunningRollCall({ site, rollCall }: RunningRollCallProps) {
  const { query, occupants } = useRoster(site.id, 'rollCall');
  const statuses = useOccupantStatuses(occupants, rollCall);
  const counts = countStatuses(statuses);
  const startTime = formatSiteTime(Date.parse(rollCall.startedAt), site, useNow());
  const [statusFilter, setStatusFilter] = useState<OccupantStatus>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const scanSheet = useSheet();
  const endSheet = useSheet();
  const isLargeText = useIsLargeText();

  const filterOptions = STATUSES_BY_URGENCY.filter(
    (status) => counts[status] > 0 || status === statusFilter || PERMANENT_FILTERS.includes(status),
  ).map((value) => ({
    value,
    label: OCCUPANT_STATUSES[value].shortLabel ?? OCCUPANT_STATUSES[value].label,
    count: counts[value],
  }));

  function clearFilters() {
    setSearchText('');
    setStatusFilter(undefined);
  }

  const placeholder =
    occupants.length > 0 ? (
      <NoMatches onClear={clearFilters} />
    ) : (
      <EmptyState
        illustration="occupants"
        title="Nobody is recorded inside"
        message="Anyone who came in without swiping or checking in isn't on this list."
      />
    );

  // With large text these would fill the screen, so they then scroll with the list.
  const controls = (
    <>
      <IdleNotice siteId={site.id} rollCall={rollCall} />
      <ProgressCard siteId={site.id} counts={counts} rosterUpdatedAtMs={query.dataUpdatedAt} />
      <Box flexDirection={isLargeText ? 'column' : 'row'} gap="s">
        <Box flex={isLargeText ? undefined : 1}>
          <SearchField value={searchText} onChangeText={setSearchText} placeholder="Name or door" />
        </Box>
        <Button label="Scan" icon="scan-outline" size="small" onPress={scanSheet.open} />
      </Box>
      <FilterChips
        label="Status"
        options={[{ value: undefined, label: 'All' }, ...filterOptions]}
        value={statusFilter}
        onChange={setStatusFilter}
      />
    </>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={getRollCallTitle(rollCall)}
          subtitle={joinParts(site.name, startTime)}
          actions={<TextLink label="End" onPress={endSheet.open} />}
        />
      }
    >
      {!query.data && query.error && <ErrorState error={query.error} onRetry={query.refetch} />}
      {!query.data && !query.error && <ListSkeleton />}
      {query.data && (
        <>
          {!isLargeText && controls}
          <OccupantList
            // A change of filter regroups the rows at once.
            key={statusFilter}
            site={site}
            occupants={occupants}
            statuses={statuses}
            statusFilter={statusFilter}
            search={search}
            header={isLargeText ? controls : undefined}
            placeholder={placeholder}
            onRefresh={query.refetch}
          />
        </>
      )}
      <BadgeScanSheet
        {...scanSheet.props}
        siteId={site.id}
        occupants={occupants}
        missingCount={countMissing(counts)}
      />
      <EndRollCallSheet {...endSheet.props} siteId={site.id} counts={counts} />
    </Screen>
  );
}

import { useState } from 'react';

import type { Alarm, AlarmState, ProfileSite } from '@/api/schema.gen';
import { AlarmFilterSheet } from '@/components/alarms/AlarmFilterSheet';
import { AlarmRow } from '@/components/alarms/AlarmRow';
import { OtherSiteAlarms } from '@/components/alarms/OtherSiteAlarms';
import {
  FilterChips,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  useSheet,
} from '@/components/shared';
import { useAlarmList } from '@/hooks/use-alarms';
import { useChangeCount } from '@/hooks/use-change-count';
import { useNow } from '@/hooks/use-now';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { ALARM_TITLES } from '@/lib/alarm-labels';
import type { AlarmFilters } from '@/lib/alarm-list';
import { joinParts } from '@/lib/format-text';
import { formatDateRange, formatDay, formatTime } from '@/lib/format-time';
import { formatCompactTime, isSiteToday } from '@/lib/recent-time';
import type { ScreenProps } from '@/navigation/types';

const EMPTY_TEXTS: Record<AlarmState | 'all', { title: string; message: string }> = {
  all: { title: 'All quiet', message: 'Fire, door and reader alarms appear here as they happen.' },
  open: { title: 'No open alarms', message: 'Nothing needs your attention right now.' },
  acknowledged: {
    title: 'Nothing in progress',
    message: 'Acknowledged alarms wait here until someone resolves them.',
  },
  resolved: {
    title: 'Nothing resolved yet',
    message: 'Resolved alarms are kept here with their notes.',
  },
};

function getSectionTitle({ state, raisedAt }: Alarm, nowMs: number): string {
  if (state === 'open') return 'Needs attention';
  if (state === 'acknowledged') return 'In progress';
  return isSiteToday(raisedAt, nowMs) ? 'Resolved today' : formatDay(raisedAt, nowMs);
}

/** A resolved alarm's date is in its section title. */
function getTimeLabel({ state, raisedAt }: Alarm, nowMs: number): string {
  return state === 'resolved' ? formatTime(raisedAt) : formatCompactTime(raisedAt, nowMs);
}

function describeFilters({ type, door, dates }: AlarmFilters): string {
  return joinParts(type && ALARM_TITLES[type], door?.name, dates && formatDateRange(dates));
}

export function AlarmsScreen({ route }: ScreenProps<'Alarms'>) {
  const site = useSelectedSite();
  const linkCount = useChangeCount(route.params);
  // A filter left over from another site, or from before a link to this tab, would hide alarms.
  return <SiteAlarms key={`${site?.id}:${linkCount}`} site={site} />;
}

function SiteAlarms({ site }: { site: ProfileSite | undefined }) {
  const hasSeveralSites = useUserSites().length > 1;
  const nowMs = useNow();
  const filterSheet = useSheet();
  const [state, setState] = useState<AlarmState | 'all'>('all');
  const [filters, setFilters] = useState<AlarmFilters>({});
  const query = useAlarmList(site?.id, state, filters);
  const filterSummary = describeFilters(filters);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Alarms"
          subtitle={joinParts(hasSeveralSites && site?.name, filterSummary)}
          actions={
            <IconButton
              icon="options-outline"
              label="Filter alarms"
              isActive={filterSummary !== ''}
              onPress={filterSheet.open}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <FilterChips<AlarmState | 'all'>
              label="Alarm state"
              options={[
                { value: 'all', label: 'All' },
                { value: 'open', label: 'Open', count: query.openCount },
                { value: 'acknowledged', label: 'Acknowledged' },
                { value: 'resolved', label: 'Resolved' },
              ]}
              value={state}
              onChange={setState}
            />
            <OtherSiteAlarms siteId={site?.id} />
          </>
        }
        getSectionTitle={(alarm) => getSectionTitle(alarm, nowMs)}
        renderItem={(alarm) => <AlarmRow alarm={alarm} timeLabel={getTimeLabel(alarm, nowMs)} />}
        empty={{ illustration: 'alarms', ...EMPTY_TEXTS[state] }}
        isFiltered={filterSummary !== ''}
        onClearFilters={() => setFilters({})}
      />
      <AlarmFilterSheet {...filterSheet.props} filters={filters} onChange={setFilters} />
    </Screen>
  );
}

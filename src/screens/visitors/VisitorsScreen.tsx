import { useState } from 'react';

import {
  ActionCard,
  ActionSheet,
  IconButton,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SegmentedControl,
  useSheet,
} from '@/components/shared';
import { RetentionSetting } from '@/components/visitors/RetentionSetting';
import { VisitorRow } from '@/components/visitors/VisitorRow';
import { useNow } from '@/hooks/use-now';
import { useRole, useUserSites } from '@/hooks/use-session';
import { useVisitorList } from '@/hooks/use-visitor-list';
import { useIsReception, useVisitorCounts, useVisitorSiteId } from '@/hooks/use-visitors';
import { formatDay } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

const EMPTY_TEXTS = {
  expected: {
    title: 'Nobody is expected',
    message: 'Invited visitors appear here.',
  },
  onSite: {
    title: 'No visitors on site',
    message: 'Visitors are listed here from check-in to check-out.',
  },
  history: {
    title: 'No past visits',
    message: 'Finished, missed and cancelled visits are kept here.',
  },
};

const SCAN_ACTIONS = {
  expected: {
    route: 'CheckIn',
    title: 'Scan a pass or badge',
    subtitle: 'Check a visitor in or out',
  },
  // Unlike check-in, this works offline.
  onSite: { route: 'CheckOut', title: 'Scan a badge', subtitle: 'Check a visitor out' },
} as const;

export function VisitorsScreen({ route, navigation }: ScreenProps<'Visitors'>) {
  const tab = route.params?.tab ?? 'expected';
  const role = useRole();
  const isReception = useIsReception();
  const siteId = useVisitorSiteId();
  const sites = useUserSites();
  // Undefined while the search field is hidden.
  const [searchText, setSearchText] = useState<string>();
  const list = useVisitorList(tab, siteId, searchText);
  const counts = useVisitorCounts(siteId);
  const nowMs = useNow();
  const addSheet = useSheet();

  const canInvite = role !== 'hr';
  const isSearchOpen = searchText !== undefined;
  const inviteVisitor = () => navigation.navigate('VisitorForm');

  const header = (
    <ScreenHeader
      title="Visitors"
      subtitle={sites.length > 1 ? sites.find(({ id }) => id === siteId)?.name : undefined}
      actions={
        <>
          <IconButton
            icon="search"
            label={isSearchOpen ? 'Close search' : 'Search'}
            isActive={isSearchOpen}
            onPress={() => setSearchText(isSearchOpen ? undefined : '')}
          />
          {canInvite && (
            <IconButton
              icon="add"
              label="Add visitor"
              onPress={isReception ? addSheet.open : inviteVisitor}
            />
          )}
        </>
      }
    />
  );

  const renderListHeader = () => {
    if (isSearchOpen) return null;
    if (tab === 'history') return role === 'admin' && <RetentionSetting />;
    if (!isReception) return null;
    const { route: scanRoute, ...scanTexts } = SCAN_ACTIONS[tab];
    return (
      <ActionCard
        icon="scan-outline"
        {...scanTexts}
        onPress={() => navigation.navigate(scanRoute)}
      />
    );
  };

  return (
    <Screen header={header}>
      <SegmentedControl<typeof tab>
        options={[
          { value: 'expected', label: 'Expected', count: counts.data?.expectedCount },
          { value: 'onSite', label: 'On site', count: counts.data?.onSiteCount },
          { value: 'history', label: 'History' },
        ]}
        value={tab}
        onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
      />
      {isSearchOpen && (
        <SearchField
          autoFocus
          placeholder="Name or company"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <PagedList
        key={tab}
        {...list}
        header={renderListHeader()}
        getSectionTitle={(visitor) => formatDay(visitor.stateAt, nowMs)}
        renderItem={(visitor) => (
          <VisitorRow
            visitor={visitor}
            nowMs={nowMs}
            onPress={() => navigation.navigate('VisitorDetail', { visitorId: visitor.id })}
          />
        )}
        empty={{
          illustration: 'visitors',
          ...EMPTY_TEXTS[tab],
          action:
            tab === 'expected' && canInvite
              ? { label: 'Invite a visitor', onPress: inviteVisitor }
              : undefined,
        }}
        onClearFilters={() => setSearchText('')}
        onRefresh={() => Promise.all([list.query.refetch(), counts.refetch()])}
      />
      <ActionSheet
        {...addSheet.props}
        title="Add a visitor"
        actions={[
          {
            icon: 'calendar',
            label: 'Pre-register',
            description: 'They get a pass for a later visit.',
            onPress: inviteVisitor,
          },
          {
            icon: 'walk',
            tone: 'info',
            label: 'Walk-in',
            description: 'They are at reception now.',
            onPress: () => navigation.navigate('VisitorForm', { kind: 'walkIn' }),
          },
        ]}
      />
    </Screen>
  );
}

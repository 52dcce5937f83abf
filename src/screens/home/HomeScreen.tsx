import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import type { Role } from '@/api/schema.gen';
import { AttendanceToday } from '@/components/home/AttendanceToday';
import { Greeting } from '@/components/home/Greeting';
import { OwnPunches, SiteActivity } from '@/components/home/HomeActivity';
import { HomeQuickActions } from '@/components/home/HomeQuickActions';
import { NoSiteState } from '@/components/home/NoSiteState';
import { OwnDay, OwnLeave } from '@/components/home/OwnTime';
import { OwnVisitors } from '@/components/home/OwnVisitors';
import { PendingApprovals } from '@/components/home/PendingApprovals';
import { HomeConnectionBanner, SiteFigures } from '@/components/home/SiteFigures';
import { NotificationsDeniedBanner } from '@/components/notifications/NotificationsDeniedBanner';
import { SetupChecklist } from '@/components/organisation/SetupChecklist';
import { IconButton, ScreenHeader, ScrollScreen } from '@/components/shared';
import { SiteSelector } from '@/components/site-selector/SiteSelector';
import { NextVisitors } from '@/components/visitors/NextVisitors';
import { useSelectedSite } from '@/hooks/use-selected-site';
import { useRole } from '@/hooks/use-session';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

const SECTIONS_BY_ROLE: Record<Role, ComponentType<{ siteId: string }>[]> = {
  admin: [SiteFigures, HomeQuickActions, SiteActivity],
  operator: [SiteFigures, HomeQuickActions, SiteActivity],
  hr: [AttendanceToday, PendingApprovals, HomeQuickActions, SiteFigures, SiteActivity],
  host: [Greeting, OwnDay, OwnVisitors, HomeQuickActions, NextVisitors, OwnLeave, OwnPunches],
};

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const role = useRole();
  const site = useSelectedSite();
  const canOpenRoute = useCanOpenRoute();
  const queryClient = useQueryClient();

  const searchButton = canOpenRoute('People') && (
    <IconButton
      icon="search"
      label="Search people"
      onPress={() => navigation.navigate('People', { shouldFocusSearch: true })}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Home" leading={<SiteSelector />} actions={searchButton} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {site && <HomeConnectionBanner siteId={site.id} />}
      <NotificationsDeniedBanner />
      <SetupChecklist />
      {site &&
        SECTIONS_BY_ROLE[role].map((HomeSection, index) => (
          <HomeSection key={index} siteId={site.id} />
        ))}
      {!site && role !== 'admin' && <NoSiteState />}
    </ScrollScreen>
  );
}

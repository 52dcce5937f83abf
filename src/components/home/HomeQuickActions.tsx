import { useNavigation } from '@react-navigation/native';

import type { Role } from '@/api/schema.gen';
import { Button, QuickAction, QuickActionRow, type IconName } from '@/components/shared';
import { useRole } from '@/hooks/use-session';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { RouteName } from '@/navigation/types';

const ACTIONS_BY_ROUTE = {
  CheckIn: { label: 'Check in', icon: 'scan-outline' },
  CheckOut: { label: 'Check out', icon: 'exit-outline' },
  Doors: { label: 'Doors', icon: 'lock-open-outline' },
  RollCalls: { label: 'Roll call', icon: 'megaphone-outline' },
  PersonEditor: { label: 'Add person', icon: 'person-add-outline' },
  Reports: { label: 'Reports', icon: 'bar-chart-outline' },
  People: { label: 'People', icon: 'people-outline' },
  AssignShift: { label: 'Assign shift', icon: 'repeat-outline' },
  DoorEvents: { label: 'Door events', icon: 'swap-horizontal-outline' },
  MyTime: { label: 'My time', icon: 'calendar-outline' },
  VisitorForm: { label: 'Invite visitor', icon: 'person-add-outline' },
  LeaveForm: { label: 'Request leave', icon: 'airplane-outline' },
} satisfies Partial<Record<RouteName, { label: string; icon: IconName }>>;

const ROUTES_BY_ROLE: Record<Role, (keyof typeof ACTIONS_BY_ROUTE)[]> = {
  admin: ['PersonEditor', 'CheckIn', 'Reports', 'RollCalls'],
  operator: ['CheckIn', 'CheckOut', 'Doors', 'RollCalls'],
  hr: ['People', 'AssignShift', 'DoorEvents', 'MyTime'],
  host: ['VisitorForm', 'LeaveForm', 'MyTime'],
};

export function HomeQuickActions() {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const routes = ROUTES_BY_ROLE[useRole()].filter(canOpenRoute);
  const [firstRoute] = routes;
  if (!firstRoute) return null;
  if (routes.length === 1) {
    return (
      <Button
        {...ACTIONS_BY_ROUTE[firstRoute]}
        variant="secondary"
        onPress={() => navigation.navigate(firstRoute)}
      />
    );
  }

  return (
    <QuickActionRow>
      {routes.map((route) => (
        <QuickAction
          key={route}
          {...ACTIONS_BY_ROUTE[route]}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </QuickActionRow>
  );
}

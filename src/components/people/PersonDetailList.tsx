import { useNavigation } from '@react-navigation/native';

import type { Person } from '@/api/schema.gen';
import { DetailList, Section } from '@/components/shared';
import { useRole } from '@/hooks/use-session';
import { formatDateWithYear } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';
import { useDeviceServices } from '@/services/context';

export function PersonDetailList({ person }: { person: Person }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { system } = useDeviceServices();
  const role = useRole();
  const { accessGroupId } = person;

  const openAccessGroup =
    accessGroupId && canOpenRoute('AccessGroupEditor')
      ? () => navigation.navigate('AccessGroupEditor', { accessGroupId })
      : undefined;

  return (
    <Section title="Details">
      <DetailList
        items={[
          {
            label: 'Access group',
            value:
              role !== 'hr' && (accessGroupId ? person.accessGroupName : 'None, so no door opens'),
            color: accessGroupId ? undefined : 'danger',
            onPress: openAccessGroup,
          },
          {
            label: 'Shift',
            value: role !== 'operator' && (person.shiftId ? person.shiftName : 'None'),
          },
          { label: 'Start date', value: formatDateWithYear(person.startDate) },
          {
            label: 'E-mail',
            value: person.email,
            onPress: () => system.openUrl(`mailto:${encodeURIComponent(person.email ?? '')}`),
          },
          {
            label: 'Phone',
            value: person.formattedPhone,
            onPress: () => system.openUrl(`tel:${person.phone}`),
          },
        ]}
      />
    </Section>
  );
}

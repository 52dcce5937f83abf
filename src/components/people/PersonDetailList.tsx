import { useNavigation } from '@react-navigation/native';

import type { Person } from '@/api/schema.gen';
import { DetailList, Section } from '@/components/shared';
import { useContactActions } from '@/hooks/use-contact-actions';
import { useRole } from '@/hooks/use-session';
import { allowEmailWrap } from '@/lib/allow-wrap';
import { formatDateWithYear } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';

export function PersonDetailList({ person }: { person: Person }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { callPhone, composeEmail } = useContactActions();
  const role = useRole();
  const { accessGroupId, email = '', phone = '' } = person;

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
            value: role !== 'hr' && (accessGroupId ? person.accessGroupName : 'None'),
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
            value: allowEmailWrap(email),
            onPress: () => composeEmail(email),
          },
          {
            label: 'Phone',
            value: person.formattedPhone,
            onPress: () => callPhone(phone),
          },
        ]}
      />
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';

import type { UnenforcedCause, UnenforcedDoor } from '@/api/schema.gen';
import { Banner, IconBadge, ListRow, Section, type IconName } from '@/components/shared';

const CAUSES: Record<UnenforcedCause, { icon: IconName; explanation: string }> = {
  standalone: {
    icon: 'finger-print',
    explanation: 'Decides by itself, and keeps letting people in',
  },
  offline: { icon: 'cloud-offline', explanation: 'Offline, so it may not get the lockdown' },
};

/** The doors that someone has to guard in person during a lockdown. */
export function UnenforcedDoors({ doors }: { doors: UnenforcedDoor[] }) {
  const navigation = useNavigation();
  if (doors.length === 0) {
    return <Banner tone="success" message="Every door at this site can enforce a lockdown." />;
  }
  return (
    <Section title="Doors that can't enforce it">
      {doors.map(({ id, name, cause }) => (
        <ListRow
          key={id}
          leading={<IconBadge icon={CAUSES[cause].icon} tone="accent" />}
          title={name}
          subtitle={CAUSES[cause].explanation}
          hasChevron
          onPress={() => navigation.navigate('DoorDetail', { doorId: id })}
        />
      ))}
    </Section>
  );
}

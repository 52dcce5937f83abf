import { useNavigation } from '@react-navigation/native';

import type { AccessGroup } from '@/api/schema.gen';
import { MenuGroup, MenuRow, Section } from '@/components/shared';
import { formatNumber } from '@/lib/format-text';

/** Leads to the people in a group, and to adding more. */
export function AccessGroupMembers({ group }: { group: AccessGroup }) {
  const navigation = useNavigation();
  const params = { accessGroupId: group.id };
  return (
    <Section title="People">
      <MenuGroup>
        <MenuRow
          icon="people"
          tone="info"
          label="In this group"
          value={formatNumber(group.memberCount)}
          onPress={group.memberCount > 0 ? () => navigation.navigate('People', params) : undefined}
        />
        <MenuRow
          icon="person-add"
          tone="success"
          label="Add people"
          onPress={() => navigation.navigate('AssignAccessGroup', params)}
        />
      </MenuGroup>
    </Section>
  );
}

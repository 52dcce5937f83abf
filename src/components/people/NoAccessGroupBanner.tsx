import type { AccessGroup, Person } from '@/api/schema.gen';
import { AccessGroupPickerSheet } from '@/components/access-groups/AccessGroupPickerSheet';
import { showWriteToast } from '@/components/offline/write-toasts';
import { Banner, showErrorToast, useSheet } from '@/components/shared';
import { useSavePerson } from '@/hooks/use-person-writes';

import { buildFormValues, toPersonDetails } from './person-form';

/** Tells an admin that a person opens no door, and puts them in the group that is chosen. */
export function NoAccessGroupBanner({ person }: { person: Person }) {
  const savePerson = useSavePerson(person);
  const sheet = useSheet();

  const assignGroup = async (group: AccessGroup) => {
    const details = toPersonDetails({ ...buildFormValues(person), accessGroupId: group.id });
    try {
      showWriteToast(await savePerson.submit(person.id, details), `Added to ${group.name}`);
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <>
      <Banner
        icon="key-outline"
        message="No door opens until they have an access group."
        action={{ label: 'Choose', onPress: sheet.open }}
      />
      <AccessGroupPickerSheet {...sheet.props} onSelect={assignGroup} />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';

import { ActionSheet, IconButton, useSheet } from '@/components/shared';

/** A header button that leads to the ways of changing many people at once. */
export function BulkActionsButton() {
  const navigation = useNavigation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="cloud-upload-outline" label="Bulk actions" onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title="Bulk actions"
        actions={[
          {
            label: 'Bulk import',
            description: 'People or credentials from a CSV file',
            icon: 'cloud-upload',
            onPress: () => navigation.navigate('Imports'),
          },
          {
            label: 'Bulk registration',
            description: 'Cards from a number range or a reader',
            icon: 'card',
            onPress: () => navigation.navigate('BulkRegistration'),
          },
          {
            label: 'Assign an access group',
            description: 'Move many people into one group',
            icon: 'key',
            onPress: () => navigation.navigate('AssignAccessGroup'),
          },
        ]}
      />
    </>
  );
}

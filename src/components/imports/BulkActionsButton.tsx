import { useNavigation } from '@react-navigation/native';

import { ActionSheet, IconButton, useSheet } from '@/components/shared';

/** A header button that leads to bulk import and bulk registration. */
export function BulkActionsButton() {
  const navigation = useNavigation();
  const sheet = useSheet();
  return (
    <>
      <IconButton icon="cloud-upload-outline" label="Add in bulk" onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title="Add in bulk"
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
        ]}
      />
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { Door } from '@/api/schema.gen';
import { DoorDeviceFields } from '@/components/devices/DoorDeviceFields';
import { doorSchema, toDoorInput, toDoorValues } from '@/components/doors/door-form';
import { DoorRuleFields } from '@/components/doors/DoorRuleFields';
import { showWriteToast } from '@/components/offline/write-toasts';
import {
  Box,
  DeleteButton,
  FormLoader,
  FormScreen,
  Section,
  showToast,
  TextField,
} from '@/components/shared';
import { SiteField } from '@/components/sites/SiteField';
import { useDeleteDoor, useDoor, useSaveDoor } from '@/hooks/use-doors';
import { useDefaultSiteId } from '@/hooks/use-sites';
import type { ScreenProps } from '@/navigation/types';
import { selectSite } from '@/store/selected-site';

export function DoorEditorScreen({ route }: ScreenProps<'DoorEditor'>) {
  const doorId = route.params?.doorId;
  return doorId ? <DoorLoader doorId={doorId} /> : <DoorForm />;
}

function DoorLoader({ doorId }: { doorId: string }) {
  return (
    <FormLoader title="Edit door" query={useDoor(doorId)}>
      {(door) => <DoorForm key={door.id} door={door} />}
    </FormLoader>
  );
}

function DoorForm({ door }: { door?: Door }) {
  const navigation = useNavigation();
  const [doorId] = useState(() => door?.id ?? randomUUID());
  const saveDoor = useSaveDoor(door);
  const initialValues = toDoorValues(door, useDefaultSiteId());

  return (
    <FormScreen
      title={door ? 'Edit door' : 'New door'}
      submitLabel={door ? 'Save changes' : 'Add door'}
      headerActions={door && <DeleteDoorButton door={door} />}
      initialValues={initialValues}
      validationSchema={doorSchema}
      onSubmit={async (values) => {
        const result = await saveDoor.submit(doorId, toDoorInput(values));
        if (!door && result.status === 'sent') {
          showToast({ title: 'Door added', message: 'It needs an access group to open.' });
        } else {
          showWriteToast(result, 'Door saved');
        }
        // The list of doors covers the selected site, and should show the saved door.
        if (values.siteId !== initialValues.siteId) selectSite(values.siteId);
        navigation.goBack();
      }}
    >
      <TextField name="name" label="Name" placeholder="Main entrance" maxLength={120} />
      <SiteField name="siteId" />
      <Section title="Reader">
        <Box gap="m">
          <DoorDeviceFields savedDoor={door} />
        </Box>
      </Section>
      <DoorRuleFields doorId={doorId} />
    </FormScreen>
  );
}

function DeleteDoorButton({ door }: { door: Door }) {
  const navigation = useNavigation();
  const deleteDoor = useDeleteDoor();

  const closeDoorScreens = () => {
    const isAboveDetail = navigation.getState()?.routes.at(-2)?.name === 'DoorDetail';
    navigation.dispatch(StackActions.pop(isAboveDetail ? 2 : 1));
  };

  return (
    <DeleteButton
      label="Delete door"
      recordName={door.name}
      message="Lintel stops answering its reader. Its past events and alarms stay in your reports."
      onConfirm={async () => {
        showWriteToast(await deleteDoor.submit(door), 'Door deleted');
        closeDoorScreens();
      }}
    />
  );
}

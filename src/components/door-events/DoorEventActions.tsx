import { useNavigation } from '@react-navigation/native';

import type { DoorEvent } from '@/api/schema.gen';
import { AssignCredentialSheet } from '@/components/credentials/AssignCredentialSheet';
import { ResetAntiPassbackSheet } from '@/components/door-control/ResetAntiPassbackSheet';
import { Button, FieldRow, useSheet } from '@/components/shared';
import { useCanOpenRoute } from '@/navigation/route-access';

interface DoorEventActionsProps {
  event: DoorEvent;
  onClose: () => void;
}

export function DoorEventActions({ event, onClose }: DoorEventActionsProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { personId, personSiteId } = event;

  function openPerson(id: string) {
    onClose();
    navigation.navigate('PersonDetail', { personId: id });
  }

  return (
    <>
      <AssignCredentialButton event={event} />
      <ResetAntiPassbackButton event={event} onClose={onClose} />
      <FieldRow>
        <Button label="Close" variant="secondary" onPress={onClose} />
        {personId && personSiteId && canOpenRoute('PersonDetail') && (
          <Button
            label="Open person"
            variant={event.result === 'deniedAntipassback' ? 'secondary' : 'primary'}
            paddingHorizontal="s"
            onPress={() => openPerson(personId)}
          />
        )}
      </FieldRow>
    </>
  );
}

/** The server gives an unknown credential's value only to those who may assign it. */
function AssignCredentialButton({ event }: { event: DoorEvent }) {
  const sheet = useSheet();
  const { credentialKind, credentialValue } = event;
  if (!credentialValue || !credentialKind || credentialKind === 'pin') return null;
  return (
    <>
      <Button label="Assign to a person" onPress={sheet.open} />
      <AssignCredentialSheet {...sheet.props} kind={credentialKind} value={credentialValue} />
    </>
  );
}

function ResetAntiPassbackButton({ event, onClose }: DoorEventActionsProps) {
  const canOpenRoute = useCanOpenRoute();
  const sheet = useSheet();
  const { result, siteId, personId, personName } = event;
  const canControlDoors = canOpenRoute('DoorDetail');
  if (result !== 'deniedAntipassback' || !personId || !personName || !canControlDoors) return null;
  return (
    <>
      <Button label="Reset anti-passback" onPress={sheet.open} />
      <ResetAntiPassbackSheet
        {...sheet.props}
        target={{ siteId, personId, name: personName }}
        onReset={onClose}
      />
    </>
  );
}

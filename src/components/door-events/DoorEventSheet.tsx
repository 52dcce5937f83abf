import { useNavigation } from '@react-navigation/native';

import type { AccessDecider, DoorEvent } from '@/api/schema.gen';
import { DetailList, Hero, Sheet } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { formatCredential } from '@/lib/credential-labels';
import { joinParts } from '@/lib/format-text';
import { formatDay, formatTimeWithSeconds } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';

import {
  ACCESS_RESULT_LABELS,
  DIRECTION_LABELS,
  getEventTag,
  getEventTitle,
} from './door-event-labels';
import { DoorEventActions } from './DoorEventActions';
import { DoorEventAvatar } from './DoorEventAvatar';
import { DoorEventNotices } from './DoorEventNotices';

/** The server decides as a rule, so only the exceptions are named. */
const DECIDER_LABELS: Partial<Record<AccessDecider, string>> = {
  gateway: 'The gateway, while offline',
  device: 'The reader',
};

interface DoorEventSheetProps {
  event: DoorEvent;
  onClose: () => void;
}

/** One event in full, with what the user can do about it. Mount it to open it. */
export function DoorEventSheet({ event, onClose }: DoorEventSheetProps) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const nowMs = useNow();
  const { credentialKind: kind, credentialValue: value } = event;

  function openDoor() {
    onClose();
    navigation.navigate('DoorDetail', { doorId: event.doorId });
  }

  return (
    <Sheet
      isOpen
      isHeaderHidden
      title="Door event"
      onClose={onClose}
      footer={<DoorEventActions event={event} onClose={onClose} />}
    >
      <Hero
        leading={<DoorEventAvatar event={event} size={76} />}
        title={getEventTitle(event)}
        subtitle={event.employeeCode}
        tags={[{ ...getEventTag(event), label: ACCESS_RESULT_LABELS[event.result] }]}
      />
      <DoorEventNotices event={event} />
      <DetailList
        items={[
          {
            label: 'Door',
            value: joinParts(event.doorName, event.direction && DIRECTION_LABELS[event.direction]),
            onPress: canOpenRoute('DoorDetail') ? openDoor : undefined,
          },
          { label: 'Site', value: event.siteName },
          {
            label: 'Time',
            value: `${formatDay(event.at, nowMs)}, ${formatTimeWithSeconds(event.at)}`,
          },
          { label: 'Credential', value: kind && formatCredential({ kind, value }) },
          { label: 'Decided by', value: event.decidedBy && DECIDER_LABELS[event.decidedBy] },
        ]}
      />
    </Sheet>
  );
}

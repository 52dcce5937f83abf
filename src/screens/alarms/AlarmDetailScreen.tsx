import { ALARM_STATE_TAGS, getAlarmBadge } from '@/components/alarms/alarm-appearance';
import { AlarmDetails } from '@/components/alarms/AlarmDetails';
import { AcknowledgeSheet, ResolveSheet } from '@/components/alarms/AlarmSheets';
import { AlarmTimeline } from '@/components/alarms/AlarmTimeline';
import { RecentDoorEvents } from '@/components/door-events/RecentDoorEvents';
import { FireRollCallCard } from '@/components/fire/FireRollCallCard';
import { getWriteTag } from '@/components/offline/WriteStatusTag';
import {
  Banner,
  Button,
  FieldRow,
  Hero,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  useSheet,
} from '@/components/shared';
import { useAlarm } from '@/hooks/use-alarms';
import { usePendingWrite, useQueryWithQueuedRow } from '@/hooks/use-pending-writes';
import { ALARM_TITLES } from '@/lib/alarm-labels';
import type { ScreenProps } from '@/navigation/types';

const DOOR_EVENT_COUNT = 3;

export function AlarmDetailScreen({ route }: ScreenProps<'AlarmDetail'>) {
  const { alarmId } = route.params;
  const query = useQueryWithQueuedRow('Alarm', alarmId, useAlarm(alarmId));
  const pendingWrite = usePendingWrite(alarmId);
  const acknowledgeSheet = useSheet();
  const resolveSheet = useSheet();

  const footersByState = {
    open: (
      <FieldRow>
        <Button label="Resolve" variant="secondary" onPress={resolveSheet.open} />
        <Button label="Acknowledge" paddingHorizontal="s" onPress={acknowledgeSheet.open} />
      </FieldRow>
    ),
    acknowledged: <Button label="Resolve" onPress={resolveSheet.open} />,
    resolved: null,
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title="Alarm" />}
      footer={query.data && footersByState[query.data.state]}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {(alarm) => (
          <>
            <Hero
              {...getAlarmBadge(alarm)}
              title={ALARM_TITLES[alarm.type]}
              tags={[
                pendingWrite?.state === 'queued'
                  ? getWriteTag(pendingWrite)
                  : ALARM_STATE_TAGS[alarm.state],
              ]}
            />
            {pendingWrite?.errorMessage && (
              <Banner
                tone="danger"
                title="Your update wasn't saved"
                message={pendingWrite.errorMessage}
              />
            )}
            <FireRollCallCard alarm={alarm} />
            <AlarmDetails alarm={alarm} />
            <AlarmTimeline alarm={alarm} />
            {alarm.doorId && (
              <RecentDoorEvents
                title="At this door"
                filter={{ doorId: alarm.doorId, until: alarm.raisedAt, limit: DOOR_EVENT_COUNT }}
                omittedName="door"
                emptyMessage="Nobody swiped here before the alarm."
              />
            )}
            <AcknowledgeSheet {...acknowledgeSheet.props} alarm={alarm} />
            <ResolveSheet {...resolveSheet.props} alarm={alarm} />
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

import { DRIVERS } from '@/components/devices/drivers';
import { StandaloneNotice } from '@/components/devices/StandaloneNotice';
import { UnlockControls } from '@/components/door-control/UnlockControls';
import { RecentDoorEvents } from '@/components/door-events/RecentDoorEvents';
import { ANTI_PASSBACK_MODES } from '@/components/doors/anti-passback';
import { DOOR_STATES } from '@/components/doors/door-states';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import {
  DetailList,
  Hero,
  IconButton,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
} from '@/components/shared';
import { useDoor } from '@/hooks/use-doors';
import { joinParts } from '@/lib/format-text';
import { formatSeconds } from '@/lib/format-time';
import { useCanOpenRoute } from '@/navigation/route-access';
import type { ScreenProps } from '@/navigation/types';

export function DoorDetailScreen({ route, navigation }: ScreenProps<'DoorDetail'>) {
  const { doorId } = route.params;
  const canOpenRoute = useCanOpenRoute();
  const query = useDoor(doorId);
  const writeTag = useWriteTag(doorId);
  const door = query.error?.status === 404 ? undefined : query.data;

  const editButton = door && canOpenRoute('DoorEditor') && (
    <IconButton
      icon="create-outline"
      label="Edit door"
      onPress={() => navigation.navigate('DoorEditor', { doorId })}
    />
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Door" actions={editButton} />}
      footer={
        door && !DRIVERS[door.driver].isStandalone && <UnlockControls key={doorId} door={door} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({
          name,
          siteName,
          state,
          driver,
          isPerimeter,
          antiPassback,
          interlockGroup,
          heldOpenSec,
        }) => {
          const { label, tone, icon } = DOOR_STATES[state];
          return (
            <>
              <Hero
                icon={icon}
                tone={tone}
                title={name}
                subtitle={joinParts(siteName, isPerimeter ? 'Perimeter' : 'Interior')}
                tags={[{ label, tone, hasDot: true }, ...(writeTag ? [writeTag] : [])]}
              />
              {DRIVERS[driver].isStandalone && <StandaloneNotice />}
              <DetailList
                items={[
                  { label: 'Anti-passback', value: ANTI_PASSBACK_MODES[antiPassback].label },
                  { label: 'Interlock', value: interlockGroup },
                  { label: 'Held-open alarm', value: `After ${formatSeconds(heldOpenSec)}` },
                  { label: 'Device', value: DRIVERS[driver].label },
                ]}
              />
              <RecentDoorEvents
                title="Recent events"
                filter={{ doorId }}
                omittedName="door"
                emptyMessage="Nobody has swiped at this door yet."
              />
            </>
          );
        }}
      </QueryContent>
    </ScrollScreen>
  );
}

import { useEffect } from 'react';

import { EndedRollCall } from '@/components/roll-call/EndedRollCall';
import { NoRollCall } from '@/components/roll-call/NoRollCall';
import { RunningRollCall } from '@/components/roll-call/RunningRollCall';
import { ListSkeleton, Screen, ScreenHeader, showErrorToast } from '@/components/shared';
import { NoSiteScreen } from '@/components/site-selector/NoSiteScreen';
import { useRollCall, useRollCallEditor } from '@/hooks/use-roll-call';
import { useUserSites } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';

export function RollCallScreen({ route, navigation }: ScreenProps<'RollCall'>) {
  const { siteId, alarmId } = route.params;
  const site = useUserSites().find(({ id }) => id === siteId);
  const rollCall = useRollCall(siteId);
  const editor = useRollCallEditor(siteId);

  useEffect(
    function startForAlarm() {
      if (!alarmId) return;
      editor
        .startRollCall({ isDrill: false, alarmId })
        .catch(showErrorToast)
        .finally(() => navigation.setParams({ alarmId: undefined }));
    },
    [alarmId, editor, navigation],
  );

  if (!site) return <NoSiteScreen title="Roll call" />;
  if (alarmId) {
    return (
      <Screen header={<ScreenHeader title="Fire roll call" subtitle={site.name} />}>
        <ListSkeleton />
      </Screen>
    );
  }
  if (rollCall?.endedAt)
    return <EndedRollCall site={site} rollCall={rollCall} endedAt={rollCall.endedAt} />;
  if (rollCall) return <RunningRollCall key={site.id} site={site} rollCall={rollCall} />;
  return <NoRollCall site={site} />;
}

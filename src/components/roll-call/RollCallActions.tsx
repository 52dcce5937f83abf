import { useNavigation } from '@react-navigation/native';

import type { ProfileSite } from '@/api/schema.gen';
import { ResetAntiPassbackSheet } from '@/components/door-control/ResetAntiPassbackSheet';
import { ActionCard, MenuGroup, MenuRow, showErrorToast, useSheet } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useRollCall, useRollCallEditor } from '@/hooks/use-roll-call';
import { getRollCallTitle, isIdle } from '@/lib/roll-call';

import { formatSiteTime } from './format-site-time';
import { RosterSummary } from './RosterSummary';

/** Starts or opens a site's roll call. None of it needs a connection. */
export function RollCallActions({ site }: { site: ProfileSite }) {
  const navigation = useNavigation();
  const editor = useRollCallEditor(site.id);
  const rollCall = useRollCall(site.id);
  const nowMs = useNow();
  const resetSheet = useSheet();
  const isInProgress = rollCall && !rollCall.endedAt && !isIdle(rollCall, nowMs);

  const openRollCall = () => navigation.navigate('RollCall', { siteId: site.id });
  const startRollCall = (isDrill: boolean) =>
    editor.startRollCall({ isDrill }).then(openRollCall, showErrorToast);

  return (
    <>
      {isInProgress ? (
        <ActionCard
          icon="megaphone"
          title={`Join the ${getRollCallTitle(rollCall).toLowerCase()}`}
          subtitle={`In progress since ${formatSiteTime(Date.parse(rollCall.startedAt), site, nowMs)}`}
          onPress={openRollCall}
        />
      ) : (
        <ActionCard
          icon="megaphone"
          title="Start roll call"
          subtitle="Account for everyone inside"
          onPress={() => startRollCall(false)}
        />
      )}
      <RosterSummary siteId={site.id} nowMs={nowMs} />
      <MenuGroup>
        {!isInProgress && (
          <MenuRow
            icon="stopwatch"
            tone="info"
            label="Start a drill"
            onPress={() => startRollCall(true)}
          />
        )}
        <MenuRow icon="refresh" label="Reset anti-passback" onPress={resetSheet.open} />
        <MenuRow
          icon="lock-closed"
          tone="danger"
          label="Lockdown"
          onPress={() => navigation.navigate('Lockdown', { siteId: site.id })}
        />
      </MenuGroup>
      <ResetAntiPassbackSheet {...resetSheet.props} target={{ siteId: site.id, name: site.name }} />
    </>
  );
}

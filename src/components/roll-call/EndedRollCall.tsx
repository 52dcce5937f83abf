import { useNavigation } from '@react-navigation/native';

import type { ProfileSite, RollCallProgress } from '@/api/schema.gen';
import { ResetAntiPassbackSheet } from '@/components/door-control/ResetAntiPassbackSheet';
import { ConnectionBanner } from '@/components/offline/ConnectionBanner';
import {
  Banner,
  Button,
  Hero,
  MenuGroup,
  MenuRow,
  ScreenHeader,
  ScrollScreen,
  showErrorToast,
  useSheet,
} from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useRollCallEditor, useUnsentChanges } from '@/hooks/use-roll-call';
import { useRollCallSummary } from '@/hooks/use-roll-call-reports';
import { joinParts } from '@/lib/format-text';
import { getRollCallTitle, isIdle } from '@/lib/roll-call';

import { formatSiteTime } from './format-site-time';
import { TotalsRow } from './TotalsRow';

interface EndedRollCallProps {
  site: ProfileSite;
  rollCall: RollCallProgress;
  endedAt: string;
}

export function EndedRollCall({ site, rollCall, endedAt }: EndedRollCallProps) {
  const navigation = useNavigation();
  const editor = useRollCallEditor(site.id);
  const { hasUnsent } = useUnsentChanges(site.id);
  const totals = useRollCallSummary(hasUnsent ? null : rollCall.id).data?.totals;
  const nowMs = useNow();
  const resetSheet = useSheet();

  return (
    <ScrollScreen
      header={<ScreenHeader title={getRollCallTitle(rollCall)} subtitle={site.name} />}
      footer={
        <Button
          label="View report"
          isDisabled={hasUnsent}
          onPress={() => navigation.navigate('RollCallReport', { rollCallId: rollCall.id })}
        />
      }
    >
      <ConnectionBanner />
      <Hero
        icon="flag"
        tone="accent"
        title="Roll call ended"
        subtitle={joinParts(formatSiteTime(Date.parse(endedAt), site, nowMs), rollCall.endedByName)}
      />
      {totals && <TotalsRow totals={totals} />}
      {hasUnsent && (
        <Banner
          tone="info"
          icon="phone-portrait-outline"
          title="Saved on this phone"
          message="Once it is sent, your marks and other operators' marks become one report."
        />
      )}
      <MenuGroup>
        <MenuRow
          icon="refresh"
          label="Reset anti-passback"
          description="Lets people who left without swiping come back in"
          onPress={resetSheet.open}
        />
        {!isIdle(rollCall, nowMs) && (
          <MenuRow
            icon="play"
            tone="info"
            label="Continue counting"
            description="Reopens the roll call with its marks"
            onPress={() => editor.resumeRollCall().catch(showErrorToast)}
          />
        )}
      </MenuGroup>
      <ResetAntiPassbackSheet {...resetSheet.props} target={{ siteId: site.id, name: site.name }} />
    </ScrollScreen>
  );
}

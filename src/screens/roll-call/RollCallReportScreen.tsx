import { useState } from 'react';

import { CallSheet, type Contact } from '@/components/roll-call/CallSheet';
import { OCCUPANT_STATUSES } from '@/components/roll-call/occupant-statuses';
import { ReportEntryRow } from '@/components/roll-call/ReportEntryRow';
import { ReportExportButtons } from '@/components/roll-call/ReportExportButtons';
import { ReportSummary } from '@/components/roll-call/ReportSummary';
import { PagedList, Screen, ScreenHeader } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useRollCallEntries, useRollCallSummary } from '@/hooks/use-roll-call-reports';
import { getRollCallTitle } from '@/lib/roll-call';
import type { ScreenProps } from '@/navigation/types';

export function RollCallReportScreen({ route }: ScreenProps<'RollCallReport'>) {
  const { rollCallId } = route.params;
  const summaryQuery = useRollCallSummary(rollCallId);
  const entriesQuery = useRollCallEntries(rollCallId);
  const nowMs = useNow();
  const [contact, setContact] = useState<Contact>();
  const rollCall = summaryQuery.data;
  const startedAtMs = rollCall ? Date.parse(rollCall.startedAt) : nowMs;

  return (
    <Screen
      header={
        <ScreenHeader
          title={rollCall ? `${getRollCallTitle(rollCall)} report` : 'Roll call report'}
          subtitle={rollCall?.siteName}
        />
      }
      footer={rollCall?.endedAt && <ReportExportButtons rollCall={rollCall} />}
    >
      <PagedList
        query={entriesQuery}
        header={rollCall && <ReportSummary rollCall={rollCall} nowMs={nowMs} />}
        getSectionTitle={(entry) => OCCUPANT_STATUSES[entry.status].label}
        renderItem={(entry) => (
          <ReportEntryRow
            entry={entry}
            startedAtMs={startedAtMs}
            onCall={() => setContact(entry)}
          />
        )}
        onRefresh={() => Promise.all([summaryQuery.refetch(), entriesQuery.refetch()])}
        empty={{ illustration: 'occupants', title: 'Nobody was recorded inside', isCompact: true }}
      />
      {contact && <CallSheet contact={contact} onClose={() => setContact(undefined)} />}
    </Screen>
  );
}

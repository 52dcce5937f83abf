import { differenceInSeconds } from 'date-fns';

import type { RollCall } from '@/api/schema.gen';
import { DetailList } from '@/components/shared';
import { formatDayAndTime, formatSeconds } from '@/lib/format-time';

import { TotalsRow } from './TotalsRow';

export function ReportSummary({ rollCall, nowMs }: { rollCall: RollCall; nowMs: number }) {
  const { totals, startedAt, endedAt } = rollCall;
  if (!totals || !endedAt) return null;
  return (
    <>
      <TotalsRow totals={totals} />
      <DetailList
        items={[
          { label: 'Started', value: formatDayAndTime(startedAt, nowMs) },
          { label: 'Took', value: formatSeconds(differenceInSeconds(endedAt, startedAt)) },
          { label: 'Started by', value: rollCall.startedByName },
          { label: 'Ended by', value: rollCall.endedByName ?? 'The next roll call' },
        ]}
      />
    </>
  );
}

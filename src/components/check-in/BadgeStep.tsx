import { Box, Button, ScrollScreen } from '@/components/shared';
import { usePrintBadge } from '@/components/visitors/use-visitor-documents';
import { VisitorBadge } from '@/components/visitors/VisitorBadge';
import { useVisitActivity } from '@/hooks/use-visitors';
import { describeHostAlert, getShortName, type VisitorWithCode } from '@/lib/visitor-text';

import { CheckInHeader, StepHeading } from './CheckInHeader';

export function BadgeStep({ visitor, onNext }: { visitor: VisitorWithCode; onNext: () => void }) {
  const printBadge = usePrintBadge();
  const activity = useVisitActivity(visitor.id).data;
  // The cache can hold the activity from before this check-in.
  const hostAlert = activity?.events.some(({ kind }) => kind === 'checkedIn')
    ? describeHostAlert(visitor.hostName, activity.hostAlert)
    : { text: `Checking whether ${visitor.hostName} knows…`, needsAction: false };

  return (
    <ScrollScreen
      header={<CheckInHeader stepNumber={4} />}
      footer={
        <>
          <Button
            label="Print badge"
            isLoading={printBadge.isPending}
            onPress={() => printBadge.submit(visitor)}
          />
          <Button variant="secondary" label="Next visitor" onPress={onNext} />
        </>
      }
    >
      <StepHeading
        title={`${getShortName(visitor)} is checked in`}
        message={hostAlert.text}
        messageColor={hostAlert.needsAction ? 'accent' : undefined}
      />
      <Box marginTop="xs">
        <VisitorBadge visitor={visitor} />
      </Box>
    </ScrollScreen>
  );
}

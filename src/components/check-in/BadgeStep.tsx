import { useWindowDimensions } from 'react-native';

import { Box, Button, ScrollScreen, StepTitle, TextLink } from '@/components/shared';
import { useContactHostAction } from '@/components/visitors/use-contact-host-action';
import { usePrintBadge } from '@/components/visitors/use-visitor-documents';
import { VisitorBadge } from '@/components/visitors/VisitorBadge';
import { useVisitActivity } from '@/hooks/use-visitors';
import { describeHostAlert, getShortName, type VisitorWithCode } from '@/lib/visitor-text';

import { CheckInHeader } from './CheckInHeader';

/** Below this window height, stacked buttons would cover the barcode. */
const SHORT_WINDOW_HEIGHT = 800;

export function BadgeStep({ visitor, onNext }: { visitor: VisitorWithCode; onNext: () => void }) {
  const printBadge = usePrintBadge();
  const activity = useVisitActivity(visitor.id).data;
  // The cache can hold the activity from before this check-in.
  const hostAlert = activity?.events.some(({ kind }) => kind === 'checkedIn')
    ? describeHostAlert(visitor.hostName, activity.hostAlert)
    : { text: `Checking whether ${visitor.hostName} knows…`, needsAction: false };
  const contactHostAction = useContactHostAction(visitor.hostPersonId, hostAlert.needsAction);
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <ScrollScreen
      header={<CheckInHeader stepNumber={4} />}
      footer={
        <Box
          flexDirection={isShortWindow ? 'row-reverse' : 'column'}
          flexWrap={isShortWindow ? 'wrap' : 'nowrap'}
          gap="s"
        >
          <Button
            label="Print badge"
            flexGrow={1}
            paddingHorizontal="m"
            isLoading={printBadge.isPending}
            onPress={() => printBadge.submit(visitor)}
          />
          <Button
            variant="secondary"
            label="Next visitor"
            flexGrow={1}
            paddingHorizontal="m"
            onPress={onNext}
          />
        </Box>
      }
    >
      <StepTitle
        title={`${getShortName(visitor)} is checked in`}
        subtitle={hostAlert.text}
        subtitleColor={hostAlert.needsAction ? 'accent' : undefined}
      />
      {contactHostAction && <TextLink {...contactHostAction} alignSelf="flex-start" />}
      <Box marginTop="xs">
        <VisitorBadge visitor={visitor} isCompact={isShortWindow} />
      </Box>
    </ScrollScreen>
  );
}

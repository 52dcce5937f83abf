import type { Visitor } from '@/api/schema.gen';
import { Box, Button, Card, Hero, ScrollScreen, StepTitle } from '@/components/shared';
import { VisitorAvatar } from '@/components/visitors/VisitorAvatar';
import { describeVisit } from '@/lib/visitor-text';

import { CheckInHeader } from './CheckInHeader';
import type { CheckInFlow } from './use-check-in-flow';

export function PhotoStep({ flow, visitor }: { flow: CheckInFlow; visitor: Visitor }) {
  return (
    <ScrollScreen
      header={<CheckInHeader stepNumber={2} errorMessage={flow.errorMessage} />}
      footer={
        <>
          <Button
            icon="camera"
            label="Take photo"
            isLoading={flow.isBusy}
            onPress={() => flow.takePhoto(visitor)}
          />
          <Button
            variant="secondary"
            label="Skip photo"
            isDisabled={flow.isBusy}
            onPress={() => flow.showStep({ step: 'confirm', visitor })}
          />
        </>
      }
    >
      <StepTitle
        title="Take a photo"
        subtitle="It goes on their badge, so staff can recognise them."
      />
      <Card flexGrow={1} justifyContent="center" marginTop="xs" paddingVertical="l">
        <Hero
          leading={
            <Box
              marginBottom="s"
              padding="s"
              borderRadius="pill"
              borderWidth={2}
              borderStyle="dashed"
              borderColor="muted"
            >
              <VisitorAvatar visitor={visitor} size={144} />
            </Box>
          }
          title={visitor.fullName}
          subtitle={describeVisit(visitor)}
        />
      </Card>
    </ScrollScreen>
  );
}

import type { Visitor } from '@/api/schema.gen';
import {
  Banner,
  Button,
  Card,
  DetailList,
  Hero,
  ScrollScreen,
  StepTitle,
  Text,
} from '@/components/shared';
import { SiteTag } from '@/components/site-selector/SiteTag';
import { VisitorAvatar } from '@/components/visitors/VisitorAvatar';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import type { NearestSite } from '@/hooks/use-nearest-site';
import { useNow } from '@/hooks/use-now';
import { formatDateTime, formatDay, formatDayAndTime } from '@/lib/format-time';

import { CheckInHeader } from './CheckInHeader';
import type { CheckInFlow } from './use-check-in-flow';

interface ConfirmStepProps {
  flow: CheckInFlow;
  visitor: Visitor;
  nearestSite: NearestSite;
}

export function ConfirmStep({ flow, visitor, nearestSite }: ConfirmStepProps) {
  const { site } = nearestSite;
  const isCameraDenied = useCameraPermission() === 'denied';
  const nowMs = useNow();

  return (
    <ScrollScreen
      header={<CheckInHeader stepNumber={3} errorMessage={flow.errorMessage} />}
      footer={
        <Button
          icon="checkmark"
          label="ID matches, check in"
          isLoading={flow.isBusy}
          onPress={() => flow.confirmId(visitor)}
        />
      }
    >
      <StepTitle
        title="Confirm their ID"
        subtitle="Ask for photo ID, and compare the name and face."
      />
      <SiteTag {...nearestSite} />
      {formatDay(visitor.expectedAt, nowMs) !== 'Today' && (
        <Banner
          icon="calendar"
          message={`This pass is for ${formatDateTime(visitor.expectedAt)}, not today.`}
        />
      )}
      {site && site.id !== visitor.siteId && (
        <Banner
          icon="business"
          message={`They were expected at ${visitor.siteName}. The visit moves to ${site.name}.`}
        />
      )}
      <Card paddingBottom="s">
        <Hero
          leading={<VisitorAvatar visitor={visitor} size={96} />}
          title={visitor.fullName}
          subtitle={visitor.company}
        />
        {isCameraDenied ? (
          <Text variant="caption" textAlign="center" marginVertical="s">
            Camera access is off, so no photo is taken.
          </Text>
        ) : (
          <Button
            variant="ghost"
            size="small"
            icon="camera-outline"
            label={visitor.photoUrl ? 'Retake photo' : 'Add a photo'}
            isDisabled={flow.isBusy}
            onPress={() => flow.takePhoto(visitor)}
          />
        )}
      </Card>
      <DetailList
        items={[
          { label: 'Host', value: visitor.hostName },
          {
            label: 'Expected',
            value: !visitor.isWalkIn && formatDayAndTime(visitor.expectedAt, nowMs),
          },
          { label: 'Purpose', value: visitor.purpose },
        ]}
      />
    </ScrollScreen>
  );
}

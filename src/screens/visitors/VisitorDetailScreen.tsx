import {
  Button,
  IconButton,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  useSheet,
} from '@/components/shared';
import { CheckOutSheet } from '@/components/visitors/CheckOutSheet';
import { VisitorMenu } from '@/components/visitors/VisitorMenu';
import { VisitorPassCard } from '@/components/visitors/VisitorPassCard';
import { VisitorSummary } from '@/components/visitors/VisitorSummary';
import { VisitTimeline } from '@/components/visitors/VisitTimeline';
import { useRole } from '@/hooks/use-session';
import { useIsReception, useVisitor } from '@/hooks/use-visitors';
import { hasBadgeCode, isAwaited } from '@/lib/visitor-text';
import type { ScreenProps } from '@/navigation/types';

export function VisitorDetailScreen({ route, navigation }: ScreenProps<'VisitorDetail'>) {
  const { visitorId } = route.params;
  const query = useVisitor(visitorId);
  const canEdit = useRole() !== 'hr';
  const isReception = useIsReception();
  const checkOutSheet = useSheet();
  const visit = query.data;

  const editButton = canEdit && visit && isAwaited(visit) && (
    <IconButton
      icon="create-outline"
      label="Edit visit"
      onPress={() => navigation.navigate('VisitorForm', { visitorId })}
    />
  );

  const renderMainAction = () => {
    if (!visit || !canEdit || visit.state === 'denied') return null;
    if (isAwaited(visit)) {
      return (
        isReception && (
          <Button label="Check in" onPress={() => navigation.navigate('CheckIn', { visitorId })} />
        )
      );
    }
    if (visit.state === 'onSite') {
      return isReception && <Button label="Check out" onPress={checkOutSheet.open} />;
    }
    return (
      <Button
        label="Invite again"
        onPress={() => navigation.navigate('VisitorForm', { templateId: visitorId })}
      />
    );
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title="Visitor" actions={editButton} />}
      footer={renderMainAction()}
      onRefresh={() => query.refetch()}
    >
      <QueryContent query={query}>
        {(visitor) => (
          <>
            <VisitorSummary visitor={visitor} />
            {hasBadgeCode(visitor) && <VisitorPassCard visitor={visitor} />}
            <VisitTimeline visitor={visitor} />
            {canEdit && <VisitorMenu visitor={visitor} />}
            {checkOutSheet.props.isOpen && (
              <CheckOutSheet visitor={visitor} onClose={checkOutSheet.close} />
            )}
          </>
        )}
      </QueryContent>
    </ScrollScreen>
  );
}

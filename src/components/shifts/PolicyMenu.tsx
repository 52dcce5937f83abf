import { useNavigation } from '@react-navigation/native';

import type { Policy } from '@/api/schema.gen';
import { WriteStatusTag } from '@/components/offline/WriteStatusTag';
import { MenuGroup, MenuRow, useSheet } from '@/components/shared';
import { useSessionUser } from '@/hooks/use-session';
import { formatCount } from '@/lib/format-text';
import { useCanOpenRoute } from '@/navigation/route-access';

import { AntiPassbackPolicySheet } from './AntiPassbackPolicySheet';
import { WORKED_TIME_OPTIONS, WorkedTimeSheet } from './WorkedTimeSheet';

export function PolicyMenu({ policy }: { policy: Policy }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { orgId } = useSessionUser();
  const workedTimeSheet = useSheet();
  const resetSheet = useSheet();
  const resetHours = policy.antiPassbackResetHours;

  return (
    <>
      <WriteStatusTag entityId={orgId} />
      <MenuGroup title="Attendance" hint="Grace, overtime and week-off days are set on each shift.">
        <MenuRow
          icon="time"
          label="Worked time"
          description={
            WORKED_TIME_OPTIONS.find(({ value }) => value === policy.workedTimeMethod)?.label
          }
          onPress={workedTimeSheet.open}
        />
        {canOpenRoute('LeaveTypes') && (
          <MenuRow
            icon="airplane"
            tone="violet"
            label="Leave types"
            description="Kinds of leave and their yearly quotas"
            onPress={() => navigation.navigate('LeaveTypes')}
          />
        )}
      </MenuGroup>
      <MenuGroup title="Access">
        <MenuRow
          icon="refresh"
          tone="info"
          label="Anti-passback reset"
          description={
            resetHours
              ? `${formatCount(resetHours, 'hour')} after the last swipe`
              : 'Only by an operator'
          }
          onPress={resetSheet.open}
        />
      </MenuGroup>
      <WorkedTimeSheet {...workedTimeSheet.props} policy={policy} />
      <AntiPassbackPolicySheet {...resetSheet.props} policy={policy} />
    </>
  );
}

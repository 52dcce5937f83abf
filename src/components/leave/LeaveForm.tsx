import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { LeaveBalance } from '@/api/schema.gen';
import { showWriteToast } from '@/components/offline/write-toasts';
import { EmptyState, FormLoader, FormScreen, Screen, ScreenHeader } from '@/components/shared';
import { useCreateLeaveRequest, useLeaveBalances } from '@/hooks/use-leave';
import { useNow } from '@/hooks/use-now';
import { useSiteTimestamp, useSiteToday } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { parseDate } from '@/lib/site-time';
import { useCanOpenRoute } from '@/navigation/route-access';

import { leaveFormSchema, toLeaveSelection, type LeaveFormValues } from './leave-form';
import { LeaveFields } from './LeaveFields';

const REQUEST_TEXTS = {
  title: 'Request leave',
  submitLabel: 'Send request',
  toast: 'Request sent',
};
const RECORD_TEXTS = {
  title: 'Record leave',
  submitLabel: 'Record as approved',
  toast: 'Leave recorded',
};

interface LeaveFormProps {
  personId: string;
  personName: string;
  initialDate?: string;
}

/** A whole screen on which users ask for their own leave, or record someone else's. */
export function LeaveForm({ personId, personName, initialDate = '' }: LeaveFormProps) {
  const navigation = useNavigation();
  const isOwn = useSessionUser().personId === personId;
  const { title, submitLabel, toast } = isOwn ? REQUEST_TEXTS : RECORD_TEXTS;
  const query = useLeaveBalances(personId, parseDate(useSiteToday()).getFullYear());
  const createRequest = useCreateLeaveRequest();
  const createdAt = useSiteTimestamp(useNow());
  const [id] = useState(randomUUID);

  const submitRequest = async (values: LeaveFormValues, balances: LeaveBalance[]) => {
    const balance = balances.find(({ leaveTypeId }) => leaveTypeId === values.leaveTypeId);
    const result = await createRequest.submit({
      ...toLeaveSelection(values),
      id,
      personId,
      personName,
      siteName: '',
      leaveTypeName: balance?.leaveTypeName ?? '',
      days: 0,
      reason: values.reason.trim(),
      state: 'pending',
      createdAt,
      canCancel: true,
    });
    showWriteToast(result, toast);
    navigation.goBack();
  };

  return (
    <FormLoader title={title} query={query}>
      {({ items: balances }) =>
        balances[0] ? (
          <FormScreen<LeaveFormValues>
            title={title}
            subtitle={isOwn ? undefined : personName}
            submitLabel={submitLabel}
            initialValues={{
              leaveTypeId: balances[0].leaveTypeId,
              from: initialDate,
              to: initialDate,
              dayPart: 'fullDay',
              reason: '',
            }}
            validationSchema={leaveFormSchema}
            onSubmit={(values) => submitRequest(values, balances)}
          >
            <LeaveFields personId={personId} balances={balances} />
          </FormScreen>
        ) : (
          <NoLeaveTypes title={title} />
        )
      }
    </FormLoader>
  );
}

function NoLeaveTypes({ title }: { title: string }) {
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const setUpAction = {
    label: 'Set up leave types',
    onPress: () => navigation.navigate('LeaveTypes'),
  };
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <EmptyState
        illustration="calendar"
        title="No leave types yet"
        message="Leave can be booked once an administrator has added a type, such as Annual."
        action={canOpenRoute('LeaveTypes') ? setUpAction : undefined}
      />
    </Screen>
  );
}

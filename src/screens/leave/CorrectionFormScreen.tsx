import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { AttendanceDayDetail } from '@/api/schema.gen';
import {
  buildInitialValues,
  buildQueuedCorrection,
  correctionFormSchema,
  toPunchChange,
  type CorrectionFormValues,
} from '@/components/corrections/correction-form';
import {
  CorrectionFields,
  OfflineCorrectionFields,
} from '@/components/corrections/CorrectionFields';
import { showWriteToast } from '@/components/offline/write-toasts';
import { FormLoader, FormScreen } from '@/components/shared';
import { useAttendanceDay } from '@/hooks/use-attendance';
import { useIsOnline } from '@/hooks/use-connection';
import { useCreateCorrection } from '@/hooks/use-corrections';
import { useNow } from '@/hooks/use-now';
import { useSiteTimestamp } from '@/hooks/use-selected-site';
import { useSessionUser } from '@/hooks/use-session';
import { joinParts } from '@/lib/format-text';
import { formatDate } from '@/lib/format-time';
import type { ScreenProps } from '@/navigation/types';

const REQUEST_TEXTS = {
  title: 'Request a correction',
  submitLabel: 'Send request',
  toast: 'Request sent',
};
const ENTRY_TEXTS = {
  title: 'Correct a punch',
  submitLabel: 'Save correction',
  toast: 'Punch corrected',
};

export function CorrectionFormScreen({ route, navigation }: ScreenProps<'CorrectionForm'>) {
  const { personId, date, direction } = route.params;
  const user = useSessionUser();
  const isOwn = user.personId === personId;
  const { title, submitLabel, toast } = isOwn ? REQUEST_TEXTS : ENTRY_TEXTS;
  const query = useAttendanceDay(personId, date);
  const isOnline = useIsOnline();
  // Offline, users can report a missing punch of their own without the day, which is then null.
  const data = query.data ?? (isOwn && !isOnline ? null : undefined);
  const createCorrection = useCreateCorrection();
  const createdAt = useSiteTimestamp(useNow());
  const [id] = useState(randomUUID);

  const submitCorrection = async (
    values: CorrectionFormValues,
    detail: AttendanceDayDetail | null,
  ) => {
    const personName = detail?.day.personName ?? user.displayName;
    const result = await createCorrection.submit(
      { id, personId, date, reason: values.reason.trim(), ...toPunchChange(values) },
      buildQueuedCorrection(values, { id, createdAt, personId, personName, date }, detail),
    );
    showWriteToast(result, toast);
    navigation.goBack();
  };

  return (
    <FormLoader title={title} query={{ ...query, data }}>
      {(detail) => (
        <FormScreen
          title={title}
          subtitle={joinParts(formatDate(date), !isOwn && detail?.day.personName)}
          submitLabel={submitLabel}
          initialValues={buildInitialValues(detail, direction)}
          validationSchema={correctionFormSchema}
          onSubmit={(values) => submitCorrection(values, detail)}
        >
          {detail ? <CorrectionFields detail={detail} /> : <OfflineCorrectionFields />}
        </FormScreen>
      )}
    </FormLoader>
  );
}

import { useState } from 'react';

import {
  AccessCheckFields,
  type AccessQuestion,
} from '@/components/access-check/AccessCheckFields';
import { AccessCheckResult } from '@/components/access-check/AccessCheckResult';
import { RequestErrorBanner } from '@/components/imports/RequestErrorBanner';
import {
  EmptyState,
  ListSkeleton,
  QueryContent,
  ScreenHeader,
  ScrollScreen,
  Text,
} from '@/components/shared';
import { useAccessCheck } from '@/hooks/use-access-check';
import type { ScreenProps } from '@/navigation/types';

export function AccessCheckScreen({ route }: ScreenProps<'AccessCheck'>) {
  const [question, setQuestion] = useState<AccessQuestion>({
    personId: route.params?.personId,
    doorId: route.params?.doorId,
  });
  const { personId, doorId, date, time } = question;
  const completeQuestion = personId && doorId ? { ...question, personId, doorId } : null;
  const query = useAccessCheck(completeQuestion);

  return (
    <ScrollScreen header={<ScreenHeader title="Access check" />}>
      {!completeQuestion && <RequestErrorBanner />}
      <AccessCheckFields
        question={question}
        onChange={(changes) => setQuestion({ ...question, ...changes })}
      />
      {completeQuestion ? (
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
          {(check) => (
            <>
              <AccessCheckResult check={check} personId={completeQuestion.personId} />
              {(date || time) && (
                <Text variant="caption" textAlign="center">
                  Lockdown, anti-passback and interlock are checked as they stand now.
                </Text>
              )}
            </>
          )}
        </QueryContent>
      ) : (
        <EmptyState
          isCompact
          illustration="events"
          title="Can this person open this door?"
          message="Choose both to see each rule pass or fail. No door opens, and nothing is recorded."
        />
      )}
    </ScrollScreen>
  );
}

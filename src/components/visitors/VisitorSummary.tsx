import type { Visitor } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Banner, DetailList, Hero } from '@/components/shared';
import { useContactActions } from '@/hooks/use-contact-actions';
import { useNow } from '@/hooks/use-now';
import { useIsReception } from '@/hooks/use-visitors';
import { allowEmailWrap } from '@/lib/allow-wrap';
import { formatDateWithYear, formatDayAndTime } from '@/lib/format-time';
import { isOverdue } from '@/lib/visitor-text';

import { useContactHostAction } from './use-contact-host-action';
import { getStateTag, getWarningTag } from './visitor-appearance';
import { VisitorAvatar } from './VisitorAvatar';

/** Who the visitor is, the state of their visit and how to reach them. */
export function VisitorSummary({ visitor }: { visitor: Visitor }) {
  const { callPhone, composeEmail } = useContactActions();
  const { phone = '', email = '' } = visitor;
  const nowMs = useNow();
  const writeTag = useWriteTag(visitor.id);
  const isReception = useIsReception();
  const isVisitOverdue = isOverdue(visitor, nowMs);
  const contactHostAction = useContactHostAction(
    visitor.hostPersonId,
    isVisitOverdue && isReception,
  );
  const tags = [getStateTag(visitor), getWarningTag(visitor, nowMs), writeTag];

  return (
    <>
      <Hero
        leading={<VisitorAvatar visitor={visitor} size={visitor.photoUrl ? 112 : 76} />}
        title={visitor.fullName}
        subtitle={visitor.company}
        tags={tags.filter((tag) => tag !== undefined)}
      />
      {isVisitOverdue && (
        <Banner
          icon="time"
          title="On site for over 12 hours"
          message="They count in roll calls until checked out."
          action={contactHostAction}
        />
      )}
      <DetailList
        items={[
          { label: 'Host', value: visitor.hostName },
          { label: 'Site', value: visitor.siteName },
          {
            label: visitor.isWalkIn ? 'Walked in' : 'Expected',
            value: formatDayAndTime(visitor.expectedAt, nowMs),
          },
          { label: 'Purpose', value: visitor.purpose },
          {
            label: 'Phone',
            value: visitor.formattedPhone,
            onPress: () => callPhone(phone),
          },
          { label: 'E-mail', value: allowEmailWrap(email), onPress: () => composeEmail(email) },
        ]}
      />
      {visitor.erasedAt ? (
        <Banner
          tone="neutral"
          icon="trash"
          message={`Contact details and photo were erased on ${formatDateWithYear(visitor.erasedAt)}.`}
        />
      ) : null}
    </>
  );
}

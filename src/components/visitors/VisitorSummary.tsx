import type { Visitor } from '@/api/schema.gen';
import { useWriteTag } from '@/components/offline/WriteStatusTag';
import { Banner, DetailList, Hero, showToast } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { formatDateWithYear, formatDayAndTime } from '@/lib/format-time';
import { isOverdue } from '@/lib/visitor-text';
import { useDeviceServices } from '@/services/context';

import { getStateTag, getWarningTag } from './visitor-appearance';
import { VisitorAvatar } from './VisitorAvatar';

/** Who the visitor is, the state of their visit and how to reach them. */
export function VisitorSummary({ visitor }: { visitor: Visitor }) {
  const { system } = useDeviceServices();
  const nowMs = useNow();
  const writeTag = useWriteTag(visitor.id);
  const tags = [getStateTag(visitor), getWarningTag(visitor, nowMs), writeTag];

  const openUrl = (url: string) =>
    system
      .openUrl(url)
      .catch(() => showToast({ tone: 'danger', title: 'No app on this phone can open that.' }));

  return (
    <>
      <Hero
        leading={<VisitorAvatar visitor={visitor} size={visitor.photoUrl ? 112 : 76} />}
        title={visitor.fullName}
        subtitle={visitor.company}
        tags={tags.filter((tag) => tag !== undefined)}
      />
      {isOverdue(visitor, nowMs) && (
        <Banner
          icon="time"
          title="On site for over 12 hours"
          message="They count in roll calls until checked out."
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
            onPress: () => openUrl(`tel:${visitor.phone}`),
          },
          { label: 'E-mail', value: visitor.email, onPress: () => openUrl(buildMailUrl(visitor)) },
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

/** An address can hold "?" and "&", which would otherwise add headers to the draft. */
function buildMailUrl({ email = '' }: Visitor): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

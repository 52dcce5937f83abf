import { useNavigation } from '@react-navigation/native';

import type { LeaveRequest } from '@/api/schema.gen';
import { PendingCorrectionEffect } from '@/components/corrections/CorrectionEffectCard';
import { LeaveContextCards } from '@/components/leave/LeaveContextCards';
import { Banner, Card, DetailList, Tag, Text, type DetailItem } from '@/components/shared';
import { useNow } from '@/hooks/use-now';
import { useSiteToday } from '@/hooks/use-selected-site';
import { useUserSites } from '@/hooks/use-session';
import { HALF_DAY_LABELS, isLeave, isOvertime, type ApprovalItem } from '@/lib/approval-items';
import { getMonthPart } from '@/lib/calendar';
import { joinParts } from '@/lib/format-text';
import { formatDate, formatDateWithYear, formatDayAndTime, isSameYear } from '@/lib/format-time';
import type { QueuedWrite } from '@/store/write-queue';

import { getItemTag, STATE_TAGS } from './approval-appearance';
import { OvertimeDayCard } from './OvertimeDayCard';

interface ApprovalDetailsProps {
  item: ApprovalItem;
  write: QueuedWrite | undefined;
  /** Adds what an approver weighs: the balance and absences, or the day's figures. */
  canDecide: boolean;
  onNavigate: () => void;
}

export function ApprovalDetails({ item, write, canDecide, onNavigate }: ApprovalDetailsProps) {
  const navigation = useNavigation();
  const nowMs = useNow();
  const today = useSiteToday();
  const hasSeveralSites = useUserSites().length > 1;
  const { decision } = item;
  const request = isOvertime(item) ? undefined : item;

  const openDay = (date: string) => {
    onNavigate();
    navigation.navigate('AttendanceDay', { personId: item.personId, date });
  };
  const openMonth = (date: string) => {
    onNavigate();
    const params = { personId: item.personId, month: getMonthPart(date) };
    navigation.navigate('PersonMonth', params, { pop: true });
  };
  const dates: DetailItem = isLeave(item)
    ? {
        label: 'Dates',
        value: describeLeaveDates(item, today),
        onPress: canDecide ? () => openMonth(item.from) : undefined,
      }
    : { label: 'Day', value: formatDate(item.date), onPress: () => openDay(item.date) };

  return (
    <>
      <DetailList
        items={[
          { label: 'Status', value: !canDecide && <Tag {...getItemTag(item, write)} /> },
          dates,
          { label: 'Site', value: canDecide && hasSeveralSites && item.siteName },
          {
            label: 'Sent',
            value: request && !write?.row && formatDayAndTime(request.createdAt, nowMs),
          },
          { label: `${STATE_TAGS[item.state].label} by`, value: decision?.userName },
          { label: 'When', value: decision && formatDayAndTime(decision.at, nowMs) },
        ]}
      />
      <QuotedText label="Reason" text={request?.reason} />
      <QuotedText label={`Note from ${decision?.userName}`} text={decision?.note} />
      {canDecide && <DecisionContext item={item} />}
      {isOvertime(item) && item.isSuperseded && (
        <Banner
          tone="neutral"
          message="This decision no longer applies: it was cancelled, or the day's minutes changed."
        />
      )}
    </>
  );
}

function describeLeaveDates({ from, to, halfDay }: LeaveRequest, today: string): string {
  const isCurrentYear = [from, to].every((date) => isSameYear(date, today));
  const formatLeaveDate = isCurrentYear ? formatDate : formatDateWithYear;
  if (from !== to) return `${formatLeaveDate(from)} – ${formatLeaveDate(to)}`;
  return joinParts(formatLeaveDate(from), halfDay && HALF_DAY_LABELS[halfDay]);
}

function QuotedText({ label, text }: { label: string; text: string | undefined }) {
  if (!text) return null;
  return (
    <Card gap="xs" paddingVertical="sm">
      <Text variant="caption">{label}</Text>
      <Text variant="bodySmall">{text}</Text>
    </Card>
  );
}

function DecisionContext({ item }: { item: ApprovalItem }) {
  if (isLeave(item)) return <LeaveContextCards requestId={item.id} />;
  if (isOvertime(item)) return <OvertimeDayCard personId={item.personId} date={item.date} />;
  return <PendingCorrectionEffect correctionId={item.id} date={item.date} />;
}

import { useNavigation } from '@react-navigation/native';

import type {
  AlarmReportRow,
  AttendanceReportRow,
  DoorEvent,
  VisitorReportRow,
} from '@/api/schema.gen';
import { ALARM_BADGES, ALARM_STATE_TAGS } from '@/components/alarms/alarm-appearance';
import { DoorEventRow } from '@/components/door-events/DoorEventRow';
import { Avatar, IconBadge, ListRow, Text } from '@/components/shared';
import { getStateTag } from '@/components/visitors/visitor-appearance';
import { ALARM_TITLES } from '@/lib/alarm-labels';
import { formatNumber, joinParts } from '@/lib/format-text';
import { formatDuration, formatSeconds, formatShortDate, formatTime } from '@/lib/format-time';

import { FigureGrid } from './FigureGrid';

export type AnyReportRow = AttendanceReportRow | DoorEvent | AlarmReportRow | VisitorReportRow;

interface RowProps<Row> {
  row: Row;
  showsSite: boolean;
}

interface ReportRowProps extends RowProps<AnyReportRow> {
  /** The `YYYY-MM` that a person's row opens. */
  month: string;
  onPressEvent: (event: DoorEvent) => void;
}

export function getReportRowKey(row: AnyReportRow): string {
  return 'id' in row ? row.id : row.personId;
}

export function ReportRow({ row, showsSite, month, onPressEvent }: ReportRowProps) {
  if ('presentDays' in row)
    return <PersonTotalsRow row={row} showsSite={showsSite} month={month} />;
  if ('raisedAt' in row) return <AlarmTimesRow row={row} showsSite={showsSite} />;
  if ('expectedAt' in row) return <VisitRow row={row} showsSite={showsSite} />;
  return <DoorEventRow event={row} timeLabel={formatDateAndTime(row.at)} onPress={onPressEvent} />;
}

const formatDateAndTime = (timestamp: string) =>
  `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
const formatDays = (days: number) => (days > 0 ? formatNumber(days) : undefined);
const formatMinutes = (minutes: number) => (minutes > 0 ? formatDuration(minutes) : undefined);

function formatOptional<Value>(value: Value | undefined, format: (value: Value) => string) {
  return value === undefined ? undefined : format(value);
}

function PersonTotalsRow({
  row,
  showsSite,
  month,
}: RowProps<AttendanceReportRow> & { month: string }) {
  const navigation = useNavigation();
  const leaveParts = row.leaveByType.map(
    ({ leaveTypeName, days }) => `${leaveTypeName} ${formatNumber(days)}`,
  );
  return (
    <ListRow
      leading={<Avatar name={row.personName} />}
      title={row.personName}
      subtitle={joinParts(row.employeeCode, showsSite && row.siteName)}
      value={formatDuration(row.workedMin)}
      meta="worked"
      onPress={() => navigation.navigate('PersonMonth', { personId: row.personId, month })}
    >
      <FigureGrid
        figures={[
          { label: 'Present', value: formatDays(row.presentDays) },
          { label: 'Absent', value: formatDays(row.absentDays), tone: 'danger' },
          { label: 'Leave', value: formatDays(row.leaveDays), tone: 'violet' },
          { label: 'Incomplete', value: formatDays(row.incompleteDays), tone: 'info' },
          { label: 'Late', value: formatMinutes(row.lateMin), tone: 'accent' },
          { label: 'Early', value: formatMinutes(row.earlyMin) },
          { label: 'Overtime', value: formatMinutes(row.overtimeMin) },
          { label: 'Approved', value: formatMinutes(row.approvedOvertimeMin) },
        ]}
      />
      {leaveParts.length > 0 && (
        <Text variant="caption" marginHorizontal="xxs">
          Leave: {joinParts(...leaveParts)}
        </Text>
      )}
    </ListRow>
  );
}

function AlarmTimesRow({ row, showsSite }: RowProps<AlarmReportRow>) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconBadge {...ALARM_BADGES[row.type]} />}
      title={ALARM_TITLES[row.type]}
      subtitle={joinParts(row.doorName ?? row.visitorName, showsSite && row.siteName)}
      tag={ALARM_STATE_TAGS[row.state]}
      meta={formatDateAndTime(row.raisedAt)}
      onPress={() => navigation.navigate('AlarmDetail', { alarmId: row.id })}
    >
      <FigureGrid
        maxColumns={2}
        figures={[
          { label: 'To acknowledge', value: formatOptional(row.timeToAckSec, formatSeconds) },
          { label: 'To resolve', value: formatOptional(row.timeToResolveSec, formatSeconds) },
        ]}
      />
    </ListRow>
  );
}

function VisitRow({ row, showsSite }: RowProps<VisitorReportRow>) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={row.fullName} />}
      title={row.fullName}
      subtitle={joinParts(row.company, `for ${row.hostName}`, showsSite && row.siteName)}
      tag={getStateTag(row)}
      meta={formatShortDate(row.checkInAt ?? row.expectedAt)}
      onPress={() => navigation.navigate('VisitorDetail', { visitorId: row.id })}
    >
      <FigureGrid
        figures={[
          { label: 'Expected', value: formatTime(row.expectedAt) },
          { label: 'In', value: formatOptional(row.checkInAt, formatTime) },
          { label: 'Out', value: formatOptional(row.checkOutAt, formatTime) },
          { label: 'Stay', value: formatOptional(row.durationMin, formatDuration) },
        ]}
      />
    </ListRow>
  );
}

import type { MainReportKind } from '@/api/reports';
import type { Role } from '@/api/schema.gen';
import type { IconName } from '@/components/shared';
import { getDateRangePresets, type DateRangePreset } from '@/lib/date-range-presets';
import type { Tone } from '@/theme/theme';

interface ReportDescription {
  title: string;
  description: string;
  emptyMessage: string;
  icon: IconName;
  tone: Tone;
  /** The keys of the figures on the report's card. */
  previewKeys: string[];
}

export const REPORTS: Record<MainReportKind, ReportDescription> = {
  attendance: {
    title: 'Attendance summary',
    description: 'Hours, overtime and leave',
    emptyMessage: 'Nobody was employed here on these dates.',
    icon: 'calendar',
    tone: 'success',
    previewKeys: ['presentDays', 'lateDays', 'absentDays'],
  },
  'door-events': {
    title: 'Door events',
    description: 'Every swipe and its result',
    emptyMessage: 'Nobody swiped at a door on these dates.',
    icon: 'swap-horizontal',
    tone: 'info',
    previewKeys: ['events', 'granted', 'denied'],
  },
  alarms: {
    title: 'Alarms',
    description: 'Time to acknowledge and resolve',
    emptyMessage: 'No alarm was raised on these dates.',
    icon: 'notifications',
    tone: 'danger',
    previewKeys: ['alarms', 'averageTimeToAckSec'],
  },
  visitors: {
    title: 'Visitor log',
    description: 'Who came, when and for whom',
    emptyMessage: 'No visitor came or was expected on these dates.',
    icon: 'id-card',
    tone: 'violet',
    previewKeys: ['visits', 'checkedIn', 'noShow'],
  },
};

export const REPORT_KINDS_BY_ROLE: Record<Role, MainReportKind[]> = {
  admin: ['attendance', 'door-events', 'alarms', 'visitors'],
  operator: ['door-events', 'alarms', 'visitors'],
  hr: ['attendance', 'door-events', 'visitors'],
  host: [],
};

export function getDefaultPreset(kind: MainReportKind, today: string): DateRangePreset {
  const { thisMonth, last30Days } = getDateRangePresets(today);
  return kind === 'attendance' ? thisMonth : last30Days;
}

import type { AttendanceDay, AttendanceDayDetail, AttendancePunch } from '@/api/schema.gen';

/** A day on the 09:00–17:00 shift, from 09:25 to 18:30. */
export function buildAttendanceDay(overrides: Partial<AttendanceDay> = {}): AttendanceDay {
  return {
    personId: 'person-1',
    personName: 'Priya Nair',
    employeeCode: 'E1',
    siteId: 'site-1',
    date: '2027-03-01',
    status: 'present',
    shiftStart: '09:00',
    shiftEnd: '17:00',
    firstIn: '2027-03-01T09:25:00-06:00',
    lastOut: '2027-03-01T18:30:00-06:00',
    workedMin: 545,
    lateMin: 15,
    earlyMin: 0,
    overtimeMin: 35,
    approvedOvertimeMin: 0,
    leaveDays: 0,
    isAtWork: false,
    hasPunchesDuringLeave: false,
    ...overrides,
  };
}

export function buildPunch(direction: 'in' | 'out', time: string): AttendancePunch {
  const at = `2027-03-01T${time}:00-06:00`;
  return { id: at, at, direction, source: 'door', doorName: 'Lobby', isDirectionDerived: false };
}

export function buildDayDetail(overrides: Partial<AttendanceDayDetail> = {}): AttendanceDayDetail {
  return {
    day: buildAttendanceDay(),
    siteName: 'Riverside HQ',
    dayStart: '2027-03-01T01:00:00-06:00',
    dayEnd: '2027-03-02T01:00:00-06:00',
    workedTimeMethod: 'firstInLastOut',
    shift: { name: 'Day shift', graceMin: 10, overtimeAfterMin: 30 },
    duty: { start: '2027-03-01T09:00:00-06:00', end: '2027-03-01T17:00:00-06:00', lengthMin: 480 },
    isWeekOff: false,
    leaveTypeNames: [],
    punches: [buildPunch('in', '09:25'), buildPunch('out', '18:30')],
    ...overrides,
  };
}

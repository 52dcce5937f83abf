import type { Feature } from '../types';

export type AttendanceParamList = {
  Attendance: { date?: string; status?: string } | undefined;
  AttendanceDay: { personId: string; date: string };
  PersonMonth: { personId: string };
  ShiftsAndPolicies: undefined;
  ShiftEditor: { shiftId?: string } | undefined;
  AssignShift: { personIds?: string[] } | undefined;
};

export const attendanceFeature: Feature<AttendanceParamList> = {
  routes: {},
};

import type { AttendanceFilter } from '@/api/schema.gen';
import { AttendanceDayScreen } from '@/screens/attendance/AttendanceDayScreen';
import { AttendanceScreen } from '@/screens/attendance/AttendanceScreen';
import { PersonMonthScreen } from '@/screens/attendance/PersonMonthScreen';
import { AssignShiftScreen } from '@/screens/shifts/AssignShiftScreen';
import { ShiftEditorScreen } from '@/screens/shifts/ShiftEditorScreen';
import { ShiftsAndPoliciesScreen } from '@/screens/shifts/ShiftsAndPoliciesScreen';

import type { Feature } from '../types';

export type AttendanceParamList = {
  Attendance: { date?: string; status?: AttendanceFilter } | undefined;
  AttendanceDay: { personId: string; date: string };
  PersonMonth: { personId: string; month?: string };
  ShiftsAndPolicies: undefined;
  ShiftEditor: { shiftId?: string } | undefined;
  AssignShift: { personIds?: string[] } | undefined;
};

export const attendanceFeature: Feature<AttendanceParamList> = {
  routes: {
    Attendance: { component: AttendanceScreen, roles: ['admin', 'hr'], path: 'attendance' },
    AttendanceDay: {
      component: AttendanceDayScreen,
      roles: ['admin', 'hr', 'host'],
      path: 'attendance/:personId/:date',
    },
    PersonMonth: {
      component: PersonMonthScreen,
      roles: ['admin', 'hr'],
      path: 'attendance/:personId',
    },
    ShiftsAndPolicies: { component: ShiftsAndPoliciesScreen, roles: ['admin'], path: 'shifts' },
    ShiftEditor: { component: ShiftEditorScreen, roles: ['admin'], path: 'shift-editor' },
    AssignShift: { component: AssignShiftScreen, roles: ['admin', 'hr'], path: 'assign-shift' },
  },
};

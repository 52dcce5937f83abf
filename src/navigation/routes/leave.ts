import type { Feature } from '../types';

export type LeaveParamList = {
  MyTime: undefined;
  LeaveForm: undefined;
  CorrectionForm: { personId: string; date: string };
  Approvals: undefined;
  LeaveTypes: undefined;
};

export const leaveFeature: Feature<LeaveParamList> = {
  routes: {},
};

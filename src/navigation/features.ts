import { accountsFeature } from './routes/accounts';
import { attendanceFeature } from './routes/attendance';
import { coreFeature } from './routes/core';
import { devicesFeature } from './routes/devices';
import { emergencyFeature } from './routes/emergency';
import { importsFeature } from './routes/imports';
import { leaveFeature } from './routes/leave';
import { monitoringFeature } from './routes/monitoring';
import { peopleFeature } from './routes/people';
import { premisesFeature } from './routes/premises';
import { reportsFeature } from './routes/reports';
import { visitorsFeature } from './routes/visitors';
import type { RegisteredRoute } from './types';

const FEATURES = [
  accountsFeature,
  attendanceFeature,
  coreFeature,
  devicesFeature,
  emergencyFeature,
  importsFeature,
  leaveFeature,
  peopleFeature,
  premisesFeature,
  reportsFeature,
  visitorsFeature,
  // Last, so that the fire banner covers every other overlay.
  monitoringFeature,
];

export const ROUTES = FEATURES.flatMap((feature) =>
  Object.entries(feature.routes).map(([name, route]) => ({ ...route, name }) as RegisteredRoute),
);
export const STRIPS = FEATURES.flatMap((feature) => feature.strips ?? []);
export const OVERLAYS = FEATURES.flatMap((feature) => feature.overlays ?? []);

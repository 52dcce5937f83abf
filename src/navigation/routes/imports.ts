import type { Feature } from '../types';

export type ImportsParamList = {
  Imports: undefined;
  ImportWizard: { kind: 'people' | 'credentials' };
  BulkRegistration: undefined;
};

export const importsFeature: Feature<ImportsParamList> = {
  routes: {},
};

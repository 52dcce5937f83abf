import type { ImportKind } from '@/api/schema.gen';
import { ImportDetailScreen } from '@/screens/imports/ImportDetailScreen';
import { ImportsScreen } from '@/screens/imports/ImportsScreen';
import { ImportWizardScreen } from '@/screens/imports/ImportWizardScreen';
import { BulkRegistrationScreen } from '@/screens/registration/BulkRegistrationScreen';

import type { Feature } from '../types';

export type ImportsParamList = {
  Imports: undefined;
  ImportDetail: { importId: string };
  ImportWizard: { kind: ImportKind };
  BulkRegistration: undefined;
};

export const importsFeature: Feature<ImportsParamList> = {
  routes: {
    Imports: { component: ImportsScreen, roles: ['admin'], path: 'imports' },
    ImportDetail: { component: ImportDetailScreen, roles: ['admin'], path: 'imports/:importId' },
    ImportWizard: { component: ImportWizardScreen, roles: ['admin'], path: 'import-wizard/:kind' },
    BulkRegistration: {
      component: BulkRegistrationScreen,
      roles: ['admin'],
      path: 'bulk-registration',
    },
  },
};

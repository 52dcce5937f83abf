import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppParamList } from './types';

/** For code outside React. Components call `useNavigation()`. */
export const navigationRef = createNavigationContainerRef<AppParamList>();

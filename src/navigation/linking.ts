import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';

import type { Role } from '@/api/schema.gen';

import { deferLink } from './pending-link';
import { isTab } from './tabs';
import type { AppParamList, RegisteredRoute } from './types';

function mapNamesToPaths(routes: RegisteredRoute[]): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** A link selects the route's tab if the role has one, and otherwise opens it above the tabs. */
export function buildLinking(
  routes: RegisteredRoute[],
  role: Role | undefined,
): LinkingOptions<AppParamList> {
  const tabRoutes = routes.filter(({ name }) => role && isTab(name, role));
  const stackRoutes = routes.filter((route) => !tabRoutes.includes(route));
  return {
    prefixes: ['lintel://', createURL('/')],
    // React Navigation's default drops the link if a slow start delays it by 150 ms.
    getInitialURL: getLinkingURL,
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      if (!state && !role) deferLink(path);
      return state;
    },
    config: {
      initialRouteName: role ? 'Tabs' : 'SignIn',
      screens: {
        ...(role ? { Tabs: { screens: mapNamesToPaths(tabRoutes) } } : { SignIn: 'sign-in' }),
        ...mapNamesToPaths(stackRoutes),
      },
    },
  };
}

import { createContext, useContext } from 'react';

import type { SessionUser } from '@/api/schema.gen';

import type { RouteName, RouteOptions } from './types';

/** `user` is null while signed out. */
export function isRouteAllowed(route: RouteOptions, user: SessionUser | null): boolean {
  if (route.roles === 'public') return true;
  if (!user || (route.requiresPerson && !user.personId)) return false;
  return route.roles.includes(user.role);
}

export const RouteAccessContext = createContext<(name: RouteName) => boolean>(() => false);

/** Returns a check of whether the current user can open a route. Hide links to those they cannot. */
export function useCanOpenRoute(): (name: RouteName) => boolean {
  return useContext(RouteAccessContext);
}

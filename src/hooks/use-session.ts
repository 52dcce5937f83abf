import type { Profile, ProfileSite, Role, SessionUser } from '@/api/schema.gen';
import { useRuntime } from '@/runtime/context';
import type { SessionManager } from '@/runtime/session-manager';
import { useSessionStore } from '@/store/session';

function useProfilePart<Part>(selectPart: (profile: Profile) => Part): Part {
  return useSessionStore(({ profile }) => {
    if (!profile) throw new Error('profile hooks require a signed-in user');
    return selectPart(profile);
  });
}

/** Returns the signed-in user with their organisation and sites. Public screens must not call it. */
export function useProfile(): Profile {
  return useProfilePart((profile) => profile);
}

export function useSessionUser(): SessionUser {
  return useProfilePart((profile) => profile.user);
}

export function useRole(): Role {
  return useProfilePart((profile) => profile.user.role);
}

export function useUserSites(): ProfileSite[] {
  return useProfilePart((profile) => profile.sites);
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}

export function useServerUrl(): string {
  return useSessionStore((state) => state.serverUrl);
}

export function useDeviceId(): string {
  return useSessionStore((state) => state.deviceId);
}

export function useSessionManager(): SessionManager {
  return useRuntime().session;
}

import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';

let pendingPath: string | undefined;

/** Keeps the path of a link that needs a session, for `PendingLinkOpener`. */
export function deferLink(path: string): void {
  pendingPath = path.startsWith('/') ? path : `/${path}`;
}

/** An overlay that opens the last link that arrived while the user was signed out. */
export function PendingLinkOpener() {
  const linkTo = useLinkTo();

  useEffect(() => {
    const path = pendingPath;
    pendingPath = undefined;
    try {
      if (path) linkTo(path);
    } catch {
      // The user's role has no such route, so they stay on Home.
    }
  }, [linkTo]);

  return null;
}

import * as Linking from 'expo-linking';
import { router, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

/** Where sign-in itself leads, so there is nothing to resume. */
const ENTRY_PATHS = ['/', '/welcome', '/code', '/pan-check', '/profile-setup', '/deletion-pending'];

/** Opens a path that is known only at run time. An unknown one shows the not-found screen. */
export function openPath(path: string): void {
  router.navigate(path as Href);
}

function readResumablePath(link: string | null): string | null {
  const url = Linking.unwrapDevLaunchURL(link ?? '');
  if (!URL.canParse(url)) return null;
  const { protocol, host, pathname, search } = new URL(url);
  // In saafcredit://offers/1, the route's first segment parses as the host.
  const path = protocol.startsWith('http') || host === '' ? pathname : `/${host}${pathname}`;
  return path === '' || ENTRY_PATHS.includes(path) ? null : `${path}${search}`;
}

/** Remembers a link that arrives while the guards block it, and opens it after sign-in. */
export function useDeferredDeepLink(isSignedIn: boolean): void {
  const deferredPath = useRef(isSignedIn ? null : readResumablePath(Linking.getLinkingURL()));

  useEffect(() => {
    if (isSignedIn) return;
    const subscription = Linking.addEventListener('url', ({ url }) => {
      deferredPath.current = readResumablePath(url) ?? deferredPath.current;
    });
    return () => subscription.remove();
  }, [isSignedIn]);

  useEffect(() => {
    if (!isSignedIn || deferredPath.current === null) return;
    openPath(deferredPath.current);
    deferredPath.current = null;
  }, [isSignedIn]);
}

import { noop } from '@tanstack/react-query';
import { useEffect } from 'react';
import { revokeSignedOutSession } from '../../api/session-revocation.ts';
import { useIsOnline } from '../../api/use-is-online.ts';
import { usePorts } from '../../ports.ts';

/** Sends a queued revocation on start, on reconnect and whenever `hasSession` changes. */
export function useSessionRevocation(hasSession: boolean): void {
  const ports = usePorts();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) revokeSignedOutSession(ports).catch(noop);
  }, [hasSession, isOnline, ports]);
}

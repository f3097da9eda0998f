import { signInApi, type Account } from '@app/core/api/sign-in.ts';
import { noop } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from './services.ts';
import type { Session } from './session.ts';

const SIGN_OUT_TIMEOUT_MS = 3000;

interface SessionState extends Pick<Session, 'start' | 'updateAccount'> {
  /** Null when signed out. The router follows it, so a screen does not navigate after a change. */
  account: Account | null;
  /** Erases the device's data even when the server cannot be told. */
  signOut: () => Promise<void>;
}

export function useSession(): SessionState {
  const { api, session, storedValues } = useServices();
  const account = useStore(storedValues.store, session.getAccount);

  async function signOut(): Promise<void> {
    await Promise.race([
      api.call(signInApi.signOut).catch(noop),
      new Promise((resolve) => setTimeout(resolve, SIGN_OUT_TIMEOUT_MS)),
    ]);
    await session.end();
  }

  return { account, start: session.start, updateAccount: session.updateAccount, signOut };
}

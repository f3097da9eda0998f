import type { Account } from '@app/core/api/sign-in.ts';
import { useStore } from 'zustand';
import { useServices } from './services.ts';
import type { Session } from './session.ts';

interface SessionState extends Pick<Session, 'start' | 'updateAccount' | 'signOut'> {
  /** Null when signed out. The router follows it, so a screen does not navigate after a change. */
  account: Account | null;
}

export function useSession(): SessionState {
  const { session, storedValues } = useServices();
  const { getAccount, start, updateAccount, signOut } = session;
  return { account: useStore(storedValues.store, getAccount), start, updateAccount, signOut };
}

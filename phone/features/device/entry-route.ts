import type { Account } from '@app/core/api/sign-in.ts';

/** The guarded routes directly under app/. Exactly one of them is open at a time. */
export const ENTRY_ROUTES = [
  '(signed-in)',
  '(signed-out)',
  'pan-check',
  'deletion-pending',
  'profile-setup',
] as const;
export type EntryRoute = (typeof ENTRY_ROUTES)[number];

export function selectEntryRoute(account: Account | null): EntryRoute {
  if (account === null) return '(signed-out)';
  if (account.restriction === 'pan-check-required') return 'pan-check';
  if (account.restriction === 'deletion-pending') return 'deletion-pending';
  return account.hasProfile ? '(signed-in)' : 'profile-setup';
}

import { privacyApi, type ConsentOverview } from '@app/core/api/privacy.ts';
import type { Account } from '@app/core/api/sign-in.ts';
import type { ApiClient } from '../api-client.ts';
import type { Session, StepEnvironment } from './sign-in.ts';

export function setConsent(
  borrower: ApiClient,
  purpose: 'bureau' | 'data-use',
  isGranted: boolean,
): Promise<ConsentOverview> {
  return borrower.call(privacyApi.setAccountConsent, { params: { purpose }, body: { isGranted } });
}

export async function requestDeletion(
  { inbox }: StepEnvironment,
  borrower: Pick<Session, 'call' | 'mobile'>,
): Promise<Account> {
  const { requestId } = await borrower.call(privacyApi.requestDeletionCode);
  return borrower.call(privacyApi.requestDeletion, {
    body: { requestId, code: inbox.getLatestCode(borrower.mobile) },
  });
}

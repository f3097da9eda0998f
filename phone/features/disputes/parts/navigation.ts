import type { DisputeReason } from '@app/core/credit/monitoring/dispute-reasons.ts';
import type { ItemReference } from '@app/core/credit/monitoring/find-item.ts';
import { router } from 'expo-router';

/** The parameter of /disputes/new that names each kind of item. */
const PARAM_BY_KIND = {
  account: 'accountId',
  enquiry: 'enquiryId',
  name: 'name',
  'birth-date': 'birthDate',
  address: 'address',
  phone: 'phone',
} as const;

export type NewDisputeParams = Partial<
  Record<(typeof PARAM_BY_KIND)[ItemReference['kind']], string>
>;

export function openDispute(disputeId: string): void {
  router.navigate(`/disputes/${disputeId}`);
}

export function openNewDispute(item: ItemReference, reason?: DisputeReason): void {
  const params = {
    [PARAM_BY_KIND[item.kind]]: 'id' in item ? item.id : item.value,
    ...(reason && { reason }),
  };
  router.navigate({ pathname: '/disputes/new', params });
}

export function readItemReference(params: NewDisputeParams): ItemReference | null {
  for (const kind of Object.keys(PARAM_BY_KIND) as ItemReference['kind'][]) {
    const value = params[PARAM_BY_KIND[kind]];
    if (value === undefined) continue;
    return kind === 'account' || kind === 'enquiry' ? { kind, id: value } : { kind, value };
  }
  return null;
}

import type { MaskedBorrower } from '@app/core/api/staff-queues.ts';
import type { BorrowerContact } from '@app/core/api/staff-records.ts';

export type BorrowerIdentity = Pick<BorrowerContact, 'id' | 'fullName' | 'mobile'>;

/** Keeps enough to tell rows apart: the name's first letter and the number's last four digits. */
export function maskBorrower({ id, fullName, mobile }: BorrowerIdentity): MaskedBorrower {
  const initial = fullName?.match(/\p{L}/u)?.[0];
  return {
    id,
    maskedName: initial === undefined ? null : `${initial}••••`,
    maskedMobile: mobile === null ? null : `••••••${mobile.slice(-4)}`,
  };
}

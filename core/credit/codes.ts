import type { PaymentMonth, ReportAccount, ReportEnquiry } from './report.ts';

const CARD_TYPE_CODES = new Set(['10', '16', '31', '35']);
const REVIEW_PURPOSE_CODES = new Set(['88', '90', '91', '92', '97', '98', '99']);

/** An asset class is a range of days past due. Its lower bound is used; loss counts as doubtful. */
const MIN_DPD_BY_ASSET_CLASS = new Map([
  ['STD', 0],
  ['SMA', 1],
  ['SUB', 91],
  ['DBT', 456],
  ['LSS', 456],
]);

export function isCard({ typeCode }: Pick<ReportAccount, 'typeCode'>): boolean {
  return typeCode !== null && CARD_TYPE_CODES.has(typeCode);
}

/** A lender's review of an existing customer, as opposed to an application for credit. */
export function isReviewEnquiry({ purposeCode }: Pick<ReportEnquiry, 'purposeCode'>): boolean {
  return purposeCode !== null && REVIEW_PURPOSE_CODES.has(purposeCode);
}

/** Returns null for an unreported month or an unknown code: neither is an on-time month. */
export function getDaysPastDue({ status }: Pick<PaymentMonth, 'status'>): number | null {
  return typeof status === 'number' ? status : (MIN_DPD_BY_ASSET_CLASS.get(status) ?? null);
}

import type { PaymentMonth, ReportAccount, ReportEnquiry } from './report.ts';

export const HISTORY_MONTH_COUNT = 36;
export const UNREPORTED_STATUS = 'XXX';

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

/** Each group of account types shares the name of its first code. */
const TYPE_CODE_GROUPS = [
  ['18', '19', '20'],
  ['40', '41', '42', '43'],
  ['45', '46', '47'],
  ['50', '51', '52', '53', '54', '55', '56', '57', '58', '59', '61'],
];

/** Returns the key of an account type or enquiry purpose under `report:accountTypes`. */
export function getTypeNameKey(typeCode: string): string {
  return TYPE_CODE_GROUPS.find((group) => group.includes(typeCode))?.[0] ?? typeCode;
}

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

/** CIBIL's codes for the states and union territories. 99 is the Army Postal Service. */
// prettier-ignore
export const STATE_CODES = [
  '01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12', '13', '14', '15', '16', '17', '18', '19',
  '20', '21', '22', '23', '24', '25', '27', '28', '29', '30', '31', '32', '33', '34', '35', '36', '37', '99',
] as const;

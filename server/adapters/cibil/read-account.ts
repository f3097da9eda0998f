import { toMonth } from '@app/core/calendar.ts';
import { getDaysPastDue, HISTORY_MONTH_COUNT, UNREPORTED_STATUS } from '@app/core/credit/codes.ts';
import { estimateMonthlyEmi } from '@app/core/credit/emi-estimate.ts';
import type { BureauAccount, PaymentMonth } from '@app/core/credit/report.ts';
import { roundRupees } from '@app/core/money.ts';
import { z } from 'zod';
import {
  allowAbsent,
  codeValue,
  createListSchema,
  dayValue,
  identifierValue,
  numberValue,
  symbolValue,
  textValue,
} from './values.ts';

const OWNERSHIP_BY_CODE: Record<string, BureauAccount['ownership']> = {
  '01': 'individual',
  '02': 'authorised-user',
  '03': 'guarantor',
  '04': 'joint',
};

/** Sold, purchased, guarantee invoked and cleared are left out: they do not decide the status. */
// prettier-ignore
const STATUS_BY_FACILITY_CODE: Record<string, BureauAccount['status']> = {
  '00': 'restructured', '01': 'restructured', '10': 'restructured', '11': 'restructured', '12': 'restructured',
  '02': 'written-off', '06': 'written-off', '08': 'written-off',
  '03': 'settled', '04': 'settled', '09': 'settled', '15': 'settled', '16': 'settled',
  '13': 'closed', '14': 'closed',
};

const SUIT_BY_CODE: Record<string, BureauAccount['suit']> = {
  '01': 'suit-filed',
  '02': 'wilful-default',
  '03': 'suit-and-wilful-default',
};

const MONTHLY_FREQUENCY_CODE = '03';

/** Bullet and on-demand repayment have no instalments. */
const PAYMENTS_PER_YEAR_BY_FREQUENCY_CODE: Record<string, number> = {
  '01': 52,
  '02': 26,
  '03': 12,
  '04': 4,
  '06': 365,
  '07': 2,
  '08': 1,
};

/** Only an unreported month may lack its date, because dropping any other could hide lateness. */
const payStatusSchema = z
  .object({ date: dayValue, status: codeValue.transform((code) => code ?? UNREPORTED_STATUS) })
  .refine(({ date, status }) => date !== null || status === UNREPORTED_STATUS);

const grantedTradeSchema = z.object({
  AccountType: symbolValue,
  amountPastDue: numberValue,
  CreditLimit: numberValue,
  EMIAmount: numberValue,
  interestRate: numberValue,
  termMonths: numberValue,
  actualPaymentAmount: numberValue,
  dateLastPayment: dayValue,
  PaymentFrequency: symbolValue,
  PayStatusHistory: allowAbsent(z.object({ MonthlyPayStatus: createListSchema(payStatusSchema) })),
});
type GrantedTrade = z.infer<typeof grantedTradeSchema>;

const ABSENT_GRANTED_TRADE = grantedTradeSchema.parse({});

export const tradelineSchema = z
  .object({
    creditorName: textValue,
    accountNumber: identifierValue,
    AccountDesignator: symbolValue,
    AccountCondition: createListSchema(z.object({ symbol: codeValue, abbreviation: textValue })),
    dateOpened: dayValue,
    dateReported: dayValue,
    dateClosed: dayValue,
    highBalance: numberValue,
    currentBalance: numberValue,
    writtenOffAmtTotal: numberValue,
    writtenOffPrincipal: numberValue,
    settlementAmount: numberValue,
    GrantedTrade: allowAbsent(grantedTradeSchema),
  })
  .refine((tradeline) => (tradeline.creditorName ?? tradeline.accountNumber) !== null);
type Tradeline = z.infer<typeof tradelineSchema>;

export type CibilAccount = Omit<BureauAccount, 'lender'> & { lender: string | null };

function readConditions({
  AccountCondition,
}: Tradeline): Pick<BureauAccount, 'facilityCode' | 'suit'> {
  const conditions = AccountCondition.filter(({ symbol }) => symbol !== null);
  const suit = conditions.find(({ abbreviation }) => abbreviation === 'suitFiledStatus');
  const facility = conditions.find(({ abbreviation }) => abbreviation !== 'suitFiledStatus');
  return { facilityCode: facility?.symbol ?? null, suit: SUIT_BY_CODE[suit?.symbol ?? ''] ?? null };
}

function readWrittenOffAmount({
  writtenOffAmtTotal,
  writtenOffPrincipal,
}: Tradeline): number | null {
  const amounts = [writtenOffAmtTotal, writtenOffPrincipal].filter((amount) => amount !== null);
  return amounts.length > 0 ? Math.max(...amounts) : null;
}

/** One account can look closed, settled and written off at once, so the order matters. */
function readStatus(
  tradeline: Tradeline,
  facilityCode: BureauAccount['facilityCode'],
): BureauAccount['status'] {
  const facilityStatus = STATUS_BY_FACILITY_CODE[facilityCode ?? ''];
  if (facilityStatus) return facilityStatus;
  if ((tradeline.settlementAmount ?? 0) > 0) return 'settled';
  if ((readWrittenOffAmount(tradeline) ?? 0) > 0) return 'written-off';
  return tradeline.dateClosed === null ? 'active' : 'closed';
}

function toPaymentMonth({ date, status }: z.infer<typeof payStatusSchema>): PaymentMonth | null {
  if (date === null) return null;
  return { month: toMonth(date), status: /^\d+$/.test(status) ? Number(status) : status };
}

function readHistory({ PayStatusHistory }: GrantedTrade): PaymentMonth[] {
  return (PayStatusHistory?.MonthlyPayStatus ?? [])
    .map(toPaymentMonth)
    .filter((paymentMonth) => paymentMonth !== null)
    .sort((first, second) => second.month.localeCompare(first.month))
    .filter(({ month }, index, history) => month !== history[index - 1]?.month)
    .slice(0, HISTORY_MONTH_COUNT);
}

function readMonthlyEmi({ EMIAmount, PaymentFrequency }: GrantedTrade): number | null {
  const paymentsPerYear =
    PAYMENTS_PER_YEAR_BY_FREQUENCY_CODE[PaymentFrequency ?? MONTHLY_FREQUENCY_CODE];
  if (EMIAmount === null || EMIAmount <= 0 || paymentsPerYear === undefined) return null;
  return roundRupees((EMIAmount * paymentsPerYear) / 12);
}

export function readAccount(tradeline: Tradeline, typeCode: string | null): CibilAccount {
  const trade = tradeline.GrantedTrade ?? ABSENT_GRANTED_TRADE;
  const conditions = readConditions(tradeline);
  const history = readHistory(trade);
  const newestReportedMonth = history.find(({ status }) => status !== UNREPORTED_STATUS);
  const account: CibilAccount = {
    lender: tradeline.creditorName,
    last4: tradeline.accountNumber?.replace(/[ -]/g, '').slice(-4) ?? null,
    typeCode: typeCode ?? trade.AccountType,
    ownership: OWNERSHIP_BY_CODE[tradeline.AccountDesignator ?? ''] ?? null,
    status: readStatus(tradeline, conditions.facilityCode),
    ...conditions,
    balance: tradeline.currentBalance,
    creditLimit: trade.CreditLimit,
    highCredit: tradeline.highBalance,
    overdueAmount: trade.amountPastDue,
    writtenOffAmount: readWrittenOffAmount(tradeline),
    settlementAmount: tradeline.settlementAmount,
    monthlyEmi: readMonthlyEmi(trade),
    isEmiEstimated: false,
    ratePa: trade.interestRate,
    tenureMonths: trade.termMonths,
    lastPaymentAmount: trade.actualPaymentAmount,
    lastPaymentOn: trade.dateLastPayment,
    dpd: newestReportedMonth ? getDaysPastDue(newestReportedMonth) : null,
    openedOn: tradeline.dateOpened,
    reportedOn: tradeline.dateReported,
    closedOn: tradeline.dateClosed,
    history,
  };
  const estimatedEmi = account.monthlyEmi === null ? estimateMonthlyEmi(account) : null;
  return estimatedEmi === null
    ? account
    : { ...account, monthlyEmi: estimatedEmi, isEmiEstimated: true };
}

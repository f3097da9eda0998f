// Builds accounts and enquiries as a lender would have reported them by a given day.
import { crc32 } from 'node:zlib';
import { addDays, addMonths, countMonthsBetween, toMonth, type Day } from '@app/core/calendar.ts';
import { getDaysPastDue, HISTORY_MONTH_COUNT } from '@app/core/credit/codes.ts';
import {
  BLANK_ACCOUNT,
  type BureauAccount,
  type BureauEnquiry,
  type PaymentMonth,
} from '@app/core/credit/report.ts';
import { computeAnnuityFactor, computeExactEmi, type LoanTerms } from '@app/core/loan/annuity.ts';
import { roundRupees } from '@app/core/money.ts';

interface AccountOptions extends Partial<BureauAccount> {
  /** The status of each month that was not paid on time, by `YYYY-MM`. */
  statusByMonth?: Record<string, PaymentMonth['status']>;
}

type LoanOptions = Omit<AccountOptions, keyof LoanTerms> & Partial<LoanTerms>;

/** Lenders report at the end of each month. */
function getLastReportingDay(today: Day): Day {
  return addDays(`${toMonth(today)}-01`, -1);
}

function buildAccount(
  today: Day,
  { statusByMonth = {}, ...fields }: AccountOptions,
): BureauAccount {
  const openedOn = fields.openedOn ?? today;
  const lastReportingDay = getLastReportingDay(today);
  const reportedOn =
    fields.reportedOn ??
    fields.closedOn ??
    (openedOn > lastReportingDay ? today : lastReportingDay);
  const monthCount = Math.min(countMonthsBetween(openedOn, reportedOn) + 1, HISTORY_MONTH_COUNT);
  const history =
    fields.history ??
    Array.from({ length: monthCount }, (_, index) => {
      const month = toMonth(addMonths(reportedOn, -index));
      return { month, status: statusByMonth[month] ?? 0 };
    });
  return {
    ...BLANK_ACCOUNT,
    lender: 'PEEPAL SAMPLE BANK',
    lastPaymentOn: monthCount > 1 ? (fields.closedOn ?? `${toMonth(reportedOn)}-05`) : null,
    dpd: history[0] ? getDaysPastDue(history[0]) : null,
    openedOn,
    reportedOn,
    history,
    ...fields,
  };
}

/** A credit card that is paid on time unless `options` say otherwise. */
export function buildCard(today: Day, options: AccountOptions = {}): BureauAccount {
  return buildAccount(today, {
    last4: '4417',
    typeCode: '10',
    openedOn: '2022-06-14',
    balance: 12_000,
    creditLimit: 50_000,
    highCredit: Math.max(options.balance ?? 0, roundRupees((options.creditLimit ?? 50_000) * 0.6)),
    ...options,
  });
}

/** A loan that is repaid on schedule, and closes at its end, unless `options` say otherwise. */
export function buildLoan(today: Day, options: LoanOptions = {}): BureauAccount {
  const { amount = 200_000, ratePa = 13, tenureMonths = 60, ...fields } = options;
  const openedOn = fields.openedOn ?? '2025-03-05';
  const emi = computeExactEmi({ amount, ratePa, tenureMonths });
  const paidCount = Math.max(countMonthsBetween(openedOn, getLastReportingDay(today)), 0);
  const remainingCount = Math.max(tenureMonths - paidCount, 0);
  return buildAccount(today, {
    lender: 'KOEL SAMPLE FINANCE',
    last4: '0932',
    typeCode: '05',
    openedOn,
    status: remainingCount > 0 ? 'active' : 'closed',
    closedOn: remainingCount > 0 ? null : addMonths(openedOn, tenureMonths),
    balance: roundRupees(emi * computeAnnuityFactor(ratePa, remainingCount)),
    highCredit: amount,
    monthlyEmi: roundRupees(emi),
    lastPaymentAmount: paidCount > 0 ? roundRupees(emi) : null,
    ratePa,
    tenureMonths,
    ...fields,
  });
}

/** An application for a personal loan on `date`. Equal arguments give an equal control number. */
export function buildEnquiry(date: Day, fields: Partial<BureauEnquiry> = {}): BureauEnquiry {
  const enquiry = {
    lender: 'MYNA SAMPLE CREDIT',
    date,
    purposeCode: '05',
    amount: 150_000,
    ...fields,
  };
  return { controlNumber: String(crc32(JSON.stringify(enquiry))), ...enquiry };
}

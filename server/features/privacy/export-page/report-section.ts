import type { Month } from '@app/core/calendar.ts';
import { isCard } from '@app/core/credit/codes.ts';
import { listItemFacts } from '@app/core/credit/monitoring/item-facts.ts';
import {
  toAccountItem,
  toEnquiryItem,
  type AccountItem,
  type EnquiryItem,
} from '@app/core/credit/monitoring/items.ts';
import { buildPaymentGrid } from '@app/core/credit/payment-grid.ts';
import type { PaymentMonth, ReportAccount } from '@app/core/credit/report.ts';
import type { DocumentBlock } from '@app/core/document.ts';
import { formatPercent } from '@app/core/money.ts';
import { formatMonth } from '@app/core/text/format.ts';
import { formatAmount, type Formatter } from './formatter.ts';
import type { DescribeRow } from './section.ts';

interface PaymentPeriod extends Pick<PaymentMonth, 'status'> {
  firstMonth: Month;
  lastMonth: Month;
}

/** Merges consecutive months that have the same status. */
function listPaymentPeriods(history: PaymentMonth[]): PaymentPeriod[] {
  const periods: PaymentPeriod[] = [];
  for (const { month, status } of buildPaymentGrid(history)) {
    const period = periods.at(-1);
    if (period?.status === status) period.lastMonth = month;
    else periods.push({ status, firstMonth: month, lastMonth: month });
  }
  return periods;
}

function describePaymentStatus(status: PaymentMonth['status'], { t, findText }: Formatter): string {
  if (status === 0) return t('report:history.outcomes.on-time');
  if (typeof status === 'number') return t('report:history.daysLate', { count: status });
  return (
    findText(`report:history.codes.${status}`) ?? t('report:history.unknownCode', { code: status })
  );
}

function describePaymentPeriod(
  { status, firstMonth, lastMonth }: PaymentPeriod,
  formatter: Formatter,
): string {
  const months = firstMonth === lastMonth ? [firstMonth] : [firstMonth, lastMonth];
  const range = months.map((month) => formatMonth(month, formatter.language)).join(' – ');
  return `${range}: ${describePaymentStatus(status, formatter)}`;
}

function describeItem(item: AccountItem | EnquiryItem, { language }: Formatter): DocumentBlock[] {
  const rows = listItemFacts(item, language).filter(({ field }) => field !== 'lender');
  return [
    { kind: 'heading', text: item.lender },
    { kind: 'facts', rows },
  ];
}

function describeAccount(account: ReportAccount, formatter: Formatter): DocumentBlock[] {
  const { t, findText, buildFacts, formatDate } = formatter;
  const { ownership, suit, facilityCode, ratePa } = account;
  const highCredit = formatAmount(account.highCredit);
  const emi = formatAmount(account.monthlyEmi);
  const periods = listPaymentPeriods(account.history);
  return [
    ...describeItem(toAccountItem(account, { lateMonths: [] }), formatter),
    buildFacts({
      'report:fields.ownership': ownership && t(`report:ownerships.${ownership}`),
      'report:fields.creditLimit': formatAmount(account.creditLimit),
      'report:fields.peakBalance': isCard(account) ? highCredit : null,
      'report:fields.sanctioned': isCard(account) ? null : highCredit,
      'report:fields.estimatedEmi': account.isEmiEstimated ? emi : null,
      'report:fields.emi': account.isEmiEstimated ? null : emi,
      'report:fields.rate': ratePa === null ? null : formatPercent(ratePa),
      'offers:request.tenure': account.tenureMonths,
      'report:fields.writtenOffAmount': formatAmount(account.writtenOffAmount),
      'report:fields.settlementAmount': formatAmount(account.settlementAmount),
      'report:fields.lastPaymentAmount': formatAmount(account.lastPaymentAmount),
      'report:fields.lastPaymentOn': formatDate(account.lastPaymentOn),
      'report:fields.reportedOn': formatDate(account.reportedOn),
      'privacy:export.labels.legalRemark': suit && t(`report:suits.${suit}`),
      'privacy:export.labels.remark': facilityCode
        ? findText(`report:facilityRemarks.${facilityCode}`)
        : null,
      'report:history.title': periods
        .map((period) => describePaymentPeriod(period, formatter))
        .join('\n'),
    }),
  ];
}

export const describeSnapshot: DescribeRow<'snapshots'> = (
  { pulledOn, report, identity },
  page,
) => {
  const { t, buildFacts, formatDate } = page;
  return {
    title: t('report:summary.date', { pulledOn }),
    isCollapsed: true,
    blocks: [
      buildFacts({
        'report:summary.score': report.score ?? t('plan:history.noScore'),
        'disputes:fields.controlNumber': report.controlNumber,
        'disputes:fields.name': identity.name,
        'disputes:fields.birth-date': formatDate(identity.birthDate),
        'report:onFile.addresses': identity.addresses.join('\n'),
        'report:onFile.phones': identity.phones.join('\n'),
        'report:onFile.emails': identity.emails.join('\n'),
      }),
      ...report.accounts.flatMap((account) => describeAccount(account, page)),
      ...report.enquiries.flatMap((enquiry) => describeItem(toEnquiryItem(enquiry), page)),
    ],
  };
};

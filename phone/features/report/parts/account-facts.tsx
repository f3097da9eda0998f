import { isCard } from '@app/core/credit/codes.ts';
import type { ReportAccount } from '@app/core/credit/report.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import { formatDay } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, ValueRow, type TermName } from '../../../ui/index.ts';

interface Fact {
  label: string;
  value: string | null;
  term?: TermName;
}

/** Leaves out what the lender did not report. */
export function AccountFacts({ account }: { account: ReportAccount }): ReactNode {
  const { t } = useTranslation('report');
  const { language } = useLanguage();
  const { ownership, ratePa, tenureMonths, isEmiEstimated } = account;
  const formatAmount = (amount: number | null): string | null =>
    amount === null ? null : formatRupees(amount);
  const formatDate = (day: string | null): string | null => day && formatDay(day, language);

  const facts: Fact[] = [
    { label: t('fields.creditLimit'), value: formatAmount(account.creditLimit) },
    {
      label: t(isCard(account) ? 'fields.peakBalance' : 'fields.sanctioned'),
      value: formatAmount(account.highCredit),
    },
    {
      label: t(isEmiEstimated ? 'fields.estimatedEmi' : 'fields.emi'),
      value: formatAmount(account.monthlyEmi),
      term: 'emi',
    },
    { label: t('fields.rate'), value: ratePa === null ? null : formatPercent(ratePa) },
    {
      label: t('fields.tenure'),
      value: tenureMonths === null ? null : t('account.months', { count: tenureMonths }),
    },
    {
      label: t('fields.writtenOffAmount'),
      value: formatAmount(account.writtenOffAmount),
      term: 'writtenOff',
    },
    {
      label: t('fields.settlementAmount'),
      value: formatAmount(account.settlementAmount),
      term: 'settled',
    },
    { label: t('fields.lastPaymentAmount'), value: formatAmount(account.lastPaymentAmount) },
    { label: t('fields.lastPaymentOn'), value: formatDate(account.lastPaymentOn) },
    { label: t('fields.ownership'), value: ownership && t(`ownerships.${ownership}`) },
    { label: t('fields.openedOn'), value: formatDate(account.openedOn) ?? t('notReported') },
    { label: t('fields.closedOn'), value: formatDate(account.closedOn) },
    { label: t('fields.reportedOn'), value: formatDate(account.reportedOn) },
  ];
  return (
    <Card>
      {facts.map(
        ({ value, ...fact }) =>
          value !== null && <ValueRow key={fact.label} value={value} {...fact} />,
      )}
      {isEmiEstimated && <Caption>{t('account.emiEstimated')}</Caption>}
    </Card>
  );
}

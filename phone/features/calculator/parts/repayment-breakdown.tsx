import type { LoanQuote } from '@app/core/loan/quote.ts';
import { formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ShareBar, ValueRow, type Share, type Tone } from '../../../ui/index.ts';

function createShare(label: string, amount: number, tone: Tone): Share {
  return { label, amount, tone, value: formatRupees(amount) };
}

/** Splits the total repayment into the amount received, interest and upfront charges. */
export function RepaymentBreakdown({ quote }: { quote: LoanQuote }): ReactNode {
  const { t } = useTranslation('calculator');
  const shares = [
    createShare(t('results.netDisbursed'), quote.netDisbursed, 'action'),
    createShare(t('results.totalInterest'), quote.totalInterest, 'warning'),
    createShare(t('results.upfrontCharges'), quote.totalCost - quote.totalInterest, 'bad'),
  ];
  return (
    <>
      <ShareBar shares={shares} />
      <Divider />
      <ValueRow
        isTotal
        label={t('results.totalRepayment')}
        value={formatRupees(quote.totalRepayment)}
      />
    </>
  );
}

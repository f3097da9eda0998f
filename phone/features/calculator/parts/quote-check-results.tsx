import {
  quoteFlatRate,
  quoteInstalments,
  type FlatRateLoan,
  type InstalmentLoan,
} from '@app/core/loan/external-quote.ts';
import { OFFER_LIMITS } from '@app/core/loan/limits.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Figure, Stack, ValueRow } from '../../../ui/index.ts';

function AprVerdict({ apr, children }: { apr: number; children: ReactNode }): ReactNode {
  const { t } = useTranslation('calculator');
  const { max } = OFFER_LIMITS.apr;
  return (
    <>
      <Figure variant="figure" term="apr" label={t('quoteCheck.apr')} value={formatPercent(apr)} />
      <Stack gap="xs">{children}</Stack>
      {apr > max ? (
        <Banner tone="warning" message={t('quoteCheck.aboveLimit', { max })} />
      ) : (
        <Banner message={t('quoteCheck.withinLimit')} />
      )}
    </>
  );
}

export function FlatRateResult({ values }: { values: FlatRateLoan }): ReactNode {
  const { t } = useTranslation('calculator');
  const quote = quoteFlatRate(values);
  return (
    <AprVerdict apr={quote.apr}>
      <ValueRow
        term="flatRate"
        label={t('quoteCheck.flatRate')}
        value={formatPercent(values.flatRatePa)}
      />
      <ValueRow
        label={t('quoteCheck.reducingRatePa')}
        value={formatPercent(quote.reducingRatePa)}
      />
      <ValueRow label={t('results.emi')} value={formatRupees(quote.emi)} />
      <ValueRow
        term="totalCost"
        label={t('results.totalCost')}
        value={formatRupees(quote.totalCost)}
      />
    </AprVerdict>
  );
}

export function InstalmentsResult({ values }: { values: InstalmentLoan }): ReactNode {
  const { t } = useTranslation('calculator');
  const quote = quoteInstalments(values);
  return (
    <AprVerdict apr={quote.apr}>
      <ValueRow label={t('results.totalRepayment')} value={formatRupees(quote.totalRepayment)} />
      <ValueRow
        term="totalCost"
        label={t('results.totalCost')}
        value={formatRupees(quote.totalCost)}
      />
    </AprVerdict>
  );
}

import type { LoanTerms } from '@app/core/loan/annuity.ts';
import type { PrepaymentOutcome } from '@app/core/loan/prepayment.ts';
import { formatRupees } from '@app/core/money.ts';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Figure, Stack, ValueRow } from '../../../ui/index.ts';

export function summarizeNetSaving(
  { netSaving }: PrepaymentOutcome,
  t: TFunction<'calculator'>,
): string {
  return `${netSaving < 0 ? t('saving.loss') : t('saving.gain')} ${formatRupees(Math.abs(netSaving))}`;
}

interface NetSavingProps {
  terms: LoanTerms;
  outcome: PrepaymentOutcome;
}

export function NetSaving({ terms, outcome }: NetSavingProps): ReactNode {
  const { t } = useTranslation('calculator');
  const { netSaving, interestSaved, charge } = outcome;
  const isLoss = netSaving < 0;
  return (
    <Stack gap="xs">
      <Figure
        variant="figure"
        color={isLoss ? 'bad' : 'good'}
        label={isLoss ? t('saving.loss') : t('saving.gain')}
        value={formatRupees(Math.abs(netSaving))}
      />
      <Caption>{t('terms', { ...terms })}</Caption>
      <ValueRow label={t('saving.interestSaved')} value={formatRupees(interestSaved)} />
      <ValueRow label={t('saving.fee')} value={formatRupees(-charge.fee)} />
      <ValueRow term="gst" label={t('saving.gst')} value={formatRupees(-charge.gst)} />
    </Stack>
  );
}

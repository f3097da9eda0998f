import {
  REFERENCE_TERMS,
  SAFE_EMI_PERCENT,
  type Affordability,
} from '@app/core/credit/model/affordability.ts';
import { LOAN_LIMITS } from '@app/core/loan/limits.ts';
import { formatPercent, formatRupees } from '@app/core/money.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Caption,
  Card,
  Divider,
  Figure,
  ProgressBar,
  Stack,
  Text,
  ValueRow,
} from '../../../ui/index.ts';

export function AffordabilityCard({ affordability }: { affordability: Affordability }): ReactNode {
  const { t } = useTranslation('plan', { keyPrefix: 'assessment.affordability' });
  const { affordableEmi, affordableLoan, emiPercent } = affordability;
  const loanTextKey = affordableLoan === LOAN_LIMITS.amount.max ? 'largestLoan' : 'loan';
  return (
    <Card>
      <Stack gap="none">
        <Figure variant="figure" term="emi" label={t('emi')} value={formatRupees(affordableEmi)} />
        <Text>
          {affordableLoan > 0
            ? t(loanTextKey, { amount: affordableLoan, ...REFERENCE_TERMS })
            : t(affordability.isInArrears ? 'arrears' : 'noLoan')}
        </Text>
      </Stack>
      <Divider />
      <ValueRow label={t('income')} value={formatRupees(affordability.monthlyIncome)} />
      <ValueRow label={t('emis')} value={formatRupees(affordability.monthlyEmis)} />
      {emiPercent !== null && (
        <>
          <ValueRow label={t('share')} value={formatPercent(emiPercent)} />
          <ProgressBar
            label={t('share')}
            fraction={emiPercent / 100}
            tone={emiPercent <= SAFE_EMI_PERCENT ? 'good' : 'bad'}
          />
        </>
      )}
      <Caption>{t('rule', { percent: SAFE_EMI_PERCENT })}</Caption>
      {affordability.hasEstimatedEmi && <Caption>{t('estimated')}</Caption>}
    </Card>
  );
}

import type { LenderOutlook } from '@app/core/credit/plan/lender-outlook.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Text } from '../../../ui/index.ts';

export function NextBandCard({ lenders }: { lenders: LenderOutlook | null }): ReactNode {
  const { t } = useTranslation('plan');
  if (!lenders?.nextBand) return null;
  const { score, saving, matchedCount } = lenders.nextBand;
  return (
    <Card tone="good" gap="none">
      <Caption>{t('lenders.ifScore', { score })}</Caption>
      <Text variant="heading">
        {saving === null
          ? t('lenders.unlocked', { count: matchedCount })
          : t('lenders.saving', { saving })}
      </Text>
      <Caption>{t('lenders.loan', lenders.loan)}</Caption>
    </Card>
  );
}

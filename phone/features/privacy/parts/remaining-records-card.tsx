import type { Deletion } from '@app/core/api/privacy.ts';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Heading, Text } from '../../../ui/index.ts';
import { EffectRow } from './effect-row.tsx';

export function RemainingRecordsCard({ deletion }: { deletion: Deletion }): ReactNode {
  const { t } = useTranslation('privacy', { keyPrefix: 'deletion.remains' });
  const { proofDeletedOn, lenderNames, hasDisbursedLoan } = deletion;
  return (
    <Card gap="md">
      <Heading>{t('title')}</Heading>
      <EffectRow icon={FileText} message={t('proof', { proofDeletedOn })} />
      <EffectRow icon={Gauge} message={t('bureau')} />
      <EffectRow icon={Landmark} message={t(lenderNames.length > 0 ? 'lenders' : 'noLenders')}>
        {lenderNames.map((name) => (
          <Text key={name} isBold>
            {name}
          </Text>
        ))}
      </EffectRow>
      {hasDisbursedLoan && <Banner tone="warning" message={t('loan')} />}
    </Card>
  );
}

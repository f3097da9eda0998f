import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../../ui/index.ts';

export function NoReportState(): ReactNode {
  const { t } = useTranslation('plan');
  return (
    <EmptyState icon={Gauge} title={t('noReport.title')} message={t('noReport.message')}>
      <Button label={t('noReport.action')} onPress={() => router.push('/check-score')} />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../ui/index.ts';

export function IndicativeNote(): ReactNode {
  const { t } = useTranslation('calculator');
  return <Caption align="center">{t('indicative')}</Caption>;
}

import type { PointRange } from '@app/core/credit/model/estimate.ts';
import type { TranslatePlanText } from '@app/core/credit/plan/step-text.ts';
import type { PlanStep } from '@app/core/credit/plan/step.ts';
import { useTranslation } from 'react-i18next';

interface PlanText {
  translate: TranslatePlanText;
  describePoints: (points: PointRange) => string;
  describeImpact: (step: PlanStep) => string;
}

export function usePlanText(): PlanText {
  const { t } = useTranslation('plan');

  function describePoints({ min, max }: PointRange): string {
    return min > 0 ? t('step.points', { min, max }) : t('step.pointsUpTo', { max });
  }

  function describeImpact({ impact, points }: PlanStep): string {
    const label = t(`step.impacts.${impact}`);
    return points ? `${label} · ${describePoints(points)}` : label;
  }

  return {
    translate: (key, values) => t(key, { ...values, defaultValue: '' }),
    describePoints,
    describeImpact,
  };
}

import type { PlanSummary } from '@app/core/api/plan.ts';
import { describeStep } from '@app/core/credit/plan/step-text.ts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, Text } from '../../../ui/index.ts';
import { usePlanText } from './use-plan-text.ts';

export function NextStepCard({ summary }: { summary: PlanSummary }): ReactNode {
  const { t } = useTranslation('plan');
  const { translate, describeImpact } = usePlanText();
  const { nextStep, outlook } = summary;
  return (
    <Card gap="none" onPress={() => router.navigate('/plan')}>
      <Caption>{t(nextStep ? 'step.next' : 'title')}</Caption>
      <Text variant="heading">
        {nextStep ? describeStep(nextStep, translate).title : t(`outlooks.${outlook}.title`)}
      </Text>
      <Caption>{nextStep ? describeImpact(nextStep) : t(`outlooks.${outlook}.message`)}</Caption>
    </Card>
  );
}

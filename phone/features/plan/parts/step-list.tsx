import { stepStatusSchema, type PlanStep, type StepStatus } from '@app/core/credit/plan/step.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../api/use-is-online.ts';
import { Section, showToast, useErrorToast } from '../../../ui/index.ts';
import { useUpdateStepMutation } from '../queries.ts';
import { StepCard } from './step-card.tsx';

export function StepList({ steps }: { steps: PlanStep[] }): ReactNode {
  const { t } = useTranslation(['plan', 'common']);
  const { mutate, isPending } = useUpdateStepMutation();
  const isOnline = useIsOnline();
  const onError = useErrorToast();

  function changeStatus(step: PlanStep, status: StepStatus): void {
    const params = { stepId: step.id };
    const undoAction = {
      label: t('common:undo'),
      onPress: () => mutate({ params, body: { status: step.status } }, { onError }),
    };
    mutate(
      { params, body: { status } },
      { onError, onSuccess: () => showToast(t(`step.saved.${status}`), undoAction) },
    );
  }

  return stepStatusSchema.options.map((status) => {
    const sectionSteps = steps.filter((step) => step.status === status);
    if (sectionSteps.length === 0) return null;
    return (
      <Section key={status} title={t(`step.sections.${status}`)}>
        {sectionSteps.map((step) => (
          <StepCard
            key={step.id}
            step={step}
            isDisabled={isPending || !isOnline}
            onChangeStatus={(newStatus) => changeStatus(step, newStatus)}
          />
        ))}
      </Section>
    );
  });
}

import { describeStep } from '@app/core/credit/plan/step-text.ts';
import type { PlanStep, StepStatus } from '@app/core/credit/plan/step.ts';
import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Caption,
  Card,
  Icon,
  MIN_TARGET_SIZE,
  Row,
  SPACING,
  Stack,
  Text,
  Touchable,
  type ButtonProps,
} from '../../../ui/index.ts';
import { getStepLink } from './step-link.ts';
import { usePlanText } from './use-plan-text.ts';

const VERIFICATION_TONES = {
  'awaiting-report': 'neutral',
  'not-shown-yet': 'warning',
  confirmed: 'good',
} as const;

interface StepCardProps {
  step: PlanStep;
  isDisabled: boolean;
  onChangeStatus: (status: StepStatus) => void;
}

function StepDetails({ step, reason }: { step: PlanStep; reason: string }): ReactNode {
  const { t } = useTranslation('plan');
  const { describeImpact } = usePlanText();
  const dpd = Number(step.params.dpd ?? 0);
  return (
    <>
      <Caption color="text">{reason}</Caption>
      <Row gap="xs" canWrap>
        {dpd > 0 && <Badge tone="bad" label={t('step.daysLate', { count: dpd })} />}
        <Badge tone={step.impact === 'high' ? 'good' : 'neutral'} label={describeImpact(step)} />
      </Row>
      {step.monthsToShow && <Caption>{t('step.showsIn', step.monthsToShow)}</Caption>}
    </>
  );
}

/** Every step has the same buttons, so each names its step for screen readers. */
function StepButton({ title, ...props }: ButtonProps & { title: string }): ReactNode {
  const { t } = useTranslation('plan');
  const accessibilityLabel = t('step.labelledAction', { action: props.label, title });
  return <Button variant="link" accessibilityLabel={accessibilityLabel} {...props} />;
}

export function StepCard({ step, isDisabled, onChangeStatus }: StepCardProps): ReactNode {
  const { t } = useTranslation('plan');
  const { title, reason } = describeStep(step, usePlanText().translate);
  const { status, verification } = step;
  const isDone = status === 'done';
  const isTodo = status === 'todo';
  const link = isTodo ? getStepLink(step) : null;
  return (
    <Card style={!isDone && { paddingBottom: SPACING.xs }}>
      <Row align="flex-start">
        <Touchable
          role="checkbox"
          aria-checked={isDone}
          aria-label={t('step.markDone', { title })}
          disabled={isDisabled || verification === 'confirmed'}
          onPress={() => onChangeStatus(isDone ? 'todo' : 'done')}
          style={styles.checkbox}
        >
          <Icon
            icon={isDone ? CircleCheck : Circle}
            color={isDone ? 'good' : 'outline'}
            size={28}
          />
        </Touchable>
        <Stack gap="xs" flex={1}>
          <Stack gap="none">
            <Text isBold color={isTodo ? 'text' : 'muted'}>
              {title}
            </Text>
            {step.account && <Caption>{step.account.lender}</Caption>}
          </Stack>
          {isTodo && <StepDetails step={step} reason={reason} />}
          {verification && (
            <Badge
              tone={VERIFICATION_TONES[verification]}
              label={t(`step.verifications.${verification}`)}
            />
          )}
          {verification === 'not-shown-yet' && <Caption>{t('step.notShownHint')}</Caption>}
          {!isDone && (
            <Row justify={link ? 'space-between' : 'flex-end'} canWrap>
              {link && (
                <StepButton
                  title={title}
                  label={t(`step.actions.${link.action}`)}
                  onPress={() => router.navigate(link.href)}
                />
              )}
              <StepButton
                title={title}
                label={t(isTodo ? 'step.dismiss' : 'step.restore')}
                isDisabled={isDisabled}
                onPress={() => onChangeStatus(isTodo ? 'dismissed' : 'todo')}
              />
            </Row>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full target while the icon aligns with the card's padding.
  checkbox: {
    width: MIN_TARGET_SIZE,
    margin: -SPACING.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { Factor } from '@app/core/credit/model/assessment.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Caption,
  Row,
  SPACING,
  Stack,
  TermLabel,
  type TermName,
  type Tone,
} from '../../../ui/index.ts';
import { usePlanText } from './use-plan-text.ts';

const GRADE_TONES: Record<Factor['grade'], Tone> = {
  good: 'good',
  fair: 'warning',
  poor: 'bad',
  unrated: 'neutral',
};

const FACTOR_TERMS: Partial<Record<Factor['name'], TermName>> = {
  'payment-history': 'dpd',
  defaults: 'writtenOff',
  'card-use': 'utilisation',
  enquiries: 'enquiry',
};

export function FactorRow({ factor }: { factor: Factor }): ReactNode {
  const { t } = useTranslation('plan');
  const { translate } = usePlanText();
  const { name, grade, finding, figures } = factor;
  return (
    <Stack gap="xs" style={{ paddingVertical: SPACING.md }}>
      <Row gap="xs" justify="space-between" canWrap>
        <TermLabel isBold term={FACTOR_TERMS[name]} label={t(`assessment.factors.${name}`)} />
        <Badge tone={GRADE_TONES[grade]} label={t(`assessment.grades.${grade}`)} />
      </Row>
      <Caption>{translate(`assessment.findings.${finding}`, figures)}</Caption>
    </Stack>
  );
}

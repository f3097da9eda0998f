import type { Complaint } from '@app/core/api/complaints.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Caption, Row, Stack, Text, type Tone } from '../../../ui/index.ts';

const TONE_BY_STATUS: Record<Complaint['status'], Tone> = {
  open: 'neutral',
  overdue: 'warning',
  answered: 'good',
};

export function ComplaintHeader({ complaint }: { complaint: Complaint }): ReactNode {
  const { t } = useTranslation(['complaints', 'common']);
  const { referenceNumber, status, lenderName, filedOn } = complaint;
  return (
    <Stack gap="xs">
      <Row justify="space-between" gap="xs" canWrap>
        <Text isBold>{t('detail.reference', { referenceNumber })}</Text>
        <Badge label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />
      </Row>
      <Caption>
        {t('detail.summary', { subject: lenderName ?? t('common:appName'), filedOn })}
      </Caption>
    </Stack>
  );
}

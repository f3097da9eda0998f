import { buildPaymentGrid, PAYMENT_OUTCOMES } from '@app/core/credit/payment-grid.ts';
import type { PaymentMonth } from '@app/core/credit/report.ts';
import { formatMonth } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Divider, Row, SPACING, Stack, Text, ValueRow } from '../../../ui/index.ts';
import { OutcomeMark } from './outcome-mark.tsx';
import { PaymentGrid } from './payment-grid.tsx';
import { usePaymentStatusText } from './use-payment-status-text.ts';

export function PaymentHistory({ history }: { history: PaymentMonth[] }): ReactNode {
  const { t } = useTranslation('report');
  const { language } = useLanguage();
  const getStatusText = usePaymentStatusText();

  const cells = buildPaymentGrid(history);
  const lateCells = cells.filter(({ outcome }) => outcome === 'late' || outcome === 'very-late');
  const onTimeCount = cells.filter(({ outcome }) => outcome === 'on-time').length;
  const reportedCount = onTimeCount + lateCells.length;
  const explainedCells = cells
    .filter(({ outcome }) => outcome !== 'on-time' && outcome !== 'unreported')
    .reverse();

  return (
    <Card gap="md">
      <Text isBold>
        {reportedCount === 0
          ? t('history.empty')
          : t('history.summary', { onTimeCount, count: reportedCount })}
      </Text>
      <PaymentGrid cells={cells} />
      {cells.length > 0 && <Divider />}
      <Row canWrap style={{ rowGap: SPACING.xs }}>
        {PAYMENT_OUTCOMES.filter((outcome) => cells.some((cell) => cell.outcome === outcome)).map(
          (outcome) => (
            <Row key={outcome} gap="xs" style={{ maxWidth: '100%' }}>
              <OutcomeMark outcome={outcome} size={24} />
              <Caption>{t(`history.outcomes.${outcome}`)}</Caption>
            </Row>
          ),
        )}
      </Row>
      {explainedCells.length > 0 && (
        <Stack gap="xs">
          {explainedCells.map(({ month, status }) => (
            <ValueRow
              key={month}
              label={formatMonth(month, language)}
              value={getStatusText(status)}
            />
          ))}
        </Stack>
      )}
    </Card>
  );
}

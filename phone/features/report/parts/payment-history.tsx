import { splitDay } from '@app/core/calendar.ts';
import { buildPaymentGrid, PAYMENT_OUTCOMES } from '@app/core/credit/payment-grid.ts';
import type { PaymentMonth } from '@app/core/credit/report.ts';
import { formatMonth, formatMonthName } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../../api/use-language.ts';
import {
  Caption,
  Card,
  Divider,
  Heading,
  Row,
  SPACING,
  Stack,
  Text,
  ValueRow,
} from '../../../ui/index.ts';
import { OutcomeMark } from './outcome-mark.tsx';
import { usePaymentStatusText } from './use-payment-status-text.ts';

/** In points at the normal text size. Narrower, the longest Hindi month name would wrap. */
const MIN_WIDTH_FOR_SIX_COLUMNS = 320;

export function PaymentHistory({ history }: { history: PaymentMonth[] }): ReactNode {
  const { t } = useTranslation('report');
  const { language } = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const getStatusText = usePaymentStatusText();

  const columnCount = width / fontScale >= MIN_WIDTH_FOR_SIX_COLUMNS ? 6 : 3;
  const cells = buildPaymentGrid(history);
  const years = [...new Set(cells.map(({ month }) => splitDay(month).year))].reverse();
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
      {years.map((year) => (
        <Stack key={year} gap="xs">
          <Heading level={3} variant="caption">
            {year}
          </Heading>
          <Row gap="none" canWrap style={{ rowGap: SPACING.xs }}>
            {cells
              .filter(({ month }) => splitDay(month).year === year)
              .map(({ month, status, outcome }) => (
                <Stack
                  key={month}
                  accessible
                  role="img"
                  aria-label={`${formatMonth(month, language)}: ${getStatusText(status)}`}
                  gap="none"
                  align="center"
                  style={{ width: `${Math.floor(100 / columnCount)}%` }}
                >
                  <OutcomeMark outcome={outcome} size={32} />
                  <Caption>{formatMonthName(month, language)}</Caption>
                </Stack>
              ))}
          </Row>
        </Stack>
      ))}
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

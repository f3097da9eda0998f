import { splitDay } from '@app/core/calendar.ts';
import type { PaymentCell } from '@app/core/credit/payment-grid.ts';
import { formatMonth, formatMonthName } from '@app/core/text/format.ts';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Heading, Row, SPACING, Stack } from '../../../ui/index.ts';
import { OutcomeMark } from './outcome-mark.tsx';
import { usePaymentStatusText } from './use-payment-status-text.ts';

/** In points at the normal text size. Any narrower, the longest Hindi month name would wrap. */
const MIN_WIDTH_FOR_SIX_COLUMNS = 320;

/** Shows the newest year first. A month is in the same column in every year. */
export function PaymentGrid({ cells }: { cells: PaymentCell[] }): ReactNode {
  const { language } = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const getStatusText = usePaymentStatusText();
  const columnCount = width / fontScale >= MIN_WIDTH_FOR_SIX_COLUMNS ? 6 : 3;
  // Slightly under 100 in all, so that pixel rounding cannot wrap the last column.
  const columnPercent = 99 / columnCount;
  const years = [...new Set(cells.map(({ month }) => splitDay(month).year))].reverse();

  function renderCell({ month, status, outcome }: PaymentCell, index: number): ReactNode {
    const skippedColumnCount = index === 0 ? (splitDay(month).month - 1) % columnCount : 0;
    return (
      <Stack
        key={month}
        accessible
        role="img"
        aria-label={`${formatMonth(month, language)}: ${getStatusText(status)}`}
        gap="none"
        align="center"
        style={{ width: `${columnPercent}%`, marginLeft: `${skippedColumnCount * columnPercent}%` }}
      >
        <OutcomeMark outcome={outcome} size={32} />
        <Caption>{formatMonthName(month, language)}</Caption>
      </Stack>
    );
  }

  return years.map((year) => (
    <Stack key={year} gap="xs">
      <Heading level={3} variant="caption">
        {year}
      </Heading>
      <Row gap="none" canWrap style={{ rowGap: SPACING.xs }}>
        {cells.filter(({ month }) => splitDay(month).year === year).map(renderCell)}
      </Row>
    </Stack>
  ));
}

import { splitDay, type Day } from '@app/core/calendar.ts';
import { computeExactEmi, type LoanTerms } from '@app/core/loan/annuity.ts';
import { buildDatedSchedule, type DatedScheduleRow } from '@app/core/loan/schedule.ts';
import { groupDigits } from '@app/core/money.ts';
import { formatShortDay } from '@app/core/text/format.ts';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Row, SPACING, Text, useTheme } from '../../../ui/index.ts';
import { ScrollingTable } from './scrolling-table.tsx';

interface ScheduleTableProps {
  terms: LoanTerms;
  firstDueOn: Day;
}

const COLUMNS = ['instalmentNumber', 'dueOn', 'principal', 'interest', 'closing'] as const;

function YearRow({ year }: { year: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row role="row" style={[styles.yearRow, { borderBottomColor: colors.line }]}>
      <Text role="rowheader" isBold>
        {year}
      </Text>
    </Row>
  );
}

function InstalmentRow({ row }: { row: DatedScheduleRow }): ReactNode {
  const { t } = useTranslation('calculator');
  const { language } = useLanguage();
  const cells = {
    instalmentNumber: row.instalmentNumber,
    dueOn: formatShortDay(row.dueOn, language),
    principal: groupDigits(row.principal),
    interest: groupDigits(row.interest),
    closing: groupDigits(row.closing),
  };
  return (
    <Row
      accessible
      role="row"
      aria-label={t('schedule.row', { ...row })}
      gap="none"
      style={styles.instalmentRow}
    >
      {COLUMNS.map((column) => (
        <Caption
          key={column}
          role="cell"
          color={column === 'instalmentNumber' ? 'muted' : 'text'}
          style={styles[column]}
        >
          {cells[column]}
        </Caption>
      ))}
    </Row>
  );
}

/** A card with one row per instalment, grouped by year. */
export function ScheduleTable({ terms, firstDueOn }: ScheduleTableProps): ReactNode {
  const { t } = useTranslation('calculator');
  return (
    <Card>
      <Text isBold>{t('schedule.eachInstalment', { instalment: computeExactEmi(terms) })}</Text>
      <ScrollingTable label={t('schedule.title')}>
        <Row role="row" gap="none">
          {COLUMNS.map((column) => (
            <Caption key={column} role="columnheader" style={styles[column]}>
              {t(`schedule.columns.${column}`)}
            </Caption>
          ))}
        </Row>
        {buildDatedSchedule(terms, firstDueOn).map((row) => {
          const { year, month } = splitDay(row.dueOn);
          return (
            <Fragment key={row.instalmentNumber}>
              {(row.instalmentNumber === 1 || month === 1) && <YearRow year={year} />}
              <InstalmentRow row={row} />
            </Fragment>
          );
        })}
      </ScrollingTable>
      <Caption>{t('schedule.rounding')}</Caption>
    </Card>
  );
}

const styles = StyleSheet.create({
  yearRow: { paddingTop: SPACING.sm, borderBottomWidth: 1 },
  instalmentRow: { paddingVertical: SPACING.xs },
  instalmentNumber: { flex: 9 },
  dueOn: { flex: 27 },
  principal: { flex: 20, textAlign: 'right' },
  interest: { flex: 20, textAlign: 'right' },
  closing: { flex: 24, textAlign: 'right' },
});

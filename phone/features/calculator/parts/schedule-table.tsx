import { splitDay, type Day } from '@app/core/calendar.ts';
import { computeExactEmi, type LoanTerms } from '@app/core/loan/annuity.ts';
import { buildDatedSchedule, type DatedScheduleRow } from '@app/core/loan/schedule.ts';
import { groupDigits } from '@app/core/money.ts';
import { formatShortDay } from '@app/core/text/format.ts';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../api/use-language.ts';
import { Caption, Card, Row, SPACING, Table, TableRow, Text, useTheme } from '../../../ui/index.ts';

interface ScheduleTableProps {
  terms: LoanTerms;
  firstDueOn: Day;
}

const COLUMNS = [
  { name: 'instalmentNumber', weight: 9, align: 'left' },
  { name: 'dueOn', weight: 27, align: 'left' },
  { name: 'principal', weight: 20, align: 'right' },
  { name: 'interest', weight: 20, align: 'right' },
  { name: 'closing', weight: 24, align: 'right' },
] as const;

function YearRow({ year }: { year: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      role="row"
      style={{ paddingTop: SPACING.sm, borderBottomWidth: 1, borderBottomColor: colors.line }}
    >
      <Text role="rowheader" isBold>
        {year}
      </Text>
    </Row>
  );
}

function InstalmentRow({ row }: { row: DatedScheduleRow }): ReactNode {
  const { t } = useTranslation('calculator');
  const { language } = useLanguage();
  const cells = [
    String(row.instalmentNumber),
    formatShortDay(row.dueOn, language),
    groupDigits(row.principal),
    groupDigits(row.interest),
    groupDigits(row.closing),
  ];
  return <TableRow columns={COLUMNS} cells={cells} label={t('schedule.row', { ...row })} />;
}

/** A card with one row per instalment, grouped by year. */
export function ScheduleTable({ terms, firstDueOn }: ScheduleTableProps): ReactNode {
  const { t } = useTranslation('calculator');
  return (
    <Card>
      <Text isBold>{t('schedule.eachInstalment', { instalment: computeExactEmi(terms) })}</Text>
      <Table label={t('schedule.title')}>
        <TableRow
          isHeader
          columns={COLUMNS}
          cells={COLUMNS.map(({ name }) => t(`schedule.columns.${name}`))}
        />
        {buildDatedSchedule(terms, firstDueOn).map((row) => {
          const { year, month } = splitDay(row.dueOn);
          return (
            <Fragment key={row.instalmentNumber}>
              {(row.instalmentNumber === 1 || month === 1) && <YearRow year={year} />}
              <InstalmentRow row={row} />
            </Fragment>
          );
        })}
      </Table>
      <Caption>{t('schedule.rounding')}</Caption>
    </Card>
  );
}

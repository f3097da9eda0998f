// Reads a CSV file of card accounts and their outcomes as one-account credit records.
import { readFileSync } from 'node:fs';
import { addMonths, toMonth } from '@app/core/calendar.ts';
import { createPersonalLoan } from '@app/core/credit/model/account-changes.ts';
import type { CreditRecord } from '@app/core/credit/model/scorecard.ts';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Any day will do: each row's months are counted back from it. */
export const ASSESSMENT_DAY = '2005-10-15';

const CREDIT_CARD_TYPE_CODE = '10';
const DPD_COLUMNS = ['dpd_1', 'dpd_2', 'dpd_3', 'dpd_4', 'dpd_5', 'dpd_6'] as const;

/** Three decimal places are refused, because 1.234 could be a grouped thousand. */
const numberCell = z
  .string()
  .regex(
    /^[+-]?\d+(?!\.\d{3}$)(\.\d+)?(e[+-]?\d{1,2})?$/i,
    'expected a number with no grouping or unit, such as 1234.5',
  )
  .transform(Number);
const dpdCell = numberCell.pipe(z.number().min(0, 'expected 0 or more days'));

const rowSchema = z.object({
  credit_limit: numberCell,
  balance: numberCell,
  high_credit: numberCell,
  last_payment: numberCell,
  dpd_1: dpdCell,
  dpd_2: dpdCell,
  dpd_3: dpdCell,
  dpd_4: dpdCell,
  dpd_5: dpdCell,
  dpd_6: dpdCell,
  defaulted: numberCell.pipe(z.literal([0, 1], 'expected 0 or 1')),
});

export interface Outcome {
  record: CreditRecord;
  hasDefaulted: boolean;
}

function toOutcome(row: z.infer<typeof rowSchema>): Outcome {
  const card = {
    ...createPersonalLoan('card', row.balance, ASSESSMENT_DAY),
    typeCode: CREDIT_CARD_TYPE_CODE,
    creditLimit: row.credit_limit,
    highCredit: row.high_credit,
    lastPaymentAmount: row.last_payment,
    overdueAmount: null,
    openedOn: null,
    dpd: row.dpd_1,
    history: DPD_COLUMNS.map((column, index) => ({
      month: toMonth(addMonths(ASSESSMENT_DAY, -1 - index)),
      status: row[column],
    })),
  };
  return { record: { accounts: [card], enquiries: [] }, hasDefaulted: row.defaulted === 1 };
}

function parseHeader(header: string[]): string[] {
  const columns = header.map((name) => name.toLowerCase().replaceAll(' ', '_'));
  const missingColumns = Object.keys(rowSchema.shape).filter((name) => !columns.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(`The first row must be the header, and it lacks ${missingColumns.join(', ')}`);
  }
  return columns;
}

function parseRow(cells: Record<string, string>, lineNumber: number): Outcome {
  const result = rowSchema.safeParse(cells);
  if (result.success) return toOutcome(result.data);
  const problems = result.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `${column}="${cells[column] ?? ''}": ${message}`;
  });
  throw new Error(`Line ${lineNumber}: ${problems.join('; ')}`);
}

export function readOutcomes(filePath: string): Outcome[] {
  const outcomes = parse<Outcome, Record<string, string>>(readFileSync(filePath), {
    bom: true,
    columns: parseHeader,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (cells, { lines }) => parseRow(cells, lines),
  });
  if (new Set(outcomes.map(({ hasDefaulted }) => hasDefaulted)).size < 2) {
    throw new Error(`${filePath} needs a row with defaulted=1 and a row with defaulted=0`);
  }
  return outcomes;
}

import type { FileDownload } from '@app/core/api/endpoint.ts';
import { addDays, splitDay, type Day } from '@app/core/calendar.ts';
import type { LoanTerms } from '@app/core/loan/annuity.ts';
import { buildDatedSchedule } from '@app/core/loan/schedule.ts';
import type { TFunction } from 'i18next';
import { createEvents, type DateArray, type EventAttributes } from 'ics';

export interface ScheduledLoan {
  terms: LoanTerms;
  firstDueOn: Day;
  lenderName?: string;
}

const CSV_COLUMNS = [
  'instalmentNumber',
  'dueOn',
  'opening',
  'principal',
  'interest',
  'instalment',
  'closing',
] as const;

/** Without it, Excel does not decode a Hindi header as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** An all-day event starts at midnight, so these are 09:00 three days and one day earlier. */
const REMINDER_HOURS_BEFORE = [63, 15];

/** Cells hold only integers, ISO dates and our own headers, so none needs quoting. */
export function createCsvFile(loan: ScheduledLoan, t: TFunction<'calculator'>): FileDownload {
  const header = CSV_COLUMNS.map((column) => t(`schedule.columns.${column}`));
  const records = buildDatedSchedule(loan.terms, loan.firstDueOn).map((row) =>
    CSV_COLUMNS.map((column) => row[column]),
  );
  const csv = [header, ...records].map((cells) => `${cells.join(',')}\r\n`).join('');
  return {
    fileName: 'repayment-schedule.csv',
    contentType: 'text/csv',
    bytes: new TextEncoder().encode(BYTE_ORDER_MARK + csv),
  };
}

function toDateArray(day: Day): DateArray {
  const { year, month, dayOfMonth } = splitDay(day);
  return [year, month, dayOfMonth];
}

/** Deterministic, so that a calendar can recognise a second import of the same loan. */
function buildEventUid(
  { terms, firstDueOn, lenderName }: ScheduledLoan,
  instalmentNumber: number,
): string {
  const parts = [
    firstDueOn,
    terms.amount,
    terms.ratePa,
    terms.tenureMonths,
    lenderName,
    instalmentNumber,
  ];
  return `${encodeURIComponent(parts.join('-'))}@saaf-credit`;
}

export function createCalendarFile(loan: ScheduledLoan, t: TFunction<'calculator'>): FileDownload {
  const { terms, firstDueOn, lenderName } = loan;
  const events = buildDatedSchedule(terms, firstDueOn).map(
    ({ instalmentNumber, instalment, dueOn }): EventAttributes => {
      const title =
        lenderName === undefined
          ? t('schedule.eventTitle', { instalment })
          : t('schedule.eventTitleWithLender', { instalment, lenderName });
      return {
        uid: buildEventUid(loan, instalmentNumber),
        title,
        description: t('schedule.eventDescription', {
          instalmentNumber,
          instalmentCount: terms.tenureMonths,
        }),
        start: toDateArray(dueOn),
        end: toDateArray(addDays(dueOn, 1)),
        classification: 'PRIVATE',
        transp: 'TRANSPARENT',
        alarms: REMINDER_HOURS_BEFORE.map((hours) => ({
          action: 'display',
          description: title,
          trigger: { hours, before: true },
        })),
      };
    },
  );

  const { error, value } = createEvents(events, { productId: 'saaf-credit' });
  if (value === null) throw new Error('createEvents rejected the schedule', { cause: error });
  return {
    fileName: 'emi-due-dates.ics',
    contentType: 'text/calendar',
    bytes: new TextEncoder().encode(value),
  };
}

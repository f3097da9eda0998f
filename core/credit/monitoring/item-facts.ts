import { countMonthsBetween, type Month } from '../../calendar.ts';
import type { Fact } from '../../document.ts';
import { formatRupees } from '../../money.ts';
import type { Language } from '../../text/define-text.ts';
import { disputesText } from '../../text/disputes.ts';
import { formatDay, formatMonth } from '../../text/format.ts';
import { reportCodesText } from '../../text/report-codes.ts';
import { getTypeNameKey, isReviewEnquiry } from '../codes.ts';
import type { AccountItem, EnquiryItem, IdentityItem, ReportItem } from './items.ts';

export type ItemField = keyof typeof disputesText.en.fields;

/** In display order. Null means not reported. */
type FieldValues = Partial<Record<ItemField, string | null>>;

function formatTypeCode(code: string, language: Language): string {
  const namesByKey: Record<string, string> = reportCodesText[language].accountTypes;
  return namesByKey[getTypeNameKey(code)] ?? code;
}

/** Shows adjacent `months`, given newest first, as one range: "Sep 2026, Apr 2026 – Jun 2026". */
function formatMonthRanges(months: Month[], language: Language): string {
  const ranges: { first: Month; last: Month }[] = [];
  for (const month of months) {
    const range = ranges.at(-1);
    if (range && countMonthsBetween(month, range.first) === 1) range.first = month;
    else ranges.push({ first: month, last: month });
  }
  return ranges
    .map(({ first, last }) =>
      first === last
        ? formatMonth(first, language)
        : `${formatMonth(first, language)} – ${formatMonth(last, language)}`,
    )
    .join(', ');
}

function formatAccount(item: AccountItem, language: Language): FieldValues {
  return {
    lender: item.lender,
    accountType: item.typeCode && formatTypeCode(item.typeCode, language),
    last4: item.last4,
    status: reportCodesText[language].accountStatuses[item.status],
    balance: item.balance === null ? null : formatRupees(item.balance),
    overdueAmount: item.overdueAmount ? formatRupees(item.overdueAmount) : null,
    openedOn: item.openedOn && formatDay(item.openedOn, language),
    closedOn: item.closedOn && formatDay(item.closedOn, language),
    lateMonths: formatMonthRanges(item.lateMonths, language) || null,
  };
}

function formatEnquiry(item: EnquiryItem, language: Language): FieldValues {
  return {
    lender: item.lender,
    date: item.date && formatDay(item.date, language),
    purpose: isReviewEnquiry(item)
      ? reportCodesText[language].reviewPurpose
      : item.purposeCode && formatTypeCode(item.purposeCode, language),
    amount: item.amount === null ? null : formatRupees(item.amount),
    enquiryNumber: item.controlNumber,
  };
}

export function formatIdentityValue({ kind, value }: IdentityItem, language: Language): string {
  return kind === 'birth-date' ? formatDay(value, language) : value;
}

function formatItem(item: ReportItem, language: Language): FieldValues {
  if (item.kind === 'account') return formatAccount(item, language);
  if (item.kind === 'enquiry') return formatEnquiry(item, language);
  return { [item.kind]: formatIdentityValue(item, language) };
}

/** The reported fields of an item, as both the screens and the letters show them. */
export function listItemFacts(
  item: ReportItem,
  language: Language,
): (Fact & { field: ItemField })[] {
  const entries = Object.entries(formatItem(item, language)) as [ItemField, string | null][];
  return entries.flatMap(([field, value]) =>
    value === null ? [] : { field, label: disputesText[language].fields[field], value },
  );
}

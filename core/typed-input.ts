import { countDaysInMonth, joinDay, type Day } from './calendar.ts';
import { MONTH_NAMES } from './text/format.ts';

export type InputProblem =
  | 'required'
  | 'not-a-number'
  | 'negative-number'
  | 'number-too-large'
  | 'misplaced-comma'
  | 'whole-rupees'
  | 'whole-months'
  | 'mobile-length'
  | 'mobile-not-indian'
  | 'pan-format'
  | 'pincode-format'
  | 'date-format'
  | 'date-short-year'
  | 'date-does-not-exist';

export type Reading<Value> = { ok: true; value: Value } | { ok: false; problem: InputProblem };

const acceptValue = <Value>(value: Value): Reading<Value> => ({ ok: true, value });
const rejectInput = (problem: InputProblem): Reading<never> => ({ ok: false, problem });

/** Devanagari to Malayalam: each script's block has its digits at offsets 0x66 to 0x6f. */
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
/** Zero-width and direction marks, which come along with a pasted contact or message. */
const INVISIBLE_MARKS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Maps other digits, dashes and spaces to ASCII and removes invisible marks. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) & 0x7f) - 0x66))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

const RUPEE_UNITS: [pattern: RegExp, exponent: number][] = [
  [/ ?(k|thousand|हज\u093c?ार)$/, 3],
  [/ ?(l|lakhs?|lacs?|लाख)$/, 5],
  [/ ?(cr|crores?|करोड\u093c?)$/, 7],
];
const CURRENCY = '(₹|rupees?|rs|inr|र[ुू]प(ये|या|ए)|र[ुू])[.:]?';
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY} ?`);
const CURRENCY_SUFFIX = new RegExp(` ?(${CURRENCY})? ?(/[-=]?)?( only| मात्र)?$`);
const GROUPED_INTEGER = /^(\d*|\d{1,3}([, ]\d{3})+|\d{1,2}([, ]\d{2})+[, ]\d{3})$/;

export function readRupees(text: string): Reading<number> {
  const amountText = normalizeTypedText(text)
    .toLowerCase()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  if (amountText === '') return rejectInput('required');
  if (amountText.startsWith('-')) return rejectInput('negative-number');

  const [unitPattern, exponent] = RUPEE_UNITS.find(([unit]) => unit.test(amountText)) ?? ['', 0];
  const numberText = amountText.replace(unitPattern, '');
  if (!/^[\d, ]*(\.\d*)?$/.test(numberText) || !/\d/.test(numberText)) {
    return rejectInput('not-a-number');
  }
  if (!GROUPED_INTEGER.test(numberText.replace(/\..*/, ''))) return rejectInput('misplaced-comma');

  // `25.000` may use the point as a group separator, so reading it as ₹25 could be wrong.
  if (exponent === 0 && /\.\d{3}/.test(numberText)) return rejectInput('whole-rupees');

  // Scaling by exponent keeps 1.1 lakh exact; multiplying gives 110000.00000000001.
  const rupees = Number(`${numberText.replace(/[, ]/g, '')}e${exponent}`);
  if (rupees > Number.MAX_SAFE_INTEGER) return rejectInput('number-too-large');
  return Number.isInteger(rupees) ? acceptValue(rupees) : rejectInput('whole-rupees');
}

/** Reads a small non-negative number. Some keypads offer a comma as the decimal separator. */
function readDecimal(normalizedText: string): Reading<number> {
  const numberText = normalizedText.replace(/,(?=\d{0,2}$)/, '.');
  if (numberText === '') return rejectInput('required');
  if (numberText.startsWith('-')) return rejectInput('negative-number');
  if (!/^(\d+(\.\d*)?|\.\d+)$/.test(numberText)) return rejectInput('not-a-number');
  // A value below 1e-6 would be serialized with an exponent, which this function rejects.
  const value = Number(Number(numberText).toFixed(6));
  return value > Number.MAX_SAFE_INTEGER ? rejectInput('number-too-large') : acceptValue(value);
}

const PERCENT_SUFFIX = / ?(%|per ?cent|प्रतिशत)? ?(p\.? ?a\.?|per annum|per year|सालाना)?$/;

export function readPercent(text: string): Reading<number> {
  return readDecimal(normalizeTypedText(text).toLowerCase().replace(PERCENT_SUFFIX, ''));
}

const MONTHS_SUFFIX = / ?(m|mos?|months?|emis?|महीने|महीना|माह)$/;
const YEARS_SUFFIX = / ?(y|yrs?|years?|साल|वर्ष)$/;

/** Reads a duration such as `18`, `18 months` or `1.5 years`, and returns it in months. */
export function readMonthCount(text: string): Reading<number> {
  const durationText = normalizeTypedText(text).toLowerCase();
  const isInYears = YEARS_SUFFIX.test(durationText);
  const reading = readDecimal(durationText.replace(isInYears ? YEARS_SUFFIX : MONTHS_SUFFIX, ''));
  if (!reading.ok) return reading;
  const monthCount = isInYears ? reading.value * 12 : reading.value;
  return Number.isInteger(monthCount) ? acceptValue(monthCount) : rejectInput('whole-months');
}

/** Returns the number in E.164 form, such as `+919876543210`. */
export function readMobile(text: string): Reading<string> {
  const compactText = normalizeTypedText(text).replace(/[ ().-]/g, '');
  if (compactText === '') return rejectInput('required');
  if (/^(\+|00)(?!91)/.test(compactText)) return rejectInput('mobile-not-indian');

  const subscriberNumber = /^(?:\+91|0{0,2}91)?0?([1-9]\d{9})$/.exec(compactText)?.[1];
  if (subscriberNumber === undefined) return rejectInput('mobile-length');
  if (!/^[6-9]/.test(subscriberNumber)) return rejectInput('mobile-not-indian');
  return acceptValue(`+91${subscriberNumber}`);
}

function readIdentifier(text: string, pattern: RegExp, problem: InputProblem): Reading<string> {
  const identifier = normalizeTypedText(text).replace(/[ -]/g, '').toUpperCase();
  if (identifier === '') return rejectInput('required');
  return pattern.test(identifier) ? acceptValue(identifier) : rejectInput(problem);
}

export function readPan(text: string): Reading<string> {
  return readIdentifier(text, /^[A-Z]{5}\d{4}[A-Z]$/, 'pan-format');
}

export function readPincode(text: string): Reading<string> {
  return readIdentifier(text, /^[1-9]\d{5}$/, 'pincode-format');
}

/** Returns 1 to 12 for an unambiguous prefix of a month name in either language. */
function findMonthByName(monthText: string): number | undefined {
  const monthNames = [...MONTH_NAMES.en, ...MONTH_NAMES.hi].map((name) => name.toLowerCase());
  // Maps the variant spellings फ़रवरी, सितम्बर, नवम्बर, दिसम्बर and अक्तूबर to those of MONTH_NAMES.
  const prefix = monthText.replace('\u093c', '').replace('म्ब', 'ंब').replace('क्तू', 'क्टू');
  const months = monthNames.flatMap((name, index) =>
    name.startsWith(prefix) ? [(index % 12) + 1] : [],
  );
  return months.length === 1 ? months[0] : undefined;
}

/** Returns the day, month and year parts of a typed date, in that order. */
function splitTypedDate(dateText: string): string[] {
  if (/^\d{6}(\d\d)?$/.test(dateText)) {
    return [dateText.slice(0, 2), dateText.slice(2, 4), dateText.slice(4)];
  }
  const parts =
    dateText.replace(/(\d)(st|nd|rd|th)( of)?\b/, '$1').match(/\d+|[^\d ,.॰/-]+/g) ?? [];
  const [first = '', second = '', ...rest] = parts;
  if (/^\d{4}$/.test(first)) return [...parts].reverse();
  return /^\d/.test(first) ? parts : [second, first, ...rest];
}

/** Reads a date with the day first, unless it starts with a four-digit year or a month name. */
export function readDate(text: string): Reading<Day> {
  const dateText = normalizeTypedText(text).toLowerCase();
  if (dateText === '') return rejectInput('required');

  const [dayText = '', monthText = '', yearText = '', ...extraParts] = splitTypedDate(dateText);
  const month = /^\d{1,2}$/.test(monthText) ? Number(monthText) : findMonthByName(monthText);
  if (extraParts.length > 0 || month === undefined || !/^\d{1,2}$/.test(dayText)) {
    return rejectInput('date-format');
  }
  if (/^\d{2}$/.test(yearText)) return rejectInput('date-short-year');
  if (!/^[12]\d{3}$/.test(yearText)) return rejectInput('date-format');

  const year = Number(yearText);
  const dayOfMonth = Number(dayText);
  if (month < 1 || month > 12 || dayOfMonth < 1 || dayOfMonth > countDaysInMonth(year, month)) {
    return rejectInput('date-does-not-exist');
  }
  return acceptValue(joinDay({ year, month, dayOfMonth }));
}

import { countDaysInMonth, joinDay, type Day } from './calendar.ts';
import { MONTH_NAMES } from './text/format.ts';

type InputProblem =
  | 'required'
  | 'not-a-number'
  | 'negative-number'
  | 'number-too-large'
  | 'misplaced-comma'
  | 'whole-rupees'
  | 'ambiguous-amount'
  | 'not-monthly'
  | 'not-a-lump-sum'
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
  [/ ?(hundred|sau|सौ)$/, 2],
  [/ ?(k|thousands?|ha[jz]aa?r|हज\u093c?ार)$/, 3],
  [/ ?(l|laa?khs?|lacs?|लाख)$/, 5],
  [/ ?(cr|crores?|करोड\u093c?)$/, 7],
];
const CURRENCY = '(₹|rupees?|rs|inr|र[ुू]प(ये|या|ए)|र[ुू])[.:]?';
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY} ?`);
const CURRENCY_SUFFIX = new RegExp(` ?(${CURRENCY})? ?(/[-=]?)?( only| मात्र)?$`);
const GROUPED_INTEGER = /^(\d*|\d{1,3}([, ]\d{3})+|\d{1,2}([, ]\d{2})+[, ]\d{3})$/;

const PER = '(/|per|an?|every|प्रति|हर) ?';
const MONTHLY_SUFFIX = new RegExp(
  ` ?((${PER})?(month|mahin[ae]|मह[ीि]न[ाे]|माह)|/ ?mo?|monthly|मासिक|p[./]? ?m)\\.?$`,
);
const OTHER_PERIOD_SUFFIX = new RegExp(
  `(${PER}(year|yr|annum|week|day|साल|वर्ष|दिन)|yearly|annual(ly)?|weekly|daily|सालाना|ctc|p\\.? ?a)\\.?$`,
);

const CONJUNCTION = '(?:,| and| और)? ?';
/** Matches the last letter of a unit and what separates it from the next number. */
const TERM_BOUNDARY = new RegExp(`([^\\d ,.])${CONJUNCTION}(?=\\d)`, 'g');

/** One number and its unit, such as `50 thousand`. */
interface RupeeTerm {
  rupees: number;
  /** The unit as a power of ten. */
  exponent: number;
}

function readRupeeTerm(termText: string): Reading<RupeeTerm> {
  const [unitPattern, exponent] = RUPEE_UNITS.find(([unit]) => unit.test(termText)) ?? ['', 0];
  const numberText = termText.replace(unitPattern, '');
  if (!/^[\d, ]*(\.\d*)?$/.test(numberText) || !/\d/.test(numberText)) {
    return rejectInput('not-a-number');
  }
  if (!GROUPED_INTEGER.test(numberText.replace(/\..*/, ''))) return rejectInput('misplaced-comma');

  // `25.000` may use the point as a group separator, so reading it as ₹25 could be wrong.
  if (exponent === 0 && /\.\d{3}/.test(numberText)) return rejectInput('whole-rupees');

  // Scaling by exponent keeps 1.1 lakh exact; multiplying gives 110000.00000000001.
  const rupees = Number(`${numberText.replace(/[, ]/g, '')}e${exponent}`);
  return acceptValue({ rupees, exponent });
}

/** A term must fit inside the unit before it. In speech, `1 lakh 50` can mean ₹1,50,000. */
function canFollowTerm(term: RupeeTerm, previous: RupeeTerm): boolean {
  const previousUnit = 10 ** previous.exponent;
  return (
    previous.rupees % previousUnit === 0 &&
    term.exponent < previous.exponent &&
    term.rupees < previousUnit &&
    term.rupees >= 100
  );
}

/** Reads an amount of one or more terms, such as `1 lakh 50 thousand`. */
function sumRupeeTerms(amountText: string): Reading<number> {
  if (amountText === '') return rejectInput('required');
  if (amountText.startsWith('-')) return rejectInput('negative-number');

  let rupees = 0;
  let previousTerm: RupeeTerm | undefined;
  for (const termText of amountText.replace(TERM_BOUNDARY, '$1\n').split('\n')) {
    const reading = readRupeeTerm(termText);
    if (!reading.ok) return reading;
    const term = reading.value;
    if (previousTerm && !canFollowTerm(term, previousTerm)) return rejectInput('ambiguous-amount');
    rupees += term.rupees;
    previousTerm = term;
  }
  if (rupees > Number.MAX_SAFE_INTEGER) return rejectInput('number-too-large');
  return Number.isInteger(rupees) ? acceptValue(rupees) : rejectInput('whole-rupees');
}

function stripCurrency(text: string): string {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
}

/**
 * Reads an amount that may be marked as monthly, such as an income or an EMI. A yearly amount is
 * refused, not divided by 12, because a yearly salary is usually stated before deductions.
 */
export function readRupees(text: string): Reading<number> {
  const amountText = stripCurrency(text);
  if (OTHER_PERIOD_SUFFIX.test(amountText)) return rejectInput('not-monthly');
  // The currency can stand on either side of the period, as in `45,000/- per month only`.
  return sumRupeeTerms(amountText.replace(MONTHLY_SUFFIX, '').replace(CURRENCY_SUFFIX, ''));
}

/** Reads an amount that is paid once, such as a loan, where `5,000 per month` is a mistake. */
export function readLumpSum(text: string): Reading<number> {
  const amountText = stripCurrency(text);
  const hasPeriod = MONTHLY_SUFFIX.test(amountText) || OTHER_PERIOD_SUFFIX.test(amountText);
  return hasPeriod ? rejectInput('not-a-lump-sum') : sumRupeeTerms(amountText);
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

const MONTH_UNIT = '(m|mos?|months?|emis?|महीने|महीना|माह)';
const YEAR_UNIT = '(y|yrs?|years?|साल|वर्ष)';
const MONTHS_SUFFIX = new RegExp(` ?${MONTH_UNIT}$`);
const YEARS_SUFFIX = new RegExp(` ?${YEAR_UNIT}$`);
const YEARS_AND_MONTHS = new RegExp(
  `^(?<years>\\d{1,2}) ?${YEAR_UNIT}${CONJUNCTION}(?<months>\\d|1[01]) ?${MONTH_UNIT}$`,
);

/** Reads a duration such as `18`, `18 months`, `1.5 years` or `1 year 6 months`, in months. */
export function readMonthCount(text: string): Reading<number> {
  const durationText = normalizeTypedText(text).toLowerCase();
  const parts = YEARS_AND_MONTHS.exec(durationText)?.groups;
  if (parts) return acceptValue(Number(parts.years) * 12 + Number(parts.months));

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

/** Formats `day` as the initial text of a date field, which `readDate` reads back. */
export function formatDateInput(day: Day): string {
  return day.split('-').reverse().join('/');
}

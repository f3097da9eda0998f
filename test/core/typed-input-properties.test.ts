import { formatPercent, formatRupees } from '@app/core/money.ts';
import { formatDay } from '@app/core/text/format.ts';
import {
  readDate,
  readMobile,
  readMonthCount,
  readPan,
  readPercent,
  readPincode,
  readRupees,
} from '@app/core/typed-input.ts';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };
const NUMBERING_SYSTEMS = [
  'latn',
  'deva',
  'beng',
  'guru',
  'gujr',
  'orya',
  'tamldec',
  'telu',
  'knda',
  'mlym',
  'fullwide',
];

function localizeDigits(text, numberingSystem) {
  const numberFormat = new Intl.NumberFormat('en', { numberingSystem });
  return text.replace(/\d/g, (digit) => numberFormat.format(digit));
}

/** Asserts that `readText` inverts each of `formatters`, in the digits of every supported script. */
async function assertRoundTrip(readText, valueArbitrary, formatters) {
  const property = fc.property(
    valueArbitrary,
    fc.constantFrom(...formatters),
    fc.constantFrom(...NUMBERING_SYSTEMS),
    (value, formatValue, numberingSystem) => {
      expect(readText(localizeDigits(formatValue(value), numberingSystem))).toEqual({
        ok: true,
        value,
      });
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
}

/** Writes 1,23,456 as `1 lakh 23 thousand 456`. */
function formatInUnits(amount) {
  const terms = [
    [Math.floor(amount / 10_000_000), 'crore'],
    [Math.floor(amount / 100_000) % 100, 'lakh'],
    [Math.floor(amount / 1_000) % 100, 'thousand'],
    [amount % 1_000, ''],
  ];
  return terms
    .filter(([count]) => count !== 0)
    .flat()
    .join(' ');
}

test('readRupees sums an amount written in several units', async () => {
  const amountArbitrary = fc.integer({ min: 1, max: 10_000_000 }).map((count) => count * 100);
  await assertRoundTrip(readRupees, amountArbitrary, [formatInUnits]);
});

test('readRupees reads every notation of an amount', async () => {
  await assertRoundTrip(readRupees, fc.nat(1_000_000_000), [
    String,
    formatRupees,
    (amount) => `Rs. ${amount.toLocaleString('en-US')}.00/-`,
    (amount) => `${amount}/month`,
    (amount) => `${amount / 1_000}k`,
    (amount) => `${amount / 100_000} lakh`,
  ]);
});

test('readPercent reads every notation of a percentage', async () => {
  const percentArbitrary = fc.nat(10_000).map((hundredths) => hundredths / 100);
  await assertRoundTrip(readPercent, percentArbitrary, [
    formatPercent,
    (percent) => percent.toFixed(2).replace('.', ','),
  ]);
});

test('readMobile reads every notation of a number', async () => {
  const mobileArbitrary = fc.stringMatching(/^\+91[6-9]\d{9}$/);
  await assertRoundTrip(
    readMobile,
    mobileArbitrary,
    ['+91', '', '0', '91', '+91-', '0091 '].map(
      (prefix) => (mobile) => mobile.replace('+91', prefix),
    ),
  );
});

test('readPan ignores case and spaces', async () => {
  await assertRoundTrip(readPan, fc.stringMatching(/^[A-Z]{5}\d{4}[A-Z]$/), [
    (pan) => pan.toLowerCase(),
    (pan) => [...pan].join(' '),
  ]);
});

test('readDate reads every notation of a day', async () => {
  const dayArbitrary = fc
    .date({ min: new Date('1900-01-01'), max: new Date('2099-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const createIntlFormatter = (locale, dateStyle) => (day) =>
    new Date(day).toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' });
  await assertRoundTrip(readDate, dayArbitrary, [
    String,
    (day) => day.split('-').reverse().join('/'),
    (day) => day.split('-').reverse().join(''),
    (day) => formatDay(day, 'en'),
    (day) => formatDay(day, 'hi'),
    createIntlFormatter('en-US', 'long'),
    createIntlFormatter('hi-IN', 'long'),
    createIntlFormatter('hi-IN', 'medium'),
  ]);
});

test.each([readRupees, readPercent, readMonthCount, readMobile, readPan, readPincode, readDate])(
  '%o rejects arbitrary text or returns a value that it reads again unchanged',
  async (readText) => {
    const textArbitrary = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[\d., /+%kL-]{0,14}$/),
      fc.stringMatching(/^0?\.?0{0,8}\d{1,12}$/),
    );
    const property = fc.property(textArbitrary, (text) => {
      const reading = readText(text);
      if (reading.ok) expect(readText(String(reading.value))).toEqual(reading);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 3_000 });
  },
);

import { formatDay, formatMonth, formatShortDay } from '@app/core/text/format.ts';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-02', 'en', '2 Jan 2027'],
  ['2027-01-02', 'hi', '2 जनवरी 2027'],
  ['2026-12-31T18:30:00.000Z', 'en', '1 Jan 2027'],
])('formatDay(%s, %s) is %s', (day, language, expected) => {
  expect(formatDay(day, language)).toBe(expected);
});

test('formatShortDay omits the year', () => {
  expect(formatShortDay('2027-09-30', 'en')).toBe('30 Sep');
});

test.each(['2027-12', '2027-12-31'])('formatMonth(%s) is Dec 2027', (month) => {
  expect(formatMonth(month, 'en')).toBe('Dec 2027');
});

import {
  addDays,
  addMonths,
  computeAge,
  countDaysBetween,
  countMonthsBetween,
  getStartOfDay,
  toDay,
} from '@app/core/calendar.ts';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const dayArbitrary = fc
  .date({ min: new Date('1950-01-01'), max: new Date('2100-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

describe.each([
  { timeZone: 'UTC', januaryOffsetMinutes: 0 },
  { timeZone: 'Asia/Kolkata', januaryOffsetMinutes: -330 },
  { timeZone: 'America/Los_Angeles', januaryOffsetMinutes: 480 },
  { timeZone: 'Pacific/Kiritimati', januaryOffsetMinutes: -840 },
])('with TZ set to $timeZone', ({ timeZone, januaryOffsetMinutes }) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(januaryOffsetMinutes);
  });
  afterAll(() => vi.unstubAllEnvs());

  test.each([
    ['2026-12-31T18:29:59.999Z', '2026-12-31'],
    ['2026-12-31T18:30:00.000Z', '2027-01-01'],
    ['2026-12-31T11:00:00-08:00', '2027-01-01'],
    ['2026-12-31', '2026-12-31'],
  ])('toDay(%s) is %s', (instant, expected) => {
    expect(toDay(instant)).toBe(expected);
  });

  test('getStartOfDay returns midnight in India', () => {
    expect(getStartOfDay('2027-01-01').toISOString()).toBe('2026-12-31T18:30:00.000Z');
  });

  test.each([
    ['2027-03-13', 2, '2027-03-15'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
  ])('addDays(%s, %d) is %s', (day, dayCount, expected) => {
    expect(addDays(day, dayCount)).toBe(expected);
  });

  test.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-01-31', 1, '2028-02-29'],
    ['2100-01-31', 1, '2100-02-28'],
    ['2027-01-31', 2, '2027-03-31'],
    ['2027-12-15', 1, '2028-01-15'],
    ['2027-01-31', -2, '2026-11-30'],
  ])('addMonths(%s, %d) is %s', (day, monthCount, expected) => {
    expect(addMonths(day, monthCount)).toBe(expected);
  });

  test('countDaysBetween is the inverse of addDays', async () => {
    const property = fc.property(
      dayArbitrary,
      fc.integer({ min: -5_000, max: 5_000 }),
      (day, dayCount) => {
        expect(countDaysBetween(day, addDays(day, dayCount))).toBe(dayCount);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('countMonthsBetween is the inverse of addMonths', async () => {
    const property = fc.property(
      dayArbitrary,
      fc.integer({ min: -600, max: 600 }),
      (day, monthCount) => {
        expect(countMonthsBetween(day, addMonths(day, monthCount))).toBe(monthCount);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['2006-01-08', '2027-01-07', 20],
    ['2006-01-08', '2027-01-08', 21],
    ['2004-02-29', '2025-02-28', 20],
    ['2004-02-29', '2025-03-01', 21],
    ['2004-02-29', '2028-02-29', 24],
  ])('computeAge(%s, %s) is %d', (birthDate, today, expected) => {
    expect(computeAge(birthDate, today)).toBe(expected);
  });
});

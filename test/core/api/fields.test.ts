import {
  createLineField,
  createParagraphField,
  emailField,
  mobileField,
  monthSchema,
  oneTimeCodeField,
  percentField,
  rupeesField,
} from '@app/core/api/fields.ts';
import { describe, expect, test } from 'vitest';

const getProblems = (field, input) =>
  field.safeParse(input).error?.issues.map((issue) => issue.message);

describe('typed fields', () => {
  test.each([25_000, '₹25,000'])('rupeesField parses %j', (input) => {
    expect(rupeesField.parse(input)).toBe(25_000);
  });

  test.each([
    [undefined, 'required'],
    [null, 'required'],
    [Number.NaN, 'required'],
    [-1, 'negative-number'],
    [0.5, 'whole-rupees'],
    ['9'.repeat(65), 'too-long'],
  ])('rupeesField rejects %j as %s', (input, problem) => {
    expect(getProblems(rupeesField, input)).toEqual([problem]);
  });

  test('a refinement does not run on unreadable input', () => {
    const refinedField = mobileField.refine((mobile) => mobile.startsWith('+919'), 'refinement');
    expect(getProblems(refinedField, '123')).toEqual(['mobile-length']);
  });

  test.each(['10.99%', '0.0000001'])('percentField parses its own output for %s', (text) => {
    const percent = percentField.parse(text);
    expect(percentField.parse(percent)).toBe(percent);
  });

  test.each(['012345', ' 012 345 ', '012-345', '०१२३४५'])('oneTimeCodeField parses %j', (text) => {
    expect(oneTimeCodeField.parse(text)).toBe('012345');
  });

  test.each(['12345', '1234567', '12345a'])('oneTimeCodeField rejects %j', (text) => {
    expect(getProblems(oneTimeCodeField, text)).toEqual(['code-format']);
  });

  test('emailField trims and lowercases', () => {
    expect(emailField.parse(' Asha@Example.IN\u200b ')).toBe('asha@example.in');
  });

  test('emailField rejects two addresses', () => {
    expect(getProblems(emailField, 'asha@example.in\nravi@example.in')).toEqual(['email-format']);
  });

  test('monthSchema rejects month 13', () => {
    expect(monthSchema.safeParse('2027-13').success).toBe(false);
  });
});

describe('free text', () => {
  test.each([
    ['a NUL character', 'As\u0000ha'],
    ['a lone surrogate', 'As\ud800ha'],
    ['a direction override', '\u202eAsha'],
  ])('removes %s', (_description, text) => {
    expect(createParagraphField(10).parse(text)).toBe('Asha');
  });

  test.each(['क्\u200dष', '👩\u200d💻', '<b>Asha</b> & "Co"'])('preserves %s', (text) => {
    expect(createParagraphField(30).parse(text)).toBe(text);
  });

  test('a paragraph normalizes line breaks', () => {
    expect(createParagraphField(10).parse('a\r\nb\rc\u2028d')).toBe('a\nb\nc\nd');
  });

  test('a line collapses white space before its length is checked', () => {
    expect(createLineField(8).parse(' Asha \n\t  Rao ')).toBe('Asha Rao');
  });

  test.each(['', ' \n ', '\u200b', '\u200e\u2060', '\u200d \u200c'])(
    'rejects the blank text %j',
    (text) => {
      expect(getProblems(createLineField(10), text)).toEqual(['required']);
    },
  );

  test('rejects text above the maximum length', () => {
    expect(getProblems(createLineField(3), 'Asha')).toEqual(['too-long']);
  });
});

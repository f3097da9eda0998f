// Field rules shared by forms and the server. An issue's message is a problem code, whose text
// is under `problems` in core/text.
import { z } from 'zod';
import { LANGUAGES } from '../text/define-text.ts';
import {
  normalizeTypedText,
  readDate,
  readLumpSum,
  readMobile,
  readMonthCount,
  readPan,
  readPercent,
  readPincode,
  readRupees,
  type Reading,
} from '../typed-input.ts';

const MAX_TYPED_LENGTH = 64;

const typedText = z.string('required').max(MAX_TYPED_LENGTH, 'too-long');
const typedNumber = z.union([typedText, z.number()], 'required');

function createTransform<Value>(read: (text: string) => Reading<Value>) {
  return (input: string | number, context: z.RefinementCtx): Value => {
    const reading = read(String(input));
    if (reading.ok) return reading.value;
    context.addIssue({ code: 'custom', message: reading.problem });
    return z.NEVER;
  };
}

export const rupeesField = typedNumber.transform(createTransform(readRupees));
export const lumpSumField = typedNumber.transform(createTransform(readLumpSum));
export const percentField = typedNumber.transform(createTransform(readPercent));
export const monthCountField = typedNumber.transform(createTransform(readMonthCount));
export const mobileField = typedText.transform(createTransform(readMobile));
export const panField = typedText.transform(createTransform(readPan));
export const pincodeField = typedText.transform(createTransform(readPincode));
export const dateField = typedText.transform(createTransform(readDate));

export const ONE_TIME_CODE_LENGTH = 6;

export const oneTimeCodeField = typedText
  .transform((text) => normalizeTypedText(text).replace(/[ -]/g, ''))
  .pipe(z.string().regex(new RegExp(`^\\d{${ONE_TIME_CODE_LENGTH}}$`), 'code-format'));

export const emailField = z
  .string('required')
  .max(254, 'too-long')
  .transform((text) => normalizeTypedText(text).toLowerCase())
  .pipe(z.email('email-format'));

const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Control characters other than tab and newline, lone surrogates and direction overrides. */
const UNSAFE_CHARACTERS = /[^\P{Cc}\t\n]|[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069\ufeff]/gu;

/** Removes what PostgreSQL cannot store or what would reorder the text around it. */
export function sanitizeText(text: string): string {
  return text.replace(LINE_BREAKS, '\n').replace(UNSAFE_CHARACTERS, '').normalize('NFC').trim();
}

/** Excludes joiners and direction marks, which sanitizeText keeps because scripts need them. */
const VISIBLE_CHARACTER = /[^\s\u00ad\u200c-\u200f\u2060]/;

function createTextField(maxLength: number, normalizeText: (text: string) => string): z.ZodString {
  return z
    .string('required')
    .overwrite(normalizeText)
    .regex(VISIBLE_CHARACTER, 'required')
    .max(maxLength, 'too-long');
}

/** Required free text that may span lines. */
export function createParagraphField(maxLength: number): z.ZodString {
  return createTextField(maxLength, sanitizeText);
}

/** Required free text on one line, with runs of white space collapsed. */
export function createLineField(maxLength: number): z.ZodString {
  return createTextField(maxLength, (text) => sanitizeText(text).replace(/\s+/g, ' '));
}

export const idSchema = z.uuid();
export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime({ offset: true });
export const languageSchema = z.enum(LANGUAGES);
